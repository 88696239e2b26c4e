import { listReadingTypes } from '../constants/sourceTypes';
import { createImportCursor, loadImportCursors } from '../database/importCursorRepository';
import { truncateLog } from '../database/sql';
import { HealthSourceError } from '../types/healthSource';
import type { UnitPreferences } from '../types/locale';
import type { ReadingType } from '../types/reading';
import { ScreenTimeSourceError } from '../types/screenTime';
import type { ImportFailure, Snapshot } from '../types/snapshot';
import { removeDisabledTypes } from './enabledTypes';
import { finishUpdate } from './finishUpdate';
import { importReadings } from './importReadings';
import { importScreenTime } from './screenTime';
import type { ServiceContext } from './serviceContext';
import { updateSettings } from './settings';
import { beginUpdate, type UpdateTime } from './updateTime';

export interface RefreshResult extends Snapshot {
  failures: ImportFailure[];
}

/** A source's failure stops only its own type. A storage failure stops the refresh. */
async function importHealthTypes(
  context: ServiceContext,
  types: readonly ReadingType[],
  time: UpdateTime,
): Promise<ImportFailure[]> {
  const cursors = await loadImportCursors(context.database);
  const failures: ImportFailure[] = [];
  for (const type of types) {
    const cursor = cursors.find((entry) => entry.type === type) ?? createImportCursor(type);
    try {
      await importReadings(context, { ...cursor, type }, time);
    } catch (error) {
      if (!(error instanceof HealthSourceError)) throw error;
      failures.push({ type, code: error.code });
      const progress = { status: 'failed', readingCount: 0, fraction: 1 } as const;
      context.onProgress({ stage: 'import', type, progress });
    }
  }
  return failures;
}

/** Units only affect display, so the stored ones stand in when Health does not answer. */
async function readUnits(
  { healthSource, settings }: ServiceContext,
  types: readonly ReadingType[],
): Promise<UnitPreferences> {
  return { ...settings.units, ...(await healthSource.getPreferredUnits(types).catch(() => ({}))) };
}

export async function refreshData(initialContext: ServiceContext): Promise<RefreshResult> {
  const { settings } = initialContext;
  // Before onboarding, and so after Delete all local data, nothing may be written.
  if (!settings.onboarded && settings.enabledTypes.length === 0) {
    return { settings, results: null, failures: [] };
  }

  const types = listReadingTypes(settings.enabledTypes);
  const time = await beginUpdate(initialContext);
  const removedTypes = await removeDisabledTypes(initialContext, time);
  const failures = await importHealthTypes(initialContext, types, time);
  const units = await readUnits(initialContext, types);

  let { screenTimeRevoked } = settings;
  try {
    screenTimeRevoked = (await importScreenTime(initialContext, time)).isRevoked;
  } catch (error) {
    if (!(error instanceof ScreenTimeSourceError)) throw error;
    failures.push({ type: 'screenTime', code: 'unknown' });
  }

  const context = await updateSettings(initialContext, { units, screenTimeRevoked });
  const snapshot = await finishUpdate(context, time);
  if (removedTypes.length > 0) await truncateLog(context.database);
  return { ...snapshot, failures };
}
