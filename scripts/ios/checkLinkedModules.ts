import assert from 'node:assert/strict';

import { runCheck } from '../runCheck';
import { runAutolinking } from '../runExpo';

/** Add a module here only after confirming that it has no updates, analytics or crash reporting. */
const ALLOWED_MODULES = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@kingstinct/react-native-healthkit',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-healthkit/core',
  '@react-native-vector-icons/material-design-icons',
  'database-directory',
  'expo',
  'expo-asset',
  'expo-constants',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linear-gradient',
  'expo-localization',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-system-ui',
  'react-native-gesture-handler',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'screen-time',
];

function listLinkedModules(projectDirectory: string): string[] {
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    ['resolve', '--platform', 'apple'],
    projectDirectory,
  );
  const { dependencies } = runAutolinking<{ dependencies: Record<string, unknown> }>(
    ['react-native-config', '--platform', 'ios'],
    projectDirectory,
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

export function checkLinkedModules(projectDirectory: string, hasScreenTime: boolean): void {
  const linkedModules = listLinkedModules(projectDirectory);

  runCheck('no update, analytics or crash-reporting module is linked', () => {
    const unknownModules = linkedModules.filter((name) => !ALLOWED_MODULES.includes(name));
    assert.deepEqual(unknownModules, [], `Not in ALLOWED_MODULES: ${unknownModules.join(', ')}`);
  });
  runCheck('the HealthKit binding and the database directory module are linked', () => {
    assert.ok(linkedModules.includes('@kingstinct/react-native-healthkit'));
    assert.ok(linkedModules.includes('database-directory'));
  });
  runCheck(`the Screen Time module is ${hasScreenTime ? 'linked' : 'not linked'}`, () =>
    assert.equal(linkedModules.includes('screen-time'), hasScreenTime),
  );
}
