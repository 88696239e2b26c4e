import { formatISO, parseISO } from 'date-fns';

import { DAY_MS, MINUTE_MS } from '../constants/time';
import type { Clock, DateRange, Instant, LocalDate } from '../types/time';
import { memoize } from './memoize';

// A "wall time" is a local date and time of day, encoded as the epoch milliseconds of the same
// date and time in UTC. Every wall day lasts 24 hours, so its arithmetic needs no time zone.

export function toWallTime(instant: Instant, utcOffset: number): number {
  return instant + utcOffset * MINUTE_MS;
}

// Scoring converts the same few hundred dates many thousand times.
export const getWallMidnight = memoize((date: LocalDate) => Date.parse(date));
const formatDayNumber = memoize((day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10));

export function getWallDate(wallTime: number): LocalDate {
  return formatDayNumber(Math.floor(wallTime / DAY_MS));
}

export function getMinuteOfDay(wallTime: number): number {
  return (wallTime - Math.floor(wallTime / DAY_MS) * DAY_MS) / MINUTE_MS;
}

export function getClockWallTime(clock: Clock, instant: Instant): number {
  return toWallTime(instant, clock.getUtcOffset(instant));
}

/** The phone's date at `instant`. */
export function getClockDate(clock: Clock, instant: Instant): LocalDate {
  return getWallDate(getClockWallTime(clock, instant));
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return getWallDate(getWallMidnight(date) + dayCount * DAY_MS);
}

/** Positive when `to` is later than `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (getWallMidnight(to) - getWallMidnight(from)) / DAY_MS;
}

/** The `dayCount` dates that end on `lastDate`. */
export function getRangeEndingOn(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: shiftDate(lastDate, 1 - dayCount), to: lastDate };
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    shiftDate(from, index),
  );
}

export function isInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** Midnight of `date` in the process's time zone, for date-fns and the native date picker. */
export function toSystemDate(date: LocalDate): Date {
  return parseISO(date);
}

export function fromSystemDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}
