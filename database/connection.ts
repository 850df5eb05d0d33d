type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** Runs a query that must return a row. */
export async function selectRow<Row>(
  connection: SqlConnection,
  sql: string
): Promise<Row> {
  const row = await connection.getFirstAsync<Row>(sql, []);
  if (row === null) throw new Error(`Query returned no row: ${sql}`);
  return row;
}
