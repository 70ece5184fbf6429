// The published typings lack `sqlBatch` and misdescribe the callbacks.
declare module 'react-native-sqlite-storage' {
  type Value = string | number | null;
  type OnError = (error: unknown) => void;
  type Location = { name: string; location: 'default' };

  export interface ResultSet {
    rows: { raw(): Record<string, Value>[] };
  }

  export interface Connection {
    executeSql(
      sql: string,
      args: Value[],
      onResult: (result: ResultSet) => void,
      onError: OnError,
    ): void;
    sqlBatch(
      statements: [string, Value[]][],
      onCommit: () => void,
      onError: OnError,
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
