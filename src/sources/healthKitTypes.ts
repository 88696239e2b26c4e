import type {
  QuantityTypeIdentifier,
  SampleTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

import type { ReadingType } from '../types/reading';

export type QuantityReadingType = Exclude<ReadingType, 'sleep' | 'workouts'>;

export const HEALTH_KIT_IDENTIFIERS = {
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  restingHeartRate: 'HKQuantityTypeIdentifierRestingHeartRate',
  heartRateVariability: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  respiratoryRate: 'HKQuantityTypeIdentifierRespiratoryRate',
  wristTemperature: 'HKQuantityTypeIdentifierAppleSleepingWristTemperature',
  bloodOxygen: 'HKQuantityTypeIdentifierOxygenSaturation',
  steps: 'HKQuantityTypeIdentifierStepCount',
  activeEnergy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  walkingSpeed: 'HKQuantityTypeIdentifierWalkingSpeed',
  workouts: 'HKWorkoutTypeIdentifier',
  flightsClimbed: 'HKQuantityTypeIdentifierFlightsClimbed',
  cardioFitness: 'HKQuantityTypeIdentifierVO2Max',
} as const satisfies Record<ReadingType, SampleTypeIdentifier> &
  Record<QuantityReadingType, QuantityTypeIdentifier>;

/** The unit to query in, and the factor from it to the `unit` of the type's READING_TYPES row. */
export const HEALTH_KIT_UNITS = {
  restingHeartRate: { unit: 'count/min', factor: 1 },
  heartRateVariability: { unit: 'ms', factor: 1 },
  respiratoryRate: { unit: 'count/min', factor: 1 },
  wristTemperature: { unit: 'degC', factor: 1 },
  // HealthKit's percent is a fraction from 0 to 1.
  bloodOxygen: { unit: '%', factor: 100 },
  steps: { unit: 'count', factor: 1 },
  activeEnergy: { unit: 'kcal', factor: 1 },
  walkingSpeed: { unit: 'm/s', factor: 1 },
  flightsClimbed: { unit: 'count', factor: 1 },
  cardioFitness: { unit: 'ml/(kg*min)', factor: 1 },
} as const satisfies Record<QuantityReadingType, { unit: string; factor: number }>;
