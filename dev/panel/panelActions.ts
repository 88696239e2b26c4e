import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import type { FakeEnvironment } from '../fakes/createFakeEnvironment';
import { WATCH } from '../history/sources';

type PanelAction = (environment: FakeEnvironment) => void;

export const SAMPLE_ACTIONS: Record<string, PanelAction> = {
  'Add 2,500 steps': ({ healthSource, clock }) => {
    const end = clock.getNow();
    const id = `added-${Math.random()}`;
    healthSource.addSamples('steps', [
      { ...WATCH, id, value: 2500, start: end - MINUTE_MS, end, sleepStage: null, timeZone: null },
    ]);
  },
  'Delete the latest resting heart rate': ({ healthSource }) => {
    const latest = healthSource.listSamples('restingHeartRate').at(-1);
    if (latest) healthSource.deleteSample('restingHeartRate', latest.id);
  },
  'Revoke Screen Time': ({ screenTimeSource }) => screenTimeSource.revokeInSettings(),
  'End all failures': ({ healthSource, screenTimeSource, databaseFile }) => {
    healthSource.queryErrors.clear();
    healthSource.isAvailable = true;
    screenTimeSource.authorizationError = null;
    databaseFile.beforeStatement = () => undefined;
  },
};

export const CLOCK_ACTIONS: Record<string, PanelAction> = {
  '+1 hour': ({ clock }) => clock.advance(HOUR_MS),
  '+1 day': ({ clock }) => clock.advance(DAY_MS),
  '−1 day': ({ clock }) => clock.advance(-DAY_MS),
  '+1 year': ({ clock }) => clock.advance(365 * DAY_MS),
  '−1 year': ({ clock }) => clock.advance(-365 * DAY_MS),
};
