import { greatest } from 'd3-array';

import { DIMENSIONS } from '../../constants/dimensions';
import { PERIODS } from '../../constants/periods';
import type { DimensionState, Direction, Insight } from '../../types/analysis';
import type { Dimension } from '../../types/metric';
import type { LocalDate } from '../../types/time';
import { capitalize, formatCount } from '../../utils/text';
import { listDatesOutsideBand } from '../scoring/classification';
import { createInsight, type InsightContext } from './insightContext';

const ASSOCIATION_CLAUSE = 'appeared together; this does not mean one caused the other.';
const DIRECTIONS: readonly Direction[] = ['higher', 'lower'];

/** The dates on which a dimension was outside the band on one side. */
export interface Deviation {
  dimension: Dimension;
  direction: Direction;
  dates: LocalDate[];
}

export function getDeviation(
  { dimension, days }: Pick<DimensionState, 'dimension' | 'days'>,
  direction: Direction,
): Deviation {
  return { dimension, direction, dates: listDatesOutsideBand(days, direction) };
}

export function listSharedDates(first: Deviation, second: Deviation): LocalDate[] {
  return first.dates.filter((date) => second.dates.includes(date));
}

function describeDeviation({ dimension, direction }: Deviation): string {
  return `${direction} ${DIMENSIONS[dimension].noun}`;
}

export function findCooccurrenceInsight(
  context: InsightContext,
  dimensions: readonly DimensionState[],
): Insight | null {
  const minimumDays = PERIODS[context.period].cooccurrenceMinimumDays;
  if (minimumDays === null) return null;

  const deviations = dimensions.flatMap((state) =>
    DIRECTIONS.map((direction) => getDeviation(state, direction)),
  );
  // A dimension's two directions share no date, so it never pairs with itself.
  const pairs = deviations.flatMap((first, index) =>
    deviations
      .slice(index + 1)
      .map((second) => ({ first, second, dayCount: listSharedDates(first, second).length })),
  );
  const pair = greatest(pairs, ({ dayCount }) => dayCount);
  if (!pair || pair.dayCount < minimumDays) return null;

  const { first, second, dayCount } = pair;
  const subject = capitalize(`${describeDeviation(first)} and ${describeDeviation(second)}`);
  return createInsight(context, {
    kind: 'cooccurrence',
    dimensions: [first.dimension, second.dimension],
    metric: null,
    direction: first.direction,
    secondMetric: null,
    secondDirection: second.direction,
    magnitude: dayCount,
    text: `${subject}, on ${formatCount(dayCount, 'day')}, ${ASSOCIATION_CLAUSE}`,
    detail: null,
  });
}
