import {
  analyzeValues,
  type DailyValues,
  findInsight,
  repeatValues,
} from '../../../dev/testing/createTestHistory';
import type { Period } from '../../types/analysis';

const SERIES_BY_METRIC = {
  sleepDuration: { median: 400, robustSd: 4 },
  restingHeartRate: { median: 60, robustSd: 0.6 },
  steps: { median: 10_000, robustSd: 100 },
};

/** Each pattern ends yesterday: "+" is z 1, "-" is z −1, "~" is z 0.9 and "." is z 0. */
function findCooccurrence(
  period: Period,
  patterns: Partial<Record<keyof typeof SERIES_BY_METRIC, string>>,
) {
  const zBySymbol: Record<string, number> = { '+': 1, '-': -1, '~': 0.9 };
  const values: DailyValues = Object.fromEntries(
    Object.entries(patterns).map(([metric, pattern]) => {
      const { median, robustSd } = SERIES_BY_METRIC[metric as keyof typeof SERIES_BY_METRIC];
      const latest = [...pattern].map((symbol) => median + (zBySymbol[symbol] ?? 0) * robustSd);
      return [metric, [...repeatValues(90, median), ...latest]];
    }),
  );
  return findInsight(analyzeValues(values), period, 'cooccurrence');
}

describe('co-occurrence', () => {
  it('reports lower sleep and higher activity on 5 common days as an association', () => {
    expect(findCooccurrence('7d', { sleepDuration: '--.---.', steps: '++.++++' })).toMatchObject({
      dimensions: ['sleep', 'activity'],
      direction: 'lower',
      secondDirection: 'higher',
      magnitude: 5,
      text: 'Lower sleep and higher activity, on 5\u00A0days, appeared together; this does not mean one caused the other.',
    });
  });

  it.each([
    ['only 4 of the days are common', '-----..', '.+++++.'],
    ['one dimension changes direction', '-------', '++++---'],
    ['one of the 5 days is inside the band', '-----..', '++++~..'],
    ['one of the 5 days is before the period', '-----...', '+++++...'],
    ['only one dimension differs', '-------', '.......'],
  ])('is absent from 7 Days when %s', (_, sleepDuration, steps) => {
    expect(findCooccurrence('7d', { sleepDuration, steps })).toBeUndefined();
  });

  it('reports the pair with the most days', () => {
    const patterns = { sleepDuration: '-----..', restingHeartRate: '+++++++', steps: '++++++.' };

    expect(findCooccurrence('7d', patterns)).toMatchObject({
      dimensions: ['heart', 'activity'],
      magnitude: 6,
    });
  });

  it.each([
    [9, undefined],
    [10, 10],
  ])('needs 10 days in 30 Days: %d common days give %s', (dayCount, expectedMagnitude) => {
    const patterns = { sleepDuration: '-..'.repeat(dayCount), steps: '+..'.repeat(dayCount) };

    expect(findCooccurrence('30d', patterns)?.magnitude).toBe(expectedMagnitude);
  });

  it('is never part of Today', () => {
    expect(
      findCooccurrence('today', { sleepDuration: '-------', steps: '+++++++' }),
    ).toBeUndefined();
  });
});
