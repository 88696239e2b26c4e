import { HOUR_MS, MINUTE_MS } from '../constants/time';
import type { Instant } from '../types/time';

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

  const offsetsByInterval = new Map<Instant, number>();
  return (instant) => {
    const intervalStart = Math.floor(instant / LOOKUP_INTERVAL_MS) * LOOKUP_INTERVAL_MS;
    let offset = offsetsByInterval.get(intervalStart);
    if (offset === undefined) {
      offset = (parseWallTime(format.format(intervalStart)) - intervalStart) / MINUTE_MS;
      offsetsByInterval.set(intervalStart, offset);
    }
    return offset;
  };
}

/** `text` has the form "1/10/2027, 08:12". */
function parseWallTime(text: string): number {
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  // Date.UTC would read the years 0 to 99 as 1900 to 1999.
  return new Date((hour % 24) * HOUR_MS + minute * MINUTE_MS).setUTCFullYear(year, month - 1, day);
}
