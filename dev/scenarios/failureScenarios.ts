import { ALL_READING_TYPES } from '../../src/constants/sourceTypes';
import type { HealthErrorCode } from '../../src/types/healthSource';
import type { ReadingType } from '../../src/types/reading';
import { startOnOverview } from './historyScenarios';
import { addEventfulHistory, combineSteps, type Scenario } from './steps';

function failQueries(code: HealthErrorCode, types = ALL_READING_TYPES): Scenario {
  return ({ healthSource }) => {
    healthSource.queryErrors = new Map(types.map((type) => [type, code]));
  };
}

/** The import stops for good at `pausedType`, which holds a progress state on screen. */
function pauseImport(pausedType: ReadingType): Scenario {
  return ({ healthSource }) => {
    healthSource.beforeQuery = (type) =>
      type === pausedType ? new Promise(() => undefined) : undefined;
  };
}

function failStatements(pattern: RegExp, message: string): Scenario {
  return ({ databaseFile }) => databaseFile.failStatements(pattern, message);
}

export const FAILURE_SCENARIOS = {
  // These start at Welcome.
  healthDenied: combineSteps(addEventfulHistory, ({ healthSource }) => {
    healthSource.deniedTypes = new Set(ALL_READING_TYPES);
  }),
  healthUnavailable: ({ healthSource }) => {
    healthSource.isAvailable = false;
  },
  firstImportPaused: combineSteps(addEventfulHistory, pauseImport('activeEnergy')),
  firstImportFailed: combineSteps(addEventfulHistory, failQueries('unknown')),

  // These start with stored results.
  refreshing: combineSteps(startOnOverview, pauseImport('sleep')),
  phoneLocked: combineSteps(startOnOverview, failQueries('locked')),
  importFailed: combineSteps(startOnOverview, failQueries('unknown', ['steps', 'workouts'])),
  accessNotRequested: combineSteps(startOnOverview, failQueries('notRequested')),
  diskFull: combineSteps(startOnOverview, failStatements(/^INSERT/, 'database or disk is full')),

  /** The settings exist and the database does not, so Overview opens without results. */
  databaseMissing: combineSteps(
    startOnOverview,
    ({ databaseFile }) => databaseFile.remove(),
    pauseImport('activeEnergy'),
  ),
  databaseUnreadable: combineSteps(startOnOverview, failStatements(/./, 'disk I/O error')),
  databaseCorrupt: combineSteps(
    startOnOverview,
    failStatements(/./, 'database disk image is malformed'),
  ),
  databaseFromNewerVersion: combineSteps(startOnOverview, async ({ databaseFile }) => {
    await (await databaseFile.open()).execAsync('PRAGMA user_version = 99');
  }),

  /** A region that Intl rejects makes Overview throw while rendering. */
  renderError: combineSteps(startOnOverview, (environment) => {
    const locale = { ...environment.getLocale(), languageTag: 'not a language tag' };
    environment.getLocale = () => locale;
  }),
} satisfies Record<string, Scenario>;
