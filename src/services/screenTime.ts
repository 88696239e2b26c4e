import { SCREEN_TIME_THRESHOLDS } from '../constants/screenTime';
import {
  createImportCursor,
  deleteImportCursor,
  saveImportCursor,
} from '../database/importCursorRepository';
import {
  deleteScreenTimeEvents,
  insertScreenTimeEvents,
} from '../database/screenTimeEventRepository';
import { truncateLog } from '../database/sql';
import { type ScreenTimeSource, ScreenTimeSourceError } from '../types/screenTime';
import type { Snapshot } from '../types/snapshot';
import { finishUpdate } from './finishUpdate';
import type { ServiceContext } from './serviceContext';
import { updateSettings } from './settings';
import { beginUpdate, type UpdateTime } from './updateTime';

/** Thresholds count from the start of monitoring, so the `connection` event voids this date. */
async function startMonitoring(
  { database, clock }: ServiceContext,
  source: ScreenTimeSource,
): Promise<void> {
  const recordedAt = clock.getNow();
  const utcOffset = clock.getUtcOffset(recordedAt);
  await insertScreenTimeEvents(database, [
    { id: `connection-${recordedAt}`, kind: 'connection', minutes: 0, recordedAt, utcOffset },
  ]);
  await source.startMonitoring(SCREEN_TIME_THRESHOLDS);
}

/** Events leave the App Group only after they are stored. */
async function moveEvents(
  { database }: ServiceContext,
  source: ScreenTimeSource,
  { now, today }: UpdateTime,
): Promise<void> {
  const events = await source.readEvents();
  await insertScreenTimeEvents(database, events);
  const cursor = { ...createImportCursor('screenTime'), lastSync: now, lastSyncDate: today };
  await saveImportCursor(database, cursor);
  if (events.length > 0) await source.deleteEvents(events.map(({ id }) => id));
}

export async function importScreenTime(
  context: ServiceContext,
  time: UpdateTime,
): Promise<{ isRevoked: boolean }> {
  const { screenTimeSource: source, settings } = context;
  if (!source || !settings.screenTimeConnected) return { isRevoked: false };

  await moveEvents(context, source, time);
  const isRevoked = (await source.getAuthorizationStatus()) !== 'approved';
  // Revoking ends monitoring, and approving again in iOS Settings does not resume it.
  if (settings.screenTimeRevoked && !isRevoked) await startMonitoring(context, source);
  return { isRevoked };
}

export async function connectScreenTime(initialContext: ServiceContext): Promise<Snapshot> {
  const source = initialContext.screenTimeSource;
  if (!source) throw new ScreenTimeSourceError('unavailable');

  await source.requestAuthorization();
  const time = await beginUpdate(initialContext);
  await startMonitoring(initialContext, source);
  const context = await updateSettings(initialContext, {
    screenTimeConnected: true,
    screenTimeRevoked: false,
  });
  await moveEvents(context, source, time);
  return finishUpdate(context, time);
}

/** Stops monitoring and empties the App Group. */
export async function clearScreenTimeSource(source: ScreenTimeSource | null): Promise<void> {
  await source?.stopMonitoring();
  await source?.deleteAllEvents();
  // Nothing is recorded any more, so a refusal to revoke must not block the deletion of data.
  await source?.revokeAuthorization().catch(() => undefined);
}

export async function disconnectScreenTime(initialContext: ServiceContext): Promise<Snapshot> {
  const { database, screenTimeSource } = initialContext;
  await clearScreenTimeSource(screenTimeSource);
  await deleteScreenTimeEvents(database);
  await deleteImportCursor(database, 'screenTime');
  const context = await updateSettings(initialContext, {
    screenTimeConnected: false,
    screenTimeRevoked: false,
  });
  const snapshot = await finishUpdate(context, await beginUpdate(context));
  await truncateLog(database);
  return snapshot;
}
