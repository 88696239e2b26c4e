import { type ScreenTimeModule, screenTimeModule } from '../../modules/screen-time';
import {
  type ScreenTimeErrorCode,
  type ScreenTimeSource,
  ScreenTimeSourceError,
  type ScreenTimeStatus,
} from '../types/screenTime';

const STATUS_POLL_INTERVAL_MS = 100;
const STATUS_POLL_COUNT = 20;

/** The codes that ScreenTimeAuthorization.swift assigns to FamilyControlsError cases. */
const AUTHORIZATION_ERROR_CODES: readonly ScreenTimeErrorCode[] = [
  'canceled',
  'passcodeRequired',
  'invalidAccount',
  'network',
  'restricted',
  'conflict',
  'unavailable',
];

function throwSourceError(cause: { code?: string }): never {
  const code = AUTHORIZATION_ERROR_CODES.find((knownCode) => knownCode === cause.code);
  throw new ScreenTimeSourceError(code ?? 'unknown', { cause });
}

function throwMonitoringError(cause: unknown): never {
  throw new ScreenTimeSourceError('monitoringFailed', { cause });
}

/** After a cold start, iOS reports `notDetermined` until it has loaded the stored status. */
async function pollAuthorizationStatus(nativeModule: ScreenTimeModule): Promise<ScreenTimeStatus> {
  let status = await nativeModule.getAuthorizationStatus();
  for (let count = 0; status === 'notDetermined' && count < STATUS_POLL_COUNT; count += 1) {
    await new Promise((resolve) => setTimeout(resolve, STATUS_POLL_INTERVAL_MS));
    status = await nativeModule.getAuthorizationStatus();
  }
  return status;
}

function createScreenTimeSource(nativeModule: ScreenTimeModule): ScreenTimeSource {
  return {
    requestAuthorization: () => nativeModule.requestAuthorization().catch(throwSourceError),
    getAuthorizationStatus: () => pollAuthorizationStatus(nativeModule).catch(throwSourceError),
    revokeAuthorization: () => nativeModule.revokeAuthorization().catch(throwSourceError),
    startMonitoring: (thresholdMinutes) =>
      nativeModule.startMonitoring(thresholdMinutes).catch(throwMonitoringError),
    stopMonitoring: () => nativeModule.stopMonitoring().catch(throwSourceError),
    readEvents: () => nativeModule.readEvents().catch(throwSourceError),
    deleteEvents: (ids) => nativeModule.deleteEvents(ids).catch(throwSourceError),
    deleteAllEvents: () => nativeModule.deleteAllEvents().catch(throwSourceError),
  };
}

/** Null in a build without Screen Time. */
export const screenTimeSource = screenTimeModule && createScreenTimeSource(screenTimeModule);
