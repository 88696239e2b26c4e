import { createSample, createSleepSample, RING } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  importDailyValues,
  loadMetricValues,
} from '../../../dev/testing/createTestApp';
import { NOW, TODAY } from '../../../dev/testing/testDates';
import { HOUR_MS } from '../../constants/time';
import type { Measurement, ReadingType } from '../../types/reading';
import { findRejectionReason } from '../aggregation/countedReadings';

describe('daily means', () => {
  it('averages only the top-priority source', async () => {
    const heartRateVariability = [
      createSample(40, '03:00'),
      createSample(44, '15:00'),
      createSample(80, '04:00', { source: RING }),
    ];

    expect(await importDailyValues({ heartRateVariability })).toEqual({ heartRateVariability: 42 });
  });

  it('gives no value to a date whose only resting heart rate is 0', async () => {
    const app = await createImportedApp({
      restingHeartRate: [
        createSample(60, '12:00', { date: '2027-01-07' }),
        createSample(0, '12:00', { date: '2027-01-08' }),
        createSample(62, '12:00', { date: '2027-01-09' }),
      ],
    });

    expect(await loadMetricValues(app, 'restingHeartRate')).toEqual({
      '2027-01-07': 60,
      '2027-01-09': 62,
    });
  });

  it.each([
    ['restingHeartRate', 'midpoint', '23:50-20:00', '2027-01-09'],
    ['restingHeartRate', 'midpoint', '04:00-00:10', '2027-01-08'],
    ['wristTemperature', 'end', '20:00-01:00', '2027-01-09'],
  ] as const)('dates %s by its %s (%s)', async (type, _, times, expectedDate) => {
    const app = await createImportedApp({ [type]: [createSample(36, times)] });

    expect(await loadMetricValues(app, type)).toEqual({ [expectedDate]: 36 });
  });

  it("takes the date's latest cardio fitness reading", async () => {
    const cardioFitness = [createSample(41, '18:00'), createSample(43, '08:00')];

    expect(await importDailyValues({ cardioFitness })).toEqual({ cardioFitness: 41 });
  });
});

describe('nightly vitals', () => {
  const sleep = [createSleepSample('23:00-07:00')];

  it('counts oxygen at exactly the wake time and none from the afternoon', async () => {
    const bloodOxygen = [createSample(96, '07:00'), createSample(90, '15:00')];

    expect((await importDailyValues({ sleep, bloodOxygen })).bloodOxygen).toBe(96);
  });

  it('counts a reading from before midnight toward the wake date', async () => {
    const respiratoryRate = [
      createSample(20, '22:59', { date: '2027-01-08' }),
      createSample(14, '23:00', { date: '2027-01-08' }),
      createSample(16, '03:00'),
    ];

    expect((await importDailyValues({ sleep, respiratoryRate })).respiratoryRate).toBe(15);
  });

  it('averages 00:00 to 06:00 when no sleep was recorded', async () => {
    const respiratoryRate = [
      createSample(14, '00:00'),
      createSample(16, '06:00'),
      createSample(20, '06:01'),
    ];

    expect(await importDailyValues({ respiratoryRate })).toEqual({ respiratoryRate: 15 });
  });
});

describe('readings that are not counted', () => {
  function findReason(type: ReadingType, fields: Partial<Measurement>) {
    const reading = { ...createSample(60), startOffset: -300, endOffset: -300, ...fields };
    return findRejectionReason(type, reading, NOW);
  }

  it.each([
    ['starts after now', { start: NOW + 1, end: NOW + 1 }, 'future'],
    ['starts now', { start: NOW, end: NOW + 1 }, null],
    ['ends before it starts', { start: NOW, end: NOW - 1 }, 'reversed'],
    ['lasts 48 hours', { start: NOW - 48 * HOUR_MS, end: NOW }, null],
    ['lasts over 48 hours', { start: NOW - 48 * HOUR_MS - 1, end: NOW }, 'tooLong'],
    ['is negative', { value: -1 }, 'outOfRange'],
    ['is NaN', { value: NaN }, 'outOfRange'],
    ['has an unknown stage', { sleepStage: 'unknown' }, 'unknownStage'],
  ] as const)('classifies a reading that %s', (_, fields, expectedReason) => {
    expect(findReason('sleep', fields)).toBe(expectedReason);
  });

  it.each([
    ['restingHeartRate', 20, 200],
    ['heartRateVariability', 1, 500],
    ['respiratoryRate', 3, 60],
    ['bloodOxygen', 50, 100],
    ['wristTemperature', 25, 45],
    ['walkingSpeed', 0.1, 4],
    ['cardioFitness', 5, 100],
  ] as const)('counts %s from %d to %d inclusive', (type, minimum, maximum) => {
    const values = [minimum - 0.01, minimum, maximum, maximum + 0.01];

    expect(values.map((value) => findReason(type, { value }))).toEqual([
      'outOfRange',
      null,
      null,
      'outOfRange',
    ]);
  });

  it('counts a reading stamped 7 hours ahead only once that time has come', async () => {
    const app = await createImportedApp({ steps: [createSample(500, '16:41', { date: TODAY })] });
    expect(await loadMetricValues(app, 'steps')).toEqual({});

    app.clock.advance(7 * HOUR_MS);
    await app.services.refresh();

    expect(await loadMetricValues(app, 'steps')).toEqual({ '2027-01-10': 500 });
  });
});
