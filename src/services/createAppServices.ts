import pLimit from 'p-limit';

import { listReadingTypes } from '../constants/sourceTypes';
import { countReadings, listReadings } from '../database/readingListQueries';
import type { ServiceDependencies } from '../types/dependencies';
import type { DayNote } from '../types/metric';
import type { ListedReading, ReadingFilter, SourceType } from '../types/reading';
import type { ProgressListener, Snapshot } from '../types/snapshot';
import { createDatabaseConnection } from './createDatabaseConnection';
import { setEnabledTypes } from './enabledTypes';
import { loadSnapshot } from './loadSnapshot';
import { rebuildBaselines } from './rebuildBaselines';
import { refreshData, type RefreshResult } from './refreshData';
import { clearScreenTimeSource, connectScreenTime, disconnectScreenTime } from './screenTime';
import { CanceledError, type ServiceContext } from './serviceContext';
import { deleteSettings, loadSettings, updateSettings } from './settings';
import { updateDayNotes } from './updateDayNotes';

export interface AppServices {
  open(): Promise<Snapshot>;
  authorizeHealth(types: readonly SourceType[]): Promise<{ wasSheetShown: boolean }>;
  setEnabledTypes(types: SourceType[]): Promise<Snapshot>;
  completeOnboarding(): Promise<Snapshot>;
  refresh(onProgress?: ProgressListener): Promise<RefreshResult>;
  rebuildBaselines(onProgress?: ProgressListener): Promise<Snapshot>;
  updateDayNotes(notes: readonly DayNote[]): Promise<Snapshot>;
  connectScreenTime(): Promise<Snapshot>;
  disconnectScreenTime(): Promise<Snapshot>;
  /** Replaces a corrupt database with an empty one, and keeps the settings. */
  resetDatabase(): Promise<Snapshot>;
  deleteLocalData(): Promise<Snapshot>;
  listReadings(
    filter: ReadingFilter,
    after: ListedReading | null,
    limit: number,
  ): Promise<ListedReading[]>;
  countReadings(filter: ReadingFilter): Promise<number>;
}

/** Every use case that writes runs as a job of one queue, so transactions never overlap. */
export function createAppServices(dependencies: ServiceDependencies): AppServices {
  const { healthSource, screenTimeSource, settingsStorage } = dependencies;
  const { getDatabase, removeDatabase } = createDatabaseConnection(dependencies.databaseFile);
  const enqueue = pLimit(1);
  let deletionCount = 0;

  function runJob<Result>(
    job: (context: ServiceContext) => Promise<Result>,
    onProgress: ProgressListener = () => undefined,
  ): Promise<Result> {
    const deletionCountAtRequest = deletionCount;
    function throwIfCanceled(): void {
      if (deletionCount !== deletionCountAtRequest) throw new CanceledError();
    }
    return enqueue(async () => {
      throwIfCanceled();
      const database = await getDatabase();
      const settings = await loadSettings(settingsStorage);
      return job({ ...dependencies, database, settings, onProgress, throwIfCanceled });
    });
  }

  async function deleteLocalData(): Promise<Snapshot> {
    deletionCount += 1;
    await enqueue(async () => {
      await clearScreenTimeSource(screenTimeSource);
      await removeDatabase();
      // Last, so that an interrupted deletion cannot show Welcome while data remains.
      await deleteSettings(settingsStorage);
    });
    return runJob(loadSnapshot);
  }

  async function resetDatabase(): Promise<Snapshot> {
    await enqueue(removeDatabase);
    return runJob(loadSnapshot);
  }

  return {
    open: () => runJob(loadSnapshot),
    authorizeHealth: (types) => healthSource.authorize(listReadingTypes(types)),
    setEnabledTypes: (types) => runJob((context) => setEnabledTypes(context, types)),
    completeOnboarding: () =>
      runJob(async (context) => loadSnapshot(await updateSettings(context, { onboarded: true }))),
    refresh: (onProgress) => runJob(refreshData, onProgress),
    rebuildBaselines: (onProgress) => runJob(rebuildBaselines, onProgress),
    updateDayNotes: (notes) => runJob((context) => updateDayNotes(context, notes)),
    connectScreenTime: () => runJob(connectScreenTime),
    disconnectScreenTime: () => runJob(disconnectScreenTime),
    resetDatabase,
    deleteLocalData,
    listReadings: async (filter, after, limit) =>
      listReadings(await getDatabase(), filter, after, limit),
    countReadings: async (filter) => countReadings(await getDatabase(), filter),
  };
}
