import { METRICS } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import type { Insight, MetricScore } from '../../types/analysis';
import { describeSpan, formatBaselineValue, formatScoreValue } from '../../utils/metricText';
import { formatCount, uncapitalize } from '../../utils/text';
import { findLatestMeasured } from '../history/series';
import { getDirection, listDatesOutsideBand } from '../scoring/classification';
import type { InsightContext } from './insightContext';

type InsightText = Pick<Insight, 'text' | 'detail'>;

function getSubject({ metric }: MetricScore): string {
  return METRICS[metric].subject ?? METRICS[metric].label;
}

function getVerb({ period, date, today }: InsightContext): string {
  return period !== 'today' && date === today ? 'has been' : 'was';
}

function describeTime(context: InsightContext, score: MetricScore): string {
  const { period, date, today, formatter } = context;
  if (period === 'today') return describeSpan(context, score.metric, score.date);

  const dayCount = formatCount(PERIODS[period].dayCount, 'day');
  const days =
    date === today
      ? `the last ${dayCount}`
      : `the ${dayCount} before ${formatter.formatDate(date, 'short')}`;
  if (period === '30d') return `over ${days}`;
  return `on ${listDatesOutsideBand(score.days, getDirection(score.z)).length} of ${days}`;
}

function describeDifference(context: InsightContext, score: MetricScore): string {
  return `${getSubject(score)} ${getVerb(context)} ${getDirection(score.z)} than your usual`;
}

/** Most days repeat one reading, so a count of days would overstate the evidence. */
function describeCarriedChange(context: InsightContext, score: MetricScore): InsightText {
  const { history, formatter } = context;
  const latest = findLatestMeasured(history.series[score.metric], score.date) ?? score;
  const value = formatter.formatQuantity(METRICS[score.metric].quantity, latest.value);
  const date = formatter.formatDate(latest.date, 'short');
  return {
    text: `${describeDifference(context, score)}. The latest reading was ${value}, on ${date}.`,
    detail: `Usually ${formatBaselineValue(formatter, score)}`,
  };
}

export function describeChange(context: InsightContext, score: MetricScore): InsightText {
  if (METRICS[score.metric].isCarriedForward) return describeCarriedChange(context, score);
  const { formatter, period } = context;
  const value = formatScoreValue(formatter, score, period);
  return {
    text: `${describeDifference(context, score)} ${describeTime(context, score)}.`,
    detail: `${value} · usually ${formatBaselineValue(formatter, score)}`,
  };
}

export function describeOppositeChanges(
  context: InsightContext,
  first: MetricScore,
  second: MetricScore,
): InsightText {
  const { formatter, period } = context;
  const [firstTime, secondTime] = [describeTime(context, first), describeTime(context, second)];
  const firstClause = describeDifference(context, first);
  const secondClause = `${uncapitalize(getSubject(second))} ${getDirection(second.z)}`;
  const describeValues = (score: MetricScore): string =>
    `${formatScoreValue(formatter, score, period)}, usually ${formatBaselineValue(formatter, score)}`;
  return {
    text:
      firstTime === secondTime
        ? `${firstClause}, and ${secondClause}, ${firstTime}.`
        : `${firstClause} ${firstTime}, and ${secondClause} ${secondTime}.`,
    detail: `${describeValues(first)} · ${describeValues(second)}`,
  };
}
