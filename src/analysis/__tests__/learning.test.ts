import {
  analyzeValues,
  createTestInput,
  type DailyValues,
  findDimensionState,
  repeatValues,
  US_FORMATTER,
} from '../../../dev/testing/createTestHistory';
import { TODAY } from '../../../dev/testing/testDates';
import { countDaysBetween } from '../../utils/localDate';
import { analyzeDate } from '../analyzeDate';
import { buildHistory } from '../buildHistory';

const TYPICAL_DAY = {
  sleepDuration: 450,
  sleepMidpoint: 180,
  bedtime: 1380,
  restingHeartRate: 60,
  respiratoryRate: 15,
  steps: 8000,
};

function analyzeTypicalDays(dayCount: number) {
  const values: DailyValues = Object.fromEntries(
    Object.entries(TYPICAL_DAY).map(([metric, value]) => [metric, repeatValues(dayCount, value)]),
  );
  return analyzeValues(values, { todayValues: TYPICAL_DAY });
}

describe('ten days of history', () => {
  const analysis = analyzeTypicalDays(10);

  it.each(['today', '7d'] as const)('read 10 of 14 days in all five dimensions of %s', (period) => {
    const expectedState = {
      state: 'learning',
      z: null,
      daysAvailable: 10,
      progress: { dayCount: 10, requiredDayCount: 14 },
    };

    expect(analysis.periods[period].dimensions).toMatchObject(Array(5).fill(expectedState));
  });

  it('give no insight in any period', () => {
    expect(Object.values(analysis.periods).flatMap(({ insights }) => insights)).toEqual([]);
  });

  describe.each([
    ['today', 'sleep', '2027-01-14'],
    ['today', 'activity', '2027-01-15'],
    ['today', 'consistency', '2027-01-17'],
    ['7d', 'sleep', '2027-01-18'],
    ['7d', 'consistency', '2027-01-21'],
    ['30d', 'heart', '2027-03-16'],
    ['30d', 'consistency', '2027-03-19'],
  ] as const)('in %s of %s', (period, dimension, expectedDate) => {
    it(`give the expected date ${expectedDate}`, () => {
      expect(findDimensionState(analysis, period, dimension)?.progress?.expectedDate).toBe(
        expectedDate,
      );
    });

    it('end learning after exactly that many more days', () => {
      const readyDayCount = 10 + countDaysBetween(TODAY, expectedDate);
      const states = [readyDayCount - 1, readyDayCount].map(
        (dayCount) => findDimensionState(analyzeTypicalDays(dayCount), period, dimension)?.state,
      );

      expect(states).toEqual(['learning', 'usual']);
    });
  });
});

describe('progress', () => {
  it.each([
    ['today', 'activity', 14, 13, 14],
    ['today', 'consistency', 16, 13, 14],
    ['7d', 'sleep', 13, 13, 14],
    ['7d', 'sleep', 14, 14, 18],
    ['7d', 'consistency', 20, 17, 18],
    ['30d', 'sleep', 20, 0, 45],
    ['30d', 'sleep', 50, 20, 45],
    ['30d', 'consistency', 77, 44, 45],
  ] as const)(
    'in %s of %s after %d days is %d of %d',
    (period, dimension, historyDayCount, dayCount, requiredDayCount) => {
      const state = findDimensionState(analyzeTypicalDays(historyDayCount), period, dimension);

      expect(state?.progress).toMatchObject({ dayCount, requiredDayCount });
    },
  );

  it('counts the metric with the most days', () => {
    const analysis = analyzeValues({
      restingHeartRate: repeatValues(4, 60),
      heartRateVariability: repeatValues(9, 50),
    });

    expect(findDimensionState(analysis, 'today', 'heart')?.progress?.dayCount).toBe(9);
  });

  it('counts only the 28 days before today', () => {
    const steps = [...repeatValues(20, 8000), ...repeatValues(25, null), ...repeatValues(3, 8000)];

    expect(findDimensionState(analyzeValues({ steps }), 'today', 'activity')?.progress).toEqual({
      dayCount: 3,
      requiredDayCount: 14,
      expectedDate: '2027-01-22',
    });
  });

  it('starts for Screen Time on the day of connection, which has no value', () => {
    const history = buildHistory({
      ...createTestInput({}),
      screenTimeDays: [{ date: TODAY, minutes: 0, thresholdCount: 0, omission: 'connectionDay' }],
    });

    const analysis = analyzeDate(history, TODAY, US_FORMATTER);

    expect(findDimensionState(analysis, 'today', 'screenTime')?.progress).toEqual({
      dayCount: 0,
      requiredDayCount: 14,
      expectedDate: '2027-01-26',
    });
  });
});

describe('no data', () => {
  it.each([
    ['without any value', []],
    ['with a short history that ended 8 days ago', [8000, 8000, ...repeatValues(7, null)]],
  ])('is the state %s', (_, steps) => {
    expect(findDimensionState(analyzeValues({ steps }), 'today', 'activity')).toMatchObject({
      state: 'noData',
      z: null,
      progress: null,
    });
  });
});
