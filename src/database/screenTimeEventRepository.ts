import type { RecordedEvent } from '../analysis/aggregation/screenTimeDays';
import { MINUTE_MS } from '../constants/time';
import type { Database } from '../types/dependencies';
import type { ScreenTimeEvent } from '../types/screenTime';
import type { DateRange } from '../types/time';
import { getWallMidnight, shiftDate } from '../utils/localDate';
import { insertRows } from './sql';

export async function insertScreenTimeEvents(
  database: Database,
  events: readonly ScreenTimeEvent[],
): Promise<void> {
  await insertRows(
    database,
    'INSERT OR IGNORE INTO screen_time_events',
    ['id', 'kind', 'minutes', 'recorded_at', 'utc_offset'],
    events.map((event) => [event.id, event.kind, event.minutes, event.recordedAt, event.utcOffset]),
  );
}

export async function loadScreenTimeEvents(
  database: Database,
  { from, to }: DateRange,
): Promise<RecordedEvent[]> {
  // The first condition only narrows the index scan: no UTC offset reaches a whole day.
  const [row] = await database.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_array(kind, minutes, recorded_at, utc_offset)) AS json
     FROM screen_time_events
     WHERE recorded_at >= ? AND recorded_at + utc_offset * ${MINUTE_MS} BETWEEN ? AND ?`,
    [
      getWallMidnight(shiftDate(from, -1)),
      getWallMidnight(from),
      getWallMidnight(shiftDate(to, 1)) - 1,
    ],
  );
  const rows = JSON.parse(row?.json ?? '[]') as [RecordedEvent['kind'], number, number, number][];
  return rows.map(([kind, minutes, recordedAt, utcOffset]) => ({
    kind,
    minutes,
    recordedAt,
    utcOffset,
  }));
}

export async function deleteScreenTimeEvents(database: Database): Promise<void> {
  await database.runAsync('DELETE FROM screen_time_events', []);
}
