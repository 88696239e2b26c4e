import { createAppServices } from '../../src/services/createAppServices';
import type { ScreenTimeErrorCode } from '../../src/types/screenTime';
import type { ScreenTimeFault } from '../history/generateScreenTime';
import { startOnOverview } from './historyScenarios';
import { addScreenTime, APP_USAGE, combineSteps, type Scenario } from './steps';

const FAULTS_BY_DAYS_AGO: Record<number, ScreenTimeFault> = {
  3: 'repeated',
  9: 'burst',
  12: 'atZeroMinutes',
  16: 'stopsAtNoon',
  21: 'missingStart',
};

function failAuthorization(code: ScreenTimeErrorCode): Scenario {
  return combineSteps(startOnOverview, ({ screenTimeSource }) => {
    screenTimeSource.authorizationError = code;
  });
}

function limitApps(appCount: number): Scenario {
  return combineSteps(startOnOverview, ({ screenTimeSource }) => {
    screenTimeSource.appUsage = APP_USAGE.slice(0, appCount);
  });
}

function startConnected(
  ...parameters: [dayCount: number, adjustDay?: Parameters<typeof addScreenTime>[2]]
): Scenario {
  return combineSteps((environment) => addScreenTime(environment, ...parameters), startOnOverview);
}

const screenTimeConnected = startConnected(110, (daysAgo) => ({
  fault: FAULTS_BY_DAYS_AGO[daysAgo],
}));

/** In `overview`, Screen Time is not connected yet and connecting succeeds: acceptance check 8. */
export const SCREEN_TIME_SCENARIOS = {
  screenTimeConnected,
  screenTimeLearning: startConnected(6),
  screenTimeHigher: startConnected(110, (daysAgo) => (daysAgo <= 6 ? { minutes: 400 } : {})),
  screenTimeRevoked: combineSteps(screenTimeConnected, async (environment) => {
    environment.screenTimeSource.revokeInSettings();
    await createAppServices(environment).refresh();
  }),
  screenTimeThreeApps: limitApps(3),
  screenTimeNoApps: limitApps(0),

  /** Acceptance check 7. */
  screenTimeDenied: failAuthorization('canceled'),
  screenTimeNoPasscode: failAuthorization('passcodeRequired'),
  screenTimeNoAccount: failAuthorization('invalidAccount'),
  screenTimeOffline: failAuthorization('network'),
  screenTimeRestricted: failAuthorization('restricted'),
  screenTimeConflict: failAuthorization('conflict'),
  screenTimeUnavailable: failAuthorization('unavailable'),
} satisfies Record<string, Scenario>;
