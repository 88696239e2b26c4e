import { ALL_READING_TYPES } from '../constants/sourceTypes';
import { type Checkpoint, loadCheckpoint, saveCheckpoint } from '../database/checkpointRepository';
import { listDatesAfter } from '../database/dailyMetricRepository';
import { clampLastSyncs, clearAnchors } from '../database/importCursorRepository';
import { addPendingDates } from '../database/pendingDateRepository';
import { runTransaction } from '../database/sql';
import type { Settings } from '../types/settings';
import type { LocalDate } from '../types/time';
import {
  getClockDate,
  getRangeEndingOn,
  getWallMidnight,
  listDates,
  shiftDate,
} from '../utils/localDate';
import type { ServiceContext } from './serviceContext';

/** One reading of the clock, which the whole update uses. */
export interface UpdateTime extends Checkpoint {
  /** The oldest date with daily values. */
  firstDate: LocalDate;
}

export function createUpdateTime(checkpoint: Checkpoint, { lookbackDays }: Settings): UpdateTime {
  return { ...checkpoint, firstDate: getRangeEndingOn(checkpoint.today, lookbackDays).from };
}

/** Readings are kept from the day before `firstDate`, on which its night begins. */
export function getRetentionWallTime({ firstDate }: UpdateTime): number {
  return getWallMidnight(shiftDate(firstDate, -1));
}

export function listRetainedDates({ firstDate, today }: UpdateTime): LocalDate[] {
  return listDates({ from: firstDate, to: today });
}

/**
 * Records the clock before anything is imported or pruned. If the clock has moved back since the
 * last update, readings were pruned or skipped that belong in the window again, and readings were
 * counted that are now in the future. So every type is read again and every date recomputed.
 */
export async function beginUpdate({
  database,
  clock,
  settings,
}: ServiceContext): Promise<UpdateTime> {
  const now = clock.getNow();
  const time = createUpdateTime({ now, today: getClockDate(clock, now) }, settings);
  const previous = await loadCheckpoint(database, 'update');

  await runTransaction(database, async () => {
    if (previous && (now < previous.now || time.today < previous.today)) {
      const laterDates = await listDatesAfter(database, time.today);
      await addPendingDates(database, ALL_READING_TYPES, [
        ...listRetainedDates(time),
        ...laterDates,
      ]);
      await clearAnchors(database);
      await clampLastSyncs(database, time);
    }
    await saveCheckpoint(database, 'update', time);
  });
  return time;
}
