import { lightFormat } from 'date-fns';

import { MISSING_VALUE, NO_BREAK_SPACE } from '../constants/text';
import { DAY_MINUTES } from '../constants/time';
import type { Locale } from '../types/locale';
import type { DateRange, LocalDate } from '../types/time';
import { getWallMidnight } from './localDate';
import { memoize } from './memoize';

const DATE_STYLES = {
  /** Jan 9 */
  short: { month: 'short', day: 'numeric' },
  /** Sat, Jan 9 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Saturday, Jan 9 */
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Jan 9, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** S */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  formatDateRange(range: DateRange): string;
  /** `minuteOfDay` wraps around midnight in both directions. */
  formatTime(minuteOfDay: number): string;
}

export function createDateFormatter({ languageTag, uses24HourClock }: Locale): DateFormatter {
  const getFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  function formatDate(date: LocalDate, style: DateStyle): string {
    // A day stays on the line of its month.
    return getFormat(style)
      .format(getWallMidnight(date))
      .replace(/(?<!,) /g, NO_BREAK_SPACE);
  }

  function formatDateRange({ from, to }: DateRange): string {
    const [first, last] = [formatDate(from, 'short'), formatDate(to, 'short')];
    if (from === to) return first;
    if (from.slice(0, 7) !== to.slice(0, 7)) return `${first} – ${last}`;
    const isDayFirst = /^\d/.test(first);
    return isDayFirst ? `${Number(from.slice(8))} – ${last}` : `${first} – ${Number(to.slice(8))}`;
  }

  function formatTime(minuteOfDay: number): string {
    if (!Number.isFinite(minuteOfDay)) return MISSING_VALUE;
    const minutes = Math.floor(minuteOfDay) % DAY_MINUTES;
    // The date is arbitrary; no zone changes its offset around it.
    const time = new Date(2001, 0, 10, 0, minutes);
    return lightFormat(time, uses24HourClock ? 'HH:mm' : `h:mm${NO_BREAK_SPACE}a`);
  }

  return { formatDate, formatDateRange, formatTime };
}
