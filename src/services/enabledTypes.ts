import { ALL_READING_TYPES, listReadingTypes } from '../constants/sourceTypes';
import { deleteImportCursor, loadImportCursors } from '../database/importCursorRepository';
import { addPendingDates } from '../database/pendingDateRepository';
import { deleteReadingsOfType } from '../database/readingRepository';
import { runTransaction, truncateLog } from '../database/sql';
import type { ReadingType, SourceType } from '../types/reading';
import type { Snapshot } from '../types/snapshot';
import { finishUpdate } from './finishUpdate';
import { loadSnapshot } from './loadSnapshot';
import type { ServiceContext } from './serviceContext';
import { updateSettings } from './settings';
import { beginUpdate, listRetainedDates, type UpdateTime } from './updateTime';

/**
 * Returns the removed types. Each refresh runs this too, which completes a removal that was
 * interrupted.
 */
export async function removeDisabledTypes(
  { database, settings }: ServiceContext,
  time: UpdateTime,
): Promise<ReadingType[]> {
  const enabledTypes = listReadingTypes(settings.enabledTypes);
  const cursors = await loadImportCursors(database);
  const disabledTypes = ALL_READING_TYPES.filter(
    (type) => !enabledTypes.includes(type) && cursors.some((cursor) => cursor.type === type),
  );
  for (const type of disabledTypes) {
    await runTransaction(database, async () => {
      await deleteReadingsOfType(database, type);
      await deleteImportCursor(database, type);
      await addPendingDates(database, [type], listRetainedDates(time));
    });
  }
  return disabledTypes;
}

/** A type that was turned off is removed here. The next refresh backfills one that was turned on. */
export async function setEnabledTypes(
  initialContext: ServiceContext,
  enabledTypes: SourceType[],
): Promise<Snapshot> {
  const context = await updateSettings(initialContext, { enabledTypes });
  const previousTypes = initialContext.settings.enabledTypes;
  if (previousTypes.every((type) => enabledTypes.includes(type))) return loadSnapshot(context);

  const time = await beginUpdate(context);
  await removeDisabledTypes(context, time);
  const snapshot = await finishUpdate(context, time);
  await truncateLog(context.database);
  return snapshot;
}
