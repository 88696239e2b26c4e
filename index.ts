import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Linking } from 'react-native';

import { App } from './App';
import { databaseFile } from './src/sources/databaseFile';
import { healthKitSource } from './src/sources/healthKitSource';
import { ScreenTimeReport } from './src/sources/ScreenTimeReport';
import { screenTimeSource } from './src/sources/screenTimeSource';
import { systemClock } from './src/sources/systemClock';
import { SystemDatePicker } from './src/sources/SystemDatePicker';
import { getSystemLocale } from './src/sources/systemLocale';
import type { AppDependencies } from './src/types/dependencies';

const dependencies: AppDependencies = {
  healthSource: healthKitSource,
  screenTimeSource,
  databaseFile,
  settingsStorage: AsyncStorage,
  clock: systemClock,
  getLocale: getSystemLocale,
  appVersion: Constants.expoConfig?.version ?? '',
  DatePicker: SystemDatePicker,
  ScreenTimeReport,
  openSystemSettings: () => Linking.openSettings(),
};

registerRootComponent(() => createElement(App, { dependencies }));
