import { groups } from 'd3-array';

import { aggregateDate, AGGREGATIONS } from '../analysis/aggregation/aggregations';
import { getInputWindow } from '../analysis/aggregation/inputWindows';
import { type DailyMetricKey, replaceDailyMetrics } from '../database/dailyMetricRepository';
import { loadMeasurements } from '../database/measurementQueries';
import {
  addPendingDates,
  deletePendingDatesBefore,
  loadPendingDates,
} from '../database/pendingDateRepository';

import { runTransaction } from '../database/sql';
import type { DailyAggregate } from '../types/metric';
import type { ReadingType } from '../types/reading';
import type { LocalDate } from '../types/time';
import { shiftDate } from '../utils/localDate';
import type { ServiceContext } from './serviceContext';
import type { UpdateTime } from './updateTime';

/** Recomputes the daily values of each pending date, holding one date's readings at a time. */
export async function aggregatePendingDates(
  context: ServiceContext,
  { now, today }: UpdateTime,
): Promise<void> {
  const { database } = context;
  const pendingByDate = groups(await loadPendingDates(database, today), ({ date }) => date);
  if (pendingByDate.length === 0) return;

  const keys: DailyMetricKey[] = [];
  const aggregates: DailyAggregate[] = [];
  // A date with a reading in the future stays pending, so the reading counts once it has begun.
  const stillPending: { type: ReadingType; date: LocalDate }[] = [];

  for (const [index, [date, pending]] of pendingByDate.entries()) {
    const aggregations = AGGREGATIONS.filter(({ types }) =>
      pending.some(({ type }) => types.includes(type)),
    );
    const readingsByType = await loadMeasurements(
      database,
      aggregations.flatMap(({ types }) => types.map((type) => getInputWindow(type, date))),
    );
    context.throwIfCanceled();

    for (const aggregation of aggregations) {
      keys.push(...aggregation.metrics.map((metric): DailyMetricKey => [date, metric]));
      aggregates.push(...aggregateDate(aggregation, date, readingsByType, now));
    }
    for (const [type, readings] of readingsByType) {
      if (readings.some(({ start }) => start > now)) stillPending.push({ type, date });
    }
    context.onProgress({ stage: 'analysis', fraction: (index + 1) / pendingByDate.length });
  }

  await runTransaction(database, async () => {
    await replaceDailyMetrics(database, keys, aggregates);
    await deletePendingDatesBefore(database, shiftDate(today, 1));
    for (const { type, date } of stillPending) await addPendingDates(database, [type], [date]);
  });
}
