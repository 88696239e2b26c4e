import { DAY_MS } from '../../constants/time';
import type { Measurement } from '../../types/reading';
import { toWallTime } from '../../utils/localDate';

export function getWallStart({ start, startOffset }: Measurement): number {
  return toWallTime(start, startOffset);
}

export function getWallEnd({ end, endOffset }: Measurement): number {
  return toWallTime(end, endOffset);
}

export function getWallMidpoint(reading: Measurement): number {
  return (getWallStart(reading) + getWallEnd(reading)) / 2;
}

/** Whether `wallTime` is on the date that begins at `wallMidnight`. */
export function isOnDate(wallTime: number, wallMidnight: number): boolean {
  return wallTime >= wallMidnight && wallTime < wallMidnight + DAY_MS;
}
