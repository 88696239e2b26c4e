import {
  createDailySamples,
  createSample,
  createSleepSample,
} from '../../../dev/testing/createSample';
import {
  createImportedApp,
  launchApp,
  listReadingIds,
  loadMetricValues,
  requireResults,
} from '../../../dev/testing/createTestApp';
import { findDimensionState } from '../../../dev/testing/createTestHistory';
import { recordScreenTime } from './serviceHelpers';

const samples = {
  steps: createDailySamples('steps', 8000, 1),
  activeEnergy: createDailySamples('energy', 500, 1),
  restingHeartRate: createDailySamples('heart', 60, 1),
};

describe('a type that is turned off', () => {
  it('loses its readings and leaves the analysis', async () => {
    const app = await createImportedApp(samples);

    const { analysis } = requireResults(await app.services.setEnabledTypes(['restingHeartRate']));

    expect(await listReadingIds(app)).toEqual(['heart-1']);
    expect(findDimensionState(analysis, 'today', 'activity')?.state).toBe('noData');
  });

  it('is no longer queried', async () => {
    const app = await createImportedApp(samples);
    await app.services.setEnabledTypes(['restingHeartRate']);
    const queriedTypes = new Set<string>();
    app.healthSource.beforeQuery = (type) => void queriedTypes.add(type);

    await app.services.refresh();

    expect([...queriedTypes]).toEqual(['restingHeartRate']);
  });

  it('no longer shapes the values of another type', async () => {
    const app = await createImportedApp({
      sleep: [createSleepSample('23:00-08:00')],
      respiratoryRate: [createSample(14, '03:00'), createSample(18, '07:00')],
    });

    await app.services.setEnabledTypes(['respiratoryRate']);

    expect(await loadMetricValues(app, 'respiratoryRate')).toEqual({ '2027-01-09': 14 });
  });

  it('is backfilled when it is turned on again', async () => {
    const app = await createImportedApp(samples);
    await app.services.setEnabledTypes(['restingHeartRate']);

    await app.services.setEnabledTypes(['restingHeartRate', 'activity']);
    await app.services.refresh();

    expect(await loadMetricValues(app, 'steps')).toEqual({ '2027-01-09': 8000 });
  });

  it('is removed by the next refresh when its removal was interrupted', async () => {
    const app = await createImportedApp(samples);
    app.databaseFile.failStatements(/DELETE FROM readings/, 'disk I/O error');
    await expect(app.services.setEnabledTypes(['restingHeartRate'])).rejects.toThrow('disk I/O');
    app.databaseFile.beforeStatement = () => undefined;

    await launchApp(app).services.refresh();

    expect(await listReadingIds(app)).toEqual(['heart-1']);
    expect(await loadMetricValues(app, 'steps')).toEqual({});
  });
});

describe('with every type turned off after onboarding', () => {
  it('a refresh still imports Screen Time', async () => {
    const app = await createImportedApp(samples);
    await app.services.completeOnboarding();
    await recordScreenTime(app, 3);
    await app.services.setEnabledTypes([]);

    const { input } = requireResults(await app.services.refresh());

    expect(input.screenTimeDays).toHaveLength(4);
  });
});
