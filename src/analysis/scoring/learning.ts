import { greatest } from 'd3-array';

import {
  BASELINE_MINIMUM_DAYS,
  MONTH_BASELINE_OLDEST_DAY,
  WEEK_MINIMUM_DAYS,
} from '../../constants/analysis';
import { listScoredMetrics, METRICS } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import type { LearningProgress, Period } from '../../types/analysis';
import type { DailyMetric, Dimension, Metric } from '../../types/metric';
import type { LocalDate } from '../../types/time';
import { listDates, shiftDate } from '../../utils/localDate';
import type { History } from '../buildHistory';
import { deriveVariation } from '../history/derivedSeries';
import { createImpliedValue, findOnDate, sliceSeries } from '../history/series';
import { getBaselineMinimumDays, listBaselineDays } from './baseline';
import { findTodayValue, scoreMetric } from './metricScore';

/** A value is recent for this many days, or for the period's length when that is longer. */
const RECENT_DAYS = 7;

/** A variation has no value on the first nights, so its progress counts the nights themselves. */
function getCountedMetric(metric: Metric): Metric {
  return METRICS[metric].span === 'sevenNights' ? 'sleepMidpoint' : metric;
}

export function countHistoryDays(
  history: History,
  metric: Metric,
  period: Period,
  date: LocalDate,
): number {
  return listBaselineDays(history, getCountedMetric(metric), period, date).length;
}

function hasRecentValues(
  history: History,
  metric: Metric,
  period: Period,
  date: LocalDate,
): boolean {
  // Screen Time is learning from the day of connection, although that day has no value.
  const days: { date: LocalDate }[] =
    metric === 'screenTime' ? history.screenTimeDays : history.series[getCountedMetric(metric)];
  const from = shiftDate(date, -Math.max(RECENT_DAYS, PERIODS[period].dayCount));
  return sliceSeries(days, { from, to: date }).length > 0;
}

function hasEnoughHistory(
  history: History,
  metric: Metric,
  period: Period,
  date: LocalDate,
): boolean {
  const oldestNeededBaselineDate = {
    today: findTodayValue(history, metric, date)?.date ?? date,
    '7d': shiftDate(date, -WEEK_MINIMUM_DAYS),
    '30d': date,
  }[period];
  const days = listBaselineDays(history, metric, period, oldestNeededBaselineDate);
  return days.length >= getBaselineMinimumDays(period);
}

/** The first date on which `metric` is scored, if it gets a value on every date from today. */
function estimateReadyDate(history: History, metric: Metric, period: Period): LocalDate | null {
  const { today, screenTimeDays } = history;
  const futureDates = listDates({ from: today, to: shiftDate(today, MONTH_BASELINE_OLDEST_DAY) });
  const countedMetric = getCountedMetric(metric);
  const projected: DailyMetric[] = [
    ...history.series[countedMetric].filter(({ date }) => date < today),
    ...futureDates
      .filter((date) => metric !== 'screenTime' || !findOnDate(screenTimeDays, date)?.omission)
      .map((date) => ({ ...createImpliedValue(countedMetric, date, 1), complete: true })),
  ];
  const series = {
    ...history.series,
    [metric]: countedMetric === metric ? projected : deriveVariation(metric, projected),
  };
  return (
    futureDates.find((date) =>
      scoreMetric({ ...history, series, today: date }, metric, period, date),
    ) ?? null
  );
}

/** For a dimension without a scored metric. Null when it lacks recent values, not history. */
export function computeLearningProgress(
  history: History,
  dimension: Dimension,
  period: Period,
  date: LocalDate,
): LearningProgress | null {
  const metrics = listScoredMetrics(dimension);
  const countDays = (metric: Metric): number => countHistoryDays(history, metric, period, date);
  const leadingMetric = greatest(
    metrics.filter((metric) => hasRecentValues(history, metric, period, date)),
    countDays,
  );
  if (!leadingMetric || metrics.some((metric) => hasEnoughHistory(history, metric, period, date))) {
    return null;
  }

  const dayCount = Math.max(...metrics.map(countDays));
  const isCollectingScoredDays = period === '7d' && dayCount >= BASELINE_MINIMUM_DAYS;
  const requiredDayCount =
    getBaselineMinimumDays(period) + (isCollectingScoredDays ? WEEK_MINIMUM_DAYS : 0);
  return {
    dayCount: Math.min(dayCount, requiredDayCount - 1),
    requiredDayCount,
    expectedDate: date === history.today ? estimateReadyDate(history, leadingMetric, period) : null,
  };
}
