import { loadCheckpoint } from '../database/checkpointRepository';
import { loadDimensionStates } from '../database/dimensionStateRepository';
import { loadImportCursors } from '../database/importCursorRepository';
import { loadInsights } from '../database/insightRepository';
import type { Period, PeriodResult } from '../types/analysis';
import type { Snapshot } from '../types/snapshot';
import { loadAnalysisInput } from './loadAnalysisInput';
import type { ServiceContext } from './serviceContext';
import { createUpdateTime } from './updateTime';

/** The results of the last update, as they were then. It neither imports nor computes scores. */
export async function loadSnapshot(context: ServiceContext): Promise<Snapshot> {
  const { database, settings } = context;
  const checkpoint = await loadCheckpoint(database, 'analysis');
  if (!checkpoint) return { settings, results: null };

  const cursors = await loadImportCursors(database);
  const input = await loadAnalysisInput(context, createUpdateTime(checkpoint, settings), cursors);
  const states = await loadDimensionStates(database);
  const insights = await loadInsights(database);
  const getResult = (period: Period): PeriodResult => ({
    dimensions: states.filter((state) => state.period === period),
    insights: insights.filter((insight) => insight.period === period),
  });
  const periods = { today: getResult('today'), '7d': getResult('7d'), '30d': getResult('30d') };
  return { settings, results: { input, cursors, analysis: { date: checkpoint.today, periods } } };
}
