// Each weight has its own entry point; the package's index would bundle all 18 font files.
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { colors } from './src/constants/theme';
import { DependenciesContext } from './src/hooks/useDependencies';
import { AppRoot } from './src/navigation/AppRoot';
import { RenderErrorScreen } from './src/screens/RenderError/RenderErrorScreen';
import { createAppServices } from './src/services/createAppServices';
import { localeChanged } from './src/store/actions';
import { createStore } from './src/store/createStore';
import { pastDateSelected } from './src/store/slices/viewSlice';
import type { AppDependencies } from './src/types/dependencies';

preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [context] = useState(() => ({
    ...dependencies,
    services: createAppServices(dependencies),
  }));
  const [store] = useState(() => createStore(context.services, dependencies.getLocale()));
  const [areFontsLoaded, fontError] = useFonts({
    Poppins_400Regular,
    Poppins_500Medium,
    Poppins_600SemiBold,
  });

  // Starts again from what a launch would show.
  function handleReset(): void {
    store.dispatch(pastDateSelected(null));
    store.dispatch(localeChanged(dependencies.getLocale()));
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <DependenciesContext value={context}>
          <Provider store={store}>
            <ErrorBoundary FallbackComponent={RenderErrorScreen} onReset={handleReset}>
              {(areFontsLoaded || fontError) && <AppRoot />}
            </ErrorBoundary>
          </Provider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
