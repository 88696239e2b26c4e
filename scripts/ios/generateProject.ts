import { cpSync, mkdtempSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from '../runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'plugins', 'targets'];

/** Runs `expo prebuild` on a temporary copy of the project, and returns the copy's directory. */
export function generateProject({ hasScreenTime }: { hasScreenTime: boolean }): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'selfsame-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));

  const packageJson = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8'));
  const { autolinking } = packageJson.expo;
  autolinking.exclude = autolinking.exclude.filter((name: string) => name !== 'screen-time');
  if (!hasScreenTime) {
    autolinking.exclude.push('screen-time');
  }
  writeFileSync(path.join(directory, 'package.json'), JSON.stringify(packageJson));

  runExpo(['prebuild', '--platform', 'ios', '--clean', '--no-install'], directory);
  return directory;
}
