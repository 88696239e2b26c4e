import { createTestHistory, repeatValues } from '../../../dev/testing/createTestHistory';
import { TODAY, YESTERDAY } from '../../../dev/testing/testDates';
import type { DailyMetric } from '../../types/metric';

function getValuesByDate(series: DailyMetric[]) {
  return Object.fromEntries(series.map(({ date, value }) => [date, value]));
}

describe.each(['flightsClimbed', 'workoutMinutes'] as const)('zero days of %s', (metric) => {
  it('are the dates with steps after the first value', () => {
    const history = createTestHistory({
      steps: [5000, 5000, 5000, null, 5000],
      [metric]: [null, 30, null, null, null],
    });

    expect(getValuesByDate(history.series[metric])).toEqual({
      '2027-01-06': 30,
      '2027-01-07': 0,
      '2027-01-09': 0,
    });
  });

  it('do not exist without any value', () => {
    expect(createTestHistory({ steps: [5000, 5000] }).series[metric]).toEqual([]);
  });
});

describe('cardio fitness', () => {
  it('is carried forward to the next reading and to today', () => {
    const history = createTestHistory({ cardioFitness: [40, null, 42] });

    expect(getValuesByDate(history.series.cardioFitness)).toEqual({
      '2027-01-07': 40,
      '2027-01-08': 40,
      '2027-01-09': 42,
      '2027-01-10': 42,
    });
  });

  it('is carried forward for 30 days at most', () => {
    const history = createTestHistory({ cardioFitness: [40, ...repeatValues(39, null)] });

    expect(history.series.cardioFitness.at(0)?.date).toBe('2026-12-01');
    expect(history.series.cardioFitness.at(-1)?.date).toBe('2026-12-31');
  });
});

describe('midpoint variation', () => {
  it.each([
    ['needs 4 nights', [180, 180, 180], []],
    ['accepts 4 of the 7 nights', [180, null, 180, null, 180, null, 180], [YESTERDAY]],
    ['ignores the eighth night', [180, null, null, 180, null, 180, null, 180], []],
    ['needs the night of the date itself', [180, 180, 180, 180, null], ['2027-01-08']],
  ])('%s', (_, sleepMidpoint, expectedDates) => {
    const { midpointVariation } = createTestHistory({ sleepMidpoint }).series;

    expect(midpointVariation.map(({ date }) => date)).toEqual(expectedDates);
  });
});

describe('coverage', () => {
  it.each([
    [TODAY, [true, true, false]],
    [YESTERDAY, [true, false, false]],
    [null, [false, false, false]],
  ])('completes only the dates before the last import on %s', (completeBefore, expectedFlags) => {
    const history = createTestHistory(
      { steps: [5000, 5000] },
      { todayValues: { steps: 900 }, coverage: { steps: { completeBefore, truncatedDate: null } } },
    );

    expect(history.series.steps.map(({ complete }) => complete)).toEqual(expectedFlags);
  });

  it('leaves out the partial first date of limited history access', () => {
    const history = createTestHistory(
      { steps: [700, 5000] },
      { coverage: { steps: { completeBefore: TODAY, truncatedDate: '2027-01-08' } } },
    );

    expect(getValuesByDate(history.series.steps)).toEqual({ '2027-01-09': 5000 });
  });
});
