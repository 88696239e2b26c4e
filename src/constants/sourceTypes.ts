import type { IconName } from '../types/icon';
import type { Dimension } from '../types/metric';
import type { Quantity } from '../types/quantity';
import type { ReadingType, SourceType } from '../types/reading';

interface SourceTypeDefinition {
  label: string;
  icon: IconName;
  dimension: Dimension;
}

export const SOURCE_TYPES: Record<SourceType, SourceTypeDefinition> = {
  sleep: { label: 'Sleep', icon: 'weather-night', dimension: 'sleep' },
  restingHeartRate: { label: 'Resting heart rate', icon: 'heart-pulse', dimension: 'heart' },
  heartRateVariability: { label: 'Heart rate variability', icon: 'pulse', dimension: 'heart' },
  respiratoryRate: { label: 'Respiratory rate', icon: 'lungs', dimension: 'vitals' },
  wristTemperature: { label: 'Wrist temperature', icon: 'thermometer', dimension: 'vitals' },
  bloodOxygen: { label: 'Blood oxygen', icon: 'water-percent', dimension: 'vitals' },
  activity: { label: 'Steps and active energy', icon: 'walk', dimension: 'activity' },
  walkingSpeed: { label: 'Walking speed', icon: 'speedometer', dimension: 'activity' },
  workouts: { label: 'Workouts', icon: 'dumbbell', dimension: 'activity' },
  flightsClimbed: { label: 'Flights climbed', icon: 'stairs-up', dimension: 'activity' },
  cardioFitness: { label: 'Cardio fitness', icon: 'run-fast', dimension: 'activity' },
};

export const ALL_SOURCE_TYPES = Object.keys(SOURCE_TYPES) as SourceType[];

interface ReadingTypeDefinition extends SourceTypeDefinition {
  sourceType: SourceType;
  /** The unit in which values are stored. */
  unit: string;
  quantity: Quantity;
  /** A reading outside these inclusive bounds is not counted. */
  validRange: readonly [number, number];
}

function defineReadingType(
  sourceType: SourceType,
  unit: string,
  quantity: Quantity,
  validRange: readonly [number, number],
): ReadingTypeDefinition {
  return { ...SOURCE_TYPES[sourceType], sourceType, unit, quantity, validRange };
}

export const READING_TYPES: Record<ReadingType, ReadingTypeDefinition> = {
  sleep: defineReadingType('sleep', 'min', 'duration', [0, 2880]),
  restingHeartRate: defineReadingType('restingHeartRate', 'bpm', 'heartRate', [20, 200]),
  heartRateVariability: defineReadingType('heartRateVariability', 'ms', 'milliseconds', [1, 500]),
  respiratoryRate: defineReadingType('respiratoryRate', 'breaths/min', 'breathingRate', [3, 60]),
  wristTemperature: defineReadingType('wristTemperature', '°C', 'temperature', [25, 45]),
  bloodOxygen: defineReadingType('bloodOxygen', '%', 'percentage', [50, 100]),
  steps: { ...defineReadingType('activity', 'count', 'steps', [0, 300_000]), label: 'Steps' },
  activeEnergy: {
    ...defineReadingType('activity', 'kcal', 'energy', [0, 30_000]),
    label: 'Active energy',
    icon: 'fire',
  },
  walkingSpeed: defineReadingType('walkingSpeed', 'm/s', 'speed', [0.1, 4]),
  workouts: defineReadingType('workouts', 'min', 'duration', [0, 2880]),
  flightsClimbed: defineReadingType('flightsClimbed', 'count', 'flights', [0, 5000]),
  cardioFitness: defineReadingType('cardioFitness', 'ml/(kg·min)', 'oxygenUptake', [5, 100]),
};

export const ALL_READING_TYPES = Object.keys(READING_TYPES) as ReadingType[];

export function listReadingTypes(sourceTypes: readonly SourceType[]): ReadingType[] {
  return ALL_READING_TYPES.filter((type) => sourceTypes.includes(READING_TYPES[type].sourceType));
}
