import {
  createDailySamples,
  createSample,
  createSleepSample,
} from '../../../dev/testing/createSample';
import {
  createImportedApp,
  createTestApp,
  listReadingIds,
  loadMetricValues,
  loadResults,
  requireResults,
} from '../../../dev/testing/createTestApp';
import { findDimensionState } from '../../../dev/testing/createTestHistory';
import { TODAY } from '../../../dev/testing/testDates';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { recordScreenTime, TRAVEL_NOTE } from './serviceHelpers';

const steps = createDailySamples('steps', 8000, 20);
const morningSteps = createSample(300, '08:00', { date: TODAY });

describe('midnight passing', () => {
  it("makes the ended date's total the one that Today scores", async () => {
    const app = await createImportedApp({ steps: [...steps, morningSteps] });
    app.clock.advance(15 * HOUR_MS);

    const { analysis } = requireResults(await app.services.refresh());

    expect(analysis.date).toBe('2027-01-11');
    expect(findDimensionState(analysis, 'today', 'activity')?.metrics).toMatchObject([
      { date: TODAY, value: 300 },
    ]);
  });
});

describe('200 days unopened', () => {
  it('leave only the readings of the new window', async () => {
    const app = await createImportedApp({ steps });
    app.healthSource.addSamples('steps', [
      createSample(5000, '12:00', { id: 'too-old', date: '2027-02-01' }),
      createSample(6000, '12:00', { id: 'recent', date: '2027-07-28' }),
    ]);
    app.clock.advance(200 * DAY_MS);

    await app.services.refresh();

    expect(await listReadingIds(app)).toEqual(['recent']);
    expect(await loadMetricValues(app, 'steps')).toEqual({ '2027-07-28': 6000 });
  });
});

describe('a clock that was wrong and is corrected', () => {
  it.each([
    ['a year ahead', 'refresh', 365],
    ['a year ahead', 'rebuildBaselines', 365],
    ['a year behind', 'refresh', -365],
    ['3 days behind', 'refresh', -3],
  ] as const)('loses nothing after %s during %s', async (_, useCase, dayCount) => {
    const app = await createTestApp({ steps });
    await recordScreenTime(app, 3);
    await app.services.updateDayNotes([TRAVEL_NOTE]);
    const expected = requireResults(await app.services.refresh());
    app.clock.advance(dayCount * DAY_MS);
    await app.services[useCase]();
    app.clock.advance(-dayCount * DAY_MS);

    const { input, analysis } = requireResults(await app.services.refresh());

    expect(input.screenTimeDays).toHaveLength(4);
    expect(input.notes).toEqual([TRAVEL_NOTE]);
    expect({ input, analysis }).toEqual({ input: expected.input, analysis: expected.analysis });
  });

  it('does not make a partial date complete while imports fail', async () => {
    const app = await createImportedApp({ steps: [...steps, morningSteps] });
    app.clock.advance(10 * DAY_MS);
    await app.services.refresh();
    app.clock.advance(-10 * DAY_MS);
    app.healthSource.queryErrors.set('steps', 'locked');
    await app.services.refresh();
    app.clock.advance(DAY_MS);

    const { analysis } = requireResults(await app.services.refresh());

    expect(findDimensionState(analysis, 'today', 'activity')?.state).toBe('noData');
  });

  it('stops counting a reading that is in the future again', async () => {
    const app = await createImportedApp({ steps: [morningSteps] });
    app.clock.advance(-2 * HOUR_MS);

    await app.services.refresh();

    expect(await loadMetricValues(app, 'steps')).toEqual({});
  });
});

describe.each(['Asia/Tokyo', 'Pacific/Pago_Pago'])('travel to %s', (timeZone) => {
  it('changes no past date or total, even after a full read and a rebuild', async () => {
    const app = await createImportedApp({
      steps: [createSample(400, '01:00'), createSample(600, '23:00')],
      sleep: [createSleepSample('23:00-07:00')],
    });
    const { aggregates } = (await loadResults(app)).input;
    app.clock.setTimeZone(timeZone);
    app.healthSource.invalidateAnchors();

    await app.services.refresh();
    const { input } = requireResults(await app.services.rebuildBaselines());

    expect(input.aggregates).toEqual(aggregates);
  });
});
