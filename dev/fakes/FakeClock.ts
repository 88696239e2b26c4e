import type { Clock, Instant } from '../../src/types/time';
import { createOffsetLookup, type OffsetLookup } from '../../src/utils/timeZone';

function requireOffsetLookup(timeZone: string): OffsetLookup {
  const lookup = createOffsetLookup(timeZone);
  if (!lookup) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone name`);
  return lookup;
}

/** Stands still until it is moved. */
export class FakeClock implements Clock {
  private offsetLookup: OffsetLookup;

  constructor(
    private now: Instant,
    timeZone: string,
  ) {
    this.offsetLookup = requireOffsetLookup(timeZone);
  }

  getNow(): Instant {
    return this.now;
  }

  getUtcOffset(instant: Instant): number {
    return this.offsetLookup(instant);
  }

  advance(durationMs: number): void {
    this.now += durationMs;
  }

  setTimeZone(timeZone: string): void {
    this.offsetLookup = requireOffsetLookup(timeZone);
  }
}
