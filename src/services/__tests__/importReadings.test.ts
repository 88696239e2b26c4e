import { createDailySamples, createSample } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  createTestApp,
  createTestEnvironment,
  launchApp,
  listReadingIds,
  loadMetricValues,
  loadResults,
  NO_FILTER,
} from '../../../dev/testing/createTestApp';
import { listNonEmptyTables } from '../../../dev/testing/tableRows';
import { getPastDate, NOW } from '../../../dev/testing/testDates';
import { DAY_MS } from '../../constants/time';
import { HealthSourceError } from '../../types/healthSource';
import { collectProgress, countFetchedSamples, interceptQuery } from './serviceHelpers';

const steps = createDailySamples('steps', 8000, 5);
const STEP_IDS = ['steps-1', 'steps-2', 'steps-3', 'steps-4', 'steps-5'];

describe('paging', () => {
  it.each([1, 2, 5, 6])('imports every sample at a page size of %d', async (pageSize) => {
    const app = await createTestApp({ steps });
    app.healthSource.maximumPageSize = pageSize;

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(STEP_IDS);
  });

  it('reads on after a page that holds only deletions', async () => {
    const app = await createImportedApp({ steps });
    app.healthSource.maximumPageSize = 2;
    for (const id of STEP_IDS.slice(1)) app.healthSource.deleteSample('steps', id);
    app.healthSource.addSamples('steps', [createSample(100, '18:00', { id: 'new' })]);

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(['new', 'steps-1']);
  });

  it('fetches only the samples that are new', async () => {
    const app = await createImportedApp({ steps });
    app.healthSource.addSamples('steps', [createSample(100, '18:00')]);

    expect(await countFetchedSamples(app, 'steps')).toBe(1);
  });

  it('resumes after the last stored page', async () => {
    const app = await createTestApp({ steps });
    app.healthSource.maximumPageSize = 2;
    interceptQuery(app.healthSource, 'steps', 2, () =>
      Promise.reject(new HealthSourceError('locked')),
    );
    await app.services.refresh();

    expect(await countFetchedSamples(launchApp(app), 'steps')).toBe(3);
    expect(await listReadingIds(app)).toEqual(STEP_IDS);
  });

  it('reports rising progress for each type', async () => {
    const app = await createTestApp({ steps: createDailySamples('steps', 8000, 120) });
    app.healthSource.maximumPageSize = 60;

    expect(await collectProgress(app, 'steps')).toEqual([
      { status: 'running', readingCount: 0, fraction: 0 },
      { status: 'running', readingCount: 60, fraction: expect.closeTo(0.49, 2) },
      { status: 'running', readingCount: 120, fraction: expect.closeTo(0.99, 2) },
      { status: 'done', readingCount: 120, fraction: 1 },
    ]);
  });
});

describe('changes in the health store', () => {
  it('remove a deleted sample from the readings and from its daily value', async () => {
    const app = await createImportedApp({
      steps: [
        createSample(3000, '09:00', { id: 'kept' }),
        createSample(500, '10:00', { id: 'deleted' }),
      ],
    });
    app.healthSource.deleteSample('steps', 'deleted');

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(['kept']);
    expect(await loadMetricValues(app, 'steps')).toEqual({ '2027-01-09': 3000 });
  });

  it("remove a date's value with its last sample", async () => {
    const app = await createImportedApp({ steps: [createSample(500, '10:00', { id: 'only' })] });
    app.healthSource.deleteSample('steps', 'only');

    await app.services.refresh();

    expect(await loadMetricValues(app, 'steps')).toEqual({});
  });

  it('replace a resting heart rate of 66 with its successor of 60', async () => {
    const app = await createImportedApp({
      restingHeartRate: [createSample(66, '12:00', { id: 'old' })],
    });
    app.healthSource.deleteSample('restingHeartRate', 'old');
    app.healthSource.addSamples('restingHeartRate', [createSample(60)]);

    await app.services.refresh();

    expect(await loadMetricValues(app, 'restingHeartRate')).toEqual({ '2027-01-09': 60 });
  });

  it('recompute yesterday when its sample arrives today', async () => {
    const app = await createImportedApp({ restingHeartRate: [createSample(60, '08:00')] });
    app.healthSource.addSamples('restingHeartRate', [createSample(64, '20:00')]);

    await app.services.refresh();

    expect(await loadMetricValues(app, 'restingHeartRate')).toEqual({ '2027-01-09': 62 });
  });

  it('recompute no other date', async () => {
    const app = await createImportedApp({ steps: steps.slice(-3) });
    await (await app.databaseFile.open()).execAsync('UPDATE daily_metrics SET value = 1');
    app.healthSource.addSamples('steps', [createSample(100, '15:00', { date: '2027-01-08' })]);

    await app.services.refresh();

    expect(await loadMetricValues(app, 'steps')).toEqual({
      '2027-01-07': 1,
      '2027-01-08': 8100,
      '2027-01-09': 1,
    });
  });
});

describe("one type's failure", () => {
  async function createFailingApp() {
    const app = await createTestApp({ steps, restingHeartRate: [createSample(60)] });
    app.healthSource.queryErrors.set('restingHeartRate', 'unknown');
    return app;
  }

  it('is returned, and does not stop the other types', async () => {
    const app = await createFailingApp();

    const { failures } = await app.services.refresh();

    expect(failures).toEqual([{ type: 'restingHeartRate', code: 'unknown' }]);
    expect(await listReadingIds(app)).toEqual(STEP_IDS);
  });

  it("is that type's last progress", async () => {
    const progress = await collectProgress(await createFailingApp(), 'restingHeartRate');

    expect(progress.at(-1)?.status).toBe('failed');
  });
});

describe('a denied type', () => {
  it('has a cursor without an anchor or readings', async () => {
    const app = await createTestApp({ steps });
    app.healthSource.deniedTypes.add('steps');

    await app.services.refresh();

    expect((await loadResults(app)).cursors).toContainEqual(
      expect.objectContaining({ type: 'steps', anchor: null, hasReadings: false, lastSync: NOW }),
    );
  });

  it('gets the samples that were hidden once it is allowed again', async () => {
    const app = await createImportedApp({ steps: steps.slice(0, 2) });
    app.healthSource.deniedTypes.add('steps');
    app.healthSource.addSamples('steps', steps.slice(2));
    await app.services.refresh();
    app.healthSource.deniedTypes.clear();

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(STEP_IDS);
  });
});

describe('retention', () => {
  const oldSteps = [121, 120, 119, 118].map((daysAgo) =>
    createSample(8000, '12:00', { id: `steps-${daysAgo}`, date: getPastDate(daysAgo) }),
  );

  it('covers 120 dates with daily values, and one more with readings', async () => {
    const app = await createImportedApp({ steps: oldSteps });

    expect(await listReadingIds(app)).toEqual(['steps-118', 'steps-119', 'steps-120']);
    expect(await loadMetricValues(app, 'steps')).toEqual({
      '2026-09-13': 8000,
      '2026-09-14': 8000,
    });
  });

  it('prunes what has left that window', async () => {
    const app = await createImportedApp({ steps: oldSteps });
    app.clock.advance(DAY_MS);

    await app.services.refresh();

    const database = await app.databaseFile.open();
    expect(await listReadingIds(app)).toEqual(['steps-118', 'steps-119']);
    expect(await database.getAllAsync('SELECT date FROM daily_metrics', [])).toEqual([
      { date: '2026-09-14' },
    ]);
  });
});

describe('before any type is enabled', () => {
  it('a refresh stores nothing', async () => {
    const app = launchApp(createTestEnvironment());
    app.healthSource.addSamples('steps', steps);

    await app.services.refresh();

    expect(await app.services.countReadings(NO_FILTER)).toBe(0);
    expect(await listNonEmptyTables(await app.databaseFile.open())).toEqual([]);
  });
});
