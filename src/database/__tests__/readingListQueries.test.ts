import { createSample, createSleepSample } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  listReadingIds,
  NO_FILTER,
  type TestApp,
} from '../../../dev/testing/createTestApp';
import { NOW, TODAY } from '../../../dev/testing/testDates';
import type { ListedReading, ReadingFilter } from '../../types/reading';

const samples = {
  sleep: [createSleepSample('23:00-07:00', { id: 'night', sleepStage: 'rem' })],
  restingHeartRate: [createSample(60, '12:00', { id: 'heart' })],
  steps: [
    createSample(1, '00:00', { id: 'today', date: TODAY }),
    createSample(2, '12:00', { id: 'tie-1' }),
    createSample(3, '12:00-12:10', { id: 'longer' }),
    createSample(4, '12:00', { id: 'tie-2' }),
    createSample(5, '00:00', { id: 'midnight' }),
  ],
};
const ALL_IDS = ['today', 'longer', 'tie-2', 'tie-1', 'heart', 'midnight', 'night'];

async function listIdsByPage(app: TestApp, filter: ReadingFilter, pageSize: number) {
  const readings: ListedReading[] = [];
  for (;;) {
    const page = await app.services.listReadings(filter, readings.at(-1) ?? null, pageSize);
    if (page.length === 0) return readings.map(({ id }) => id);
    readings.push(...page);
  }
}

describe('the reading list', () => {
  it.each([1, 2, 3, 100])(
    'is newest first with every tie once, in pages of %d',
    async (pageSize) => {
      expect(await listIdsByPage(await createImportedApp(samples), NO_FILTER, pageSize)).toEqual(
        ALL_IDS,
      );
    },
  );

  it.each<[Partial<ReadingFilter>, string[]]>([
    [{ type: 'steps' }, ['today', 'longer', 'tie-2', 'tie-1', 'midnight']],
    [{ type: 'workouts' }, []],
    [{ from: TODAY }, ['today']],
    [{ to: '2027-01-08' }, ['night']],
    [
      { type: 'steps', from: '2027-01-09', to: '2027-01-09' },
      ['longer', 'tie-2', 'tie-1', 'midnight'],
    ],
    [{ from: TODAY, to: '2027-01-08' }, []],
  ])('is filtered and counted by %j', async (fields, expectedIds) => {
    const app = await createImportedApp(samples);
    const filter = { ...NO_FILTER, ...fields };

    expect(await listIdsByPage(app, filter, 2)).toEqual(expectedIds);
    expect(await app.services.countReadings(filter)).toBe(expectedIds.length);
  });

  it('continues after a last row that has since been deleted', async () => {
    const app = await createImportedApp(samples);
    const firstPage = await app.services.listReadings(NO_FILTER, null, 3);
    app.healthSource.deleteSample('steps', 'tie-2');
    await app.services.refresh();

    const secondPage = await app.services.listReadings(NO_FILTER, firstPage.at(-1) ?? null, 2);

    expect(secondPage.map(({ id }) => id)).toEqual(['tie-1', 'heart']);
  });

  it('is ordered by local time, not by instant', async () => {
    const app = await createImportedApp({
      steps: [
        createSample(1, '15:00', { id: 'tokyo', timeZone: 'Asia/Tokyo' }),
        createSample(1, '12:00', { id: 'new-york' }),
      ],
    });

    expect(await listReadingIds(app)).toEqual(['tokyo', 'new-york']);
  });

  it('holds every field of a reading', async () => {
    const { services } = await createImportedApp(samples);

    expect(await services.listReadings({ ...NO_FILTER, type: 'sleep' }, null, 1)).toMatchObject([
      {
        type: 'sleep',
        value: 480,
        unit: 'min',
        start: Date.parse('2027-01-08T23:00:00-05:00'),
        end: Date.parse('2027-01-09T07:00:00-05:00'),
        startOffset: -300,
        endOffset: -300,
        sourceName: 'Apple Watch',
        sourceKind: 'watch',
        sleepStage: 'rem',
        importedAt: NOW,
      },
    ]);
  });
});
