import type { Insight, Period } from '../../types/analysis';
import type { LocalDate } from '../../types/time';
import type { TextContext } from '../../utils/metricText';
import type { History } from '../buildHistory';

export interface InsightContext extends TextContext {
  history: History;
  period: Period;
  /** The evaluated date. */
  date: LocalDate;
}

export function createInsight(
  { history, period, date }: InsightContext,
  fields: Omit<Insight, 'id' | 'period' | 'createdAt'>,
): Insight {
  return { ...fields, id: `${date}/${period}/${fields.kind}`, period, createdAt: history.now };
}
