import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import * as fc from 'fast-check';

import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/locales';
import { BANNED_WORD_PATTERN, INVALID_VALUE_PATTERN } from '../../../dev/testing/bannedWords';
import { createTestHistory, type DailyValues } from '../../../dev/testing/createTestHistory';
import { getPastDate, TODAY } from '../../../dev/testing/testDates';
import { ALL_DIMENSIONS } from '../../constants/dimensions';
import { ALL_METRICS } from '../../constants/metrics';
import { ALL_PERIODS } from '../../constants/periods';
import type { Insight } from '../../types/analysis';
import { createFormatter } from '../../utils/createFormatter';
import { analyzeDate } from '../analyzeDate';

const TYPICAL_VALUES = {
  sleepDuration: 440,
  sleepMidpoint: 190,
  bedtime: 700,
  restingHeartRate: 60,
  heartRateVariability: 50,
  respiratoryRate: 15,
  wristTemperature: 35.5,
  bloodOxygen: 90,
  steps: 8000,
  activeEnergy: 500,
  workoutMinutes: 40,
  flightsClimbed: 30,
  walkingSpeed: 1.3,
  cardioFitness: 42,
  screenTime: 200,
};
type StoredMetric = keyof typeof TYPICAL_VALUES;

const STORED_METRICS = Object.keys(TYPICAL_VALUES) as StoredMetric[];
const HEART_METRICS: StoredMetric[] = ['restingHeartRate', 'heartRateVariability'];

/** On the last `shiftedDayCount` days, each metric's values change by its `shift` fraction. */
const caseArbitrary = fc.record({
  seed: fc.nat(),
  metrics: fc.oneof(
    { weight: 4, arbitrary: fc.shuffledSubarray(STORED_METRICS, { minLength: 1, maxLength: 2 }) },
    { weight: 1, arbitrary: fc.constant(HEART_METRICS) },
  ),
  shifts: fc.constantFrom([0.1, -0.1], [-0.1, 0.1], [2, 0.1], [-0.8, -0.8]),
  shiftedDayCount: fc.constantFrom(2, 7, 30),
  daysAgo: fc.constantFrom(0, 0, 1, 2),
  locale: fc.constantFrom(US_LOCALE, GERMAN_LOCALE),
  units: fc.record({
    temperature: fc.constantFrom('°C', '°F'),
    speed: fc.constantFrom('km/h', 'mph', 'm/s'),
    energy: fc.constantFrom('kcal', 'kJ'),
  }),
});
type WordingCase = typeof caseArbitrary extends fc.Arbitrary<infer Case> ? Case : never;

function generateValues({ seed, metrics, shifts, shiftedDayCount }: WordingCase): DailyValues {
  const random = randomLcg(seed);
  // The metrics share their noise, so that opposite shifts cancel out in a dimension's mean.
  const noise = range(85).map(() => (random() < 0.05 ? null : 0.98 + 0.04 * random()));
  const entries = metrics.map((metric, metricIndex) => {
    const series = noise.map((scale, index) => {
      const shift = index >= noise.length - shiftedDayCount ? (shifts[metricIndex] ?? 0) : 0;
      return scale && TYPICAL_VALUES[metric] * scale * (1 + shift);
    });
    return [metric, series];
  });
  return Object.fromEntries(entries);
}

function generateInsights(wordingCase: WordingCase): Insight[] {
  const { daysAgo, locale, units } = wordingCase;
  const history = createTestHistory(generateValues(wordingCase));
  const analysis = analyzeDate(history, getPastDate(daysAgo), createFormatter(locale, units));
  return Object.values(analysis.periods).flatMap(({ insights }) => insights);
}

function getKind({ kind, secondMetric, period, id }: Insight): string {
  return `${secondMetric ? 'pair' : kind} ${period} ${id.startsWith(TODAY) ? 'current' : 'past'}`;
}

describe('generated insights', () => {
  const insights = fc.sample(caseArbitrary, { seed: 1, numRuns: 250 }).flatMap(generateInsights);
  const texts = insights.map(({ text, detail }) => `${text} ${detail ?? ''}`);

  it('hold no banned word', () => {
    expect(texts.filter((text) => BANNED_WORD_PATTERN.test(text))).toEqual([]);
  });

  it('hold no missing or non-finite value', () => {
    expect(texts.filter((text) => INVALID_VALUE_PATTERN.test(text))).toEqual([]);
  });

  it('cover every kind in every period, for today and for a past date', () => {
    const expectedKinds = ['change', 'pair', 'cooccurrence']
      .flatMap((kind) => ALL_PERIODS.map((period) => `${kind} ${period}`))
      .filter((kind) => kind !== 'cooccurrence today')
      .flatMap((kind) => [`${kind} current`, `${kind} past`]);

    expect(new Set(insights.map(getKind))).toEqual(new Set(expectedKinds));
  });

  it('cover every scored metric', () => {
    const metrics = insights.flatMap(({ metric }) => metric ?? []);

    expect(new Set(metrics)).toEqual(
      new Set(ALL_METRICS.filter((name) => name !== 'sleepMidpoint')),
    );
  });

  it('cover every dimension in a co-occurrence', () => {
    const cooccurrences = insights.filter(({ kind }) => kind === 'cooccurrence');

    expect(new Set(cooccurrences.flatMap(({ dimensions }) => dimensions))).toEqual(
      new Set(ALL_DIMENSIONS),
    );
  });

  it.each(['°C', '°F', 'km/h', 'mph', 'm/s', 'kcal', 'kJ'])('cover the unit %s', (unit) => {
    expect(texts).toContainEqual(expect.stringContaining(unit));
  });
});

describe('BANNED_WORD_PATTERN', () => {
  it.each(['A good night', 'Bad', 'healthy', 'unhealthy', 'at risk', 'Sleep apnea', 'a fever'])(
    'matches "%s"',
    (text) => {
      expect(text).toMatch(BANNED_WORD_PATTERN);
    },
  );

  it('does not match part of another word', () => {
    expect('A brisk walk may influence Health').not.toMatch(BANNED_WORD_PATTERN);
  });
});
