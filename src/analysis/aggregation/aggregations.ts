import type { AuxiliaryMetric, DailyAggregate, Metric } from '../../types/metric';
import type { Measurement, ReadingType } from '../../types/reading';
import type { Instant, LocalDate } from '../../types/time';
import { getWallMidnight } from '../../utils/localDate';
import { selectCountedReadings } from './countedReadings';
import {
  computeDailyMean,
  computeDailyTotal,
  computeMeanByEnd,
  computeWorkoutTotal,
  findLatestValue,
  type Reducer,
} from './dailyValues';
import { computeNightValues, type ValuesByMetric } from './nightValues';

/** The unit of recomputation: a change to any of `types` replaces all of `metrics` on a date. */
export interface Aggregation {
  types: readonly ReadingType[];
  metrics: readonly (Metric | AuxiliaryMetric)[];
  computeValues(
    getReadings: (type: ReadingType) => readonly Measurement[],
    wallMidnight: number,
  ): ValuesByMetric;
}

function defineAggregation(type: ReadingType, metric: Metric, reducer: Reducer): Aggregation {
  return {
    types: [type],
    metrics: [metric],
    computeValues: (getReadings, wallMidnight) => ({
      [metric]: reducer(getReadings(type), wallMidnight),
    }),
  };
}

export const AGGREGATIONS: readonly Aggregation[] = [
  {
    types: ['sleep', 'respiratoryRate', 'bloodOxygen'],
    metrics: [
      'sleepDuration',
      'sleepMidpoint',
      'bedtime',
      'timeInBedOnly',
      'respiratoryRate',
      'bloodOxygen',
    ],
    computeValues: computeNightValues,
  },
  defineAggregation('restingHeartRate', 'restingHeartRate', computeDailyMean),
  defineAggregation('heartRateVariability', 'heartRateVariability', computeDailyMean),
  defineAggregation('wristTemperature', 'wristTemperature', computeMeanByEnd),
  defineAggregation('steps', 'steps', computeDailyTotal),
  defineAggregation('activeEnergy', 'activeEnergy', computeDailyTotal),
  defineAggregation('flightsClimbed', 'flightsClimbed', computeDailyTotal),
  defineAggregation('workouts', 'workoutMinutes', computeWorkoutTotal),
  defineAggregation('walkingSpeed', 'walkingSpeed', computeDailyMean),
  defineAggregation('cardioFitness', 'cardioFitness', findLatestValue),
];

/** `readingsByType` holds the readings inside each type's input window for `date`. */
export function aggregateDate(
  aggregation: Aggregation,
  date: LocalDate,
  readingsByType: ReadonlyMap<ReadingType, readonly Measurement[]>,
  now: Instant,
): DailyAggregate[] {
  const values = aggregation.computeValues(
    (type) => selectCountedReadings(type, readingsByType.get(type) ?? [], now),
    getWallMidnight(date),
  );
  return aggregation.metrics.flatMap((metric) => {
    const dailyValue = values[metric];
    if (!dailyValue) return [];
    const { value, sampleCount, source, settledAt = null } = dailyValue;
    const { sourceId, sourceName } = source;
    return { date, metric, value, sampleCount, sourceId, sourceName, settledAt };
  });
}
