import type { InputWindow } from '../analysis/aggregation/inputWindows';
import type { Database } from '../types/dependencies';
import type { Measurement, ReadingType, SleepStage, SourceKind } from '../types/reading';
import { toWallTime } from '../utils/localDate';
import { memoize } from '../utils/memoize';

/** Bounds the text that is parsed at once, however many readings a date has. */
export const MEASUREMENT_PAGE_SIZE = 2000;

const COLUMNS = `value, start_at, end_at, start_offset, end_offset,
                 source_id, source_name, source_kind, sleep_stage`;

type MeasurementRow = [
  value: number | null,
  start: number,
  end: number,
  startOffset: number,
  endOffset: number,
  sourceId: string,
  sourceName: string,
  sourceKind: SourceKind,
  sleepStage: SleepStage | null,
  rowId: number,
];

interface PageRequest extends InputWindow {
  /** The index key after which the page begins. */
  after: [wallStart: number, wallEnd: number, rowId: number];
}

/** One JSON text per type crosses the native boundary much faster than one object per row. */
async function loadPages(
  database: Database,
  requests: readonly PageRequest[],
): Promise<MeasurementRow[][]> {
  const pages = await database.getAllAsync<{ json: string }>(
    `WITH requests AS MATERIALIZED (
       SELECT key, value ->> 'type' AS type, value ->> 'start' AS window_start,
              value ->> 'end' AS window_end, value ->> '$.after[0]' AS after_start,
              value ->> '$.after[1]' AS after_end, value ->> '$.after[2]' AS after_rowid
       FROM json_each(?)
     )
     SELECT (
       SELECT json_group_array(json_array(${COLUMNS}, row_id))
       FROM (
         SELECT ${COLUMNS}, rowid AS row_id FROM readings
         WHERE readings.type = requests.type AND wall_start >= after_start
           AND wall_start < window_end AND wall_end >= window_start
           AND (wall_start > after_start OR (wall_end, rowid) > (after_end, after_rowid))
         ORDER BY wall_start, wall_end, rowid LIMIT ${MEASUREMENT_PAGE_SIZE}
       )
     ) AS json
     FROM requests ORDER BY key`,
    [JSON.stringify(requests)],
  );
  return pages.map(({ json }) => JSON.parse(json) as MeasurementRow[]);
}

function getIndexKey(row: MeasurementRow): PageRequest['after'] {
  return [toWallTime(row[1], row[3]), toWallTime(row[2], row[4]), row[9]];
}

/** The readings inside each of `windows`, which are of different types. */
export async function loadMeasurements(
  database: Database,
  windows: readonly InputWindow[],
): Promise<Map<ReadingType, Measurement[]>> {
  const measurementsByType = new Map<ReadingType, Measurement[]>();
  // The parser makes a copy of the source's id and name for each row.
  const internText = memoize((text: string) => text);
  const toMeasurement = (row: MeasurementRow): Measurement => ({
    value: row[0] ?? NaN,
    start: row[1],
    end: row[2],
    startOffset: row[3],
    endOffset: row[4],
    sourceId: internText(row[5]),
    sourceName: internText(row[6]),
    sourceKind: row[7],
    sleepStage: row[8],
  });

  let requests = windows.map((window): PageRequest => ({
    ...window,
    after: [window.earliestStart, Number.MIN_SAFE_INTEGER, 0],
  }));
  while (requests.length > 0) {
    const pages = await loadPages(database, requests);
    requests = requests.flatMap((request, index) => {
      const rows = pages[index] ?? [];
      const measurements = measurementsByType.get(request.type) ?? [];
      measurementsByType.set(request.type, measurements.concat(rows.map(toMeasurement)));
      const lastRowOfFullPage = rows[MEASUREMENT_PAGE_SIZE - 1];
      return lastRowOfFullPage ? { ...request, after: getIndexKey(lastRowOfFullPage) } : [];
    });
  }
  return measurementsByType;
}
