import {
  analyzeValues,
  createTestHistory,
  findDimensionState,
  findInsight,
  repeatValues,
} from '../../../dev/testing/createTestHistory';
import { getPastDate, TODAY, YESTERDAY } from '../../../dev/testing/testDates';
import type { Metric } from '../../types/metric';
import { computeBaseline, getBand } from '../scoring/baseline';

function computeTodayBaseline(metric: Metric, values: (number | null)[]) {
  return computeBaseline(createTestHistory({ [metric]: values }), metric, 'today', TODAY);
}

describe('baseline', () => {
  it('is the median and the MAD, which one outlier does not move', () => {
    const values = [...repeatValues(20, 56, 58, 60, 62, 64), 190];

    expect(computeTodayBaseline('restingHeartRate', values)).toEqual({
      metric: 'restingHeartRate',
      computedFor: TODAY,
      median: 60,
      mad: 2,
      robustSd: 2.9652,
      daysUsed: 21,
      ready: true,
    });
  });

  it('uses the 28 days before the evaluated date', () => {
    const history = createTestHistory(
      { restingHeartRate: [...repeatValues(30, 90), ...repeatValues(28, 58, 62)] },
      { todayValues: { restingHeartRate: 90 } },
    );

    expect(computeBaseline(history, 'restingHeartRate', 'today', TODAY)).toMatchObject({
      median: 60,
      daysUsed: 28,
    });
  });

  it('uses days 31 to 90 for 30 Days', () => {
    const history = createTestHistory({
      restingHeartRate: [90, ...repeatValues(60, 58, 62), ...repeatValues(30, 90)],
    });

    expect(computeBaseline(history, 'restingHeartRate', '30d', TODAY)).toMatchObject({
      median: 60,
      daysUsed: 60,
    });
  });

  it.each([
    [13, false],
    [14, true],
  ])('with %d values has ready = %s', (valueCount, expectedReady) => {
    const values = repeatValues(2 * valueCount, 60, null);

    expect(computeTodayBaseline('restingHeartRate', values).ready).toBe(expectedReady);
  });

  it('leaves out a date that has not been imported since it ended', () => {
    const history = createTestHistory(
      { steps: repeatValues(20, 8000) },
      { coverage: { steps: { completeBefore: YESTERDAY, truncatedDate: null } } },
    );

    expect(computeBaseline(history, 'steps', 'today', TODAY).daysUsed).toBe(19);
  });
});

describe('robustSd of a constant history', () => {
  it.each([
    ['restingHeartRate', 60, 0.6],
    ['sleepDuration', 450, 4.5],
    ['wristTemperature', 35.5, 0.1],
    ['steps', 4000, 100],
    ['steps', 20_000, 200],
    ['activeEnergy', 400, 10],
    ['flightsClimbed', 5, 2],
    ['workoutMinutes', 10, 20],
    ['workoutMinutes', 45, 45],
    ['cardioFitness', 40, 1],
    ['screenTime', 200, 15],
  ] as const)('of %s at %d is %d', (metric, value, expectedSd) => {
    expect(computeTodayBaseline(metric, repeatValues(28, value)).robustSd).toBe(expectedSd);
  });

  it.each(['bedtimeVariation', 'midpointVariation'] as const)('of %s is 5', (metric) => {
    const history = createTestHistory({
      bedtime: repeatValues(28, 1380),
      sleepMidpoint: repeatValues(28, 180),
    });

    expect(computeBaseline(history, metric, 'today', TODAY).robustSd).toBe(5);
  });
});

describe('band', () => {
  it.each([
    ['steps', 4000, [3900, 4100]],
    ['flightsClimbed', 1, [0, 3]],
    ['bloodOxygen', 100, [99, 100]],
  ] as const)('of %s at %d is %j', (metric, value, expectedBand) => {
    expect(getBand(computeTodayBaseline(metric, repeatValues(28, value)))).toEqual(expectedBand);
  });
});

describe('workouts', () => {
  const steps = repeatValues(30, 8000);

  function scoreWorkouts(workoutMinutes: (number | null)[]) {
    const analysis = analyzeValues({ steps, workoutMinutes });
    const scores = findDimensionState(analysis, 'today', 'activity')?.metrics;
    return { analysis, score: scores?.find(({ metric }) => metric === 'workoutMinutes') };
  }

  it('scores 60 minutes after 28 days without a workout at z 3', () => {
    expect(scoreWorkouts([30, ...repeatValues(28, null), 60]).score?.z).toBe(3);
  });

  it('scores a routine workout as usual at z 1', () => {
    const { analysis, score } = scoreWorkouts(repeatValues(29, 60, null, 60, null, 60, null, null));

    expect(score).toMatchObject({ z: 1, state: 'usual' });
    expect(findInsight(analysis, 'today')).toBeUndefined();
  });
});

describe('excluded days', () => {
  const lastFifteenDates = repeatValues(15, 0).map((_, index) => getPastDate(index + 1));

  it('enter no baseline', () => {
    const history = createTestHistory(
      { restingHeartRate: [...repeatValues(13, 60), ...repeatValues(15, 80)] },
      { excludedDates: lastFifteenDates },
    );

    expect(computeBaseline(history, 'restingHeartRate', 'today', TODAY)).toMatchObject({
      median: 60,
      daysUsed: 13,
    });
  });

  it('enter no 30 Days baseline', () => {
    const history = createTestHistory(
      { restingHeartRate: repeatValues(90, 60) },
      { excludedDates: [getPastDate(31), getPastDate(90)] },
    );

    expect(computeBaseline(history, 'restingHeartRate', '30d', TODAY).daysUsed).toBe(58);
  });

  it.each(['today', '7d'] as const)('are still scored in %s', (period) => {
    const analysis = analyzeValues(
      { steps: [...repeatValues(28, 10_000), ...repeatValues(7, 10_300)] },
      { excludedDates: lastFifteenDates.slice(0, 7) },
    );

    expect(findDimensionState(analysis, period, 'activity')).toMatchObject({
      state: 'higher',
      z: 3,
    });
  });

  it('can send a dimension back to learning', () => {
    const analysis = analyzeValues(
      { restingHeartRate: repeatValues(28, 60) },
      { todayValues: { restingHeartRate: 60 }, excludedDates: lastFifteenDates },
    );

    expect(findDimensionState(analysis, 'today', 'heart')?.progress).toEqual({
      dayCount: 13,
      requiredDayCount: 14,
      expectedDate: '2027-01-24',
    });
  });
});
