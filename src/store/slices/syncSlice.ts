import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { Failure } from '../../types/failure';
import type { ReadingType } from '../../types/reading';
import type { ImportFailure, TypeProgress } from '../../types/snapshot';
import { progressReported } from '../actions';
import {
  completeOnboarding,
  deleteLocalData,
  rebuildBaselines,
  refreshData,
  resetDatabase,
} from '../thunks';

interface SyncState {
  /** Refreshes that are running or queued. */
  refreshCount: number;
  /** Why the last refresh stopped as a whole. */
  failure: Failure | null;
  /** The types that the last refresh could not read. */
  importFailures: ImportFailure[];
  progressByType: Partial<Record<ReadingType, TypeProgress>>;
  analysisFraction: number;
}

const initialState: SyncState = {
  refreshCount: 0,
  failure: null,
  importFailures: [],
  progressByType: {},
  analysisFraction: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(refreshData.pending, (state) => {
        if (state.refreshCount === 0) {
          state.progressByType = {};
          state.analysisFraction = 0;
        }
        state.refreshCount += 1;
      })
      .addCase(refreshData.fulfilled, (state, { payload }) => {
        state.refreshCount -= 1;
        state.failure = null;
        state.importFailures = payload.failures;
      })
      .addCase(refreshData.rejected, (state, { payload }) => {
        state.refreshCount -= 1;
        state.failure = payload ?? null;
      })
      .addCase(completeOnboarding.rejected, (state, { payload }) => {
        state.failure = payload ?? null;
      })
      .addCase(rebuildBaselines.pending, (state) => {
        state.analysisFraction = 0;
      })
      .addCase(progressReported, (state, { payload }) => {
        if (payload.stage === 'import') state.progressByType[payload.type] = payload.progress;
        else state.analysisFraction = payload.fraction;
      })
      .addMatcher(
        isAnyOf(deleteLocalData.fulfilled, resetDatabase.fulfilled),
        ({ refreshCount }) => ({
          ...initialState,
          refreshCount,
        }),
      );
  },
});
