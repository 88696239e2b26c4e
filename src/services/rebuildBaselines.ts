import { ALL_READING_TYPES } from '../constants/sourceTypes';
import { addPendingDates } from '../database/pendingDateRepository';
import type { Snapshot } from '../types/snapshot';
import { finishUpdate } from './finishUpdate';
import type { ServiceContext } from './serviceContext';
import { beginUpdate, listRetainedDates } from './updateTime';

/** Recomputes every daily value from the stored readings. */
export async function rebuildBaselines(context: ServiceContext): Promise<Snapshot> {
  const time = await beginUpdate(context);
  await addPendingDates(context.database, ALL_READING_TYPES, listRetainedDates(time));
  return finishUpdate(context, time);
}
