import { HealthSourceError } from '../../types/healthSource';
import { healthKitSource } from '../healthKitSource';
import {
  createHealthKitError,
  createNativePage,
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

const nativeQuery = healthKit.queryQuantitySamplesWithAnchor;

/** Resolves to the page or the error, after any retry delays. */
async function settleQuery(): Promise<unknown> {
  jest.useFakeTimers();
  const result = healthKitSource.query('steps', 'anchor-1', QUERY_OPTIONS).catch((error) => error);
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  return result;
}

describe('error codes', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'unavailable'],
    [5, 'notRequested'],
    [6, 'locked'],
    [11, 'unknown'],
    [100, 'unknown'],
  ])('maps HealthKit code %d to %s', async (nativeCode, code) => {
    nativeQuery.mockRejectedValue(createHealthKitError(nativeCode));

    expect(await settleQuery()).toMatchObject({ code });
  });

  it.each([
    '[react-native-healthkit] Invalid base64 string: anchor-1',
    '[react-native-healthkit] Error recreating HKQueryAnchor object: archive held a different type',
  ])('maps "%s" to invalidAnchor', async (message) => {
    nativeQuery.mockRejectedValue(new Error(message));

    expect(await settleQuery()).toMatchObject({ code: 'invalidAnchor' });
  });

  it('rejects with a HealthSourceError when the binding throws synchronously', async () => {
    nativeQuery.mockImplementation(() => {
      throw new Error('Cannot convert the argument');
    });

    expect(await settleQuery()).toBeInstanceOf(HealthSourceError);
  });

  it('keeps the native message out of its own', async () => {
    nativeQuery.mockRejectedValue(new Error('Native description'));

    expect(await settleQuery()).toMatchObject({
      message: 'Health source call failed with code "unknown"',
    });
  });

  it.each(['authorize', 'getEarliestAuthorizedDates', 'getPreferredUnits'] as const)(
    '%s rejects with unavailable on a device without HealthKit',
    async (method) => {
      healthKit.isHealthDataAvailable.mockReturnValue(false);

      await expect(healthKitSource[method](['steps'])).rejects.toMatchObject({
        code: 'unavailable',
      });
    },
  );
});

describe('retries', () => {
  it('returns the page when the store reopens after an unlock', async () => {
    healthKit.isProtectedDataAvailableAsync.mockResolvedValue(true);
    nativeQuery
      .mockRejectedValueOnce(createHealthKitError(6))
      .mockResolvedValue(createNativePage());

    expect(await settleQuery()).toMatchObject({ newAnchor: 'anchor-2' });
  });

  it.each([
    { nativeCode: 6, isUnlocked: true, attemptCount: 3 },
    { nativeCode: 6, isUnlocked: false, attemptCount: 1 },
    { nativeCode: 5, isUnlocked: true, attemptCount: 1 },
  ])(
    'stops after attempt $attemptCount for code $nativeCode when isUnlocked is $isUnlocked',
    async ({ nativeCode, isUnlocked, attemptCount }) => {
      healthKit.isProtectedDataAvailableAsync.mockResolvedValue(isUnlocked);
      nativeQuery.mockRejectedValue(createHealthKitError(nativeCode));

      await settleQuery();

      expect(nativeQuery).toHaveBeenCalledTimes(attemptCount);
    },
  );
});
