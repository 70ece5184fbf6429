export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
/** Android binds a read's null as an empty text, so reads write `IS NULL`. */
export type ReadArgument = string | number;

export interface Statement {
  sql: string;
  args?: SqlValue[];
}

export interface SqlDriver {
  /** Opens the app's one database, with foreign keys on. */
  open(): Promise<void>;
  read(sql: string, args: ReadArgument[]): Promise<SqlRow[]>;
  /** Commits every statement or none. */
  write(statements: Statement[]): Promise<void>;
  /** Closes the database if it is open, and deletes its files. */
  destroy(): Promise<void>;
}
