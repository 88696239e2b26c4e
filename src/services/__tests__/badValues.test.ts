import { WATCH } from '../../../dev/history/sources';
import { createSample, createSleepSample } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  importDailyValues,
  listReadingIds,
  loadMetricValues,
  loadResults,
  NO_FILTER,
} from '../../../dev/testing/createTestApp';
import { NOW } from '../../../dev/testing/testDates';
import { ALL_READING_TYPES } from '../../constants/sourceTypes';
import { DAY_MS } from '../../constants/time';

describe('a bad sample', () => {
  it.each([NaN, Infinity, -Infinity, Number.MAX_VALUE, 1e15, -1])(
    'with the value %d is listed for every type, and not counted',
    async (value) => {
      const app = await createImportedApp(
        Object.fromEntries(
          ALL_READING_TYPES.map((type) => [
            type,
            [
              createSample(value, '01:00-05:00', {
                sleepStage: type === 'sleep' ? 'core' : undefined,
              }),
            ],
          ]),
        ),
      );

      expect(await app.services.countReadings(NO_FILTER)).toBe(12);
      expect((await loadResults(app)).input.aggregates).toEqual([]);
    },
  );

  it('does not spoil the total of its date', async () => {
    const steps = [createSample(500, '09:00'), createSample(NaN, '09:00'), createSample(1e308)];

    expect(await importDailyValues({ steps })).toEqual({ steps: 500 });
  });

  it('with an unknown sleep stage is not sleep', async () => {
    const sleep = [createSleepSample('23:00-07:00', { sleepStage: 'unknown' })];

    expect(await importDailyValues({ sleep })).toEqual({});
  });

  it.each(['Mars/Olympus_Mons', '', '🌍'])("in the zone %j gets the phone's", async (timeZone) => {
    const app = await createImportedApp({ steps: [{ ...createSample(500, '23:00'), timeZone }] });

    expect(await loadMetricValues(app, 'steps')).toEqual({ '2027-01-09': 500 });
  });

  it.each([
    ['spans years', NOW - 3000 * DAY_MS, NOW],
    ['starts in the year 1', Date.parse('0001-01-01'), NOW],
    ['ends in the year 4001', NOW, Date.parse('4001-01-01')],
    ['is in the year 4001', Date.parse('4001-01-01'), Date.parse('4001-01-01')],
    ['ends before it starts', NOW - DAY_MS, NOW - 2 * DAY_MS],
  ])('that %s is listed and not counted', async (_, start, end) => {
    const app = await createImportedApp({
      steps: [{ ...createSample(500), id: 'bad', start, end }],
    });

    expect(await listReadingIds(app)).toEqual(['bad']);
    expect(await loadMetricValues(app, 'steps')).toEqual({});
  });
});

describe('a source name', () => {
  it.each([
    ['is SQL', `'); DROP TABLE readings; --`],
    ['is JSON', '["a", {"b": null}]'],
    ['is a number', '007'],
    ['is empty', ''],
    ['holds escapes', 'a\\u0041\n"\\'],
    ['holds emoji', '⌚️ 👩🏽‍🚀'],
    ['runs right to left', '\u202Eساعة'],
    ['is very long', 'Watch '.repeat(2000)],
  ])('that %s is stored as the same text', async (_, sourceName) => {
    const app = await createImportedApp({
      steps: [createSample(500, '12:00', { source: { ...WATCH, sourceName } })],
    });

    expect(await app.services.listReadings(NO_FILTER, null, 10)).toMatchObject([{ sourceName }]);
    expect((await loadResults(app)).input.aggregates).toMatchObject([{ sourceName }]);
  });
});
