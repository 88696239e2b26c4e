import { type AsyncThunk, createAsyncThunk } from '@reduxjs/toolkit';

import { getStorageErrorCode } from '../database/storageErrors';
import type { AppServices } from '../services/createAppServices';
import { CanceledError } from '../services/serviceContext';
import type { Failure } from '../types/failure';
import { HealthSourceError } from '../types/healthSource';
import type { DayNote } from '../types/metric';
import type { SourceType } from '../types/reading';
import { ScreenTimeSourceError } from '../types/screenTime';
import type { ProgressListener } from '../types/snapshot';
import { progressReported } from './actions';

interface ThunkConfig {
  extra: AppServices;
  /** Absent from the rejection of a canceled job, which is not a failure. */
  rejectValue: Failure;
}

export type ServiceThunk<Result, Argument> = AsyncThunk<Result, Argument, ThunkConfig>;

export function toFailure(error: unknown): Failure {
  if (error instanceof HealthSourceError) return { kind: 'health', code: error.code };
  if (error instanceof ScreenTimeSourceError) return { kind: 'screenTime', code: error.code };
  return { kind: 'storage', code: getStorageErrorCode(error) };
}

function createServiceThunk<Result, Argument = void>(
  name: string,
  run: (services: AppServices, argument: Argument, onProgress: ProgressListener) => Promise<Result>,
): ServiceThunk<Result, Argument> {
  return createAsyncThunk<Result, Argument, ThunkConfig>(
    `data/${name}`,
    async (argument, { extra, dispatch, rejectWithValue }) => {
      try {
        return await run(extra, argument, (event) => dispatch(progressReported(event)));
      } catch (error) {
        if (error instanceof CanceledError) throw error;
        return rejectWithValue(toFailure(error));
      }
    },
  );
}

export const openData = createServiceThunk('open', (services) => services.open());

export const refreshData = createServiceThunk('refresh', (services, _: void, onProgress) =>
  services.refresh(onProgress),
);

export const rebuildBaselines = createServiceThunk('rebuild', (services, _: void, onProgress) =>
  services.rebuildBaselines(onProgress),
);

export const chooseHealthTypes = createServiceThunk(
  'chooseHealthTypes',
  async (services, types: SourceType[]) => {
    const { wasSheetShown } = await services.authorizeHealth(types);
    return { ...(await services.setEnabledTypes(types)), wasSheetShown };
  },
);

export const completeOnboarding = createServiceThunk('completeOnboarding', (services) =>
  services.completeOnboarding(),
);

export const updateDayNotes = createServiceThunk('updateDayNotes', (services, notes: DayNote[]) =>
  services.updateDayNotes(notes),
);

export const connectScreenTime = createServiceThunk('connectScreenTime', (services) =>
  services.connectScreenTime(),
);

export const disconnectScreenTime = createServiceThunk('disconnectScreenTime', (services) =>
  services.disconnectScreenTime(),
);

export const resetDatabase = createServiceThunk('resetDatabase', (services) =>
  services.resetDatabase(),
);

export const deleteLocalData = createServiceThunk('deleteLocalData', (services) =>
  services.deleteLocalData(),
);
