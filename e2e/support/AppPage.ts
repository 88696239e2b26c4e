import { type Browser, chromium, type Locator, type Page } from 'playwright-core';

import type { ScenarioName } from '../../dev/scenarios';
import { findChromium } from '../../scripts/findChromium';

/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 30_000;
const MAXIMUM_SCROLL_STEPS = 200;

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

/** Playwright collapses a no-break space to a space for strings, but not for patterns. */
function toPattern(text: string | RegExp): string | RegExp {
  return typeof text === 'string'
    ? text
    : new RegExp(text.source.replaceAll(' ', '\\s'), text.flags);
}

/** The dev entry point in one browser tab, driven by role and text as a user would. */
export class AppPage {
  /** Console errors, uncaught exceptions, and requests for anything but the dev server's assets. */
  readonly violations: string[] = [];

  private constructor(readonly page: Page) {}

  static async open(browser: Browser, serverUrl: string, scenario: ScenarioName): Promise<AppPage> {
    const context = await browser.newContext({
      viewport: { width: 393, height: 852 },
      deviceScaleFactor: 2,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const app = new AppPage(await context.newPage());
    const recordRequest = (url: string, method = 'GET'): void => {
      const isOwnAsset = new URL(url).host === new URL(serverUrl).host && method === 'GET';
      if (!isOwnAsset) app.violations.push(`Request: ${method} ${url}`);
    };
    context.on('request', (request) => recordRequest(request.url(), request.method()));
    app.page.on('websocket', (socket) => recordRequest(socket.url()));
    app.page.on('pageerror', (error) => app.violations.push(`Exception: ${error.message}`));
    app.page.on('console', (message) => {
      if (message.type() === 'error') app.violations.push(`Console error: ${message.text()}`);
    });

    await app.page.goto(`${serverUrl}/?scenario=${scenario}`, { timeout: LOAD_TIMEOUT_MS });
    await app.getButton('Development panel').waitFor({ timeout: LOAD_TIMEOUT_MS });
    return app;
  }

  /** The last match is the one in the topmost sheet. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name: toPattern(name), exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(toPattern(text), { exact: true }).filter({ visible: true });
  }

  /** Presses each button in turn. */
  async press(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getButton(name).click();
  }

  selectPeriod(name: string): Promise<void> {
    return this.press(name);
  }

  toggleSwitch(name: string): Promise<void> {
    return this.page.getByRole('switch', { name, exact: true }).click();
  }

  /** Rejects unless `text` becomes visible. */
  expectText(text: string | RegExp): Promise<void> {
    return this.getText(text).first().waitFor();
  }

  /** Rejects unless `text` is or becomes absent. */
  expectNoText(text: string | RegExp): Promise<void> {
    return this.getText(text).first().waitFor({ state: 'detached' });
  }

  async showWelcomePanel(pageNumber: number): Promise<void> {
    for (let current = 2; current <= pageNumber; current++) {
      await this.press('Next');
      await this.page.getByRole('img', { name: `Page ${current} of 3` }).waitFor();
    }
  }

  async connectHealth(): Promise<void> {
    await this.showWelcomePanel(3);
    await this.press('Connect Health', 'Continue');
  }

  /** Runs an action of the development panel, then refreshes Overview. */
  async changeSource(actionTitle: string): Promise<void> {
    await this.press('Development panel', actionTitle, /^Updated/);
  }

  /** Drags from the right end of the first chart to `share` of its width, and holds there. */
  async dragChart(share: number): Promise<void> {
    const box = await this.page.getByRole('slider').first().locator('svg').boundingBox();
    if (!box) throw new Error('The first chart has no bounding box');
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width - 4, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width * share, y, { steps: 12 });
  }

  /** Scrolls the list down in steps. Rejects unless `target` becomes visible. */
  async scrollListUntilVisible(target: Locator): Promise<void> {
    await this.page.getByRole('listitem').first().hover();
    for (let index = 0; index < MAXIMUM_SCROLL_STEPS && !(await target.isVisible()); index++) {
      await this.page.mouse.wheel(0, 600);
      await this.page.waitForTimeout(100);
    }
    await target.waitFor();
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
