import { MAXIMUM_READING_DURATION_MS } from '../constants/analysis';
import type { Database } from '../types/dependencies';
import type { ListedReading, ReadingFilter } from '../types/reading';
import { getWallMidnight, shiftDate } from '../utils/localDate';

const { MIN_SAFE_INTEGER, MAX_SAFE_INTEGER } = Number;

function getWallBounds({ from, to }: ReadingFilter): [start: number, end: number] {
  return [
    from ? getWallMidnight(from) : MIN_SAFE_INTEGER,
    to ? getWallMidnight(shiftDate(to, 1)) : MAX_SAFE_INTEGER,
  ];
}

/**
 * Parameter 1 is the type and 2 the start of the range. A reading that begins earlier and runs into
 * the range is included, since it can be part of that date's value.
 */
function getLowerCondition({ type }: ReadingFilter): string {
  return `${type ? 'type = ?1' : '?1 IS NULL'} AND wall_start >= ?2 - ${MAXIMUM_READING_DURATION_MS}
          AND (wall_start >= ?2 OR wall_end > ?2)`;
}

/** Newest first, by the local time that the list shows. `after` is the previous page's last row. */
export async function listReadings(
  database: Database,
  filter: ReadingFilter,
  after: ListedReading | null,
  limit: number,
): Promise<ListedReading[]> {
  const [start, end] = getWallBounds(filter);
  // One upper bound serves the filter and the page key, so SQLite seeks straight to it.
  const upperBound = after
    ? [after.wallStart, after.wallEnd, after.rowId]
    : [end, MIN_SAFE_INTEGER, 0];
  const rows = await database.getAllAsync<Omit<ListedReading, 'value'> & { value: number | null }>(
    `SELECT rowid AS rowId, id, type, value, unit, start_at AS start, end_at AS "end",
            start_offset AS startOffset, end_offset AS endOffset, source_id AS sourceId,
            source_name AS sourceName, source_kind AS sourceKind, sleep_stage AS sleepStage,
            imported_at AS importedAt, wall_start AS wallStart, wall_end AS wallEnd
     FROM readings
     WHERE ${getLowerCondition(filter)} AND (wall_start, wall_end, rowid) < (?3, ?4, ?5)
     ORDER BY wall_start DESC, wall_end DESC, rowid DESC LIMIT ?6`,
    [filter.type, start, ...upperBound, limit],
  );
  // A value that is not finite is stored as NULL.
  return rows.map((row) => ({ ...row, value: row.value ?? NaN }));
}

export async function countReadings(database: Database, filter: ReadingFilter): Promise<number> {
  const [row] = await database.getAllAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM readings
     WHERE ${getLowerCondition(filter)} AND wall_start < ?3`,
    [filter.type, ...getWallBounds(filter)],
  );
  return row?.rowCount ?? 0;
}
