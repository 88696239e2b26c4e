import type { Instant, LocalDate } from './time';

export type Metric =
  | 'sleepDuration'
  | 'sleepMidpoint'
  | 'restingHeartRate'
  | 'heartRateVariability'
  | 'respiratoryRate'
  | 'wristTemperature'
  | 'bloodOxygen'
  | 'midpointVariation'
  | 'bedtimeVariation'
  | 'steps'
  | 'activeEnergy'
  | 'workoutMinutes'
  | 'flightsClimbed'
  | 'walkingSpeed'
  | 'cardioFitness'
  | 'screenTime';

/** Stored beside the metrics but never charted: an input of bedtimeVariation, and a hint. */
export type AuxiliaryMetric = 'bedtime' | 'timeInBedOnly';

export type Dimension = 'sleep' | 'heart' | 'vitals' | 'consistency' | 'activity' | 'screenTime';

/** What one date's readings add up to. This is a row of the daily_metrics table. */
export interface DailyAggregate {
  date: LocalDate;
  metric: Metric | AuxiliaryMetric;
  value: number;
  /** 0 for a value without a reading of its own: a zero day or a carried value. */
  sampleCount: number;
  /** The source that contributed most. */
  sourceId: string | null;
  sourceName: string | null;
  /** Until this instant the night may still continue, so the value is not scored. */
  settledAt: Instant | null;
}

export interface DailyMetric extends DailyAggregate {
  /** The date has ended, and its type has been imported since. */
  complete: boolean;
}

/** What the user has entered about a date. */
export interface DayNote {
  date: LocalDate;
  tags: string[];
  /** An excluded date is scored and shown, but enters no baseline. */
  isExcluded: boolean;
}
