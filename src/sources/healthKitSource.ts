import {
  AuthorizationRequestStatus,
  getEarliestAuthorizedSampleDates,
  getPreferredUnits,
  getRequestStatusForAuthorization,
  requestAuthorization,
  type SampleTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

import type { HealthSource } from '../types/healthSource';
import type { UnitPreferences } from '../types/locale';
import type { ReadingType } from '../types/reading';
import type { Instant } from '../types/time';
import { callHealthKit } from './healthKitErrors';
import { queryPage } from './healthKitQueries';
import { HEALTH_KIT_IDENTIFIERS } from './healthKitTypes';

const TYPES_WITH_UNIT_CHOICE = ['wristTemperature', 'walkingSpeed', 'activeEnergy'] as const;

/** Keyed by HKUnit's unitString. */
const PREFERENCES_BY_UNIT: Record<string, Partial<UnitPreferences>> = {
  degC: { temperature: '°C' },
  degF: { temperature: '°F' },
  'km/hr': { speed: 'km/h' },
  'mi/hr': { speed: 'mph' },
  'm/s': { speed: 'm/s' },
  kcal: { energy: 'kcal' },
  Cal: { energy: 'kcal' },
  kJ: { energy: 'kJ' },
};

function listIdentifiers(types: readonly ReadingType[]): SampleTypeIdentifier[] {
  return types.map((type) => HEALTH_KIT_IDENTIFIERS[type]);
}

async function requestReadAccess(
  types: readonly ReadingType[],
): Promise<{ wasSheetShown: boolean }> {
  const request = { toRead: listIdentifiers(types) };
  const status = await getRequestStatusForAuthorization(request);
  if (status === AuthorizationRequestStatus.unnecessary) {
    return { wasSheetShown: false };
  }
  // The result is true after a denial too, so it carries no information.
  await requestAuthorization(request);
  return { wasSheetShown: true };
}

async function readEarliestDates(
  types: readonly ReadingType[],
): Promise<Partial<Record<ReadingType, Instant>>> {
  const dates = await getEarliestAuthorizedSampleDates(listIdentifiers(types));
  return Object.fromEntries(
    types.flatMap((type) => {
      const date = dates[HEALTH_KIT_IDENTIFIERS[type]];
      return date ? [[type, date.getTime()]] : [];
    }),
  );
}

async function readPreferredUnits(
  types: readonly ReadingType[],
): Promise<Partial<UnitPreferences>> {
  // HealthKit rejects the whole call when one identifier has never been requested.
  const identifiers = TYPES_WITH_UNIT_CHOICE.filter((type) => types.includes(type)).map(
    (type) => HEALTH_KIT_IDENTIFIERS[type],
  );
  // Without forceUpdate, the binding caches the units for the lifetime of the process.
  const forceUpdate = true;
  const units = await getPreferredUnits(identifiers, forceUpdate);
  return units.reduce<Partial<UnitPreferences>>(
    (preferences, { unit }) => ({ ...preferences, ...PREFERENCES_BY_UNIT[unit] }),
    {},
  );
}

export const healthKitSource: HealthSource = {
  authorize: (types) => callHealthKit(() => requestReadAccess(types)),
  query: (type, anchor, options) => callHealthKit(() => queryPage(type, anchor, options)),
  getEarliestAuthorizedDates: (types) => callHealthKit(() => readEarliestDates(types)),
  getPreferredUnits: (types) => callHealthKit(() => readPreferredUnits(types)),
};
