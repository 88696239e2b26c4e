import {
  combineReducers,
  configureStore,
  createReducer,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { AppServices } from '../services/createAppServices';
import type { Locale } from '../types/locale';
import { localeChanged } from './actions';
import { dataSlice } from './slices/dataSlice';
import { syncSlice } from './slices/syncSlice';
import { viewSlice } from './slices/viewSlice';

export interface RootState {
  data: ReturnType<typeof dataSlice.reducer>;
  sync: ReturnType<typeof syncSlice.reducer>;
  view: ReturnType<typeof viewSlice.reducer>;
  locale: Locale;
}

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createStore(services: AppServices, initialLocale: Locale): AppStore {
  return configureStore({
    reducer: combineReducers({
      data: dataSlice.reducer,
      sync: syncSlice.reducer,
      view: viewSlice.reducer,
      locale: createReducer(initialLocale, (builder) => {
        builder.addCase(localeChanged, (locale, { payload }) =>
          shallowEqual(locale, payload) ? locale : payload,
        );
      }),
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks would walk thousands of daily values on each progress event.
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The default would show health values to a connected debugger.
    devTools: false,
  });
}
