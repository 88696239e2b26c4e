// A series is one metric's values in date order, with at most one for each date.
import { bisector } from 'd3-array';

import type { DailyAggregate } from '../../types/metric';
import type { DateRange, LocalDate } from '../../types/time';

const dateBisector = bisector(({ date }: { date: LocalDate }) => date);

export function sliceSeries<Entry extends { date: LocalDate }>(
  series: readonly Entry[],
  { from, to }: DateRange,
): Entry[] {
  return series.slice(dateBisector.left(series, from), dateBisector.right(series, to));
}

export function findOnDate<Entry extends { date: LocalDate }>(
  series: readonly Entry[],
  date: LocalDate,
): Entry | undefined {
  return sliceSeries(series, { from: date, to: date })[0];
}

/** A value that no reading of its own date backs. */
export function createImpliedValue(
  metric: DailyAggregate['metric'],
  date: LocalDate,
  value: number,
): DailyAggregate {
  return { date, metric, value, sampleCount: 0, sourceId: null, sourceName: null, settledAt: null };
}

/** The newest entry up to `date` that has readings of its own, so not a zero day or a carried one. */
export function findLatestMeasured<Entry extends DailyAggregate>(
  series: readonly Entry[],
  date: LocalDate,
): Entry | undefined {
  return series.findLast((entry) => entry.date <= date && entry.sampleCount > 0);
}
