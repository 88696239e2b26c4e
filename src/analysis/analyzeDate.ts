import type { Analysis, Period, PeriodResult } from '../types/analysis';
import type { LocalDate } from '../types/time';
import type { Formatter } from '../utils/createFormatter';
import type { History } from './buildHistory';
import { findChangeInsight } from './insights/changeInsight';
import { findCooccurrenceInsight } from './insights/cooccurrenceInsight';
import { evaluateDimension } from './scoring/dimensionState';

/** Scores `date` in all three periods, against only the dates before it. */
export function analyzeDate(history: History, date: LocalDate, formatter: Formatter): Analysis {
  function analyzePeriod(period: Period): PeriodResult {
    const dimensions = history.dimensions.map((dimension) =>
      evaluateDimension(history, dimension, period, date),
    );
    const context = { history, period, date, formatter, today: history.today };
    const insights = [
      findChangeInsight(context, dimensions),
      findCooccurrenceInsight(context, dimensions),
    ].filter((insight) => insight !== null);
    return { dimensions, insights };
  }

  return {
    date,
    periods: {
      today: analyzePeriod('today'),
      '7d': analyzePeriod('7d'),
      '30d': analyzePeriod('30d'),
    },
  };
}
