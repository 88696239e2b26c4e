import { MINUTE_MS } from '../../src/constants/time';
import type { Clock, Instant, LocalDate } from '../../src/types/time';
import { getWallMidnight } from '../../src/utils/localDate';

/** The instant at which `clock` shows `minuteOfDay` on `date`. */
export function toInstant(clock: Clock, date: LocalDate, minuteOfDay: number): Instant {
  const wallTime = getWallMidnight(date) + Math.round(minuteOfDay * MINUTE_MS);
  const estimate = wallTime - clock.getUtcOffset(wallTime) * MINUTE_MS;
  return wallTime - clock.getUtcOffset(estimate) * MINUTE_MS;
}
