// Saves a picture of every screen and state: `npm run screenshots -- FOLDER [WIDTH] [TEXT_SCALE]`.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import exportWeb from '../test/support/browser/exportWeb.js';
import { scaleText } from '../test/support/browser/largeText.js';
import { ownerOn } from '../test/support/browser/owner.js';
import { launchOptions, PHONE } from '../test/support/browser/phone.js';
import { startSite } from '../test/support/browser/site.js';
import { TOURS } from '../test/support/browser/tour.js';

const HEIGHTS = { 320: 568, 1024: 768 };
const SETTLE_MS = 400;

const [folder = '.cache/screenshots', width = PHONE.viewport.width, textScale] =
  process.argv.slice(2);
const viewport = { width: Number(width), height: HEIGHTS[width] ?? PHONE.viewport.height };

await exportWeb();
const site = await startSite();
const browser = await chromium.launch(launchOptions());

async function photograph([name, tour]) {
  const page = await browser.newPage({ ...PHONE, viewport, deviceScaleFactor: 2 });
  if (textScale) await scaleText(page, Number(textScale));
  const owner = ownerOn(page, site);
  await owner.go('/');
  async function stop(screen) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(folder, `${screen}.png`) });
  }
  await tour(owner, stop, { site, email: `${name.toLowerCase()}@example.com` });
}

const outcomes = await Promise.allSettled(Object.entries(TOURS).map(photograph));
await browser.close();
await site.close();

for (const { reason } of outcomes.filter(({ status }) => status === 'rejected')) {
  console.error(reason);
  process.exitCode = 1;
}
console.log(`Pictures are in ${folder}`);
