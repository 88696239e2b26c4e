import type { Database, SqlValue } from '../types/dependencies';
import type { ListedReading, ReadingFilter } from '../types/reading';
import { getWallMidnight, shiftDate } from '../utils/localDate';

const { MIN_SAFE_INTEGER, MAX_SAFE_INTEGER } = Number;

/** The one upper bound covers both the filter and the page key, so SQLite seeks straight to it. */
function buildCondition(
  { type, from, to }: ReadingFilter,
  after: ListedReading | null,
): { sql: string; parameters: SqlValue[] } {
  const lowerBound = from ? getWallMidnight(from) : MIN_SAFE_INTEGER;
  const upperBound = after
    ? [after.wallStart, after.wallEnd, after.rowId]
    : [to ? getWallMidnight(shiftDate(to, 1)) : MAX_SAFE_INTEGER, MIN_SAFE_INTEGER, 0];
  return {
    sql: `${type ? 'type = ? AND' : ''} wall_start >= ? AND (wall_start, wall_end, rowid) < (?, ?, ?)`,
    parameters: [...(type ? [type] : []), lowerBound, ...upperBound],
  };
}

/** Newest first, by the local time that the list shows. `after` is the previous page's last row. */
export async function listReadings(
  database: Database,
  filter: ReadingFilter,
  after: ListedReading | null,
  limit: number,
): Promise<ListedReading[]> {
  const { sql, parameters } = buildCondition(filter, after);
  const rows = await database.getAllAsync<Omit<ListedReading, 'value'> & { value: number | null }>(
    `SELECT rowid AS rowId, id, type, value, unit, start_at AS start, end_at AS "end",
            start_offset AS startOffset, end_offset AS endOffset, source_id AS sourceId,
            source_name AS sourceName, source_kind AS sourceKind, sleep_stage AS sleepStage,
            imported_at AS importedAt, wall_start AS wallStart, wall_end AS wallEnd
     FROM readings WHERE ${sql}
     ORDER BY wall_start DESC, wall_end DESC, rowid DESC LIMIT ?`,
    [...parameters, limit],
  );
  // A value that is not finite is stored as NULL.
  return rows.map((row) => ({ ...row, value: row.value ?? NaN }));
}

export async function countReadings(database: Database, filter: ReadingFilter): Promise<number> {
  const { sql, parameters } = buildCondition(filter, null);
  const [row] = await database.getAllAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM readings WHERE ${sql}`,
    parameters,
  );
  return row?.rowCount ?? 0;
}
