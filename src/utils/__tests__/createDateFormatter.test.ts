import { US_LOCALE } from '../../../dev/fakes/locales';
import { createDateFormatter } from '../createDateFormatter';

const american = createDateFormatter(US_LOCALE);
const british = createDateFormatter({ ...US_LOCALE, languageTag: 'en-GB', uses24HourClock: true });

describe('formatDate', () => {
  it.each([
    ['short', 'Jan 9'],
    ['medium', 'Sat, Jan 9'],
    ['long', 'Saturday, Jan 9'],
    ['withYear', 'Jan 9, 2027'],
    ['month', 'January 2027'],
    ['weekdayInitial', 'S'],
  ] as const)('writes the style %s as %s', (style, expectedText) => {
    expect(american.formatDate('2027-01-09', style)).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-09', '2027-01-09', 'Jan 9', '9 Jan'],
    ['2027-01-03', '2027-01-09', 'Jan 3 – 9', '3 – 9 Jan'],
    ['2026-12-11', '2027-01-09', 'Dec 11 – Jan 9', '11 Dec – 9 Jan'],
  ])("writes %s to %s in the region's order", (from, to, expectedAmerican, expectedBritish) => {
    expect(american.formatDateRange({ from, to })).toBe(expectedAmerican);
    expect(british.formatDateRange({ from, to })).toBe(expectedBritish);
  });
});

describe('formatTime', () => {
  it.each([
    [0, '12:00\u00A0AM', '00:00'],
    [545.9, '9:05\u00A0AM', '09:05'],
    [720, '12:00\u00A0PM', '12:00'],
    [1470, '12:30\u00A0AM', '00:30'],
    [-30, '11:30\u00A0PM', '23:30'],
  ])('writes minute %d as %s or %s', (minuteOfDay, expected12Hour, expected24Hour) => {
    expect(american.formatTime(minuteOfDay)).toBe(expected12Hour);
    expect(british.formatTime(minuteOfDay)).toBe(expected24Hour);
  });

  it.each([NaN, Infinity])('writes %d as a missing value', (minuteOfDay) => {
    expect(american.formatTime(minuteOfDay)).toBe('—');
  });
});
