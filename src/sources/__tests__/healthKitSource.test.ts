import { healthKitSource } from '../healthKitSource';
import type { HealthKitMock } from './healthKitFixtures';

jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('./healthKitFixtures').createHealthKitMock(),
);

const healthKit = jest.requireMock<HealthKitMock>('@kingstinct/react-native-healthkit');

beforeEach(() => {
  jest.resetAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
});

describe('authorize', () => {
  const { shouldRequest, unnecessary } = healthKit.AuthorizationRequestStatus;

  it('requests read access only', async () => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);

    await healthKitSource.authorize(['sleep', 'workouts']);

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKCategoryTypeIdentifierSleepAnalysis', 'HKWorkoutTypeIdentifier'],
    });
  });

  it('reports a sheet while a type is unanswered', async () => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);

    expect(await healthKitSource.authorize(['sleep'])).toEqual({ wasSheetShown: true });
  });

  it('reports no sheet when every type is answered', async () => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(unnecessary);

    expect(await healthKitSource.authorize(['sleep'])).toEqual({ wasSheetShown: false });
  });
});

describe('getEarliestAuthorizedDates', () => {
  it('returns an instant only for types with limited history', async () => {
    healthKit.getEarliestAuthorizedSampleDates.mockResolvedValue({
      HKQuantityTypeIdentifierStepCount: new Date('2026-02-08T12:00:00Z'),
    });

    expect(await healthKitSource.getEarliestAuthorizedDates(['steps', 'sleep'])).toStrictEqual({
      steps: Date.parse('2026-02-08T12:00:00Z'),
    });
  });
});

describe('getPreferredUnits', () => {
  it('asks, bypassing the cache, only about the given types that have a unit choice', async () => {
    healthKit.getPreferredUnits.mockResolvedValue([]);

    await healthKitSource.getPreferredUnits(['sleep', 'steps', 'activeEnergy']);

    expect(healthKit.getPreferredUnits).toHaveBeenCalledWith(
      ['HKQuantityTypeIdentifierActiveEnergyBurned'],
      true,
    );
  });

  it.each([
    [['degF', 'mi/hr', 'Cal'], { temperature: '°F', speed: 'mph', energy: 'kcal' }],
    [['degC', 'km/hr', 'kJ'], { temperature: '°C', speed: 'km/h', energy: 'kJ' }],
    [['K', 'm/s', 'kcal'], { speed: 'm/s', energy: 'kcal' }],
  ])('maps %j to %j', async (units, expectedPreferences) => {
    healthKit.getPreferredUnits.mockResolvedValue(units.map((unit) => ({ unit })));

    expect(
      await healthKitSource.getPreferredUnits(['wristTemperature', 'walkingSpeed', 'activeEnergy']),
    ).toStrictEqual(expectedPreferences);
  });
});
