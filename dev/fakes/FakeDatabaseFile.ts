import type { Database, DatabaseFile, SqlValue } from '../../src/types/dependencies';

/**
 * Real in-memory SQLite that behaves as a file: its rows outlive a close, until it is removed.
 * `beforeStatement` observes each statement, and fails it by throwing.
 */
export class FakeDatabaseFile implements DatabaseFile {
  beforeStatement: (sql: string) => void = () => undefined;
  private opening: Promise<Database> | null = null;

  constructor(private readonly openInMemory: () => Promise<Database>) {}

  async open(): Promise<Database> {
    const database = await (this.opening ??= this.openInMemory());
    const runStatement = async <Result>(
      sql: string,
      run: () => Promise<Result>,
    ): Promise<Result> => {
      this.beforeStatement(sql);
      return run();
    };
    return {
      execAsync: (sql) => runStatement(sql, () => database.execAsync(sql)),
      runAsync: (sql, parameters) => runStatement(sql, () => database.runAsync(sql, parameters)),
      getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
        runStatement(sql, () => database.getAllAsync<Row>(sql, parameters)),
      isInTransactionAsync: () => database.isInTransactionAsync(),
      closeAsync: async () => undefined,
    };
  }

  async remove(): Promise<void> {
    const database = await this.opening;
    this.opening = null;
    this.beforeStatement = () => undefined;
    await database?.closeAsync();
  }

  /** Fails each statement that matches `pattern` with SQLite's `message`. */
  failStatements(pattern: RegExp, message: string): void {
    this.beforeStatement = (sql) => {
      if (pattern.test(sql)) throw new Error(message);
    };
  }
}
