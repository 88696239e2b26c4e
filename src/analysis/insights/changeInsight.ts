import { greatest } from 'd3-array';

import { FALLBACK_THRESHOLD_FACTOR } from '../../constants/analysis';
import { METRICS } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import type { DimensionState, Insight, MetricScore, Period } from '../../types/analysis';
import { getDirection, isDifferent } from '../scoring/classification';
import { describeChange, describeOppositeChanges } from './changeText';
import { createInsight, type InsightContext } from './insightContext';

type Change = [MetricScore] | [MetricScore, MetricScore];

function findLargest<Score extends { z: number | null }>(scores: Score[]): Score | undefined {
  return greatest(scores, ({ z }) => Math.abs(z ?? 0));
}

function findDimensionChange(dimensions: readonly DimensionState[]): Change | undefined {
  const chosen = findLargest(dimensions.filter(({ state }) => isDifferent(state)));
  const score =
    chosen && findLargest(chosen.metrics.filter(({ z }) => getDirection(z) === chosen.state));
  return score && [score];
}

/** These two often move in opposite directions, and then cancel out in Heart's mean. */
function findOppositeHeartChange(differing: readonly MetricScore[]): Change | undefined {
  const rate = differing.find(({ metric }) => metric === 'restingHeartRate');
  const variability = differing.find(({ metric }) => metric === 'heartRateVariability');
  return rate && variability && rate.state !== variability.state ? [rate, variability] : undefined;
}

function findLargeMetricChange(
  differing: readonly MetricScore[],
  period: Period,
): Change | undefined {
  const minimumZ = FALLBACK_THRESHOLD_FACTOR * PERIODS[period].threshold;
  const score = findLargest(
    differing.filter(
      ({ metric, z }) => !METRICS[metric].isCarriedForward && Math.abs(z) >= minimumZ,
    ),
  );
  return score && [score];
}

export function findChangeInsight(
  context: InsightContext,
  dimensions: readonly DimensionState[],
): Insight | null {
  const differing = dimensions
    .flatMap(({ metrics }) => metrics)
    .filter(({ state }) => isDifferent(state));
  const change =
    findDimensionChange(dimensions) ??
    findOppositeHeartChange(differing) ??
    findLargeMetricChange(differing, context.period);
  if (!change) return null;

  const [first, second] = change;
  return createInsight(context, {
    kind: 'change',
    dimensions: [METRICS[first.metric].dimension],
    metric: first.metric,
    direction: getDirection(first.z),
    secondMetric: second?.metric ?? null,
    secondDirection: second ? getDirection(second.z) : null,
    magnitude: Math.abs(first.z),
    ...(second ? describeOppositeChanges(context, first, second) : describeChange(context, first)),
  });
}
