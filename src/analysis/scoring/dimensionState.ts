import { mean, rollups, sort } from 'd3-array';

import { listScoredMetrics } from '../../constants/metrics';
import type { DayScore, DimensionState, MetricScore, Period } from '../../types/analysis';
import type { Dimension } from '../../types/metric';
import type { LocalDate } from '../../types/time';
import type { History } from '../buildHistory';
import { classifyScore } from './classification';
import { computeLearningProgress, countHistoryDays } from './learning';
import { scoreMetric } from './metricScore';

function computeMeanZ(scores: readonly { z: number }[]): number {
  return mean(scores, ({ z }) => z) ?? 0;
}

function computeDailyMeans(scores: readonly MetricScore[]): DayScore[] {
  const days = scores.flatMap((score) => score.days);
  const means = rollups(days, computeMeanZ, ({ date }) => date).map(([date, z]) => ({ date, z }));
  return sort(means, ({ date }) => date);
}

export function evaluateDimension(
  history: History,
  dimension: Dimension,
  period: Period,
  date: LocalDate,
): DimensionState {
  const metrics = listScoredMetrics(dimension);
  const scores = metrics.flatMap((metric) => scoreMetric(history, metric, period, date) ?? []);
  const days = computeDailyMeans(scores);
  const daysAvailable = Math.max(
    ...metrics.map((metric) => countHistoryDays(history, metric, period, date)),
  );
  const shared = { period, dimension, daysAvailable, metrics: scores, days };

  if (scores.length > 0) {
    const z = computeMeanZ(scores);
    return { ...shared, z, state: classifyScore(period, z, days), progress: null };
  }
  const progress = computeLearningProgress(history, dimension, period, date);
  return { ...shared, z: null, state: progress ? 'learning' : 'noData', progress };
}
