import { createDailySamples, createSample } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  createTestApp,
  listReadingIds,
  loadMetricValues,
  loadResults,
  requireResults,
} from '../../../dev/testing/createTestApp';
import { findDimensionState } from '../../../dev/testing/createTestHistory';
import { NOW, TODAY } from '../../../dev/testing/testDates';
import { buildHistory } from '../../analysis/buildHistory';
import { ALL_READING_TYPES } from '../../constants/sourceTypes';
import { DAY_MS } from '../../constants/time';
import { HealthSourceError } from '../../types/healthSource';
import { countFetchedSamples, interceptQuery } from './serviceHelpers';

const steps = createDailySamples('steps', 8000, 3);
const STEP_IDS = ['steps-1', 'steps-2', 'steps-3'];

describe('a locked phone', () => {
  it('fails every type and keeps the stored results', async () => {
    const app = await createImportedApp({ steps });
    const stored = await loadResults(app);
    for (const type of ALL_READING_TYPES) app.healthSource.queryErrors.set(type, 'locked');

    const { failures, results } = await app.services.refresh();

    expect(failures.map(({ code }) => code)).toEqual(Array(12).fill('locked'));
    expect(results).toEqual(stored);
  });

  it("does not score yesterday's partial total as a complete day", async () => {
    const app = await createImportedApp({
      steps: [
        ...createDailySamples('steps', 8000, 20),
        createSample(300, '08:00', { date: TODAY }),
      ],
    });
    app.clock.advance(DAY_MS);
    app.healthSource.queryErrors.set('steps', 'locked');

    const { analysis } = requireResults(await app.services.refresh());

    expect(findDimensionState(analysis, 'today', 'activity')?.state).toBe('noData');
  });
});

describe('an undecodable anchor', () => {
  it('is replaced by a full read that doubles nothing and finds deletions', async () => {
    const app = await createImportedApp({ steps });
    app.healthSource.deleteSample('steps', 'steps-2');
    app.healthSource.expireDeletions();
    app.healthSource.invalidateAnchors();

    const { failures } = await app.services.refresh();

    expect(failures).toEqual([]);
    expect(await loadMetricValues(app, 'steps')).toEqual({
      '2027-01-07': 8000,
      '2027-01-09': 8000,
    });
  });
});

describe('expired deletions', () => {
  async function createAppAfterGap() {
    const app = await createImportedApp({ steps });
    app.healthSource.deleteSample('steps', 'steps-2');
    app.healthSource.expireDeletions();
    app.clock.advance(15 * DAY_MS);
    return app;
  }

  it('are found by a full read after a gap of over 14 days', async () => {
    const app = await createAppAfterGap();

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(['steps-1', 'steps-3']);
  });

  it('are found when access returns after weeks of refreshes without it', async () => {
    const app = await createImportedApp({ steps });
    app.healthSource.deniedTypes.add('steps');
    app.healthSource.deleteSample('steps', 'steps-2');
    for (let weekIndex = 0; weekIndex < 3; weekIndex++) {
      app.clock.advance(7 * DAY_MS);
      await app.services.refresh();
    }
    app.healthSource.expireDeletions();
    app.healthSource.deniedTypes.clear();

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(['steps-1', 'steps-3']);
  });

  it('are found when a first import resumes after over 14 days', async () => {
    const app = await createTestApp({ steps });
    interceptQuery(app.healthSource, 'steps', 2, () =>
      Promise.reject(new HealthSourceError('locked')),
    );
    await app.services.refresh();
    app.healthSource.deleteSample('steps', 'steps-2');
    app.healthSource.expireDeletions();
    app.clock.advance(15 * DAY_MS);

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(['steps-1', 'steps-3']);
  });

  it('cause no full read while new samples advance the anchor', async () => {
    const app = await createImportedApp({ steps });
    app.clock.advance(10 * DAY_MS);
    app.healthSource.addSamples('steps', [createSample(300, '08:00', { date: '2027-01-19' })]);
    await app.services.refresh();
    app.clock.advance(10 * DAY_MS);

    expect(await countFetchedSamples(app, 'steps')).toBe(0);
  });

  it('cause no full read after a gap of 14 days', async () => {
    const app = await createImportedApp({ steps });
    app.clock.advance(14 * DAY_MS);

    expect(await countFetchedSamples(app, 'steps')).toBe(0);
  });

  it('are not assumed from an empty read, which may be revoked access', async () => {
    const app = await createAppAfterGap();
    app.healthSource.deniedTypes.add('steps');

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(STEP_IDS);
  });

  it('are not assumed from a full read that was interrupted', async () => {
    const app = await createAppAfterGap();
    app.healthSource.maximumPageSize = 1;
    interceptQuery(app.healthSource, 'steps', 2, () =>
      Promise.reject(new HealthSourceError('locked')),
    );

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(STEP_IDS);
  });
});

describe('limited history access', () => {
  const authorizedFrom = Date.parse('2027-01-08T10:00:00-05:00');

  async function createLimitedApp() {
    const app = await createTestApp({ steps });
    app.healthSource.earliestAuthorizedDates = { steps: authorizedFrom };
    await app.services.refresh();
    return app;
  }

  async function listStepDates(app: Parameters<typeof loadResults>[0]) {
    return buildHistory((await loadResults(app)).input).series.steps.map(({ date }) => date);
  }

  it('leaves out its partial first date', async () => {
    expect(await listStepDates(await createLimitedApp())).toEqual(['2027-01-09']);
  });

  it('causes no full read while it is unchanged', async () => {
    expect(await countFetchedSamples(await createLimitedApp(), 'steps')).toBe(0);
  });

  it.each([
    ['moves earlier', { steps: NOW - 30 * DAY_MS }],
    ['is lifted', {}],
  ])('is backfilled when it %s', async (_, earliestAuthorizedDates) => {
    const app = await createLimitedApp();
    app.healthSource.earliestAuthorizedDates = earliestAuthorizedDates;

    await app.services.refresh();

    expect(await listStepDates(app)).toEqual(['2027-01-07', '2027-01-08', '2027-01-09']);
  });

  it('does not make a full read delete the older readings', async () => {
    const app = await createImportedApp({ steps });
    app.healthSource.earliestAuthorizedDates = { steps: authorizedFrom };
    app.healthSource.invalidateAnchors();

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(STEP_IDS);
  });
});
