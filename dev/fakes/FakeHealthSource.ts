import {
  type HealthErrorCode,
  type HealthPage,
  type HealthQueryOptions,
  type HealthSample,
  type HealthSource,
  HealthSourceError,
} from '../../src/types/healthSource';
import type { UnitPreferences } from '../../src/types/locale';
import type { ReadingType } from '../../src/types/reading';
import type { Instant } from '../../src/types/time';

/** A sample, the id of a deleted one, or null for an entry that is no longer served. */
type LogEntry = HealthSample | string | null;

/** An in-memory health store. As in HealthKit, an anchor is a position in a type's change log. */
export class FakeHealthSource implements HealthSource {
  /** A denied type reads as empty. */
  deniedTypes = new Set<ReadingType>();
  /** Each query of a listed type rejects with the code. */
  queryErrors = new Map<ReadingType, HealthErrorCode>();
  isAvailable = true;
  earliestAuthorizedDates: Partial<Record<ReadingType, Instant>> = {};
  preferredUnits: Partial<UnitPreferences> = {};
  maximumPageSize = Infinity;
  /** Awaited at the start of each query, to delay, pause or fail it. */
  beforeQuery: (type: ReadingType) => Promise<void> | void = () => undefined;

  private readonly logs = new Map<ReadingType, LogEntry[]>();
  private readonly requestedTypes = new Set<ReadingType>();
  private anchorVersion = 0;

  addSamples(type: ReadingType, samples: Iterable<HealthSample>): void {
    const log = this.getLog(type);
    for (const sample of samples) log.push(sample);
  }

  listSamples(type: ReadingType): HealthSample[] {
    return this.getLog(type).filter((entry) => entry !== null && typeof entry !== 'string');
  }

  deleteSample(type: ReadingType, id: string): void {
    const log = this.getLog(type);
    const index = log.findIndex((entry) => typeof entry !== 'string' && entry?.id === id);
    if (index < 0) throw new RangeError(`No sample of type "${type}" has id "${id}"`);
    log[index] = null;
    log.push(id);
  }

  /** HealthKit discards deletion records after some time. */
  expireDeletions(): void {
    for (const [type, log] of this.logs) {
      this.logs.set(
        type,
        log.map((entry) => (typeof entry === 'string' ? null : entry)),
      );
    }
  }

  /** Makes every anchor issued so far undecodable. */
  invalidateAnchors(): void {
    this.anchorVersion += 1;
  }

  async authorize(types: readonly ReadingType[]): Promise<{ wasSheetShown: boolean }> {
    if (!this.isAvailable) throw new HealthSourceError('unavailable');
    const wasSheetShown = types.some((type) => !this.requestedTypes.has(type));
    for (const type of types) this.requestedTypes.add(type);
    return { wasSheetShown };
  }

  async query(
    type: ReadingType,
    anchor: string | null,
    { since, limit }: HealthQueryOptions,
  ): Promise<HealthPage> {
    await this.beforeQuery(type);
    const errorCode = this.isAvailable ? this.queryErrors.get(type) : 'unavailable';
    if (errorCode) throw new HealthSourceError(errorCode);

    const log = this.getLog(type);
    const visibleFrom = Math.max(since, this.earliestAuthorizedDates[type] ?? since);
    const pageSize = Math.min(limit, this.maximumPageSize);
    const samples: HealthSample[] = [];
    const deletedIds: string[] = [];
    let position = this.deniedTypes.has(type) ? log.length : this.parseAnchor(anchor);
    for (; position < log.length && samples.length + deletedIds.length < pageSize; position++) {
      const entry = log[position];
      if (typeof entry === 'string') deletedIds.push(entry);
      else if (entry && entry.end >= visibleFrom) samples.push(entry);
    }
    return { samples, deletedIds, newAnchor: `${this.anchorVersion}:${position}` };
  }

  async getEarliestAuthorizedDates(): Promise<Partial<Record<ReadingType, Instant>>> {
    return this.earliestAuthorizedDates;
  }

  async getPreferredUnits(): Promise<Partial<UnitPreferences>> {
    return this.preferredUnits;
  }

  private getLog(type: ReadingType): LogEntry[] {
    const log = this.logs.get(type) ?? [];
    this.logs.set(type, log);
    return log;
  }

  private parseAnchor(anchor: string | null): number {
    if (anchor === null) return 0;
    const [version, position] = anchor.split(':').map(Number);
    if (version !== this.anchorVersion || position === undefined) {
      throw new HealthSourceError('invalidAnchor');
    }
    return position;
  }
}
