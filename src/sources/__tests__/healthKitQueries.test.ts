import type { ReadingType } from '../../types/reading';
import { healthKitSource } from '../healthKitSource';
import {
  createNativePage,
  createNativeSample,
  createSourceRevision,
  type HealthKitMock,
  QUERY_OPTIONS,
} from './healthKitFixtures';

jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('./healthKitFixtures').createHealthKitMock(),
);

const healthKit = jest.requireMock<HealthKitMock>('@kingstinct/react-native-healthkit');

beforeEach(() => {
  jest.resetAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
});

async function querySample(type: ReadingType, fields: object) {
  const sample = createNativeSample({ quantity: 1, ...fields });
  const page = createNativePage({ samples: [sample], workouts: [sample] });
  healthKit.queryQuantitySamplesWithAnchor.mockResolvedValue(page);
  healthKit.queryCategorySamplesWithAnchor.mockResolvedValue(page);
  healthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue(page);
  const { samples } = await healthKitSource.query(type, null, QUERY_OPTIONS);
  return samples[0];
}

describe('paging', () => {
  it('passes the anchor, the limit and a start date without an end date', async () => {
    healthKit.queryCategorySamplesWithAnchor.mockResolvedValue(createNativePage());

    await healthKitSource.query('sleep', 'anchor-1', QUERY_OPTIONS);

    expect(healthKit.queryCategorySamplesWithAnchor).toHaveBeenCalledWith(
      'HKCategoryTypeIdentifierSleepAnalysis',
      {
        anchor: 'anchor-1',
        limit: 500,
        filter: { date: { startDate: new Date('2026-03-01T00:00:00Z') } },
      },
    );
  });

  it('passes a null anchor as undefined, which is the only absent value that Nitro accepts', async () => {
    await querySample('steps', {});

    expect(healthKit.queryQuantitySamplesWithAnchor.mock.calls[0][1].anchor).toBeUndefined();
  });

  it('returns the deleted ids and the new anchor of a page without samples', async () => {
    healthKit.queryQuantitySamplesWithAnchor.mockResolvedValue(
      createNativePage({ deletedSamples: [{ uuid: 'deleted-1' }, { uuid: 'deleted-2' }] }),
    );

    expect(await healthKitSource.query('steps', 'anchor-1', QUERY_OPTIONS)).toEqual({
      samples: [],
      deletedIds: ['deleted-1', 'deleted-2'],
      newAnchor: 'anchor-2',
    });
  });
});

describe('quantity samples', () => {
  it.each([
    ['restingHeartRate', 'HKQuantityTypeIdentifierRestingHeartRate', 'count/min'],
    ['heartRateVariability', 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'ms'],
    ['respiratoryRate', 'HKQuantityTypeIdentifierRespiratoryRate', 'count/min'],
    ['wristTemperature', 'HKQuantityTypeIdentifierAppleSleepingWristTemperature', 'degC'],
    ['bloodOxygen', 'HKQuantityTypeIdentifierOxygenSaturation', '%'],
    ['steps', 'HKQuantityTypeIdentifierStepCount', 'count'],
    ['activeEnergy', 'HKQuantityTypeIdentifierActiveEnergyBurned', 'kcal'],
    ['walkingSpeed', 'HKQuantityTypeIdentifierWalkingSpeed', 'm/s'],
    ['flightsClimbed', 'HKQuantityTypeIdentifierFlightsClimbed', 'count'],
    ['cardioFitness', 'HKQuantityTypeIdentifierVO2Max', 'ml/(kg*min)'],
  ] as const)('queries %s as %s in %s', async (type, identifier, unit) => {
    await querySample(type, {});

    expect(healthKit.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(
      identifier,
      expect.objectContaining({ unit }),
    );
  });

  it('copies the id, value, times and source', async () => {
    expect(await querySample('steps', { quantity: 420 })).toEqual({
      id: 'sample-1',
      value: 420,
      start: Date.parse('2026-03-10T09:00:00Z'),
      end: Date.parse('2026-03-10T10:00:00Z'),
      sleepStage: null,
      sourceId: 'com.apple.health.A1',
      sourceName: 'Apple Watch',
      sourceKind: 'watch',
      timeZone: null,
    });
  });

  it('converts blood oxygen from a fraction to percent', async () => {
    expect(await querySample('bloodOxygen', { quantity: 0.97 })).toMatchObject({ value: 97 });
  });

  it.each([
    ['Asia/Tokyo', 'Asia/Tokyo'],
    ['Not/A_Zone', 'Not/A_Zone'],
    [540, null],
  ])('reads HKTimeZone %p as %p', async (HKTimeZone, timeZone) => {
    expect(await querySample('steps', { metadata: { HKTimeZone } })).toMatchObject({ timeZone });
  });
});

describe('source kind', () => {
  it.each([
    ['com.apple.health.A1', 'Watch7,1', 'watch'],
    ['com.apple.health.B2', 'iPhone17,1', 'phone'],
    ['com.apple.health.B2', undefined, 'phone'],
    ['com.apple.Health', 'iPhone17,1', 'manual'],
    ['com.example.workouts', 'Watch7,1', 'app'],
  ])(
    'classifies bundle %s on %s as %s, whatever its name',
    async (bundleIdentifier, productType, sourceKind) => {
      const sourceRevision = createSourceRevision({ bundleIdentifier, productType, name: 'Watch' });

      expect(await querySample('steps', { sourceRevision })).toMatchObject({ sourceKind });
    },
  );

  it.each([
    [true, 'manual'],
    [false, 'watch'],
  ])(
    'classifies a Watch sample with HKWasUserEntered %p as %s',
    async (HKWasUserEntered, sourceKind) => {
      expect(await querySample('steps', { metadata: { HKWasUserEntered } })).toMatchObject({
        sourceKind,
      });
    },
  );
});

describe('sleep samples', () => {
  it('uses the duration in minutes as the value', async () => {
    expect(await querySample('sleep', { value: 3 })).toMatchObject({ value: 60 });
  });

  it.each([
    [0, 'inBed'],
    [1, 'asleep'],
    [2, 'awake'],
    [3, 'core'],
    [4, 'deep'],
    [5, 'rem'],
    [6, 'unknown'],
  ])('reads category value %d as stage %s', async (value, sleepStage) => {
    expect(await querySample('sleep', { value })).toMatchObject({ sleepStage });
  });
});

describe('workouts', () => {
  const duration = { quantity: 2400, unit: 's' };

  it('uses `duration` in minutes, which excludes pauses, as the value', async () => {
    expect(await querySample('workouts', { duration, dispose: jest.fn() })).toMatchObject({
      value: 40,
    });
  });

  it('disposes the proxy', async () => {
    const dispose = jest.fn();

    await querySample('workouts', { duration, dispose });

    expect(dispose).toHaveBeenCalledTimes(1);
  });

  it('disposes the proxy when copying its fields throws', async () => {
    const dispose = jest.fn();

    await expect(querySample('workouts', { duration: undefined, dispose })).rejects.toThrow();

    expect(dispose).toHaveBeenCalledTimes(1);
  });
});
