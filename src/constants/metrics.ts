import type { Dimension, Metric } from '../types/metric';
import type { Quantity } from '../types/quantity';
import type { ImportType } from '../types/reading';

export interface MetricDefinition {
  label: string;
  shortLabel: string;
  /** The singular subject of a sentence, where `label` is not one. */
  subject?: string;
  /** Precedes the value on an Overview row, where the unit alone does not name the metric. */
  summaryPrefix?: string;
  dimension: Dimension;
  importType: ImportType;
  quantity: Quantity;
  /** What one value describes. Today scores a `wholeDay` value only after its date has ended. */
  span: 'night' | 'sevenNights' | 'day' | 'wholeDay';
  /** A sum over the date, so its chart starts at 0. */
  isTotal?: true;
  /** Charted but not scored. */
  isUnscored?: true;
  /** Left out of Detail when it has no readings, since many devices lack the sensor. */
  needsSensor?: true;
  /** After the first value, a date with steps and no reading counts as 0. */
  hasZeroDays?: true;
  /** The latest value stands in for the following dates. */
  isCarriedForward?: true;
  /** A fixed floor of robustSd, in the stored unit. */
  minimumSpread?: number;
  /** Replaces the floor of 1% of the median. */
  relativeFloor?: 'none' | 'nonZeroMedian';
}

export const METRICS: Record<Metric, MetricDefinition> = {
  sleepDuration: {
    label: 'Sleep duration',
    shortLabel: 'Sleep',
    dimension: 'sleep',
    importType: 'sleep',
    quantity: 'duration',
    span: 'night',
    isTotal: true,
  },
  sleepMidpoint: {
    label: 'Sleep midpoint',
    shortLabel: 'Midpoint',
    dimension: 'sleep',
    importType: 'sleep',
    quantity: 'timeOfDay',
    span: 'night',
    isUnscored: true,
  },
  restingHeartRate: {
    label: 'Resting heart rate',
    shortLabel: 'Resting',
    summaryPrefix: 'Resting',
    dimension: 'heart',
    importType: 'restingHeartRate',
    quantity: 'heartRate',
    span: 'day',
  },
  heartRateVariability: {
    label: 'Heart rate variability',
    shortLabel: 'HRV',
    summaryPrefix: 'HRV',
    dimension: 'heart',
    importType: 'heartRateVariability',
    quantity: 'milliseconds',
    span: 'wholeDay',
  },
  respiratoryRate: {
    label: 'Respiratory rate',
    shortLabel: 'Breathing',
    dimension: 'vitals',
    importType: 'respiratoryRate',
    quantity: 'breathingRate',
    span: 'night',
  },
  wristTemperature: {
    label: 'Wrist temperature',
    shortLabel: 'Temperature',
    summaryPrefix: 'Temperature',
    dimension: 'vitals',
    importType: 'wristTemperature',
    quantity: 'temperature',
    span: 'night',
    needsSensor: true,
    minimumSpread: 0.1,
    relativeFloor: 'none',
  },
  bloodOxygen: {
    label: 'Blood oxygen',
    shortLabel: 'Oxygen',
    summaryPrefix: 'Oxygen',
    dimension: 'vitals',
    importType: 'bloodOxygen',
    quantity: 'percentage',
    span: 'night',
    needsSensor: true,
  },
  bedtimeVariation: {
    label: 'Bedtime variation',
    shortLabel: 'Bedtime',
    summaryPrefix: 'Bedtime varied by',
    dimension: 'consistency',
    importType: 'sleep',
    quantity: 'duration',
    span: 'sevenNights',
    minimumSpread: 5,
  },
  midpointVariation: {
    label: 'Sleep midpoint variation',
    shortLabel: 'Midpoint',
    summaryPrefix: 'Midpoint varied by',
    dimension: 'consistency',
    importType: 'sleep',
    quantity: 'duration',
    span: 'sevenNights',
    minimumSpread: 5,
  },
  steps: {
    label: 'Steps',
    shortLabel: 'Steps',
    subject: 'Step count',
    dimension: 'activity',
    importType: 'steps',
    quantity: 'steps',
    span: 'wholeDay',
    isTotal: true,
    minimumSpread: 100,
  },
  activeEnergy: {
    label: 'Active energy',
    shortLabel: 'Energy',
    dimension: 'activity',
    importType: 'activeEnergy',
    quantity: 'energy',
    span: 'wholeDay',
    isTotal: true,
    minimumSpread: 10,
  },
  workoutMinutes: {
    label: 'Workout time',
    shortLabel: 'Workouts',
    summaryPrefix: 'Workouts',
    dimension: 'activity',
    importType: 'workouts',
    quantity: 'duration',
    span: 'wholeDay',
    isTotal: true,
    hasZeroDays: true,
    minimumSpread: 20,
    relativeFloor: 'nonZeroMedian',
  },
  flightsClimbed: {
    label: 'Flights climbed',
    shortLabel: 'Flights',
    subject: 'The number of flights climbed',
    dimension: 'activity',
    importType: 'flightsClimbed',
    quantity: 'flights',
    span: 'wholeDay',
    isTotal: true,
    hasZeroDays: true,
    minimumSpread: 2,
  },
  walkingSpeed: {
    label: 'Walking speed',
    shortLabel: 'Speed',
    summaryPrefix: 'Walking',
    dimension: 'activity',
    importType: 'walkingSpeed',
    quantity: 'speed',
    span: 'wholeDay',
  },
  cardioFitness: {
    label: 'Cardio fitness',
    shortLabel: 'Fitness',
    summaryPrefix: 'Cardio fitness',
    dimension: 'activity',
    importType: 'cardioFitness',
    quantity: 'oxygenUptake',
    span: 'wholeDay',
    isCarriedForward: true,
    minimumSpread: 1,
  },
  screenTime: {
    label: 'Screen time',
    shortLabel: 'Screen time',
    dimension: 'screenTime',
    importType: 'screenTime',
    quantity: 'approximateDuration',
    span: 'wholeDay',
    isTotal: true,
    minimumSpread: 15,
  },
};

export const ALL_METRICS = Object.keys(METRICS) as Metric[];

export function listMetrics(dimension: Dimension): Metric[] {
  return ALL_METRICS.filter((metric) => METRICS[metric].dimension === dimension);
}

export function listScoredMetrics(dimension: Dimension): Metric[] {
  return listMetrics(dimension).filter((metric) => !METRICS[metric].isUnscored);
}
