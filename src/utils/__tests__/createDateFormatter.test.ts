import { US_LOCALE } from '../../../dev/fakes/locales';
import { createDateFormatter } from '../createDateFormatter';

const american = createDateFormatter(US_LOCALE);
const british = createDateFormatter({ ...US_LOCALE, languageTag: 'en-GB', uses24HourClock: true });

describe('formatDate', () => {
  it.each([
    ['short', 'Jan\u00A09'],
    ['medium', 'Sat, Jan\u00A09'],
    ['long', 'Saturday, Jan\u00A09'],
    ['withYear', 'Jan\u00A09, 2027'],
    ['month', 'January\u00A02027'],
    ['weekdayInitial', 'S'],
  ] as const)('writes the style %s as %s', (style, expectedText) => {
    expect(american.formatDate('2027-01-09', style)).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-09', '2027-01-09', 'Jan\u00A09', '9\u00A0Jan'],
    ['2027-01-03', '2027-01-09', 'Jan\u00A03 – 9', '3 – 9\u00A0Jan'],
    ['2026-12-11', '2027-01-09', 'Dec\u00A011 – Jan\u00A09', '11\u00A0Dec – 9\u00A0Jan'],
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
