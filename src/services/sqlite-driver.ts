export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Executes one or more statements that have no parameters. */
  execute: (sql: string) => Promise<void>;
  /** Executes one statement and returns its rows, if any. */
  query: <Row>(sql: string, parameters: readonly SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export interface SqliteDriver {
  /** Opens the app's database file, creating it when it does not exist. */
  open: () => Promise<SqliteConnection>;
}
