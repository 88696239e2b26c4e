// Times of day lie on a circle: 23:30 and 00:30 are one hour apart, and their mean is midnight.
import { sum } from 'd3-array';

import { DAY_MINUTES } from '../../constants/time';

const RADIANS_PER_MINUTE = (2 * Math.PI) / DAY_MINUTES;

/** Moves each minute of day by whole days, to within 12 hours of the circular mean. */
export function unwrapTimes(minutes: readonly number[]): number[] {
  const center = computeCircularMean(minutes);
  return minutes.map(
    (minute) => minute - Math.round((minute - center) / DAY_MINUTES) * DAY_MINUTES,
  );
}

/** The population SD around the circular mean. */
export function computeCircularSd(minutes: readonly number[]): number {
  const center = computeCircularMean(minutes);
  return Math.sqrt(sum(unwrapTimes(minutes), (minute) => (minute - center) ** 2) / minutes.length);
}

function computeCircularMean(minutes: readonly number[]): number {
  const sine = sum(minutes, (minute) => Math.sin(minute * RADIANS_PER_MINUTE));
  const cosine = sum(minutes, (minute) => Math.cos(minute * RADIANS_PER_MINUTE));
  return Math.atan2(sine, cosine) / RADIANS_PER_MINUTE;
}
