import { createDailySamples } from '../../../dev/testing/createSample';
import {
  createTestApp,
  loadMetricValues,
  loadResults,
  requireResults,
  type TestApp,
} from '../../../dev/testing/createTestApp';
import { findDimensionState } from '../../../dev/testing/createTestHistory';
import { loadTableRows } from '../../../dev/testing/tableRows';
import { NOW, TODAY } from '../../../dev/testing/testDates';
import { ScreenTimeSourceError } from '../../types/screenTime';
import type { Snapshot } from '../../types/snapshot';
import { createAppServices } from '../createAppServices';
import { recordScreenTime } from './serviceHelpers';

function getScreenTimeState(snapshot: Snapshot) {
  return findDimensionState(requireResults(snapshot).analysis, 'today', 'screenTime')?.state;
}

async function createConnectedApp(): Promise<TestApp> {
  const app = await createTestApp({ steps: createDailySamples('steps', 8000, 1) });
  await recordScreenTime(app, 16);
  await app.services.refresh();
  return app;
}

describe('connecting Screen Time', () => {
  it('starts monitoring and learning', async () => {
    const app = await createTestApp();

    const snapshot = await app.services.connectScreenTime();

    expect(app.screenTimeSource.isMonitoring).toBe(true);
    expect(getScreenTimeState(snapshot)).toBe('learning');
  });

  it.each(['canceled', 'passcodeRequired'] as const)(
    'adds no dimension after "%s"',
    async (code) => {
      const app = await createTestApp();
      app.screenTimeSource.authorizationError = code;

      await expect(app.services.connectScreenTime()).rejects.toMatchObject({ code });

      expect(getScreenTimeState(await app.services.refresh())).toBeUndefined();
    },
  );

  it('adds no dimension when monitoring does not start', async () => {
    const app = await createTestApp();
    app.screenTimeSource.startMonitoring = () =>
      Promise.reject(new ScreenTimeSourceError('monitoringFailed'));

    await expect(app.services.connectScreenTime()).rejects.toThrow('monitoringFailed');

    expect(getScreenTimeState(await app.services.refresh())).toBeUndefined();
  });
});

describe('importing Screen Time', () => {
  it('moves the events out of the App Group and scores them', async () => {
    const app = await createConnectedApp();

    expect(app.screenTimeSource.events).toEqual([]);
    expect(getScreenTimeState(await app.services.open())).toBe('usual');
  });

  it('leaves the events in the App Group when they cannot be stored', async () => {
    const app = await createTestApp();
    await recordScreenTime(app, 1);
    const { events } = app.screenTimeSource;
    app.databaseFile.failStatements(/INTO screen_time_events/, 'database or disk is full');

    await expect(app.services.refresh()).rejects.toThrow('disk is full');

    expect(app.screenTimeSource.events).toEqual(events);
  });

  it('reports its failure beside the health results', async () => {
    const app = await createConnectedApp();
    app.screenTimeSource.readEvents = () => Promise.reject(new ScreenTimeSourceError('unknown'));

    const { failures } = await app.services.refresh();

    expect(failures).toEqual([{ type: 'screenTime', code: 'unknown' }]);
    expect(await loadMetricValues(app, 'steps')).toEqual({ '2027-01-09': 8000 });
  });

  it('keeps its history through Rebuild baseline', async () => {
    const app = await createConnectedApp();

    const { input } = requireResults(await app.services.rebuildBaselines());

    expect(input.screenTimeDays).toHaveLength(17);
  });
});

describe('revoked Screen Time', () => {
  async function createRevokedApp(): Promise<TestApp> {
    const app = await createConnectedApp();
    app.screenTimeSource.revokeInSettings();
    await app.services.refresh();
    return app;
  }

  it.each(['denied', 'notDetermined'] as const)('has no data while it is %s', async (status) => {
    const app = await createConnectedApp();
    app.screenTimeSource.status = status;

    const snapshot = await app.services.refresh();

    expect(snapshot.settings).toMatchObject({ screenTimeConnected: true, screenTimeRevoked: true });
    expect(getScreenTimeState(snapshot)).toBe('noData');
  });

  it('gets its history back when it is reconnected', async () => {
    const app = await createRevokedApp();

    expect(getScreenTimeState(await app.services.connectScreenTime())).toBe('usual');
  });

  it('resumes monitoring when it is approved in iOS Settings, and leaves that day out', async () => {
    const app = await createRevokedApp();
    app.screenTimeSource.status = 'approved';

    const { input } = requireResults(await app.services.refresh());

    expect(app.screenTimeSource.isMonitoring).toBe(true);
    expect(input.screenTimeDays?.at(-1)).toMatchObject({ date: TODAY, omission: 'connectionDay' });
  });
});

describe('disconnecting Screen Time', () => {
  it('stops monitoring and empties the App Group', async () => {
    const app = await createConnectedApp();
    app.screenTimeSource.events = [
      { id: 'unread', kind: 'threshold', minutes: 60, recordedAt: NOW, utcOffset: -300 },
    ];

    await app.services.disconnectScreenTime();

    expect(app.screenTimeSource).toMatchObject({ isMonitoring: false, events: [] });
  });

  it('leaves no Screen Time row in any table', async () => {
    const app = await createConnectedApp();

    await app.services.disconnectScreenTime();

    const rows = await loadTableRows(await app.databaseFile.open());
    expect(rows.screen_time_events).toEqual([]);
    expect(JSON.stringify(rows)).not.toContain('screenTime');
  });

  it('succeeds when iOS refuses to revoke the authorization', async () => {
    const app = await createConnectedApp();
    app.screenTimeSource.revokeAuthorization = () =>
      Promise.reject(new ScreenTimeSourceError('unknown'));

    await app.services.disconnectScreenTime();

    expect((await loadResults(app)).input.screenTimeDays).toBeNull();
  });
});

describe('a build without the Screen Time module', () => {
  async function createServicesWithoutModule() {
    return createAppServices({ ...(await createConnectedApp()), screenTimeSource: null });
  }

  it('has five dimensions, even after an earlier build was connected', async () => {
    const services = await createServicesWithoutModule();

    const { analysis } = requireResults(await services.refresh());

    expect(analysis.periods.today.dimensions).toHaveLength(5);
  });

  it('refuses to connect', async () => {
    const services = await createServicesWithoutModule();

    await expect(services.connectScreenTime()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('deletes all local data', async () => {
    const services = await createServicesWithoutModule();

    expect((await services.deleteLocalData()).results).toBeNull();
  });
});
