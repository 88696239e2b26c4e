import type { WallInterval } from '../analysis/aggregation/inputWindows';
import type { Database } from '../types/dependencies';
import type { Reading, ReadingType } from '../types/reading';
import { insertRows } from './sql';

const INSERT_COLUMNS = [
  'id',
  'type',
  'value',
  'unit',
  'start_at',
  'end_at',
  'start_offset',
  'end_offset',
  'source_id',
  'source_name',
  'source_kind',
  'sleep_stage',
  'imported_at',
  'generation',
];
const RETURNING_INTERVAL = 'RETURNING wall_start AS wallStart, wall_end AS wallEnd';

/** A HealthKit sample never changes, so a stored one keeps its fields and its UTC offsets. */
export async function insertReadings(
  database: Database,
  readings: readonly Reading[],
  generation: number,
): Promise<void> {
  const rows = readings.map((reading) => [
    reading.id,
    reading.type,
    reading.value,
    reading.unit,
    reading.start,
    reading.end,
    reading.startOffset,
    reading.endOffset,
    reading.sourceId,
    reading.sourceName,
    reading.sourceKind,
    reading.sleepStage,
    reading.importedAt,
    generation,
  ]);
  const keepStoredRow =
    'ON CONFLICT (start_day, id) DO UPDATE SET generation = excluded.generation';
  await insertRows(database, 'INSERT INTO readings', INSERT_COLUMNS, rows, keepStoredRow);
}

/**
 * Ids are random, so an index on id alone would make each inserted page rewrite the whole index.
 * It is keyed by day first, and a deletion, which has no date, seeks once in each stored day.
 */
export async function deleteReadingsById(
  database: Database,
  ids: readonly string[],
): Promise<WallInterval[]> {
  if (ids.length === 0) return [];
  return database.getAllAsync(
    `WITH RECURSIVE days (day) AS (
       SELECT min(start_day) FROM readings
       UNION ALL
       SELECT (SELECT min(start_day) FROM readings WHERE start_day > day) FROM days WHERE day NOT NULL
     )
     DELETE FROM readings WHERE rowid IN (
       SELECT readings.rowid FROM json_each(?) AS deleted CROSS JOIN days CROSS JOIN readings
       WHERE start_day = day AND readings.id = deleted.value
     ) ${RETURNING_INTERVAL}`,
    [JSON.stringify(ids)],
  );
}

/** Deletes the readings from `since` on that the read numbered `generation` did not return. */
export function deleteUnconfirmedReadings(
  database: Database,
  type: ReadingType,
  generation: number,
  since: number,
): Promise<WallInterval[]> {
  return database.getAllAsync(
    `DELETE FROM readings WHERE type = ? AND generation < ? AND start_at >= ? ${RETURNING_INTERVAL}`,
    [type, generation, since],
  );
}

export async function deleteReadingsOfType(database: Database, type: ReadingType): Promise<void> {
  await database.runAsync('DELETE FROM readings WHERE type = ?', [type]);
}

export async function deleteReadingsBefore(database: Database, wallTime: number): Promise<void> {
  await database.runAsync('DELETE FROM readings WHERE wall_start < ?1 AND wall_end < ?1', [
    wallTime,
  ]);
}
