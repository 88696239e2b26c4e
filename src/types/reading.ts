import type { Instant, LocalDate } from './time';

/** One of the 11 switches on Health Permission. */
export type SourceType =
  | 'sleep'
  | 'restingHeartRate'
  | 'heartRateVariability'
  | 'respiratoryRate'
  | 'wristTemperature'
  | 'bloodOxygen'
  | 'activity'
  | 'walkingSpeed'
  | 'workouts'
  | 'flightsClimbed'
  | 'cardioFitness';

/** One HealthKit sample type. The `activity` source type covers two of them. */
export type ReadingType = Exclude<SourceType, 'activity'> | 'steps' | 'activeEnergy';

export type SourceKind = 'manual' | 'watch' | 'phone' | 'app';

export type SleepStage = 'inBed' | 'awake' | 'asleep' | 'core' | 'deep' | 'rem' | 'unknown';

export interface ReadingSource {
  /** Bundle identifier of the device or app. */
  sourceId: string;
  sourceName: string;
  sourceKind: SourceKind;
}

/** The fields of a reading that the analysis uses. */
export interface Measurement extends ReadingSource {
  /** In the `unit` of the type's READING_TYPES row. Sleep and workouts hold their minutes. */
  value: number;
  start: Instant;
  end: Instant;
  /** Minutes east of UTC at `start`. Fixed at first import, so travel never moves a date. */
  startOffset: number;
  endOffset: number;
  /** Null for every type but sleep. */
  sleepStage: SleepStage | null;
}

export interface Reading extends Measurement {
  /** The HealthKit sample's UUID. */
  id: string;
  type: ReadingType;
  unit: string;
  importedAt: Instant;
}

/** A reading with its sort key in All Collected Data. */
export interface ListedReading extends Reading {
  wallStart: number;
  wallEnd: number;
  rowId: number;
}

export interface ReadingFilter {
  type: ReadingType | null;
  from: LocalDate | null;
  to: LocalDate | null;
}

/** Anything that is imported on its own schedule and can fail on its own. */
export type ImportType = ReadingType | 'screenTime';

export interface ImportCursor {
  type: ImportType;
  /** Null until the type has returned a sample, and when it has to be read again. */
  anchor: string | null;
  /** When `anchor` last advanced. Unlike `lastSync`, it is unchanged while access is denied. */
  anchorSavedAt: Instant | null;
  /** When a read last reached its final page. */
  lastSync: Instant | null;
  /** The phone's date at `lastSync`. Only earlier dates are complete. */
  lastSyncDate: LocalDate | null;
  /** Start of the history that Health shared at the last full read; null when unlimited. */
  authorizedFrom: Instant | null;
  /** Number of the latest full read. Each reading stores the number of the last one to return it. */
  generation: number;
  /** Whether readings of earlier generations are to be deleted when the current read ends. */
  needsReconciliation: boolean;
  hasReadings: boolean;
}
