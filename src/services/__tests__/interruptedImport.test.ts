import { createDayEvents } from '../../../dev/history/generateScreenTime';
import { createDailySamples, createSample } from '../../../dev/testing/createSample';
import {
  createTestApp,
  launchApp,
  listReadingIds,
  requireResults,
  type TestApp,
} from '../../../dev/testing/createTestApp';
import { TODAY, YESTERDAY } from '../../../dev/testing/testDates';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { HealthSourceError } from '../../types/healthSource';
import { ScreenTimeSourceError } from '../../types/screenTime';

/** Calls `shouldFail` before each call of one kind, and fails the call when it returns true. */
type FaultInjector = (app: TestApp, shouldFail: () => boolean) => void;

function injectMethodFaults<Target extends object>(
  target: Target,
  methodNames: (keyof Target)[],
  error: Error,
  shouldFail: () => boolean,
): void {
  for (const name of methodNames) {
    const method = target[name] as (...parameters: unknown[]) => Promise<unknown>;
    Object.assign(target, {
      [name]: (...parameters: unknown[]) =>
        shouldFail() ? Promise.reject(error) : method.apply(target, parameters),
    });
  }
}

const injectSourceFaults: FaultInjector = ({ healthSource, screenTimeSource }, shouldFail) => {
  injectMethodFaults(
    healthSource,
    ['query', 'getEarliestAuthorizedDates', 'getPreferredUnits'],
    new HealthSourceError('unknown'),
    shouldFail,
  );
  injectMethodFaults(
    screenTimeSource,
    ['readEvents', 'deleteEvents', 'getAuthorizationStatus'],
    new ScreenTimeSourceError('unknown'),
    shouldFail,
  );
};

const injectWriteFaults: FaultInjector = ({ databaseFile, settingsStorage }, shouldFail) => {
  const error = new Error('disk I/O error');
  injectMethodFaults(settingsStorage, ['setItem'], error, shouldFail);
  databaseFile.beforeStatement = (sql) => {
    if (/^(BEGIN|COMMIT|INSERT|UPDATE|DELETE)/.test(sql) && shouldFail()) throw error;
  };
};

async function prepareFirstImport(): Promise<TestApp> {
  const app = await createTestApp({ restingHeartRate: createDailySamples('heart', 60, 16) });
  await app.services.setEnabledTypes(['restingHeartRate']);
  await app.services.connectScreenTime();
  app.screenTimeSource.events = createDayEvents(app.clock, YESTERDAY, { minutes: 30 });
  app.healthSource.maximumPageSize = 8;
  app.healthSource.preferredUnits = { energy: 'kJ' };
  return app;
}

async function prepareRefresh(): Promise<TestApp> {
  const app = await prepareFirstImport();
  await app.services.refresh();
  app.healthSource.maximumPageSize = 1;
  app.healthSource.deleteSample('restingHeartRate', 'heart-3');
  app.healthSource.addSamples('restingHeartRate', [
    createSample(70, '10:00', { id: 'new', date: TODAY }),
  ]);
  app.clock.advance(HOUR_MS);
  return app;
}

async function prepareFullRead(): Promise<TestApp> {
  const app = await prepareRefresh();
  app.healthSource.maximumPageSize = 8;
  app.healthSource.expireDeletions();
  app.clock.advance(15 * DAY_MS);
  return app;
}

async function restartAndRefresh(app: TestApp) {
  const snapshot = await launchApp(app).services.refresh();
  const { input, analysis } = requireResults(snapshot);
  const { settings, failures } = snapshot;
  return { input, analysis, settings, failures, readingIds: await listReadingIds(app) };
}

describe.each([
  ['a first import', prepareFirstImport],
  ['a refresh', prepareRefresh],
  ['a full read', prepareFullRead],
])('%s that is interrupted and restarted', (_, prepareApp) => {
  it.each([
    ['source call', injectSourceFaults, 7],
    ['write', injectWriteFaults, 30],
  ])('equals an uninterrupted one, whichever %s failed', async (_, injectFaults, minimumCount) => {
    const referenceApp = await prepareApp();
    let totalCallCount = 0;
    injectFaults(referenceApp, () => {
      totalCallCount += 1;
      return false;
    });
    const expected = await restartAndRefresh(referenceApp);
    expect(totalCallCount).toBeGreaterThanOrEqual(minimumCount);

    for (let failingCall = 1; failingCall <= totalCallCount; failingCall++) {
      const app = await prepareApp();
      let callCount = 0;
      injectFaults(app, () => ++callCount === failingCall);
      await Promise.allSettled([app.services.refresh()]);

      expect(callCount).toBeGreaterThanOrEqual(failingCall);
      expect({ failingCall, ...(await restartAndRefresh(app)) }).toEqual({
        failingCall,
        ...expected,
      });
      await app.databaseFile.remove();
    }
  });
});
