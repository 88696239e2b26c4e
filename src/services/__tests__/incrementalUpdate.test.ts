import * as fc from 'fast-check';

import { PHONE, WATCH } from '../../../dev/history/sources';
import { createDailySamples, MANUAL_ENTRY, RING } from '../../../dev/testing/createSample';
import {
  createTestApp,
  listReadingIds,
  requireResults,
  type TestApp,
} from '../../../dev/testing/createTestApp';
import { READING_TYPES } from '../../constants/sourceTypes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { ReadingType } from '../../types/reading';
import { getClockDate } from '../../utils/localDate';
import { DEFAULT_SETTINGS } from '../settings';

// A short window makes pruning frequent, and still holds a baseline.
const LOOKBACK_DAYS = 18;
const TYPES: ReadingType[] = [
  'sleep',
  'respiratoryRate',
  'restingHeartRate',
  'wristTemperature',
  'steps',
  'workouts',
  'cardioFitness',
];
const TIME_ZONES = ['America/New_York', 'Asia/Kolkata', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

// Samples cluster around now and around the pruning boundary, so that they overlap each other.
const sampleArbitrary = fc.record({
  type: fc.constantFrom(...TYPES, 'sleep', 'sleep', 'steps', 'steps', 'respiratoryRate'),
  daysAgo: fc.constantFrom(-1, 0, 0, 1, 1, 2, LOOKBACK_DAYS - 2, LOOKBACK_DAYS - 1),
  hoursEarlier: fc.integer({ min: 0, max: 23 }),
  durationMinutes: fc.constantFrom(0, 20, 150, 150, 480, 1500, 3000),
  value: fc.constantFrom(0, 30, 35, 40, 44),
  source: fc.constantFrom(WATCH, WATCH, PHONE, RING, MANUAL_ENTRY),
  sleepStage: fc.constantFrom('core', 'core', 'asleep', 'awake', 'inBed'),
  timeZone: fc.constantFrom(null, null, null, ...TIME_ZONES),
});

const operationArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('add'), samples: fc.array(sampleArbitrary, { minLength: 8 }) }),
  fc.record({ kind: fc.constant('add'), samples: fc.array(sampleArbitrary, { maxLength: 2 }) }),
  fc.record({ kind: fc.constant('delete'), type: fc.constantFrom(...TYPES), index: fc.nat() }),
  fc.record({ kind: fc.constant('setPageSize'), pageSize: fc.constantFrom(1, 3, 100) }),
  fc.record({
    kind: fc.constant('moveClock'),
    hours: fc.constantFrom(-400, -30, -3, 1, 5, 15, 24, 50, 400),
  }),
  fc.record({ kind: fc.constant('setTimeZone'), timeZone: fc.constantFrom(...TIME_ZONES) }),
  fc.record({ kind: fc.constant('note'), daysAgo: fc.nat(5), isExcluded: fc.boolean() }),
);
const stepsArbitrary = fc.array(
  fc.record({ operation: operationArbitrary, isRefreshed: fc.boolean() }),
  { minLength: 8, maxLength: 16 },
);

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(app: TestApp, operation: Operation, stepIndex: number) {
  const { clock, healthSource, services } = app;
  switch (operation.kind) {
    case 'add':
      for (const [index, sample] of operation.samples.entries()) {
        const { type, value, timeZone } = sample;
        const start = clock.getNow() - sample.daysAgo * DAY_MS - sample.hoursEarlier * HOUR_MS;
        const end = start + sample.durationMinutes * MINUTE_MS;
        const sleepStage = type === 'sleep' ? sample.sleepStage : null;
        const id = `${stepIndex}-${index}`;
        healthSource.addSamples(type, [
          { ...sample.source, id, value, start, end, sleepStage, timeZone },
        ]);
      }
      return;
    case 'delete': {
      const samples = healthSource.listSamples(operation.type);
      const sample = samples[operation.index % samples.length];
      if (sample) healthSource.deleteSample(operation.type, sample.id);
      return;
    }
    case 'setPageSize':
      healthSource.maximumPageSize = operation.pageSize;
      return;
    case 'moveClock':
      return clock.advance(operation.hours * HOUR_MS);
    case 'setTimeZone':
      return clock.setTimeZone(operation.timeZone);
    case 'note': {
      const date = getClockDate(clock, clock.getNow() - operation.daysAgo * DAY_MS);
      await services.updateDayNotes([{ date, tags: [], isExcluded: operation.isExcluded }]);
    }
  }
}

async function createShortWindowApp(): Promise<TestApp> {
  const app = await createTestApp({ restingHeartRate: createDailySamples('heart', 40, 18) });
  const enabledTypes = TYPES.map((type) => READING_TYPES[type].sourceType);
  const settings = { ...DEFAULT_SETTINGS, enabledTypes, lookbackDays: LOOKBACK_DAYS };
  await app.settingsStorage.setItem('settings', JSON.stringify(settings));
  return app;
}

/** The ids that are missing well inside the window, and those that the health store lacks. */
async function compareWithHealthStore(app: TestApp) {
  const samples = TYPES.flatMap((type) => app.healthSource.listSamples(type));
  const storedIds = await listReadingIds(app);
  const windowStart = app.clock.getNow() - (LOOKBACK_DAYS - 2) * DAY_MS;
  return {
    missing: samples.filter(({ id, start }) => start >= windowStart && !storedIds.includes(id)),
    deleted: storedIds.filter((storedId) => !samples.some(({ id }) => id === storedId)),
  };
}

describe('after any sequence of changes', () => {
  it('the incremental result equals Rebuild baseline, also from an emptied table', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const app = await createShortWindowApp();
      for (const [index, { operation, isRefreshed }] of steps.entries()) {
        await applyOperation(app, operation, index);
        if (isRefreshed) await app.services.refresh();
      }

      const incremental = requireResults(await app.services.refresh());
      const rebuilt = requireResults(await app.services.rebuildBaselines());
      await (await app.databaseFile.open()).execAsync('DELETE FROM daily_metrics');
      const rebuiltFromEmpty = requireResults(await app.services.rebuildBaselines());

      expect(incremental).toEqual(rebuilt);
      expect(incremental).toEqual(rebuiltFromEmpty);
      expect(await compareWithHealthStore(app)).toEqual({ missing: [], deleted: [] });
      await app.databaseFile.remove();
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
