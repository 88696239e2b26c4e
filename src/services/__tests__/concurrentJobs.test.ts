import { createDailySamples } from '../../../dev/testing/createSample';
import {
  createTestApp,
  listReadingIds,
  loadMetricValues,
  requireResults,
} from '../../../dev/testing/createTestApp';
import { runDuringImport } from './serviceHelpers';

const samples = {
  restingHeartRate: createDailySamples('heart', 60, 1),
  steps: createDailySamples('steps', 8000, 5),
};

describe('a job that is requested during an import', () => {
  it('waits for it: two refreshes never interleave their queries', async () => {
    const app = await createTestApp(samples);
    await app.services.setEnabledTypes(['activity']);
    const queriedTypes: string[] = [];
    app.healthSource.beforeQuery = (type) => void queriedTypes.push(type);

    await Promise.all([app.services.refresh(), app.services.refresh()]);

    expect(queriedTypes).toEqual(['steps', 'steps', 'activeEnergy', 'steps', 'activeEnergy']);
  });

  it.each(['refresh', 'rebuildBaselines'] as const)(
    '%s sees all of its samples',
    async (useCase) => {
      const app = await createTestApp(samples);

      const { jobResult, importOutcome } = await runDuringImport(app, () =>
        app.services[useCase](),
      );

      expect(requireResults(jobResult).input.aggregates).toHaveLength(6);
      expect(importOutcome).toMatchObject({ failures: [] });
    },
  );

  it('turning a type off removes its later pages too', async () => {
    const app = await createTestApp(samples);

    await runDuringImport(app, () => app.services.setEnabledTypes(['restingHeartRate']));

    expect(await listReadingIds(app)).toEqual(['heart-1']);
    expect(await loadMetricValues(app, 'steps')).toEqual({});
  });

  it('runs although the job before it failed', async () => {
    const app = await createTestApp(samples);
    app.screenTimeSource.authorizationError = 'canceled';

    const outcomes = await Promise.allSettled([
      app.services.connectScreenTime(),
      app.services.refresh(),
    ]);

    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
