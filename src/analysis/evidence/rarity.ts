// Sentences that tell an ordinary swing from a rare one, by the user's own earlier values.
import { range } from 'd3-array';

import { METRICS } from '../../constants/metrics';
import { WEEK_DAYS } from '../../constants/time';
import type { MetricScore, Period } from '../../types/analysis';
import type { DailyMetric } from '../../types/metric';
import type { LocalDate } from '../../types/time';
import { countDaysBetween, getRangeEndingOn, listDates, shiftDate } from '../../utils/localDate';
import { formatCount } from '../../utils/text';
import type { History } from '../buildHistory';
import { sliceSeries } from '../history/series';
import { type Deviation, getDeviation, listSharedDates } from '../insights/cooccurrenceInsight';
import { computeZScore, listBaselineDays } from '../scoring/baseline';
import { getDirection, listDatesOutsideBand } from '../scoring/classification';
import { scoreDimension } from '../scoring/dimensionState';
import { getPeriodRange, scoreDay, scoreMetric } from '../scoring/metricScore';

const COMPARISON_DAYS = 90;
/** Shorter, since each day scores every metric of two dimensions while the sheet opens. */
const COOCCURRENCE_COMPARISON_DAYS = 56;
const COMPARISON_WEEKS = Math.floor(COMPARISON_DAYS / WEEK_DAYS);

/** Being the highest of fewer days, weeks or readings than these says nothing. */
const MINIMUM_COMPARISON_COUNTS = { day: 7, week: 3, reading: 3 };

type Unit = keyof typeof MINIMUM_COMPARISON_COUNTS;

/** `age` counts units back from the score. Lists of these run from the oldest to the newest. */
interface EarlierValue {
  age: number;
  value: number;
}

/** Whether `value` is at least as high as a higher score's value, or as low as a lower one's. */
function isAsExtreme(value: number, score: MetricScore): boolean {
  return (value - score.value) * Math.sign(score.z) >= 0;
}

function describeExtremum(
  score: MetricScore,
  earlier: readonly EarlierValue[],
  unit: Unit,
): string[] {
  const [oldest] = earlier;
  if (!oldest) return [];
  const match = earlier.findLast(({ value }) => isAsExtreme(value, score));
  const length = match?.age ?? oldest.age + 1;
  if (length < MINIMUM_COMPARISON_COUNTS[unit]) return [];
  const extreme = score.z > 0 ? 'highest' : 'lowest';
  // Without a match the extremum may be older than the values that Selfsame can compare.
  return [`Your ${extreme} in ${match ? '' : 'at least '}${formatCount(length, unit)}`];
}

/** "9 of your last 90 days were" */
function describeMatchCount(matchCount: number, totalCount: number, unit: Unit): string {
  return `${matchCount || 'None'} of your last ${formatCount(totalCount, unit)} ${matchCount > 1 ? 'were' : 'was'}`;
}

function describeFrequency(
  score: MetricScore,
  earlier: readonly MetricScore[],
  unit: Unit,
): string[] {
  if (earlier.length < MINIMUM_COMPARISON_COUNTS[unit]) return [];
  const matchCount = earlier.filter(({ z }) => Math.abs(z) >= Math.abs(score.z)).length;
  return [`${describeMatchCount(matchCount, earlier.length, unit)} this far from usual`];
}

function listEarlierDays(history: History, { metric, date }: MetricScore): DailyMetric[] {
  return history.series[metric].filter((day) => day.date < date);
}

function describeDayRarity(history: History, score: MetricScore): string[] {
  const earlier = listEarlierDays(history, score);
  const values = earlier.map(({ date, value }) => ({
    age: countDaysBetween(date, score.date),
    value,
  }));
  const scores = sliceSeries(
    earlier,
    getRangeEndingOn(shiftDate(score.date, -1), COMPARISON_DAYS),
  ).flatMap((day) => scoreDay(history, score.metric, day) ?? []);
  return [...describeExtremum(score, values, 'day'), ...describeFrequency(score, scores, 'day')];
}

/** Compares with whole earlier weeks, since overlapping weeks would count one event many times. */
function describeWeekRarity(history: History, score: MetricScore, date: LocalDate): string[] {
  const weeks = range(COMPARISON_WEEKS, 0, -1).flatMap((age) => {
    const weekScore = scoreMetric(history, score.metric, '7d', shiftDate(date, -age * WEEK_DAYS));
    return weekScore ? { ...weekScore, age } : [];
  });
  return [...describeExtremum(score, weeks, 'week'), ...describeFrequency(score, weeks, 'week')];
}

/** Too few earlier months are stored to compare with, so this compares shares of days. */
function describeMonthRarity(history: History, score: MetricScore, date: LocalDate): string[] {
  const direction = getDirection(score.z);
  const baselineDays = listBaselineDays(history, score.metric, '30d', date).map((day) => ({
    date: day.date,
    z: computeZScore(day.value, score.baseline),
  }));
  const count = listDatesOutsideBand(score.days, direction).length;
  const baselineCount = listDatesOutsideBand(baselineDays, direction).length;
  const side = direction === 'higher' ? 'above' : 'below';
  return [
    `${count} of these ${formatCount(score.days.length, 'day')} ${count === 1 ? 'was' : 'were'} ${side} your usual range, against ${baselineCount} of the ${formatCount(baselineDays.length, 'day')} that set it`,
  ];
}

/** Most days repeat one reading, so this compares the latest reading with the earlier ones. */
function describeReadingRarity(history: History, score: MetricScore): string[] {
  const readings = history.series[score.metric].filter(
    ({ date, sampleCount }) => date <= score.date && sampleCount > 0,
  );
  const latest = { ...score, value: readings.pop()?.value ?? score.value };
  const earlier = readings.map(({ value }, index) => ({ age: readings.length - index, value }));
  if (earlier.length < MINIMUM_COMPARISON_COUNTS.reading) return [];
  const matchCount = earlier.filter(({ value }) => isAsExtreme(value, latest)).length;
  return [
    ...describeExtremum(latest, earlier, 'reading'),
    `${describeMatchCount(matchCount, earlier.length, 'reading')} this ${score.z > 0 ? 'high' : 'low'}`,
  ];
}

export function describeRarity(
  history: History,
  score: MetricScore,
  period: Period,
  date: LocalDate,
): string[] {
  if (METRICS[score.metric].isCarriedForward) return describeReadingRarity(history, score);
  if (period === 'today') return describeDayRarity(history, score);
  return period === '7d'
    ? describeWeekRarity(history, score, date)
    : describeMonthRarity(history, score, date);
}

export function describeCooccurrenceRarity(
  history: History,
  [first, second]: readonly [Deviation, Deviation],
  period: Period,
  date: LocalDate,
): string[] {
  const earlierRange = getRangeEndingOn(
    shiftDate(getPeriodRange(period, date).from, -1),
    COOCCURRENCE_COMPARISON_DAYS,
  );
  const sharedCounts = listDates(earlierRange).flatMap((earlierDate) => {
    const firstState = scoreDimension(history, first.dimension, 'today', earlierDate);
    const secondState = scoreDimension(history, second.dimension, 'today', earlierDate);
    if (!firstState || !secondState) return [];
    return listSharedDates(
      getDeviation(firstState, first.direction),
      getDeviation(secondState, second.direction),
    ).length;
  });
  if (sharedCounts.length < MINIMUM_COMPARISON_COUNTS.day) return [];
  const matchCount = sharedCounts.filter((count) => count > 0).length;
  return [
    `Before this period, the two appeared together on ${matchCount || 'none'} of your last ${formatCount(sharedCounts.length, 'day')}`,
  ];
}
