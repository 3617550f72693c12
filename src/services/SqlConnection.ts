export type SqlValue = string | number | null;

export interface SqlConnection {
  /**
   * Runs exactly one statement and returns its rows. The first call opens the database, and
   * rejects if the file cannot be opened.
   */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
