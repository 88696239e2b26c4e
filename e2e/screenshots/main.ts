// Usage: npm run screenshots [-- <pattern of state names>]
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';

import { AppPage, launchBrowser } from '../support/AppPage';
import { runWithDevServer } from '../support/devServer';
import { reachState, SCREEN_STATES, type ScreenState } from '../support/screenStates';
import { captureState } from './captureState';

const OUTPUT_DIRECTORY = 'screenshots';
const README_DIRECTORY = 'docs/screenshots';
const README_STATES = ['overview-week', 'detail-heart', 'evidence-today', 'history'];
const CONCURRENCY = 3;

async function saveState(
  browser: Browser,
  url: string,
  name: string,
  state: ScreenState,
): Promise<void> {
  const app = await AppPage.open(browser, url, state[0]);
  try {
    await reachState(app, state);
    await captureState(app.page, OUTPUT_DIRECTORY, name);
    if (README_STATES.includes(name)) {
      copyFileSync(
        path.join(OUTPUT_DIRECTORY, '393x852', `${name}.png`),
        path.join(README_DIRECTORY, `${name}.png`),
      );
    }
    console.log(name);
  } catch (error) {
    console.error(`State "${name}" was not captured: ${String(error)}`, ...app.violations);
    process.exitCode = 1;
  }
  await app.close();
}

runWithDevServer(async (url) => {
  const namePattern = new RegExp(process.argv[2] ?? '');
  const states = Object.entries<ScreenState>(SCREEN_STATES).filter(([name]) =>
    namePattern.test(name),
  );
  const browser = await launchBrowser();
  const enqueue = pLimit(CONCURRENCY);
  mkdirSync(README_DIRECTORY, { recursive: true });
  await Promise.all(states.map(([name, state]) => enqueue(saveState, browser, url, name, state)));
  await browser.close();
});
