import * as fc from 'fast-check';

import {
  analyzeValues,
  findDimensionState,
  findInsight,
  repeatValues,
} from '../../../dev/testing/createTestHistory';
import { getPastDate } from '../../../dev/testing/testDates';

const date = '2027-01-05';
const laterDays = repeatValues(4, 30_000);

describe('a past date', () => {
  it('scores its own complete total in Today', () => {
    const steps = [...repeatValues(28, 10_000), 10_300, ...laterDays];

    expect(findInsight(analyzeValues({ steps }, { date }), 'today')).toMatchObject({
      magnitude: 3,
      text: 'Step count was higher than your usual on Tue, Jan\u00A05.',
    });
  });

  it('does not fall back to the day before it', () => {
    const restingHeartRate = [...repeatValues(28, 60), null, ...repeatValues(4, 60)];
    const analysis = analyzeValues({ restingHeartRate }, { date });

    expect(findDimensionState(analysis, 'today', 'heart')?.state).toBe('noData');
  });

  it.each([
    ['7d', '2026-12-29'],
    ['30d', '2026-12-06'],
  ] as const)('covers %s from %s to the day before it', (period, expectedFirstDate) => {
    const analysis = analyzeValues({ steps: repeatValues(100, 10_000) }, { date });
    const days = findDimensionState(analysis, period, 'activity')?.days;

    expect([days?.at(0)?.date, days?.at(-1)?.date]).toEqual([expectedFirstDate, '2027-01-04']);
  });

  it('is described in the past tense, with its date', () => {
    const steps = [...repeatValues(28, 10_000), ...repeatValues(8, 9000), ...laterDays];

    expect(findInsight(analyzeValues({ steps }, { date }), '7d')?.text).toBe(
      'Step count was lower than your usual on 7 of the 7\u00A0days before Jan\u00A05.',
    );
  });

  it('shows the progress of that date, without an expected date', () => {
    const analysis = analyzeValues({ steps: repeatValues(15, 10_000) }, { date });

    expect(findDimensionState(analysis, 'today', 'activity')?.progress).toEqual({
      dayCount: 10,
      requiredDayCount: 14,
      expectedDate: null,
    });
  });

  it('has the same result whatever was recorded after it', () => {
    const series = fc.array(fc.option(fc.integer({ min: 40, max: 90 })), {
      minLength: 100,
      maxLength: 100,
    });
    const history = fc.record({
      sleepDuration: series,
      sleepMidpoint: series,
      restingHeartRate: series,
      steps: series,
      workoutMinutes: series,
      cardioFitness: series,
      screenTime: series,
    });

    fc.assert(
      fc.property(history, fc.integer({ min: 2, max: 99 }), (values, daysAgo) => {
        const withoutLaterValues = Object.fromEntries(
          Object.entries(values).map(([metric, days]) => [
            metric,
            days.map((value, index) => (index > 100 - daysAgo ? null : value)),
          ]),
        );
        const options = { date: getPastDate(daysAgo) };

        expect(analyzeValues(values, options)).toEqual(analyzeValues(withoutLaterValues, options));
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
