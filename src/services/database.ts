export type SqlValue = string | number | null;

/** One synchronous SQLite connection. Failures throw with SQLite's own message. */
export interface Database {
  /** Runs one or more statements without parameters. */
  execute: (sql: string) => void;
  run: (sql: string, parameters?: readonly SqlValue[]) => void;
  /** Returns rows as objects keyed by column name. */
  query: (sql: string, parameters?: readonly SqlValue[]) => unknown[];
  close: () => void;
}
