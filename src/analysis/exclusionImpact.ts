import { listScoredMetrics } from '../constants/metrics';
import { ALL_PERIODS } from '../constants/periods';
import type { Period } from '../types/analysis';
import type { Metric } from '../types/metric';
import type { LocalDate } from '../types/time';
import type { History } from './buildHistory';
import { scoreMetric } from './scoring/metricScore';

export interface ExclusionImpact {
  period: Period;
  metrics: Metric[];
}

/** For each period, the metrics that are scored today and would not be without `dates`. */
export function findExclusionImpact(
  history: History,
  dates: readonly LocalDate[],
): ExclusionImpact[] {
  const reduced = { ...history, excludedDates: new Set([...history.excludedDates, ...dates]) };
  const scoredMetrics = history.dimensions.flatMap(listScoredMetrics);
  return ALL_PERIODS.map((period) => ({
    period,
    metrics: scoredMetrics.filter(
      (metric) =>
        scoreMetric(history, metric, period, history.today) &&
        !scoreMetric(reduced, metric, period, history.today),
    ),
  })).filter(({ metrics }) => metrics.length > 0);
}
