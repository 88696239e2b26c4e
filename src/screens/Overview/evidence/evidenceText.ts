import { listSourceChanges } from '../../../analysis/evidence/sourceChanges';
import { sliceSeries } from '../../../analysis/history/series';
import { getBaselineRange, listBaselineDays } from '../../../analysis/scoring/baseline';
import { describeSourceChange } from '../../../components/results/sourceText';
import type { ResultView } from '../../../store/selectors';
import type { MetricScore } from '../../../types/analysis';
import type { DateRange } from '../../../types/time';
import { listDates } from '../../../utils/localDate';
import { formatCount, formatList, formatSourceName } from '../../../utils/text';

export function getScoredRange({ days, date }: MetricScore): DateRange {
  return { from: days[0]?.date ?? date, to: date };
}

export function describeBaselineDays(
  { history, period, formatter }: ResultView,
  { baseline }: MetricScore,
): string {
  const { from, to } = getBaselineRange(period, baseline.computedFor);
  const range = { from: from < history.firstDate ? history.firstDate : from, to };
  const dates = listDates(range);
  const excludedCount = dates.filter((date) => history.excludedDates.has(date)).length;
  const missingCount = dates.length - excludedCount - baseline.daysUsed;
  return [
    `Your usual comes from ${formatCount(baseline.daysUsed, 'day')} in ${formatter.formatDateRange(range)}.`,
    missingCount > 0 && `${formatCount(missingCount, 'day')} had no value.`,
    excludedCount > 0 && `You left out ${formatCount(excludedCount, 'day')}.`,
    period === '7d' && 'Earlier days in the week each have their own.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeSources({ history }: ResultView, score: MetricScore): string | null {
  const days = sliceSeries(history.series[score.metric], getScoredRange(score));
  const names = [...new Set(days.flatMap(({ sourceName }) => sourceName ?? []))];
  return names.length > 0 ? `Recorded by ${formatList(names.map(formatSourceName))}.` : null;
}

/** Only while a baseline behind `score` still holds days from before the change. */
export function describeSourceChanges(
  { history, period, formatter }: ResultView,
  score: MetricScore,
): string[] {
  const oldestBaselineDate =
    period === '30d' ? score.baseline.computedFor : getScoredRange(score).from;
  const [oldestDay] = listBaselineDays(history, score.metric, period, oldestBaselineDate);
  return listSourceChanges(history, score.metric, { from: history.firstDate, to: score.date })
    .filter(({ date }) => oldestDay && date > oldestDay.date)
    .map(
      (change) =>
        `${describeSourceChange(formatter, change)}. Devices measure differently, and your usual still includes days from the earlier one.`,
    );
}
