import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { colors } from '../constants/theme';
import { useAppSelector } from '../hooks/storeHooks';
import { AboutAnalysisScreen } from '../screens/AboutAnalysis/AboutAnalysisScreen';
import { AllCollectedDataScreen } from '../screens/AllCollectedData/AllCollectedDataScreen';
import { DimensionDetailScreen } from '../screens/DimensionDetail/DimensionDetailScreen';
import { FirstImportScreen } from '../screens/FirstImport/FirstImportScreen';
import { HealthPermissionScreen } from '../screens/HealthPermission/HealthPermissionScreen';
import { HealthTypesScreen } from '../screens/HealthTypes/HealthTypesScreen';
import { OverviewScreen } from '../screens/Overview/OverviewScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ScreenTimeConnectScreen } from '../screens/ScreenTimeConnect/ScreenTimeConnectScreen';
import { ScreenTimeReportScreen } from '../screens/ScreenTimeReport/ScreenTimeReportScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { selectSettings } from '../store/selectors';
import type { RootStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

// iOS 26 swipes back from anywhere by default, which would take a drag across a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { onboarded, enabledTypes } = useAppSelector(selectSettings);
  // A first import that was interrupted resumes without asking again.
  const onboardingRoute = enabledTypes.length > 0 ? 'FirstImport' : 'Welcome';

  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        initialRouteName={onboarded ? 'Overview' : onboardingRoute}
        screenOptions={SCREEN_OPTIONS}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Overview" component={OverviewScreen} />
            <Stack.Screen name="DimensionDetail" component={DimensionDetailScreen} />
            <Stack.Screen name="AllCollectedData" component={AllCollectedDataScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="HealthTypes" component={HealthTypesScreen} />
            <Stack.Screen name="AboutAnalysis" component={AboutAnalysisScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="ScreenTimeConnect" component={ScreenTimeConnectScreen} />
            <Stack.Screen name="ScreenTimeReport" component={ScreenTimeReportScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="HealthPermission" component={HealthPermissionScreen} />
            <Stack.Screen name="FirstImport" component={FirstImportScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
