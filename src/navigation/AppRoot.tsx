import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAutomaticRefresh } from '../hooks/useAutomaticRefresh';
import { OpenFailureScreen } from '../screens/OpenFailure/OpenFailureScreen';
import { openData } from '../store/thunks';
import { RootNavigator } from './RootNavigator';

/** Opens the stored data behind the splash screen, then shows the navigator or the failure. */
export function AppRoot(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.data.isOpen);
  const openFailure = useAppSelector((state) => state.data.openFailure);
  useAutomaticRefresh();

  useEffect(() => {
    dispatch(openData()).then(() => hideSplashScreen());
  }, [dispatch]);

  if (isOpen) return <RootNavigator />;
  return openFailure && <OpenFailureScreen failure={openFailure} />;
}
