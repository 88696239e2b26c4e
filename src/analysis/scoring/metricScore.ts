import { mean } from 'd3-array';

import { MONTH_MINIMUM_DAYS, WEEK_MINIMUM_DAYS } from '../../constants/analysis';
import { METRICS } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import type { MetricScore, Period } from '../../types/analysis';
import type { DailyMetric, Metric } from '../../types/metric';
import type { DateRange, LocalDate } from '../../types/time';
import { getRangeEndingOn, shiftDate } from '../../utils/localDate';
import type { History } from '../buildHistory';
import { findOnDate, sliceSeries } from '../history/series';
import { computeBaseline, computeMedian, computeZScore } from './baseline';
import { classifyScore } from './classification';

type Scorer = (history: History, metric: Metric, date: LocalDate) => MetricScore | null;

/** The dates that `period` covers when `date` is evaluated. */
export function getPeriodRange(period: Period, date: LocalDate): DateRange {
  const lastDate = period === 'today' ? date : shiftDate(date, -1);
  return getRangeEndingOn(lastDate, PERIODS[period].dayCount);
}

/** A running value can still grow, so it is shown as "so far" and not scored. */
export function isRunning(history: History, metric: Metric, day: DailyMetric): boolean {
  const isUnsettled = day.settledAt !== null && day.settledAt > history.now;
  return isUnsettled || (METRICS[metric].span === 'wholeDay' && !day.complete);
}

/** The value that Today scores. A past date has ended, so it needs no stand-in from the day before. */
export function findTodayValue(
  history: History,
  metric: Metric,
  date: LocalDate,
): DailyMetric | undefined {
  const hasEnded = date < history.today;
  const ownDate = hasEnded || METRICS[metric].span !== 'wholeDay' ? [date] : [];
  return (hasEnded ? ownDate : [...ownDate, shiftDate(date, -1)])
    .map((candidateDate) => findOnDate(history.series[metric], candidateDate))
    .find((day) => day && !isRunning(history, metric, day));
}

/** Scores one value against the baseline of its own date. */
export function scoreDay(history: History, metric: Metric, day: DailyMetric): MetricScore | null {
  const { date, value } = day;
  const baseline = computeBaseline(history, metric, 'today', date);
  if (!baseline.ready) return null;
  const z = computeZScore(value, baseline);
  const days = [{ date, z }];
  const state = classifyScore('today', z, days);
  return { metric, z, state, value, baselineValue: baseline.median, date, baseline, days };
}

function listPeriodDays(
  history: History,
  metric: Metric,
  period: Period,
  date: LocalDate,
): DailyMetric[] {
  const days = sliceSeries(history.series[metric], getPeriodRange(period, date));
  return days.filter(({ complete }) => complete);
}

const scoreToday: Scorer = (history, metric, date) => {
  const day = findTodayValue(history, metric, date);
  return day ? scoreDay(history, metric, day) : null;
};

const scoreWeek: Scorer = (history, metric, date) => {
  const scores = listPeriodDays(history, metric, '7d', date).flatMap(
    (day) => scoreDay(history, metric, day) ?? [],
  );
  const latest = scores.at(-1);
  if (!latest || scores.length < WEEK_MINIMUM_DAYS) return null;
  const days = scores.flatMap((score) => score.days);
  const z = mean(scores, (score) => score.z) ?? 0;
  return {
    ...latest,
    z,
    days,
    state: classifyScore('7d', z, days),
    value: mean(scores, (score) => score.value) ?? 0,
    baselineValue: mean(scores, (score) => score.baselineValue) ?? 0,
  };
};

const scoreMonth: Scorer = (history, metric, date) => {
  const values = listPeriodDays(history, metric, '30d', date);
  const latest = values.at(-1);
  if (!latest || values.length < MONTH_MINIMUM_DAYS) return null;
  const baseline = computeBaseline(history, metric, '30d', date);
  if (!baseline.ready) return null;
  const value = computeMedian(values.map((day) => day.value));
  const z = computeZScore(value, baseline);
  const days = values.map((day) => ({ date: day.date, z: computeZScore(day.value, baseline) }));
  const state = classifyScore('30d', z, days);
  const baselineValue = baseline.median;
  return { metric, z, state, value, baselineValue, date: latest.date, baseline, days };
};

const SCORERS: Record<Period, Scorer> = { today: scoreToday, '7d': scoreWeek, '30d': scoreMonth };

/** Null when the metric lacks the values or the history that `period` needs. */
export function scoreMetric(
  history: History,
  metric: Metric,
  period: Period,
  date: LocalDate,
): MetricScore | null {
  return SCORERS[period](history, metric, date);
}
