import { useCallback } from 'react';

import { localeChanged } from '../store/actions';
import { refreshData } from '../store/thunks';
import { useAppStore } from './storeHooks';
import { useDependencies } from './useDependencies';

/** One running and one queued: the queued refresh sees whatever a third would. */
const MAXIMUM_REFRESH_COUNT = 2;

export function useRefresh(): () => Promise<void> {
  const store = useAppStore();
  const { getLocale } = useDependencies();

  return useCallback(async () => {
    const { data, sync } = store.getState();
    if (!data.isOpen || sync.refreshCount >= MAXIMUM_REFRESH_COUNT) return;
    store.dispatch(localeChanged(getLocale()));
    await store.dispatch(refreshData());
  }, [store, getLocale]);
}
