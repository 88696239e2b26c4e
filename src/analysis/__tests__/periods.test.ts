// A constant history has the minimum robustSd: 100 for 10,000 steps, and 0.6 for 60 bpm.
import {
  analyzeValues,
  findDimensionState,
  repeatValues,
} from '../../../dev/testing/createTestHistory';
import { TODAY, YESTERDAY } from '../../../dev/testing/testDates';
import type { Period } from '../../types/analysis';

function evaluateSteps(period: Period, steps: (number | null)[]) {
  return findDimensionState(analyzeValues({ steps }), period, 'activity');
}

describe('Today', () => {
  it.each([
    [60.9, 1.5, 'higher'],
    [60.6, 1, 'usual'],
    [59.4, -1, 'usual'],
    [59.1, -1.5, 'lower'],
  ])('scores %d bpm against a constant 60 at z %d: %s', (restingHeartRate, z, state) => {
    const analysis = analyzeValues(
      { restingHeartRate: repeatValues(28, 60) },
      { todayValues: { restingHeartRate } },
    );

    expect(findDimensionState(analysis, 'today', 'heart')).toMatchObject({ z, state });
  });

  it.each([
    ['sleepDuration', 'sleep', TODAY],
    ['restingHeartRate', 'heart', TODAY],
    ['respiratoryRate', 'vitals', TODAY],
    ['wristTemperature', 'vitals', TODAY],
    ['bloodOxygen', 'vitals', TODAY],
    ['sleepMidpoint', 'consistency', TODAY],
    ['bedtime', 'consistency', TODAY],
    ['heartRateVariability', 'heart', YESTERDAY],
    ['steps', 'activity', YESTERDAY],
    ['activeEnergy', 'activity', YESTERDAY],
    ['workoutMinutes', 'activity', YESTERDAY],
    ['flightsClimbed', 'activity', YESTERDAY],
    ['walkingSpeed', 'activity', YESTERDAY],
    ['cardioFitness', 'activity', YESTERDAY],
    ['screenTime', 'screenTime', YESTERDAY],
  ] as const)('scores %s in %s on %s', (metric, dimension, date) => {
    const analysis = analyzeValues(
      { [metric]: repeatValues(28, 50) },
      { todayValues: { [metric]: 50 } },
    );

    expect(findDimensionState(analysis, 'today', dimension)?.metrics).toMatchObject([{ date }]);
  });

  it("scores yesterday's resting heart rate, against yesterday's baseline, until today has one", () => {
    const analysis = analyzeValues({ restingHeartRate: [...repeatValues(20, 60), 63] });

    expect(findDimensionState(analysis, 'today', 'heart')?.metrics).toMatchObject([
      { date: YESTERDAY, z: 5, baseline: { computedFor: YESTERDAY, daysUsed: 20 } },
    ]);
  });

  it('has no data when the latest value is two days old', () => {
    expect(evaluateSteps('today', [...repeatValues(28, 10_000), null])?.state).toBe('noData');
  });

  it('does not score a total that was last imported before its date ended', () => {
    const analysis = analyzeValues(
      { steps: [...repeatValues(28, 10_000), 900] },
      { coverage: { steps: { completeBefore: YESTERDAY, truncatedDate: null } } },
    );

    expect(findDimensionState(analysis, 'today', 'activity')?.state).toBe('noData');
  });
});

describe('7 Days', () => {
  const baselineDays = repeatValues(28, 10_000);

  it.each([
    ['4 days outside the band and a mean z of 1', [175, 175, 175, 175, 0, 0, 0], 'higher'],
    ['the same below', [-175, -175, -175, -175, 0, 0, 0], 'lower'],
    ['4 days outside the band and a mean z under 1', [170, 170, 170, 170, 0, 0, 0], 'usual'],
    ['only 3 high days', [900, 900, 900, 0, 0, 0, 0], 'usual'],
    ['3 high days and 4 slightly above the median', [900, 900, 900, 99, 99, 99, 99], 'usual'],
    ['a fourth day exactly on the band', [900, 900, 900, 100, 0, 0, 0], 'higher'],
    ['4 days outside the band on the other side', [900, 900, 900, -100, -100, -100, -100], 'usual'],
  ])('classifies %s', (_, differences, expectedState) => {
    const week = differences.map((difference) => 10_000 + difference);

    expect(evaluateSteps('7d', [...baselineDays, ...week])?.state).toBe(expectedState);
  });

  it.each([
    [3, 'noData'],
    [4, 'usual'],
  ])('with %d scored days is %s', (dayCount, expectedState) => {
    const week = [...repeatValues(7 - dayCount, null), ...repeatValues(dayCount, 10_000)];

    expect(evaluateSteps('7d', [...baselineDays, ...week])?.state).toBe(expectedState);
  });

  it("covers the 7 days before today, and not today's value", () => {
    const analysis = analyzeValues(
      { restingHeartRate: [...repeatValues(28, 60), 90, ...repeatValues(7, 60)] },
      { todayValues: { restingHeartRate: 90 } },
    );

    expect(findDimensionState(analysis, '7d', 'heart')?.z).toBe(0);
  });

  it('scores each day against its own baseline', () => {
    // The median moves to the new level while the week passes.
    const steps = [...repeatValues(28, 5000), ...repeatValues(18, 5500)];

    expect(evaluateSteps('7d', steps)?.days.map(({ z }) => Math.round(z * 100) / 100)).toEqual([
      5, 5, 5, 0.67, 0, 0, 0,
    ]);
  });

  it("takes a dimension's daily z as the mean of the metrics scored on that day", () => {
    const analysis = analyzeValues({
      steps: [...baselineDays, 10_400, 10_400],
      activeEnergy: [...repeatValues(28, 500), 520, null],
    });

    expect(findDimensionState(analysis, '7d', 'activity')?.days.slice(-2)).toEqual([
      { date: '2027-01-08', z: 3 },
      { date: '2027-01-09', z: 4 },
    ]);
  });
});

describe('30 Days', () => {
  it.each([
    [10_100, 1, 'higher'],
    [10_099, 0.99, 'usual'],
    [9900, -1, 'lower'],
  ])('scores a median of %d steps against 10,000 at z %d: %s', (median, z, state) => {
    const month = [...repeatValues(29, median), 40_000];

    expect(evaluateSteps('30d', [...repeatValues(60, 10_000), ...month])).toMatchObject({
      z,
      state,
    });
  });

  it.each([
    [44, 30, 'learning'],
    [45, 30, 'usual'],
    [60, 15, 'usual'],
    [60, 14, 'noData'],
  ])('with %d baseline days and %d recent values is %s', (baselineCount, recentCount, state) => {
    const steps = [
      ...repeatValues(baselineCount + recentCount, 10_000),
      ...repeatValues(30 - recentCount, null),
    ];

    expect(evaluateSteps('30d', steps)?.state).toBe(state);
  });

  it('scores each day against the baseline of days 31 to 90', () => {
    const steps = [...repeatValues(60, 10_000), ...repeatValues(30, 10_200)];

    expect(evaluateSteps('30d', steps)?.days.map(({ z }) => z)).toEqual(repeatValues(30, 2));
  });
});

describe('dimension', () => {
  it("has the mean of its metrics' z, and keeps each metric's own state", () => {
    const analysis = analyzeValues({
      steps: [...repeatValues(28, 10_000), 10_200],
      activeEnergy: repeatValues(29, 500),
    });

    expect(findDimensionState(analysis, 'today', 'activity')).toMatchObject({
      z: 1,
      state: 'usual',
      metrics: [
        { metric: 'steps', state: 'higher' },
        { metric: 'activeEnergy', state: 'usual' },
      ],
    });
  });

  it.each([
    ['no HRV', []],
    ['3 days of HRV', [40, 80, 120]],
  ])('scores Heart on resting heart rate alone with %s', (_, heartRateVariability) => {
    const analysis = analyzeValues({
      restingHeartRate: repeatValues(28, 60),
      heartRateVariability,
    });

    expect(findDimensionState(analysis, 'today', 'heart')).toMatchObject({
      state: 'usual',
      metrics: [{ metric: 'restingHeartRate' }],
    });
  });

  it('leaves the sleep midpoint out of Sleep', () => {
    const analysis = analyzeValues({
      sleepDuration: repeatValues(29, 450),
      sleepMidpoint: [...repeatValues(28, 180), 400],
    });

    expect(findDimensionState(analysis, 'today', 'sleep')?.z).toBe(0);
  });
});
