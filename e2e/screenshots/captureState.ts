import path from 'node:path';

import type { Page } from 'playwright-core';

const PHONES = [
  { width: 375, height: 667, insets: { top: 20, bottom: 0 } },
  { width: 440, height: 956, insets: { top: 62, bottom: 34 } },
  { width: 393, height: 852, insets: { top: 59, bottom: 34 } },
] as const;
const MAXIMUM_FULL_HEIGHT = 4000;
/** Longer than the app's animations. */
const SETTLE_MS = 600;

async function saveScreenshot(page: Page, file: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: file,
    style: '[aria-label="Development panel"] { display: none }',
  });
}

/** Grows the viewport until nothing scrolls. */
async function saveFullScreenshot(page: Page, file: string): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  const overflow = await page.evaluate(() => {
    const root = document.querySelector('[aria-modal]') ?? document.body;
    const scrollViews = [...root.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAXIMUM_FULL_HEIGHT) });
  await saveScreenshot(page, file);
  await page.setViewportSize({ width, height });
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** A browser has no Dynamic Type, so this scales each text by its own maxFontSizeMultiplier. */
function enlargeText(page: Page): Promise<void> {
  return page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir], span, input')]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => fontFamily.includes('Poppins'));
    for (const { element, fontSize, lineHeight } of texts) {
      // react-native-web drops the prop, so it is read from the element's React fiber.
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber = entry?.[1] as Fiber | null;
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const scale = fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}

/** Saves the state at each phone size, at full length, and with the largest text. */
export async function captureState(
  page: Page,
  outputDirectory: string,
  name: string,
): Promise<void> {
  const getFile = (variant: string): string => path.join(outputDirectory, variant, `${name}.png`);
  const session = await page.context().newCDPSession(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(() =>
    document.querySelectorAll('div').forEach((element) => (element.scrollTop = 0)),
  );

  for (const { width, height, insets } of PHONES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await saveScreenshot(page, getFile(`${width}x${height}`));
  }
  await saveFullScreenshot(page, getFile('full-length'));
  await page.setViewportSize({ width: PHONES[0].width, height: PHONES[0].height });
  await page.waitForTimeout(SETTLE_MS);
  await enlargeText(page);
  await saveFullScreenshot(page, getFile('large-text'));
}
