import { ALL_READING_TYPES } from '../../src/constants/sourceTypes';
import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { createAppServices } from '../../src/services/createAppServices';
import { GERMAN_LOCALE } from '../fakes/locales';
import { NEW_WATCH, WATCH } from '../history/sources';
import {
  addEventfulHistory,
  addHistory,
  combineSteps,
  completeOnboarding,
  planActiveDay,
  planEventfulDay,
  type Scenario,
  startWithHistory,
} from './steps';

const QUIET_MONTH = { dayCount: 45, hasTypicalWeek: true, hasIrregularDays: false };
const UNUSUAL_SOURCE_NAME = `ساعة ⌚️ 🏃 "'; DROP TABLE readings; -- ${'with a very long name '.repeat(6)}`;

export const startOnOverview = combineSteps(addEventfulHistory, completeOnboarding);

export const HISTORY_SCENARIOS = {
  /** The default: starts at Welcome, and ends with an insight in every period. */
  welcome: addEventfulHistory,
  overview: startOnOverview,

  /** Acceptance check 1. Starts at Welcome. */
  tenDays: (environment) => addHistory(environment, { dayCount: 10, hasIrregularDays: false }),
  learning: startWithHistory({ dayCount: 10, hasIrregularDays: false }),

  /** Acceptance check 2. */
  highHeartRateToday: startWithHistory({
    dayCount: 20,
    hasIrregularDays: false,
    types: ['restingHeartRate'],
    adjustDay: ({ daysAgo }) => ({ restingHeartRate: daysAgo === 0 ? 66 : 59 + (daysAgo % 3) }),
  }),

  /** Acceptance check 3. */
  threeHighDays: startWithHistory({
    ...QUIET_MONTH,
    adjustDay: ({ daysAgo, bedtime }) =>
      [2, 4, 6].includes(daysAgo) ? { sleepMinutes: 560, bedtime: bedtime - 60 } : {},
  }),

  /** Acceptance check 4. */
  cooccurrence: startWithHistory({
    ...QUIET_MONTH,
    types: ['sleep', 'steps', 'activeEnergy', 'flightsClimbed', 'workouts'],
    adjustDay: (plan) =>
      plan.daysAgo >= 1 && plan.daysAgo <= 5 ? { sleepMinutes: 340, ...planActiveDay(plan) } : {},
  }),

  nothingStandsOut: startWithHistory({ ...QUIET_MONTH, dayCount: 120, seed: 3 }),

  oppositeHeartChanges: startWithHistory({
    ...QUIET_MONTH,
    adjustDay: ({ daysAgo }) =>
      daysAgo <= 1 ? { restingHeartRate: 62, heartRateVariability: 40 } : {},
  }),

  phoneOnly: startWithHistory({ adjustDay: () => ({ watch: null }) }),

  /** A watch without the temperature and oxygen sensors, and no workout ever. */
  missingTypes: startWithHistory({
    dayCount: 45,
    types: ALL_READING_TYPES.filter(
      (type) => !['wristTemperature', 'bloodOxygen', 'workouts'].includes(type),
    ),
  }),

  staleData: combineSteps(startOnOverview, ({ clock }) => clock.advance(5 * DAY_MS)),

  /** 00:30, before tonight's sleep. */
  afterMidnight: combineSteps(
    ({ clock }) => clock.advance(-(9 + 11 / 60) * HOUR_MS),
    startOnOverview,
  ),

  newWatch: startWithHistory({
    adjustDay: (plan) => ({
      ...planEventfulDay(plan),
      ...(plan.daysAgo <= 12 && { watch: NEW_WATCH }),
    }),
  }),

  taggedDays: combineSteps(startOnOverview, async (environment) => {
    await createAppServices(environment).updateDayNotes([
      { date: '2026-12-26', tags: ['Travel'], isExcluded: true },
      { date: '2026-12-27', tags: ['Travel'], isExcluded: true },
      { date: '2027-01-05', tags: ['Hard training', 'Late night'], isExcluded: false },
      { date: '2027-01-10', tags: ['Unwell'], isExcluded: false },
    ]);
  }),

  imperialUnits: combineSteps(({ healthSource }) => {
    healthSource.preferredUnits = { temperature: '°F', speed: 'mph' };
  }, startOnOverview),

  germanRegion: combineSteps((environment) => {
    environment.getLocale = () => GERMAN_LOCALE;
    environment.healthSource.preferredUnits = { energy: 'kJ' };
  }, startOnOverview),

  /** Invalid values, times, stages and zones, from a source with an awkward name. */
  unusualReadings: combineSteps(
    (environment) => {
      const watch = { ...WATCH, sourceName: UNUSUAL_SOURCE_NAME };
      addHistory(environment, {
        dayCount: 45,
        adjustDay: (plan) => ({ ...planEventfulDay(plan), watch }),
      });
    },
    ({ clock, healthSource }) => {
      const start = clock.getNow() - 60_000;
      const sample = {
        ...WATCH,
        sourceName: UNUSUAL_SOURCE_NAME,
        value: 60,
        start,
        end: start,
        sleepStage: null,
        timeZone: 'Not/A_Zone',
      };
      healthSource.addSamples('restingHeartRate', [
        { ...sample, id: 'not-a-number', value: NaN },
        { ...sample, id: 'infinite', value: Infinity },
        { ...sample, id: 'future', start: start + 7 * HOUR_MS, end: start + 7 * HOUR_MS },
      ]);
      healthSource.addSamples('steps', [
        { ...sample, id: 'huge', value: 1e300 },
        { ...sample, id: 'negative', value: -40 },
        { ...sample, id: 'reversed', end: start - HOUR_MS },
        { ...sample, id: 'years-long', end: start + 900 * DAY_MS },
      ]);
      healthSource.addSamples('sleep', [{ ...sample, id: 'unknown-stage', sleepStage: 'unknown' }]);
    },
    completeOnboarding,
  ),
} satisfies Record<string, Scenario>;
