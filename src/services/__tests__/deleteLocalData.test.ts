import { WATCH } from '../../../dev/history/sources';
import { createDailySamples } from '../../../dev/testing/createSample';
import { NO_FILTER } from '../../../dev/testing/createTestApp';
import { listNonEmptyTables } from '../../../dev/testing/tableRows';
import { TemporaryDatabaseFile } from '../../../dev/node/TemporaryDatabaseFile';
import { ScreenTimeSourceError } from '../../types/screenTime';
import { CanceledError } from '../serviceContext';
import { DEFAULT_SETTINGS } from '../settings';
import { createFileApp, recordScreenTime, runDuringImport, TRAVEL_NOTE } from './serviceHelpers';

const steps = createDailySamples('steps', 8000, 20);
const STEP_MARKERS = ['steps-20', WATCH.sourceId];
const ALL_MARKERS = [...STEP_MARKERS, 'Travel', 'connection-'];

let file: TemporaryDatabaseFile;

beforeEach(() => {
  file = new TemporaryDatabaseFile();
});

afterEach(() => file.removeDirectory());

function findMarkers(markers = ALL_MARKERS): string[] {
  return markers.filter((marker) => file.containsText(marker));
}

/** Screen Time and a day note are stored; the steps are not imported yet. */
async function createUsedApp() {
  const app = await createFileApp(file, { steps });
  await recordScreenTime(app, 2);
  await app.services.updateDayNotes([TRAVEL_NOTE]);
  return app;
}

describe('Delete all local data', () => {
  it('returns to the state of a fresh install', async () => {
    const app = await createUsedApp();
    await app.services.refresh();

    const snapshot = await app.services.deleteLocalData();

    expect(snapshot).toEqual({ settings: DEFAULT_SETTINGS, results: null });
    expect(app.settingsStorage.items.size).toBe(0);
    expect(await listNonEmptyTables(file.getConnection())).toEqual([]);
  });

  it('stops Screen Time monitoring and empties the App Group', async () => {
    const app = await createUsedApp();

    await app.services.deleteLocalData();

    expect(app.screenTimeSource).toMatchObject({ isMonitoring: false, events: [] });
  });

  it('leaves no trace in the file or its write-ahead log', async () => {
    const app = await createUsedApp();
    await app.services.refresh();
    expect(findMarkers()).toEqual(ALL_MARKERS);

    await app.services.deleteLocalData();

    expect(findMarkers()).toEqual([]);
  });

  it('cancels a running import, and leaves no trace of it', async () => {
    const app = await createUsedApp();

    const { importOutcome } = await runDuringImport(app, app.services.deleteLocalData);

    expect(importOutcome).toBeInstanceOf(CanceledError);
    expect(findMarkers()).toEqual([]);
  });

  it('lets no refresh that was requested before or after it store anything', async () => {
    const { services } = await createUsedApp();

    await Promise.allSettled([services.refresh(), services.deleteLocalData(), services.refresh()]);

    expect(await listNonEmptyTables(file.getConnection())).toEqual([]);
  });

  it('does not let a reading query reopen the file that is being removed', async () => {
    const { services } = await createUsedApp();
    await services.refresh();
    const removeFile = file.remove.bind(file);
    let concurrentCount: Promise<number> | undefined;
    file.remove = async () => {
      concurrentCount = services.countReadings(NO_FILTER);
      await new Promise(setImmediate);
      await removeFile();
    };

    const { results } = await services.deleteLocalData();

    expect(results).toBeNull();
    expect(await concurrentCount).toBe(0);
  });

  it('keeps the settings when it fails, so that Welcome never hides remaining data', async () => {
    const app = await createUsedApp();
    await app.services.completeOnboarding();
    app.screenTimeSource.deleteAllEvents = () =>
      Promise.reject(new ScreenTimeSourceError('unknown'));

    await expect(app.services.deleteLocalData()).rejects.toThrow(ScreenTimeSourceError);

    expect((await app.services.open()).settings.onboarded).toBe(true);
  });
});

describe('a partial removal leaves no trace in the file or its write-ahead log', () => {
  it('of a type that is turned off', async () => {
    const app = await createUsedApp();
    await app.services.refresh();

    await app.services.setEnabledTypes(['sleep']);

    expect(findMarkers()).toEqual(['Travel', 'connection-']);
  });

  it('of a type whose interrupted removal is completed by a refresh', async () => {
    const app = await createUsedApp();
    await app.services.refresh();
    jest.spyOn(app.clock, 'getNow').mockImplementationOnce(() => {
      throw new Error('Interrupted after the settings were saved');
    });
    await expect(app.services.setEnabledTypes(['sleep'])).rejects.toThrow('Interrupted');

    await app.services.refresh();

    expect(findMarkers()).toEqual(['Travel', 'connection-']);
  });

  it('of Screen Time that is disconnected', async () => {
    const app = await createUsedApp();
    await app.services.refresh();

    await app.services.disconnectScreenTime();

    expect(findMarkers()).toEqual([...STEP_MARKERS, 'Travel']);
  });
});
