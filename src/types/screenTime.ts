import type { Instant, LocalDate } from './time';

export type ScreenTimeStatus = 'approved' | 'denied' | 'notDetermined';

export interface ScreenTimeEvent {
  /** Unique for each recorded callback, so storing an event twice has no effect. */
  id: string;
  /** The monitor extension records the first two kinds. The app records `connection`. */
  kind: 'intervalStart' | 'threshold' | 'connection';
  /** The usage threshold that was reached; 0 for the other kinds. */
  minutes: number;
  recordedAt: Instant;
  /** Minutes east of UTC at `recordedAt`. */
  utcOffset: number;
}

export type ScreenTimeOmission =
  'connectionDay' | 'missingStart' | 'fasterThanClock' | 'endedEarly';

export interface ScreenTimeDay {
  date: LocalDate;
  /** The highest threshold reached. */
  minutes: number;
  thresholdCount: number;
  /** Why the date has no value; null when it has one. */
  omission: ScreenTimeOmission | null;
}

export type ScreenTimeErrorCode =
  | 'canceled'
  | 'passcodeRequired'
  | 'invalidAccount'
  | 'network'
  | 'restricted'
  | 'conflict'
  | 'unavailable'
  | 'monitoringFailed'
  | 'unknown';

export class ScreenTimeSourceError extends Error {
  constructor(
    readonly code: ScreenTimeErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Screen Time source call failed with code "${code}"`, options);
    this.name = 'ScreenTimeSourceError';
  }
}

/** Every method rejects with a ScreenTimeSourceError. */
export interface ScreenTimeSource {
  /** Resolves only when the user approves. */
  requestAuthorization(): Promise<void>;
  /** Waits briefly for the status to settle after a cold start. */
  getAuthorizationStatus(): Promise<ScreenTimeStatus>;
  revokeAuthorization(): Promise<void>;
  /** Starts or replaces the daily schedule, with one event for each of `thresholdMinutes`. */
  startMonitoring(thresholdMinutes: readonly number[]): Promise<void>;
  stopMonitoring(): Promise<void>;
  /** The events in the App Group, in any order. Reading does not remove them. */
  readEvents(): Promise<ScreenTimeEvent[]>;
  /** Removes only `ids`, so an event recorded since `readEvents` is kept. */
  deleteEvents(ids: readonly string[]): Promise<void>;
  deleteAllEvents(): Promise<void>;
}
