import { FakeClock } from '../../../dev/fakes/FakeClock';
import {
  countDaysBetween,
  fromSystemDate,
  getClockDate,
  getMinuteOfDay,
  getRangeEndingOn,
  isInRange,
  listDates,
  shiftDate,
  toSystemDate,
} from '../localDate';

describe('date arithmetic', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2026-10-31', 2, '2026-11-02'],
    ['2027-03-13', 2, '2027-03-15'],
  ])('takes %s and %d days to %s', (date, dayCount, expectedDate) => {
    expect(shiftDate(date, dayCount)).toBe(expectedDate);
    expect(countDaysBetween(date, expectedDate)).toBe(dayCount);
  });

  it('lists a range with both of its bounds', () => {
    expect(listDates(getRangeEndingOn('2027-01-01', 3))).toEqual([
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
    ]);
  });

  it('lists no date for a reversed range', () => {
    expect(listDates({ from: '2027-01-09', to: '2027-01-01' })).toEqual([]);
  });

  it.each([
    ['2026-12-31', false],
    ['2027-01-01', true],
    ['2027-01-09', true],
    ['2027-01-10', false],
  ])('tests %s against Jan 1 to Jan 9: %s', (date, expectedResult) => {
    expect(isInRange(date, { from: '2027-01-01', to: '2027-01-09' })).toBe(expectedResult);
  });
});

describe('local time', () => {
  it.each([
    ['America/New_York', '2027-01-09'],
    ['Asia/Tokyo', '2027-01-10'],
  ])('dates 04:59 UTC in %s on %s', (timeZone, expectedDate) => {
    const instant = Date.parse('2027-01-10T04:59:00Z');

    expect(getClockDate(new FakeClock(instant, timeZone), instant)).toBe(expectedDate);
  });

  it('gives the minute of day of a wall time', () => {
    expect(getMinuteOfDay(Date.parse('2027-01-10T23:30:00Z'))).toBe(1410);
  });

  it("converts a date to midnight in the process's zone and back", () => {
    expect(toSystemDate('2027-01-09')).toEqual(new Date(2027, 0, 9));
    expect(fromSystemDate(new Date(2027, 0, 9, 23, 59))).toBe('2027-01-09');
  });
});
