import { addHistory, planEventfulDay } from '../../../dev/scenarios/steps';
import { createDailySamples, createSample } from '../../../dev/testing/createSample';
import {
  createImportedApp,
  createTestApp,
  launchApp,
  loadMetricValues,
  loadResults,
  requireResults,
} from '../../../dev/testing/createTestApp';
import { findDimensionState, findInsight } from '../../../dev/testing/createTestHistory';
import { HealthSourceError } from '../../types/healthSource';
import { recordScreenTime, TRAVEL_NOTE } from './serviceHelpers';

const steps = createDailySamples('steps', 8000, 20);

describe('opening the app', () => {
  it('gives no results before the first import', async () => {
    expect((await (await createTestApp({ steps })).services.open()).results).toBeNull();
  });

  it('gives exactly the results that the last refresh computed', async () => {
    const app = await createTestApp();
    addHistory(app, { dayCount: 80, energySamplesPerDay: 1, adjustDay: planEventfulDay });
    await recordScreenTime(app, 10);
    const computed = requireResults(await app.services.refresh());

    expect(computed.analysis.periods['7d'].insights).toHaveLength(2);
    expect(await loadResults(launchApp(app))).toEqual(computed);
  });

  it('reads from the readings table only whether a type has a row', async () => {
    const app = await createImportedApp({ steps });
    const statements: string[] = [];
    app.databaseFile.beforeStatement = (sql) => statements.push(sql);

    await launchApp(app).services.open();

    expect(statements.filter((sql) => /\breadings\b/.test(sql))).toEqual([
      expect.stringContaining('EXISTS (SELECT 1 FROM readings'),
    ]);
  });

  it('remembers that onboarding is complete', async () => {
    const app = await createImportedApp({ steps });

    await app.services.completeOnboarding();

    expect((await launchApp(app).services.open()).settings.onboarded).toBe(true);
  });
});

describe('units', () => {
  const activeEnergy = [...createDailySamples('energy', 500, 20), createSample(500, '18:00')];

  it('follow the choice in Health', async () => {
    const app = await createTestApp({ activeEnergy });
    app.healthSource.preferredUnits = { energy: 'kJ' };

    const { analysis } = requireResults(await app.services.refresh());

    expect(findInsight(analysis, 'today')?.detail).toBe('4,184\u00A0kJ · usually 2,092\u00A0kJ');
  });

  it('stay as stored when Health does not answer', async () => {
    const app = await createTestApp({ activeEnergy });
    app.healthSource.preferredUnits = { energy: 'kJ' };
    await app.services.refresh();
    app.healthSource.getPreferredUnits = () => Promise.reject(new HealthSourceError('locked'));

    expect((await app.services.refresh()).settings.units.energy).toBe('kJ');
  });
});

describe('Rebuild baseline', () => {
  it('recomputes the daily values from the stored readings alone', async () => {
    const app = await createImportedApp({ steps: steps.slice(-1) });
    await (await app.databaseFile.open()).execAsync('UPDATE daily_metrics SET value = 1');
    app.healthSource.isAvailable = false;

    await app.services.rebuildBaselines();

    expect(await loadMetricValues(app, 'steps')).toEqual({ '2027-01-09': 8000 });
  });

  it('reports its progress up to 1', async () => {
    const app = await createImportedApp({ steps });
    const events: unknown[] = [];

    await app.services.rebuildBaselines((event) => events.push(event));

    expect(events).toHaveLength(120);
    expect(events.at(-1)).toEqual({ stage: 'analysis', fraction: 1 });
  });
});

describe('day notes', () => {
  it('take an excluded date out of the baseline at once', async () => {
    const app = await createImportedApp({ steps });

    const { analysis } = requireResults(await app.services.updateDayNotes([TRAVEL_NOTE]));

    expect(findDimensionState(analysis, 'today', 'activity')?.daysAvailable).toBe(19);
  });

  it.each(['refresh', 'rebuildBaselines'] as const)('survive %s', async (useCase) => {
    const app = await createImportedApp({ steps });
    await app.services.updateDayNotes([TRAVEL_NOTE]);

    await app.services[useCase]();

    expect((await loadResults(launchApp(app))).input.notes).toEqual([TRAVEL_NOTE]);
  });

  it('keep any characters of a tag', async () => {
    const app = await createImportedApp();
    const note = { ...TRAVEL_NOTE, tags: [`"]'); --`, '🏔️', 'سفر', '[]'] };

    const { input } = requireResults(await app.services.updateDayNotes([note]));

    expect(input.notes).toEqual([note]);
  });

  it('are removed by an empty note', async () => {
    const app = await createImportedApp();
    await app.services.updateDayNotes([TRAVEL_NOTE]);

    await app.services.updateDayNotes([{ ...TRAVEL_NOTE, tags: [], isExcluded: false }]);

    expect((await loadResults(app)).input.notes).toEqual([]);
  });
});
