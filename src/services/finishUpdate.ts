import { analyzeDate } from '../analysis/analyzeDate';
import { buildHistory } from '../analysis/buildHistory';
import { saveCheckpoint } from '../database/checkpointRepository';
import { deleteDailyMetricsBefore } from '../database/dailyMetricRepository';
import { replaceDimensionStates } from '../database/dimensionStateRepository';
import { loadImportCursors } from '../database/importCursorRepository';
import { replaceInsights } from '../database/insightRepository';
import { deletePendingDatesBefore } from '../database/pendingDateRepository';
import { deleteReadingsBefore } from '../database/readingRepository';
import { runTransaction } from '../database/sql';
import type { Analysis } from '../types/analysis';
import type { Database } from '../types/dependencies';
import type { Snapshot } from '../types/snapshot';
import { createFormatter } from '../utils/createFormatter';
import { aggregatePendingDates } from './aggregatePendingDates';
import { loadAnalysisInput } from './loadAnalysisInput';
import type { ServiceContext } from './serviceContext';
import { getRetentionWallTime, type UpdateTime } from './updateTime';

/** Screen Time events and day notes cannot be imported again, so no date ever prunes them. */
function pruneHistory(database: Database, time: UpdateTime): Promise<void> {
  return runTransaction(database, async () => {
    await deleteReadingsBefore(database, getRetentionWallTime(time));
    await deleteDailyMetricsBefore(database, time.firstDate);
    await deletePendingDatesBefore(database, time.firstDate);
  });
}

function saveAnalysis(database: Database, analysis: Analysis, time: UpdateTime): Promise<void> {
  const periods = Object.values(analysis.periods);
  return runTransaction(database, async () => {
    await replaceDimensionStates(
      database,
      periods.flatMap(({ dimensions }) => dimensions),
    );
    await replaceInsights(
      database,
      periods.flatMap(({ insights }) => insights),
    );
    await saveCheckpoint(database, 'analysis', time);
  });
}

/** The last step of every use case that changes data: brings the stored results up to date. */
export async function finishUpdate(context: ServiceContext, time: UpdateTime): Promise<Snapshot> {
  const { database, settings } = context;
  await pruneHistory(database, time);
  await aggregatePendingDates(context, time);

  const cursors = await loadImportCursors(database);
  const input = await loadAnalysisInput(context, time, cursors);
  const formatter = createFormatter(context.getLocale(), settings.units);
  const analysis = analyzeDate(buildHistory(input), time.today, formatter);
  await saveAnalysis(database, analysis, time);
  return { settings, results: { input, analysis, cursors } };
}
