import initSqlJs, { type Database, type SqlValue } from 'sql.js';
import type { SqlConnection } from '@/database/connection';

/** Runs the repository's SQL on real SQLite, with fault injection. */
export class SqlJsConnection implements SqlConnection {
  private statementsUntilFailure = Number.POSITIVE_INFINITY;

  private constructor(private readonly database: Database) {}

  static async open(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
    const sqlite = await initSqlJs();
    return new SqlJsConnection(new sqlite.Database(fileBytes));
  }

  /** Makes one statement throw, after `statementCount` more have succeeded. */
  failAfter(statementCount: number) {
    this.statementsUntilFailure = statementCount;
  }

  exportFile(): Buffer {
    return Buffer.from(this.database.export());
  }

  async execAsync(sql: string) {
    this.countStatement();
    this.database.exec(sql);
  }

  async runAsync(sql: string, params: SqlValue[]) {
    this.countStatement();
    this.database.run(sql, params);
  }

  async getFirstAsync<Row>(sql: string, params: SqlValue[]) {
    this.countStatement();
    const statement = this.database.prepare(sql, params);
    const row = statement.step() ? (statement.getAsObject() as Row) : null;
    statement.free();
    return row;
  }

  async withTransactionAsync(task: () => Promise<void>) {
    await this.execAsync('BEGIN');
    try {
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      this.database.exec('ROLLBACK');
      throw error;
    }
  }

  // Closing would discard the in-memory file, which a retry must be able to open.
  async closeAsync() {}

  private countStatement() {
    this.statementsUntilFailure -= 1;
    if (this.statementsUntilFailure === -1) throw new Error('Injected SQL failure');
  }
}
