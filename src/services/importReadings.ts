import { max } from 'd3-array';

import { listAffectedDates, type WallInterval } from '../analysis/aggregation/inputWindows';
import { getWallEnd, getWallStart } from '../analysis/aggregation/wallTimes';
import { DAY_MS, MINUTE_MS } from '../constants/time';
import { saveImportCursor } from '../database/importCursorRepository';
import { addPendingDates } from '../database/pendingDateRepository';
import {
  deleteReadingsById,
  deleteUnconfirmedReadings,
  insertReadings,
} from '../database/readingRepository';
import { runTransaction } from '../database/sql';
import type { Database } from '../types/dependencies';
import { HealthSourceError } from '../types/healthSource';
import type { ImportCursor, Reading, ReadingType } from '../types/reading';
import type { Instant } from '../types/time';
import { createReadingMapper } from './createReadingMapper';
import type { ServiceContext } from './serviceContext';
import { getRetentionWallTime, type UpdateTime } from './updateTime';

export const IMPORT_PAGE_SIZE = 2000;

/** HealthKit discards deletion records after an unspecified time, so an older anchor re-reads. */
const MAXIMUM_ANCHOR_AGE_MS = 14 * DAY_MS;

type ReadingCursor = ImportCursor & { type: ReadingType };

function isAnchorUsable(
  cursor: ImportCursor,
  authorizedFrom: Instant | null,
  now: Instant,
): boolean {
  const mayMissDeletions = now - (cursor.anchorSavedAt ?? now) > MAXIMUM_ANCHOR_AGE_MS;
  const isAccessWidened = (authorizedFrom ?? -Infinity) < (cursor.authorizedFrom ?? -Infinity);
  return cursor.anchor !== null && !mayMissDeletions && !isAccessWidened;
}

function startFullRead(cursor: ReadingCursor, authorizedFrom: Instant | null): ReadingCursor {
  const generation = cursor.generation + 1;
  return {
    ...cursor,
    anchor: null,
    authorizedFrom,
    generation,
    needsReconciliation: cursor.hasReadings,
  };
}

function markAffectedDates(
  database: Database,
  type: ReadingType,
  intervals: readonly WallInterval[],
): Promise<void> {
  return addPendingDates(database, [type], listAffectedDates(type, intervals));
}

/** One transaction, so the anchor never advances past changes that were not stored. */
function commitPage(
  database: Database,
  cursor: ReadingCursor,
  readings: readonly Reading[],
  deletedIds: readonly string[],
): Promise<void> {
  return runTransaction(database, async () => {
    await insertReadings(database, readings, cursor.generation);
    const deleted = await deleteReadingsById(database, deletedIds);
    const added = readings.map((reading) => ({
      wallStart: getWallStart(reading),
      wallEnd: getWallEnd(reading),
    }));
    await markAffectedDates(database, cursor.type, added.concat(deleted));
    await saveImportCursor(database, cursor);
  });
}

async function finishRead(
  database: Database,
  cursor: ReadingCursor,
  since: Instant,
  { now, today }: UpdateTime,
): Promise<void> {
  const { type, generation, authorizedFrom } = cursor;
  const finished = { ...cursor, lastSync: now, lastSyncDate: today, needsReconciliation: false };
  // A full read without any sample may be revoked access, so it deletes nothing.
  if (!cursor.needsReconciliation || cursor.anchor === null) {
    return saveImportCursor(database, finished);
  }
  return runTransaction(database, async () => {
    const visibleFrom = Math.max(since, authorizedFrom ?? since);
    const deleted = await deleteUnconfirmedReadings(database, type, generation, visibleFrom);
    await markAffectedDates(database, type, deleted);
    await saveImportCursor(database, finished);
  });
}

async function readPages(
  context: ServiceContext,
  initialCursor: ReadingCursor,
  time: UpdateTime,
): Promise<void> {
  const { database, healthSource, clock, onProgress } = context;
  const { type } = initialCursor;
  const retentionWallTime = getRetentionWallTime(time);
  const since = retentionWallTime - clock.getUtcOffset(retentionWallTime) * MINUTE_MS;
  const mapReading = createReadingMapper(type, clock, time.now);
  let cursor = initialCursor;
  let { anchor } = cursor;
  let readingCount = 0;
  let fraction = 0;

  for (;;) {
    onProgress({ stage: 'import', type, progress: { status: 'running', readingCount, fraction } });
    const page = await healthSource.query(type, anchor, { since, limit: IMPORT_PAGE_SIZE });
    context.throwIfCanceled();
    // Deletions count toward limit, so a page without samples is not the last page. The last
    // page's anchor is not stored: under revoked access it could skip samples that were hidden.
    if (page.samples.length === 0 && page.deletedIds.length === 0) break;

    anchor = page.newAnchor;
    const hasReturnedSample = cursor.anchor !== null || page.samples.length > 0;
    if (hasReturnedSample)
      cursor = { ...cursor, anchor, anchorSavedAt: time.now, hasReadings: true };
    await commitPage(database, cursor, page.samples.map(mapReading), page.deletedIds);

    // Samples arrive in insertion order, which is close enough to date order for a progress bar.
    const latestStart = max(page.samples, ({ start }) => start) ?? since;
    fraction = Math.max(fraction, Math.min((latestStart - since) / (time.now - since), 1));
    readingCount += page.samples.length;
  }
  await finishRead(database, cursor, since, time);
  onProgress({ stage: 'import', type, progress: { status: 'done', readingCount, fraction: 1 } });
}

/** Stores one type's changes since `cursor`, and marks the dates that they affect. */
export async function importReadings(
  context: ServiceContext,
  cursor: ReadingCursor,
  time: UpdateTime,
): Promise<void> {
  const earliestDates = await context.healthSource.getEarliestAuthorizedDates([cursor.type]);
  const authorizedFrom = earliestDates[cursor.type] ?? null;
  if (isAnchorUsable(cursor, authorizedFrom, time.now)) {
    try {
      return await readPages(context, cursor, time);
    } catch (error) {
      if (!(error instanceof HealthSourceError && error.code === 'invalidAnchor')) throw error;
    }
  }
  return readPages(context, startFullRead(cursor, authorizedFrom), time);
}
