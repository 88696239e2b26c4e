import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Period } from '../../types/analysis';
import type { ReadingFilter } from '../../types/reading';
import type { LocalDate } from '../../types/time';
import { deleteLocalData } from '../thunks';

interface ViewState {
  period: Period;
  /** Null follows today, across midnight too. */
  pastDate: LocalDate | null;
  readingFilter: ReadingFilter;
}

export const EMPTY_READING_FILTER: ReadingFilter = { type: null, from: null, to: null };

const initialState: ViewState = {
  period: 'today',
  pastDate: null,
  readingFilter: EMPTY_READING_FILTER,
};

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    periodSelected(state, { payload }: PayloadAction<Period>) {
      state.period = payload;
    },
    pastDateSelected(state, { payload }: PayloadAction<LocalDate | null>) {
      state.pastDate = payload;
    },
    readingFilterChanged(state, { payload }: PayloadAction<Partial<ReadingFilter>>) {
      Object.assign(state.readingFilter, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deleteLocalData.fulfilled, () => initialState);
  },
});

export const { periodSelected, pastDateSelected, readingFilterChanged } = viewSlice.actions;
