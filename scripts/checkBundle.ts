import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCheck } from './runCheck';
import { PROJECT_ROOT, runExpo } from './runExpo';

const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|scripts)\/|\/__tests__\/|\/node_modules\/(react-native-web|node-sqlite3-wasm)\//;

const EXPECTED_SOURCES = [
  '/index.ts',
  '/App.tsx',
  '/modules/database-directory/index.ts',
  '/modules/screen-time/index.ts',
  '/src/sources/databaseFile.ts',
  '/src/sources/healthKitSource.ts',
  '/src/sources/ScreenTimeReport.tsx',
  '/src/sources/screenTimeSource.ts',
  '/node_modules/@kingstinct/react-native-healthkit/',
  '/node_modules/expo-sqlite/',
];

/** Exports the release bundle, and returns its source map's paths, which start at the project root. */
function listBundleSources(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'selfsame-export-'));
  const readJson = <Content>(filePath: string): Content =>
    JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));

  // The Hermes compiler has no build for Linux on Arm.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  runExpo(['export', '--platform', 'ios', ...options], PROJECT_ROOT);

  const { fileMetadata } = readJson<{ fileMetadata: { ios: { bundle: string } } }>('metadata.json');
  const { sources } = readJson<{ sources: string[] }>(`${fileMetadata.ios.bundle}.map`);
  rmSync(outputDirectory, { recursive: true });
  return sources;
}

const sources = listBundleSources();

runCheck(`none of the iOS bundle's ${sources.length} sources is development code`, () =>
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  ),
);
runCheck('the iOS bundle holds the app and its native adapters', () =>
  assert.deepEqual(
    EXPECTED_SOURCES.filter((prefix) => !sources.some((source) => source.startsWith(prefix))),
    [],
  ),
);

console.log(`\nThe bundle check ${process.exitCode ? 'failed' : 'passed'}.`);
