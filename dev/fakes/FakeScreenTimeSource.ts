import {
  type ScreenTimeErrorCode,
  type ScreenTimeEvent,
  type ScreenTimeSource,
  ScreenTimeSourceError,
  type ScreenTimeStatus,
} from '../../src/types/screenTime';

export interface AppUsage {
  name: string;
  dailyMinutes: number;
}

export class FakeScreenTimeSource implements ScreenTimeSource {
  status: ScreenTimeStatus = 'notDetermined';
  /** When set, requestAuthorization rejects with it. `canceled` is the user's denial. */
  authorizationError: ScreenTimeErrorCode | null = null;
  isMonitoring = false;
  /** The contents of the App Group. */
  events: ScreenTimeEvent[] = [];
  /** What the fake report view draws. As on a phone, the app cannot read it. */
  appUsage: AppUsage[] = [];

  /** The user turns off Screen Time access in iOS Settings. */
  revokeInSettings(): void {
    this.status = 'denied';
    this.isMonitoring = false;
  }

  async requestAuthorization(): Promise<void> {
    if (this.authorizationError) throw new ScreenTimeSourceError(this.authorizationError);
    this.status = 'approved';
  }

  async getAuthorizationStatus(): Promise<ScreenTimeStatus> {
    return this.status;
  }

  async revokeAuthorization(): Promise<void> {
    this.status = 'notDetermined';
  }

  async startMonitoring(): Promise<void> {
    if (this.status !== 'approved') throw new ScreenTimeSourceError('monitoringFailed');
    this.isMonitoring = true;
  }

  async stopMonitoring(): Promise<void> {
    this.isMonitoring = false;
  }

  async readEvents(): Promise<ScreenTimeEvent[]> {
    return [...this.events];
  }

  async deleteEvents(ids: readonly string[]): Promise<void> {
    const deletedIds = new Set(ids);
    this.events = this.events.filter(({ id }) => !deletedIds.has(id));
  }

  async deleteAllEvents(): Promise<void> {
    this.events = [];
  }
}
