import {
  BASELINE_MINIMUM_DAYS,
  BASELINE_WINDOW_DAYS,
  MAD_TO_SD,
  MINIMUM_SPREAD_FRACTION,
  MONTH_BASELINE_MINIMUM_DAYS,
  MONTH_BASELINE_NEWEST_DAY,
  MONTH_BASELINE_OLDEST_DAY,
} from '../../constants/analysis';
import { METRICS } from '../../constants/metrics';
import type { Baseline, Period } from '../../types/analysis';
import type { DailyMetric, Metric } from '../../types/metric';
import type { DateRange, LocalDate } from '../../types/time';
import { shiftDate } from '../../utils/localDate';
import type { History } from '../buildHistory';
import { sliceSeries } from '../history/series';

export function getBaselineRange(period: Period, date: LocalDate): DateRange {
  return period === '30d'
    ? {
        from: shiftDate(date, -MONTH_BASELINE_OLDEST_DAY),
        to: shiftDate(date, -MONTH_BASELINE_NEWEST_DAY),
      }
    : { from: shiftDate(date, -BASELINE_WINDOW_DAYS), to: shiftDate(date, -1) };
}

export function getBaselineMinimumDays(period: Period): number {
  return period === '30d' ? MONTH_BASELINE_MINIMUM_DAYS : BASELINE_MINIMUM_DAYS;
}

export function listBaselineDays(
  history: History,
  metric: Metric,
  period: Period,
  date: LocalDate,
): DailyMetric[] {
  return sliceSeries(history.series[metric], getBaselineRange(period, date)).filter(
    (day) => day.complete && !history.excludedDates.has(day.date),
  );
}

/** 0 without values. Several times faster than d3's median on the few values of a baseline. */
export function computeMedian(values: readonly number[]): number {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

function computeSpreadFloor(metric: Metric, values: readonly number[], median: number): number {
  const { minimumSpread = 0, relativeFloor } = METRICS[metric];
  if (relativeFloor === 'none') return minimumSpread;
  if (relativeFloor === 'nonZeroMedian') {
    return Math.max(minimumSpread, computeMedian(values.filter((value) => value > 0)));
  }
  return Math.max(minimumSpread, MINIMUM_SPREAD_FRACTION * Math.abs(median));
}

type Distribution = Pick<Baseline, 'median' | 'mad' | 'robustSd'>;

export function computeDistribution(metric: Metric, values: readonly number[]): Distribution {
  const median = computeMedian(values);
  const mad = computeMedian(values.map((value) => Math.abs(value - median)));
  const robustSd = Math.max(MAD_TO_SD * mad, computeSpreadFloor(metric, values, median));
  return { median, mad, robustSd };
}

export function computeBaseline(
  history: History,
  metric: Metric,
  period: Period,
  date: LocalDate,
): Baseline {
  const values = listBaselineDays(history, metric, period, date).map(({ value }) => value);
  const { median, mad, robustSd } = computeDistribution(metric, values);
  const ready = values.length >= getBaselineMinimumDays(period);
  return { metric, computedFor: date, median, mad, robustSd, daysUsed: values.length, ready };
}

/** Rounded to 9 decimals, so that floating-point error cannot move a value across a threshold. */
export function computeZScore(value: number, baseline: Distribution): number {
  return Math.round(((value - baseline.median) / baseline.robustSd) * 1e9) / 1e9;
}

/** The median ± 1 robust SD, within the values that the metric can take. */
export function getBand({ metric, median, robustSd }: Baseline): [number, number] {
  const maximum = METRICS[metric].quantity === 'percentage' ? 100 : Infinity;
  return [Math.max(median - robustSd, 0), Math.min(median + robustSd, maximum)];
}
