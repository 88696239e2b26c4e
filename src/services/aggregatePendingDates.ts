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
import type { Database } from '../types/dependencies';
import type { DailyAggregate } from '../types/metric';
import type { ReadingType } from '../types/reading';
import type { Instant, LocalDate } from '../types/time';
import { shiftDate } from '../utils/localDate';
import type { ServiceContext } from './serviceContext';
import type { UpdateTime } from './updateTime';

interface DateResult {
  date: LocalDate;
  /** The rows to replace, including those that no longer have a value. */
  keys: DailyMetricKey[];
  aggregates: DailyAggregate[];
  /** A type with a reading in the future stays pending, so the reading counts once it has begun. */
  stillPendingTypes: ReadingType[];
}

async function recomputeDate(
  database: Database,
  date: LocalDate,
  pendingTypes: readonly ReadingType[],
  now: Instant,
): Promise<DateResult> {
  const aggregations = AGGREGATIONS.filter(({ types }) =>
    types.some((type) => pendingTypes.includes(type)),
  );
  const inputTypes = aggregations.flatMap(({ types }) => types);
  const readingsByType = await loadMeasurements(
    database,
    inputTypes.map((type) => getInputWindow(type, date)),
  );
  return {
    date,
    keys: aggregations.flatMap(({ metrics }) =>
      metrics.map((metric): DailyMetricKey => [date, metric]),
    ),
    aggregates: aggregations.flatMap((aggregation) =>
      aggregateDate(aggregation, date, readingsByType, now),
    ),
    stillPendingTypes: inputTypes.filter((type) =>
      readingsByType.get(type)?.some(({ start }) => start > now),
    ),
  };
}

/** Recomputes the daily values of each pending date, holding one date's readings at a time. */
export async function aggregatePendingDates(
  context: ServiceContext,
  { now, today }: UpdateTime,
): Promise<void> {
  const { database } = context;
  const pendingByDate = groups(await loadPendingDates(database, today), ({ date }) => date);
  if (pendingByDate.length === 0) return;

  const results: DateResult[] = [];
  for (const [date, pending] of pendingByDate) {
    results.push(
      await recomputeDate(
        database,
        date,
        pending.map(({ type }) => type),
        now,
      ),
    );
    context.throwIfCanceled();
    context.onProgress({ stage: 'analysis', fraction: results.length / pendingByDate.length });
  }

  await runTransaction(database, async () => {
    await replaceDailyMetrics(
      database,
      results.flatMap(({ keys }) => keys),
      results.flatMap(({ aggregates }) => aggregates),
    );
    await deletePendingDatesBefore(database, shiftDate(today, 1));
    for (const { date, stillPendingTypes } of results)
      await addPendingDates(database, stillPendingTypes, [date]);
  });
}
