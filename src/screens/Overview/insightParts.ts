import { type Deviation, getDeviation } from '../../analysis/insights/cooccurrenceInsight';
import type { DimensionState, Insight, MetricScore, PeriodResult } from '../../types/analysis';

export interface InsightDimension {
  state: DimensionState;
  deviation: Deviation;
}

/** The one or two scores that a change names. */
export function listNamedScores({ dimensions }: PeriodResult, insight: Insight): MetricScore[] {
  return dimensions
    .flatMap(({ metrics }) => metrics)
    .filter(({ metric }) => metric === insight.metric || metric === insight.secondMetric);
}

/** The dimensions that an insight is about, each with the side on which it differed. */
export function listInsightDimensions(
  { dimensions }: PeriodResult,
  insight: Insight,
): InsightDimension[] {
  return dimensions
    .filter(({ dimension }) => insight.dimensions.includes(dimension))
    .map((state, index) => ({
      state,
      deviation: getDeviation(state, (index > 0 && insight.secondDirection) || insight.direction),
    }));
}
