import type { Database } from '../types/dependencies';
import type { ImportCursor, ImportType } from '../types/reading';
import type { Checkpoint } from './checkpointRepository';

type CursorRow = Omit<ImportCursor, 'needsReconciliation' | 'hasReadings'> & {
  needsReconciliation: number;
  hasReadings: number;
};

export function createImportCursor(type: ImportType): ImportCursor {
  return {
    type,
    anchor: null,
    anchorSavedAt: null,
    lastSync: null,
    lastSyncDate: null,
    authorizedFrom: null,
    generation: 0,
    needsReconciliation: false,
    hasReadings: false,
  };
}

export async function loadImportCursors(database: Database): Promise<ImportCursor[]> {
  const rows = await database.getAllAsync<CursorRow>(
    `SELECT type, anchor, anchor_saved_at AS anchorSavedAt, last_sync AS lastSync,
            last_sync_date AS lastSyncDate, authorized_from AS authorizedFrom, generation,
            needs_reconciliation AS needsReconciliation,
            EXISTS (SELECT 1 FROM readings WHERE readings.type = import_cursors.type) AS hasReadings
     FROM import_cursors`,
    [],
  );
  return rows.map((row) => ({
    ...row,
    needsReconciliation: row.needsReconciliation === 1,
    hasReadings: row.hasReadings === 1,
  }));
}

export async function saveImportCursor(database: Database, cursor: ImportCursor): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO import_cursors
       (type, anchor, anchor_saved_at, last_sync, last_sync_date, authorized_from, generation,
        needs_reconciliation)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      cursor.type,
      cursor.anchor,
      cursor.anchorSavedAt,
      cursor.lastSync,
      cursor.lastSyncDate,
      cursor.authorizedFrom,
      cursor.generation,
      Number(cursor.needsReconciliation),
    ],
  );
}

export async function clearAnchors(database: Database): Promise<void> {
  await database.runAsync('UPDATE import_cursors SET anchor = NULL', []);
}

/** A `lastSyncDate` after `today` would make dates complete that were never imported. */
export async function clampLastSyncs(
  database: Database,
  { now, today }: Checkpoint,
): Promise<void> {
  await database.runAsync(
    'UPDATE import_cursors SET last_sync = min(last_sync, ?), last_sync_date = min(last_sync_date, ?)',
    [now, today],
  );
}

export async function deleteImportCursor(database: Database, type: ImportType): Promise<void> {
  await database.runAsync('DELETE FROM import_cursors WHERE type = ?', [type]);
}
