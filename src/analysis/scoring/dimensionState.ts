import { mean, rollups, sort } from 'd3-array';

import { listScoredMetrics } from '../../constants/metrics';
import type {
  DayScore,
  DimensionState,
  MetricScore,
  Period,
  ScoredState,
} from '../../types/analysis';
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

type DimensionScore = Pick<DimensionState, 'dimension' | 'metrics' | 'days'> & {
  z: number;
  state: ScoredState;
};

/** Null when none of the dimension's metrics is scored. */
export function scoreDimension(
  history: History,
  dimension: Dimension,
  period: Period,
  date: LocalDate,
): DimensionScore | null {
  const metrics = listScoredMetrics(dimension).flatMap(
    (metric) => scoreMetric(history, metric, period, date) ?? [],
  );
  if (metrics.length === 0) return null;
  const z = computeMeanZ(metrics);
  const days = computeDailyMeans(metrics);
  return { dimension, z, state: classifyScore(period, z, days), metrics, days };
}

export function evaluateDimension(
  history: History,
  dimension: Dimension,
  period: Period,
  date: LocalDate,
): DimensionState {
  const daysAvailable = Math.max(
    ...listScoredMetrics(dimension).map((metric) =>
      countHistoryDays(history, metric, period, date),
    ),
  );
  const score = scoreDimension(history, dimension, period, date);
  if (score) return { ...score, period, daysAvailable, progress: null };

  const progress = computeLearningProgress(history, dimension, period, date);
  const state = progress ? 'learning' : 'noData';
  return { period, dimension, daysAvailable, z: null, state, progress, metrics: [], days: [] };
}
