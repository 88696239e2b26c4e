import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from 'playwright-core';

import { findChromium } from './findChromium';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const SIZE_PX = 1024;

const ASSETS = [
  // The App Store rejects an icon with an alpha channel.
  { name: 'icon', omitBackground: false },
  { name: 'splash', omitBackground: true },
];

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const { name, omitBackground } of ASSETS) {
    await page.goto(pathToFileURL(path.join(ASSET_DIRECTORY, `${name}.svg`)).href);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground });
    console.log(`Rendered assets/${name}.png`);
  }
  await browser.close();
}

void renderAssets();
