import { saveDayNotes } from '../database/dayNoteRepository';
import type { DayNote } from '../types/metric';
import type { Snapshot } from '../types/snapshot';
import { finishUpdate } from './finishUpdate';
import type { ServiceContext } from './serviceContext';
import { beginUpdate } from './updateTime';

export async function updateDayNotes(
  context: ServiceContext,
  notes: readonly DayNote[],
): Promise<Snapshot> {
  await saveDayNotes(context.database, notes);
  return finishUpdate(context, await beginUpdate(context));
}
