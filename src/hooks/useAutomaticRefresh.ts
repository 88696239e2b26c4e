import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../constants/time';
import { selectIsRefreshing, selectResults } from '../store/selectors';
import type { AnalysisInput } from '../types/analysis';
import type { Clock } from '../types/time';
import { getClockDate } from '../utils/localDate';
import { useAppSelector, useAppStore } from './storeHooks';
import { useDependencies } from './useDependencies';
import { useRefresh } from './useRefresh';

/** Whether time alone has changed the results: the date has, or a night has become final. */
function isOutdated(input: AnalysisInput, clock: Clock): boolean {
  const now = clock.getNow();
  return (
    getClockDate(clock, now) !== input.today ||
    input.aggregates.some(
      ({ settledAt }) => settledAt !== null && settledAt > input.now && settledAt <= now,
    )
  );
}

/** Refreshes on open, on return to the foreground, and when the results age while on screen. */
export function useAutomaticRefresh(): void {
  const store = useAppStore();
  const { clock } = useDependencies();
  const refresh = useRefresh();
  const isOpen = useAppSelector((state) => state.data.isOpen);

  useEffect(() => {
    if (!isOpen) return;
    refresh();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refresh();
    });
    const timer = setInterval(() => {
      const state = store.getState();
      const results = selectResults(state);
      if (results && !selectIsRefreshing(state) && isOutdated(results.input, clock)) refresh();
    }, MINUTE_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [isOpen, refresh, store, clock]);
}
