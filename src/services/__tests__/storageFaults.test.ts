import { readFileSync, writeFileSync } from 'node:fs';

import { createDailySamples } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  launchApp,
  listReadingIds,
  loadResults,
  NO_FILTER,
  requireResults,
} from '../../../dev/testing/createTestApp';
import { TemporaryDatabaseFile } from '../../../dev/node/TemporaryDatabaseFile';
import { getStorageErrorCode } from '../../database/storageErrors';
import { createAppServices } from '../createAppServices';
import { DEFAULT_SETTINGS } from '../settings';
import { createFileApp, TRAVEL_NOTE } from './serviceHelpers';

const steps = createDailySamples('steps', 8000, 20);
const SQLITE_PAGE_SIZE = 4096;

let file: TemporaryDatabaseFile;

beforeEach(() => {
  file = new TemporaryDatabaseFile();
});

afterEach(() => file.removeDirectory());

describe('a full database', () => {
  /** SQLite raises a limit below the current size to that size. */
  async function createFullApp() {
    const app = await createFileApp(file, { steps });
    await app.services.refresh();
    app.healthSource.addSamples('activeEnergy', createDailySamples('energy', 500, 100));
    await file.getConnection().execAsync('PRAGMA max_page_count = 1');
    return app;
  }

  it('fails the refresh as diskFull, and keeps the stored results', async () => {
    const app = await createFullApp();
    const { input, analysis } = await loadResults(app);

    expect(await app.services.refresh().catch(getStorageErrorCode)).toBe('diskFull');
    expect(await loadResults(app)).toMatchObject({ input, analysis });
  });

  it('loses nothing once there is space again', async () => {
    const app = await createFullApp();
    await expect(app.services.refresh()).rejects.toThrow('disk is full');
    await file.getConnection().execAsync('PRAGMA max_page_count = 100000');

    const { input } = requireResults(await app.services.refresh());

    expect(input.aggregates).toHaveLength(120);
  });

  it('still allows Delete all local data', async () => {
    const app = await createFullApp();

    expect((await app.services.deleteLocalData()).results).toBeNull();
  });
});

describe.each([
  ['header', 0],
  ['tables', 2 * SQLITE_PAGE_SIZE],
])('a file with corrupt %s', (_, firstCorruptByte) => {
  async function createCorruptServices() {
    const app = await createFileApp(file, { steps });
    await app.services.refresh();
    await app.services.completeOnboarding();
    await file.close();
    writeFileSync(file.path, readFileSync(file.path).fill(0xab, firstCorruptByte));
    return createAppServices(app);
  }

  it('fails to open as corrupt', async () => {
    const services = await createCorruptServices();

    expect(await services.open().catch(getStorageErrorCode)).toBe('corrupt');
  });

  it('is imported again after resetDatabase, which keeps the settings', async () => {
    const services = await createCorruptServices();
    await expect(services.open()).rejects.toThrow();

    const snapshot = await services.resetDatabase();
    await services.refresh();

    expect(snapshot).toMatchObject({ settings: { onboarded: true }, results: null });
    expect(await services.countReadings(NO_FILTER)).toBe(20);
  });

  it('is removed by Delete all local data while a query fails on it', async () => {
    const services = await createCorruptServices();

    const [, deletion] = await Promise.allSettled([
      services.countReadings(NO_FILTER),
      services.deleteLocalData(),
    ]);

    expect(deletion).toEqual({
      status: 'fulfilled',
      value: { settings: DEFAULT_SETTINGS, results: null },
    });
  });
});

describe('settings without a database', () => {
  it('open without results, and the next refresh imports everything', async () => {
    const previousApp = await createImportedApp({ steps });
    const { analysis } = await loadResults(previousApp);
    await previousApp.databaseFile.remove();
    const { services } = launchApp(previousApp);

    expect((await services.open()).results).toBeNull();
    expect(requireResults(await services.refresh()).analysis).toEqual(analysis);
  });
});

describe('a database without settings', () => {
  async function createAppWithoutSettings() {
    const app = await createImportedApp({
      steps,
      restingHeartRate: createDailySamples('heart', 60, 1),
    });
    await app.services.updateDayNotes([TRAVEL_NOTE]);
    await app.services.completeOnboarding();
    app.settingsStorage.items.clear();
    return launchApp(app);
  }

  it('starts onboarding again', async () => {
    const { services } = await createAppWithoutSettings();

    expect((await services.open()).settings).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps the day notes, and the readings of the types that are chosen again', async () => {
    const app = await createAppWithoutSettings();

    await app.services.setEnabledTypes(['restingHeartRate']);
    const { input } = requireResults(await app.services.refresh());

    expect(input.notes).toEqual([TRAVEL_NOTE]);
    expect(await listReadingIds(app)).toEqual(['heart-1']);
  });
});
