import { createSelector } from '@reduxjs/toolkit';
import { mean } from 'd3-array';

import { analyzeDate } from '../analysis/analyzeDate';
import { buildHistory, type History } from '../analysis/buildHistory';
import { listReadingTypes } from '../constants/sourceTypes';
import type { Analysis, Period, PeriodResult } from '../types/analysis';
import type { Failure } from '../types/failure';
import type { DayNote } from '../types/metric';
import type { ImportCursor } from '../types/reading';
import type { Settings } from '../types/settings';
import type { Results } from '../types/snapshot';
import type { LocalDate } from '../types/time';
import { createFormatter } from '../utils/createFormatter';
import type { TextContext } from '../utils/metricText';
import type { RootState } from './createStore';

/** The results for the date and period that the user has chosen. */
export interface ResultView extends TextContext {
  history: History;
  date: LocalDate;
  period: Period;
  result: PeriodResult;
  /** The stored analysis of today, whichever date is chosen. */
  todayAnalysis: Analysis;
  notes: DayNote[];
  cursors: ImportCursor[];
  settings: Settings;
}

/** Importing takes about this fraction of a first refresh, and aggregating the rest. */
const IMPORT_FRACTION = 0.75;

export const selectSettings = (state: RootState): Settings => state.data.settings;
export const selectResults = (state: RootState): Results | null => state.data.results;
export const selectIsRefreshing = (state: RootState): boolean => state.sync.refreshCount > 0;

export const selectHasReadings = (state: RootState): boolean =>
  state.data.results?.cursors.some(({ hasReadings }) => hasReadings) ?? false;

export function selectRefreshFraction({ data, sync }: RootState): number {
  const types = listReadingTypes(data.settings.enabledTypes);
  const importFraction = mean(types, (type) => sync.progressByType[type]?.fraction ?? 0) ?? 0;
  return IMPORT_FRACTION * importFraction + (1 - IMPORT_FRACTION) * sync.analysisFraction;
}

export const selectFormatter = createSelector(
  [(state: RootState) => state.locale, (state: RootState) => state.data.settings.units],
  createFormatter,
);

const selectHistory = createSelector(
  [selectResults],
  (results) => results && buildHistory(results.input),
);

/** Today's analysis is the stored one. A past date is scored from the daily values in memory. */
const selectAnalysis = createSelector(
  [selectResults, selectHistory, selectFormatter, (state: RootState) => state.view.pastDate],
  (results, history, formatter, pastDate) => {
    if (!results || !history) return null;
    const isStored = pastDate !== null && pastDate >= history.firstDate && pastDate < history.today;
    return isStored ? analyzeDate(history, pastDate, formatter) : results.analysis;
  },
);

export const selectResultView = createSelector(
  [
    selectResults,
    selectHistory,
    selectAnalysis,
    selectFormatter,
    selectSettings,
    (state: RootState) => state.view.period,
  ],
  (results, history, analysis, formatter, settings, period): ResultView | null =>
    results &&
    history &&
    analysis && {
      history,
      today: history.today,
      date: analysis.date,
      period,
      result: analysis.periods[period],
      todayAnalysis: results.analysis,
      notes: results.input.notes,
      cursors: results.cursors,
      settings,
      formatter,
    },
);

/** Why the last refresh was incomplete: its own failure, else that of the first type that failed. */
export const selectRefreshFailure = createSelector(
  [(state: RootState) => state.sync.failure, (state: RootState) => state.sync.importFailures],
  (failure, [first]): Failure | null => {
    if (failure || !first) return failure;
    return first.type === 'screenTime'
      ? { kind: 'screenTime', code: 'unknown' }
      : { kind: 'health', code: first.code };
  },
);
