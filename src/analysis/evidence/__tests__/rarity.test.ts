import * as fc from 'fast-check';

import { BANNED_WORD_PATTERN, INVALID_VALUE_PATTERN } from '../../../../dev/testing/bannedWords';
import { createTestHistory, repeatValues } from '../../../../dev/testing/createTestHistory';
import { TODAY } from '../../../../dev/testing/testDates';
import { ALL_PERIODS } from '../../../constants/periods';
import { scoreMetric } from '../../scoring/metricScore';
import { describeCooccurrenceRarity, describeRarity } from '../rarity';

const HIGHER_PAIR = [
  { dimension: 'heart', direction: 'higher', dates: [] },
  { dimension: 'activity', direction: 'higher', dates: [] },
];

function replaceNoBreakSpaces(sentences) {
  return sentences.map((sentence) => sentence.replace(/\s/g, ' '));
}

function getSentences(metric, values, period) {
  const history = createTestHistory({ [metric]: values });
  const score = scoreMetric(history, metric, period, TODAY);
  return score ? replaceNoBreakSpaces(describeRarity(history, score, period, TODAY)) : [];
}

/** Ordinary days, within one spread of 60. */
function repeatOrdinary(dayCount) {
  return repeatValues(dayCount, 59, 60, 61);
}

describe('the rarity of one day', () => {
  it('counts the days since a value that was as high', () => {
    const values = [...repeatOrdinary(60), 72, ...repeatOrdinary(46), 70];

    expect(getSentences('restingHeartRate', values, 'today')).toContain('Your highest in 47 days');
  });

  it('claims no more than the stored days when no earlier value was as low', () => {
    expect(getSentences('restingHeartRate', [...repeatOrdinary(30), 50], 'today')).toContain(
      'Your lowest in at least 31 days',
    );
  });

  it('claims no record when a value in the last week was as high', () => {
    const values = [...repeatOrdinary(30), 72, 60, 70];

    expect(getSentences('restingHeartRate', values, 'today')).toEqual([
      '1 of your last 18 days was this far from usual',
    ]);
  });

  it('counts the last 90 days that were as far from the baseline on either side', () => {
    const values = [
      ...repeatOrdinary(20),
      80,
      ...repeatOrdinary(30),
      45,
      ...repeatOrdinary(30),
      75,
      ...repeatOrdinary(30),
      70,
    ];

    expect(getSentences('restingHeartRate', values, 'today')).toContain(
      '2 of your last 90 days were this far from usual',
    );
  });
});

describe('the rarity of a longer period', () => {
  it('compares 7 Days with whole earlier weeks', () => {
    expect(
      getSentences('restingHeartRate', [...repeatOrdinary(49), ...repeatValues(7, 68)], '7d'),
    ).toEqual([
      'Your highest in at least 6 weeks',
      'None of your last 5 weeks was this far from usual',
    ]);
  });

  it('compares 30 Days by the days outside the band', () => {
    expect(
      getSentences(
        'restingHeartRate',
        [...repeatOrdinary(59), 66, ...repeatValues(30, 65, 65, 60)],
        '30d',
      ),
    ).toEqual([
      '20 of these 30 days were above your usual range, against 1 of the 60 days that set it',
    ]);
  });

  it('compares cardio fitness by readings, not by carried days', () => {
    const values = [40, 41, 40, 45].flatMap((value) => [value, ...repeatValues(6, null)]);

    expect(getSentences('cardioFitness', values, '7d')).toEqual([
      'Your highest in at least 4 readings',
      'None of your last 3 readings was this high',
    ]);
  });

  it('counts the earlier days on which two dimensions differed together', () => {
    const history = createTestHistory({
      restingHeartRate: [...repeatOrdinary(30), 70, 70, ...repeatOrdinary(9)],
      steps: [...repeatValues(31, 8000), 15_000, ...repeatValues(9, 8000)],
    });

    expect(
      replaceNoBreakSpaces(describeCooccurrenceRarity(history, HIGHER_PAIR, '7d', TODAY)),
    ).toEqual(['Before this period, the two appeared together on 1 of your last 20 days']);
  });
});

describe('generated rarity sentences', () => {
  const seriesArbitrary = fc.array(fc.option(fc.integer({ min: 40, max: 90 }), { freq: 12 }), {
    minLength: 80,
    maxLength: 119,
  });
  const sentences = fc
    .sample(seriesArbitrary, { seed: 1, numRuns: 25 })
    .flatMap((values) => [
      ...ALL_PERIODS.flatMap((period) =>
        ['restingHeartRate', 'cardioFitness'].flatMap((metric) =>
          getSentences(metric, values, period),
        ),
      ),
      ...describeCooccurrenceRarity(
        createTestHistory({ restingHeartRate: values, steps: values }),
        HIGHER_PAIR,
        '7d',
        TODAY,
      ),
    ]);

  it.each([BANNED_WORD_PATTERN, INVALID_VALUE_PATTERN])('never match %s', (pattern) => {
    expect(sentences.filter((sentence) => pattern.test(sentence))).toEqual([]);
  });

  it.each([/est in \d+ days/, /weeks w/, /readings$/, /that set it$/, /appeared together/])(
    'include one that matches %s',
    (pattern) => {
      expect(sentences).toContainEqual(expect.stringMatching(pattern));
    },
  );
});
