import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runWithDevServer } from './support/devServer';

const TEST_DIRECTORY = path.join(__dirname, 'flows');

runWithDevServer(async (url) => {
  const testFiles = readdirSync(TEST_DIRECTORY).map((name) => path.join(TEST_DIRECTORY, name));
  const options = [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=2',
    ...process.argv.slice(2),
  ];
  const runner = spawn(process.execPath, [...options, ...testFiles], {
    stdio: 'inherit',
    env: { ...process.env, DEV_SERVER_URL: url },
  });
  const [exitCode] = (await once(runner, 'exit')) as [number | null];
  process.exitCode = exitCode ?? 1;
});
