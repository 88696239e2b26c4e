import type { Database, SqlValue } from '../../src/types/dependencies';

export type TableRows = Record<string, Record<string, SqlValue>[]>;

/** Every row of every table, by table name. */
export async function loadTableRows(database: Database): Promise<TableRows> {
  const tables = await database.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    [],
  );
  const rowsByTable: TableRows = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.getAllAsync(`SELECT * FROM ${name} ORDER BY 1, 2`, []);
  }
  return rowsByTable;
}

export async function listNonEmptyTables(database: Database): Promise<string[]> {
  const entries = Object.entries(await loadTableRows(database));
  return entries.filter(([, rows]) => rows.length > 0).map(([name]) => name);
}
