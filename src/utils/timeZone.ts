import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import type { Instant } from '../types/time';
import { memoize } from './memoize';

/** Offsets change only on a quarter hour of UTC, so one lookup serves that whole interval. */
const LOOKUP_INTERVAL_MS = HOUR_MS / 4;

export type OffsetLookup = (instant: Instant) => number;

/** Returns the lookup of minutes east of UTC in `timeZone`, or null when the name is invalid. */
export function createOffsetLookup(timeZone: string): OffsetLookup | null {
  let format: Intl.DateTimeFormat;
  try {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }

  const computeOffset = memoize(
    (instant: Instant) => (parseWallTime(format.format(instant)) - instant) / MINUTE_MS,
  );
  return (instant) => {
    // Intl is slow, and on all but two days a year both ends of the day have the same offset.
    const dayStart = Math.floor(instant / DAY_MS) * DAY_MS;
    const offset = computeOffset(dayStart);
    if (offset === computeOffset(dayStart + DAY_MS)) return offset;
    return computeOffset(Math.floor(instant / LOOKUP_INTERVAL_MS) * LOOKUP_INTERVAL_MS);
  };
}

/** `text` has the form "1/10/2027, 08:12". */
function parseWallTime(text: string): number {
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  // Date.UTC would read the years 0 to 99 as 1900 to 1999.
  return new Date((hour % 24) * HOUR_MS + minute * MINUTE_MS).setUTCFullYear(year, month - 1, day);
}
