// The published typings misdescribe the callbacks.
declare module 'react-native-sqlite-storage' {
  type Value = string | number | null;
  type OnError = (error: unknown) => void;
  type Location = { name: string; location: 'default' };

  export interface ResultSet {
    rows: { raw(): Record<string, Value>[] };
  }

  interface Executor {
    executeSql(
      sql: string,
      args: Value[],
      onResult: ((result: ResultSet) => void) | null,
      onError: OnError,
    ): void;
  }

  export interface Connection extends Executor {
    /** `queue` must add every statement before it returns. */
    transaction(
      queue: (batch: Executor) => void,
      onError: OnError,
      onCommit: () => void,
    ): void;
    close(onClosed: () => void, onError: OnError): void;
  }

  const SQLite: {
    openDatabase(
      where: Location,
      onOpen: (db: Connection) => void,
      onError: OnError,
    ): void;
    deleteDatabase(
      where: Location,
      onDeleted: () => void,
      onError: OnError,
    ): void;
  };
  export default SQLite;
}
