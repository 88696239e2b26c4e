import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createTestEnvironment,
  launchApp,
  listReadingIds,
  loadResults,
  requireResults,
} from '../../../dev/testing/createTestApp';
import { findDimensionState, findInsight } from '../../../dev/testing/createTestHistory';
import { listNonEmptyTables, loadTableRows } from '../../../dev/testing/tableRows';
import { TemporaryDatabaseFile } from '../../../dev/node/TemporaryDatabaseFile';
import { createAppServices } from '../../services/createAppServices';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../openDatabase';
import { getStorageErrorCode } from '../storageErrors';

function readFixture(name: string): string {
  return readFileSync(join(__dirname, 'fixtures', name), 'utf8');
}

async function createVersion1App() {
  const app = launchApp(createTestEnvironment());
  await (await app.databaseFile.open()).execAsync(readFixture('formatVersion1.sql'));
  await app.settingsStorage.setItem('settings', readFixture('formatVersion1Settings.json'));
  return app;
}

describe('format version 1', () => {
  it('has a fixture with rows in all 10 tables', async () => {
    const { databaseFile } = await createVersion1App();

    expect(await listNonEmptyTables(await databaseFile.open())).toHaveLength(10);
  });

  it('is migrated to the schema of a new database', async () => {
    const loadSchema = async ({ databaseFile } = createTestEnvironment()) => {
      const database = await openDatabase(databaseFile);
      const rows = await database.getAllAsync<{ sql: string }>(
        'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
        [],
      );
      return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
    };

    expect(await loadSchema(await createVersion1App())).toEqual(await loadSchema());
  });

  it('keeps every row when it is opened', async () => {
    const { databaseFile } = await createVersion1App();
    const storedRows = await loadTableRows(await databaseFile.open());

    expect(await loadTableRows(await openDatabase(databaseFile))).toMatchObject(storedRows);
  });

  it('opens with its settings', async () => {
    const { services } = await createVersion1App();

    expect((await services.open()).settings).toMatchObject({
      enabledTypes: ['sleep', 'restingHeartRate'],
      screenTimeConnected: true,
      onboarded: true,
      units: { temperature: '°F' },
    });
  });

  it('opens with its results', async () => {
    const { analysis } = await loadResults(await createVersion1App());

    expect(findDimensionState(analysis, 'today', 'heart')).toMatchObject({
      state: 'higher',
      metrics: [{ metric: 'restingHeartRate', z: 10, baseline: { median: 60, daysUsed: 14 } }],
    });
    expect(findInsight(analysis, 'today')?.text).toBe(
      'Resting heart rate was higher than your usual today.',
    );
  });

  it('opens with its readings, day notes and Screen Time history', async () => {
    const app = await createVersion1App();

    const { input } = await loadResults(app);

    expect(await listReadingIds(app)).toHaveLength(18);
    expect(input.notes).toEqual([{ date: '2027-01-08', tags: ['Travel'], isExcluded: true }]);
    expect(input.screenTimeDays).toMatchObject([
      { date: '2027-01-08', omission: 'connectionDay' },
      { date: '2027-01-09', minutes: 20, omission: null },
    ]);
  });

  it('rebuilds the same daily values from its readings', async () => {
    const app = await createVersion1App();
    const { aggregates } = (await loadResults(app)).input;

    const { input } = requireResults(await app.services.rebuildBaselines());

    expect(input.aggregates).toEqual(aggregates);
  });
});

describe('a database from a newer release', () => {
  let file: TemporaryDatabaseFile;

  beforeEach(() => {
    file = new TemporaryDatabaseFile();
  });

  afterEach(() => file.removeDirectory());

  it.each(['WAL', 'DELETE'])('is refused with its bytes untouched in %s mode', async (mode) => {
    const database = await file.open();
    await database.execAsync(readFixture('formatVersion1.sql'));
    await database.execAsync(
      `PRAGMA journal_mode = ${mode}; PRAGMA user_version = ${MIGRATIONS.length + 1}`,
    );
    await file.close();
    const storedBytes = readFileSync(file.path);
    const services = createAppServices({ ...createTestEnvironment(), databaseFile: file });

    expect(await services.open().catch(getStorageErrorCode)).toBe('newerVersion');
    expect(await services.refresh().catch(getStorageErrorCode)).toBe('newerVersion');
    expect(readFileSync(file.path).equals(storedBytes)).toBe(true);
  });
});

describe('a migration that fails', () => {
  it('leaves no table behind, and runs again at the next open', async () => {
    const { databaseFile, services } = launchApp(createTestEnvironment());
    databaseFile.failStatements(/^COMMIT/, 'database or disk is full');
    await expect(services.open()).rejects.toThrow('disk is full');
    expect(await loadTableRows(await databaseFile.open())).toEqual({});

    databaseFile.beforeStatement = () => undefined;

    expect((await services.open()).results).toBeNull();
  });
});
