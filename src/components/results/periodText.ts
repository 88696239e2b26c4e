import { getPeriodRange } from '../../analysis/scoring/metricScore';
import type { ResultView } from '../../store/selectors';
import type { LearningProgress } from '../../types/analysis';
import type { DateStyle } from '../../utils/createDateFormatter';
import type { TextContext } from '../../utils/metricText';

/** "Sunday, Jan 10" or "Jan 3 – 9". */
export function formatPeriodDates({
  formatter,
  period,
  date,
}: Pick<ResultView, 'formatter' | 'period' | 'date'>): string {
  return period === 'today'
    ? formatter.formatDate(date, 'long')
    : formatter.formatDateRange(getPeriodRange(period, date));
}

/** "around Thursday, Jan 14" */
export function describeExpectedDate(
  { formatter, today }: TextContext,
  { expectedDate }: LearningProgress,
  style: DateStyle,
): string {
  if (expectedDate === null) return 'once enough days have a value';
  return expectedDate === today
    ? 'once today has a value'
    : `around ${formatter.formatDate(expectedDate, style)}`;
}
