export type SqlValue = string | number | Uint8Array | null;

export interface SqlStatement {
  sql: string;
  /** The statement runs once for each row; once in all when absent. */
  rows?: SqlValue[][];
}

export interface SqlReader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Calls take effect in the order in which they were made. */
export interface SqlDatabase extends SqlReader {
  /** Runs the statements as one transaction. */
  write(statements: SqlStatement[]): Promise<void>;
}
