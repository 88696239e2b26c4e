/** Values in the shapes that the binding's Swift serializers produce. */

interface NativeSource {
  bundleIdentifier: string;
  productType?: string;
  name?: string;
}

export const QUERY_OPTIONS = { since: Date.parse('2026-03-01T00:00:00Z'), limit: 500 };

export function createSourceRevision({
  bundleIdentifier,
  productType,
  name = 'Source',
}: NativeSource) {
  return { source: { name, bundleIdentifier }, productType, operatingSystemVersion: '26.0.0' };
}

export function createNativeSample<Fields extends object>(fields: Fields) {
  return {
    uuid: 'sample-1',
    startDate: new Date('2026-03-10T09:00:00Z'),
    endDate: new Date('2026-03-10T10:00:00Z'),
    sourceRevision: createSourceRevision({
      bundleIdentifier: 'com.apple.health.A1',
      productType: 'Watch7,1',
      name: 'Apple Watch',
    }),
    metadata: {},
    ...fields,
  };
}

export function createNativePage(fields: object = {}) {
  return { samples: [], workouts: [], deletedSamples: [], newAnchor: 'anchor-2', ...fields };
}

export function createHealthKitError(code: number): Error {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "Description" UserInfo={}`);
}

export function createHealthKitMock() {
  return {
    AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
    getEarliestAuthorizedSampleDates: jest.fn(),
    getPreferredUnits: jest.fn(),
    getRequestStatusForAuthorization: jest.fn(),
    isHealthDataAvailable: jest.fn(),
    isProtectedDataAvailableAsync: jest.fn(),
    queryCategorySamplesWithAnchor: jest.fn(),
    queryQuantitySamplesWithAnchor: jest.fn(),
    queryWorkoutSamplesWithAnchor: jest.fn(),
    requestAuthorization: jest.fn(),
  };
}

export type HealthKitMock = ReturnType<typeof createHealthKitMock>;
