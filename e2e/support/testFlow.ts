import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import type { Browser } from 'playwright-core';

import type { ScenarioName } from '../../dev/scenarios';
import { AppPage, launchBrowser } from './AppPage';

let launching: Promise<Browser> | undefined;

after(async () => (await launching)?.close());

/** Declares a test that also fails on any console error, and on any request but for an asset. */
export function testFlow(
  name: string,
  scenario: ScenarioName,
  run: (app: AppPage) => Promise<void>,
): void {
  test(name, async () => {
    const serverUrl = process.env.DEV_SERVER_URL;
    assert(serverUrl, 'DEV_SERVER_URL is not set: run the tests with npm run test:e2e');
    const app = await AppPage.open(await (launching ??= launchBrowser()), serverUrl, scenario);
    try {
      await run(app);
      assert.deepEqual(app.violations, []);
    } finally {
      await app.close();
    }
  });
}
