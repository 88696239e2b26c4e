import type { Database, SqlValue } from '../types/dependencies';

/**
 * Callers must not overlap: there is one connection. expo-sqlite's withTransactionAsync is not
 * used because its unconditional ROLLBACK hides the error when SQLite has already rolled back,
 * as it does on a full disk.
 */
export async function runTransaction(database: Database, task: () => Promise<void>): Promise<void> {
  await database.execAsync('BEGIN');
  try {
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
    throw error;
  }
}

/**
 * Inserts all `rows` with one statement, since each statement costs three native calls.
 * `target` is the part before the column list, such as "INSERT OR IGNORE INTO day_notes".
 */
export async function insertRows(
  database: Database,
  target: string,
  columns: readonly string[],
  rows: readonly (readonly (SqlValue | boolean)[])[],
  conflictClause = '',
): Promise<void> {
  if (rows.length === 0) return;
  const fields = columns.map((_, index) => `value ->> ${index}`);
  // The WHERE clause tells SQLite's parser that a following ON is not a join constraint.
  await database.runAsync(
    `${target} (${columns.join(', ')})
     SELECT ${fields.join(', ')} FROM json_each(?) WHERE true ${conflictClause}`,
    [JSON.stringify(rows)],
  );
}

/** Deleted pages are zeroed in the database file, but the log keeps copies until this runs. */
export async function truncateLog(database: Database): Promise<void> {
  await database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}
