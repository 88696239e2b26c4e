import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

// The extensions' bundle identifiers and the App Group are derived from BUNDLE_IDENTIFIER.
const BUNDLE_IDENTIFIER = 'app.selfsame.ios';
// While this is empty, `npm run ios` asks for a signing team.
const APPLE_TEAM_ID = '';
const BUILD_NUMBER = '1';

const BACKGROUND_COLOR = '#0D0D0F';

// Excluding the module from autolinking also removes its entitlements and extensions.
const hasScreenTime = !packageJson.expo.autolinking.exclude.includes('screen-time');

/** Apple's reason codes for the calls that React Native, SQLite and the Expo modules make. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
  name: 'Selfsame',
  slug: 'selfsame',
  version: packageJson.version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: BUILD_NUMBER,
    deploymentTarget: '16.4',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  plugins: [
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Selfsame reads your sleep, heart, vitals and activity to show how they differ from your own usual. It all stays on this iPhone.',
        // App Store Connect requires this string of any binary that links HealthKit's write calls.
        NSHealthUpdateUsageDescription:
          'Selfsame only reads from Apple Health. It never adds or changes anything.',
      },
    ],
    ...(hasScreenTime ? ['./plugins/withScreenTime', './plugins/withExtensionTargets'] : []),
  ],
};

export default config;
