import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

function runNodeScript(modulePath: string, args: string[], directory: string): string {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...args], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs Expo CLI offline in `directory`. A failure throws an error that holds its output. */
export function runExpo(args: string[], directory: string): void {
  runNodeScript('expo/bin/cli', args, directory);
}

/** Runs one of the autolinking commands that `pod install` runs, and parses its output. */
export function runAutolinking<Output>(args: string[], directory: string): Output {
  return JSON.parse(runNodeScript('expo/bin/autolinking', [...args, '--json'], directory));
}
