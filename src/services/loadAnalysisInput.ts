import { summarizeScreenTime } from '../analysis/aggregation/screenTimeDays';
import { loadDailyMetrics } from '../database/dailyMetricRepository';
import { loadDayNotes } from '../database/dayNoteRepository';
import { loadScreenTimeEvents } from '../database/screenTimeEventRepository';
import type { AnalysisInput, Coverage } from '../types/analysis';
import type { ImportCursor } from '../types/reading';
import type { ScreenTimeDay } from '../types/screenTime';
import type { Clock, DateRange } from '../types/time';
import { getClockDate } from '../utils/localDate';
import type { ServiceContext } from './serviceContext';
import type { UpdateTime } from './updateTime';

function getCoverage({ lastSyncDate, authorizedFrom }: ImportCursor, clock: Clock): Coverage {
  return {
    completeBefore: lastSyncDate,
    truncatedDate: authorizedFrom === null ? null : getClockDate(clock, authorizedFrom),
  };
}

async function loadScreenTimeDays(
  { database, settings, screenTimeSource }: ServiceContext,
  range: DateRange,
): Promise<ScreenTimeDay[] | null> {
  if (!screenTimeSource || !settings.screenTimeConnected) return null;
  if (settings.screenTimeRevoked) return [];
  return summarizeScreenTime(await loadScreenTimeEvents(database, range), range.to);
}

export async function loadAnalysisInput(
  context: ServiceContext,
  time: UpdateTime,
  cursors: readonly ImportCursor[],
): Promise<AnalysisInput> {
  const { database, clock } = context;
  const range = { from: time.firstDate, to: time.today };
  return {
    ...time,
    aggregates: await loadDailyMetrics(database, range),
    coverage: Object.fromEntries(
      cursors.map((cursor) => [cursor.type, getCoverage(cursor, clock)]),
    ),
    screenTimeDays: await loadScreenTimeDays(context, range),
    notes: await loadDayNotes(database),
  };
}
