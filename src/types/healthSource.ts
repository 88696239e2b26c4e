import type { UnitPreferences } from './locale';
import type { Measurement, ReadingType } from './reading';
import type { Instant } from './time';

export interface HealthSample extends Omit<Measurement, 'startOffset' | 'endOffset'> {
  id: string;
  /** The sample's HKTimeZone metadata, unvalidated. */
  timeZone: string | null;
}

export interface HealthPage {
  samples: HealthSample[];
  deletedIds: string[];
  newAnchor: string;
}

export interface HealthQueryOptions {
  /** Samples that end before this instant are left out. */
  since: Instant;
  /** Maximum count of samples and deletions together. */
  limit: number;
}

export type HealthErrorCode =
  'unavailable' | 'locked' | 'notRequested' | 'invalidAnchor' | 'unknown';

export class HealthSourceError extends Error {
  constructor(
    readonly code: HealthErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Health source call failed with code "${code}"`, options);
    this.name = 'HealthSourceError';
  }
}

/** Read-only access to the health store. Every method rejects with a HealthSourceError. */
export interface HealthSource {
  /** iOS shows its sheet only while one of `types` is unanswered, and never reveals a denial. */
  authorize(types: readonly ReadingType[]): Promise<{ wasSheetShown: boolean }>;
  /** Changes after `anchor`, in insertion order. Only a page without any change is the last. */
  query(type: ReadingType, anchor: string | null, options: HealthQueryOptions): Promise<HealthPage>;
  /** The start of the shared history, for each of `types` whose history the user has limited. */
  getEarliestAuthorizedDates(
    types: readonly ReadingType[],
  ): Promise<Partial<Record<ReadingType, Instant>>>;
  /** The display units chosen in Health, for those of `types` that have a choice. */
  getPreferredUnits(types: readonly ReadingType[]): Promise<Partial<UnitPreferences>>;
}
