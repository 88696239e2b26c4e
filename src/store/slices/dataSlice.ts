import { createSlice, freeze, isFulfilled } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../../services/settings';
import type { Failure } from '../../types/failure';
import type { Snapshot } from '../../types/snapshot';
import * as thunks from '../thunks';

interface DataState extends Snapshot {
  isOpen: boolean;
  openFailure: Failure | null;
}

const initialState: DataState = {
  isOpen: false,
  openFailure: null,
  settings: DEFAULT_SETTINGS,
  results: null,
};

const isSnapshotAction = isFulfilled(
  thunks.openData,
  thunks.refreshData,
  thunks.rebuildBaselines,
  thunks.chooseHealthTypes,
  thunks.completeOnboarding,
  thunks.updateDayNotes,
  thunks.connectScreenTime,
  thunks.disconnectScreenTime,
  thunks.resetDatabase,
  thunks.deleteLocalData,
);

/** The latest snapshot. A failed use case leaves it in place, so stored results stay on screen. */
export const dataSlice = createSlice({
  name: 'data',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(thunks.openData.rejected, (state, { payload }) => {
        state.openFailure = payload ?? null;
      })
      .addMatcher(isSnapshotAction, (_, { payload: { settings, results } }) => ({
        isOpen: true,
        openFailure: null,
        settings,
        // Immer leaves a frozen object alone, instead of walking thousands of daily values.
        results: freeze(results),
      }));
  },
});
