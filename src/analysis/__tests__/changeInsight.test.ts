import { GERMAN_LOCALE } from '../../../dev/fakes/locales';
import {
  analyzeValues,
  createTestHistory,
  findDimensionState,
  findInsight,
  repeatValues,
} from '../../../dev/testing/createTestHistory';
import { TODAY } from '../../../dev/testing/testDates';
import { createFormatter } from '../../utils/createFormatter';
import { analyzeDate } from '../analyzeDate';

/** 28 days at `usualValue`, then `latestValues`. */
function createSeries(usualValue: number, ...latestValues: number[]) {
  return [...repeatValues(28, usualValue), ...latestValues];
}

describe('choice of the Change Insight', () => {
  it('names resting heart rate when it is 66 today after 20 days at 60 ± 1', () => {
    const analysis = analyzeValues(
      { restingHeartRate: repeatValues(20, 59, 60, 61) },
      { todayValues: { restingHeartRate: 66 } },
    );

    expect(findInsight(analysis, 'today')).toMatchObject({
      dimensions: ['heart'],
      metric: 'restingHeartRate',
      direction: 'higher',
      text: 'Resting heart rate was higher than your usual today.',
      detail: '66\u00A0bpm · usually 60\u00A0bpm',
    });
  });

  it('takes the dimension with the largest |z|, not the metric with it', () => {
    const analysis = analyzeValues({
      sleepDuration: createSeries(400, 384),
      steps: createSeries(10_000, 10_600),
      activeEnergy: createSeries(500, 500),
    });

    expect(analysis.periods.today.insights).toMatchObject([
      { metric: 'sleepDuration', direction: 'lower', magnitude: 4 },
    ]);
  });

  it("names the largest metric in the dimension's direction", () => {
    const analysis = analyzeValues({
      steps: createSeries(10_000, 10_700),
      activeEnergy: createSeries(500, 580),
      flightsClimbed: createSeries(20, 2),
    });

    expect(findInsight(analysis, 'today')).toMatchObject({ metric: 'activeEnergy', magnitude: 8 });
  });

  it('is absent when everything is usual', () => {
    expect(analyzeValues({ steps: createSeries(10_000, 10_100) }).periods.today.insights).toEqual(
      [],
    );
  });
});

describe('fallbacks of the Change Insight', () => {
  const oppositeHeart = {
    restingHeartRate: createSeries(60, 61.5),
    heartRateVariability: createSeries(200, 195),
  };

  it('name resting heart rate and HRV when they cancel out in Heart', () => {
    const analysis = analyzeValues(oppositeHeart);

    expect(findDimensionState(analysis, 'today', 'heart')).toMatchObject({ state: 'usual', z: 0 });
    expect(findInsight(analysis, 'today')).toMatchObject({
      metric: 'restingHeartRate',
      secondMetric: 'heartRateVariability',
      secondDirection: 'lower',
      text: 'Resting heart rate was higher than your usual, and heart rate variability lower, yesterday.',
    });
  });

  it('date each heart metric when their days differ', () => {
    const analysis = analyzeValues(oppositeHeart, { todayValues: { restingHeartRate: 61.5 } });

    expect(findInsight(analysis, 'today')?.text).toBe(
      'Resting heart rate was higher than your usual today, and heart rate variability lower yesterday.',
    );
  });

  it('yield to a dimension that differs', () => {
    const analysis = analyzeValues({ ...oppositeHeart, sleepDuration: createSeries(400, 406) });

    expect(findInsight(analysis, 'today')?.metric).toBe('sleepDuration');
  });

  it('prefer the heart pair to a larger single metric', () => {
    const analysis = analyzeValues({
      ...oppositeHeart,
      steps: createSeries(10_000, 10_500),
      activeEnergy: createSeries(500, 460),
    });

    expect(findInsight(analysis, 'today')?.metric).toBe('restingHeartRate');
  });

  it.each([
    ['today', 10_300, 'steps'],
    ['today', 10_299, undefined],
    ['7d', 10_200, 'steps'],
    ['7d', 10_199, undefined],
  ] as const)('need twice the threshold: %s at %d steps names %s', (period, value, metric) => {
    const analysis = analyzeValues({
      steps: [...repeatValues(28, 10_000), ...repeatValues(7, value)],
      activeEnergy: repeatValues(35, 500),
      flightsClimbed: repeatValues(35, 10),
    });

    expect(findInsight(analysis, period)?.metric).toBe(metric);
  });

  it('never name cardio fitness', () => {
    const analysis = analyzeValues({
      cardioFitness: createSeries(40, 44),
      steps: createSeries(10_000, 10_000),
      activeEnergy: createSeries(500, 500),
    });

    expect(findInsight(analysis, 'today')).toBeUndefined();
  });
});

describe('text of the Change Insight', () => {
  it('counts the days outside the band in 7 Days', () => {
    const restingHeartRate = createSeries(60, 67, 67, 60, 67, 67, 60, 67);

    expect(findInsight(analyzeValues({ restingHeartRate }), '7d')).toMatchObject({
      text: 'Resting heart rate has been higher than your usual on 5 of the last 7\u00A0days.',
      detail: '65\u00A0bpm · usually 60\u00A0bpm',
    });
  });

  it('gives the median per day in 30 Days', () => {
    const steps = [...repeatValues(60, 10_000), ...repeatValues(30, 7500)];

    expect(findInsight(analyzeValues({ steps }), '30d')).toMatchObject({
      text: 'Step count has been lower than your usual over the last 30\u00A0days.',
      detail: '7,500\u00A0steps a day · usually 10,000\u00A0steps',
    });
  });

  it('gives the latest cardio fitness reading and its date, not a count of days', () => {
    const cardioFitness = [...createSeries(40, 44), ...repeatValues(5, null)];

    expect(findInsight(analyzeValues({ cardioFitness }), '7d')?.text).toBe(
      'Cardio fitness has been higher than your usual. The latest reading was 44.0\u00A0ml/(kg·min), on Jan\u00A04.',
    );
  });

  it.each([
    ['°C', '+0,5\u00A0°C · usually 35,5\u00A0°C'],
    ['°F', '+0,9\u00A0°F · usually 95,9\u00A0°F'],
  ] as const)('shows wrist temperature in %s as a difference', (temperature, detail) => {
    const history = createTestHistory(
      { wristTemperature: repeatValues(27, 35.4, 35.5, 35.6) },
      { todayValues: { wristTemperature: 36 } },
    );
    const formatter = createFormatter(GERMAN_LOCALE, { temperature, speed: 'km/h', energy: 'kJ' });

    expect(findInsight(analyzeDate(history, TODAY, formatter), 'today')).toMatchObject({
      text: 'Wrist temperature was higher than your usual last night.',
      magnitude: expect.closeTo(3.4, 1),
      detail,
    });
  });
});
