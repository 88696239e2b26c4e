import type { LocalDate } from '../../src/types/time';
import { shiftDate } from '../../src/utils/localDate';

// The date and zone at which a fake environment's clock starts.
export const TODAY = '2027-01-10';
export const YESTERDAY = '2027-01-09';
export const TEST_TIME_ZONE = 'America/New_York';
export const NOW = Date.parse('2027-01-10T09:41:00-05:00');

export function getPastDate(daysAgo: number): LocalDate {
  return shiftDate(TODAY, -daysAgo);
}

/** `time` has the form "23:05"; "24:00" is the end of the date. */
export function parseMinuteOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}
