// Writes the README's screenshot strip. The photos are drawn scenes, and the real server ranks them.
import { chromium, type Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

import { startServer } from '../test/backend/serverProcess.mjs';
import { App } from '../test/e2e/frame/app';
import { launchOptions, PHONE } from '../test/e2e/frame/browser';
import { exportApp } from '../test/e2e/frame/exportApp';
import { startSite } from '../test/e2e/frame/site';
import { scene, type SceneName } from '../test/scenes';

const OUTPUT_PATH = path.join(import.meta.dirname, '../docs/screenshots.png');
/** Five screens then span about twice the width of a README column, which suits high-density displays. */
const VIEWPORT = { width: 390, height: 800 };
/** Stands in for the top safe-area inset, which the preview lacks. */
const TOP_INSET = 16;
const BEZEL_WIDTH = 8;
const CORNER_RADIUS = 28;
const GAP = 28;
const DEVICE_WIDTH = VIEWPORT.width + 2 * BEZEL_WIDTH;
const DEVICE_HEIGHT = TOP_INSET + VIEWPORT.height + 2 * BEZEL_WIDTH;
/** Longer than the lookup, decoding and fade-in of a screen's images. */
const RENDER_DELAY_MS = 1500;

const createPhotoSet = (name: SceneName) =>
  Promise.all([
    scene(name, { fault: 'blurred' }),
    scene(name),
    scene(name, { fault: 'dark' }),
    scene(name, { fault: 'tilted' }),
  ]);

async function captureScreen(page: Page): Promise<Buffer> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

async function captureScreens(page: Page): Promise<Buffer[]> {
  const app = new App(page);
  await app.becomePremium();
  await app.compare(await createPhotoSet('lighthouse'), 'landscape');
  await page.goto('/');
  await app.compare(await createPhotoSet('balloons'), 'story');
  await app.ranked(2).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  const photoDetail = await captureScreen(page);
  await page.emulateMedia({ colorScheme: 'light' });

  await page.goto('/');
  await app.pick(await createPhotoSet('lake'));
  await app.button(app.words.picker.next).click({ trial: true });
  const picker = await captureScreen(page);

  await app.button(app.words.picker.next).click();
  await page.getByRole('radio', { name: app.words.purposes.travel }).click();
  const purpose = await captureScreen(page);

  await app.button(app.words.purpose.compare).click();
  await app.ranked(1).waitFor();
  const results = await captureScreen(page);

  await page.goto('/');
  await app.button(app.words.home.compare).waitFor();
  const home = await captureScreen(page);
  return [home, picker, purpose, results, photoDetail];
}

const drawRoundedRect = (width: number, height: number, radius: number) =>
  Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" fill="#3D3D3B"/></svg>`,
  );

async function addBezel(screenshot: Buffer): Promise<Buffer> {
  const mask = drawRoundedRect(VIEWPORT.width, TOP_INSET + VIEWPORT.height, CORNER_RADIUS);
  const screen = await sharp(screenshot)
    .extend({ top: TOP_INSET, extendWith: 'copy' })
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
  return sharp(drawRoundedRect(DEVICE_WIDTH, DEVICE_HEIGHT, CORNER_RADIUS + BEZEL_WIDTH))
    .composite([{ input: screen }])
    .toBuffer();
}

async function writeStrip(screenshots: Buffer[]): Promise<void> {
  const devices = await Promise.all(screenshots.map(addBezel));
  const width = devices.length * (DEVICE_WIDTH + GAP) - GAP;
  const { size } = await sharp({
    create: { width, height: DEVICE_HEIGHT, channels: 4, background: 'transparent' },
  })
    .composite(devices.map((input, index) => ({ input, left: index * (DEVICE_WIDTH + GAP), top: 0 })))
    .png({ palette: true, effort: 10, compressionLevel: 9 })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${path.relative(process.cwd(), OUTPUT_PATH)} (${Math.round(size / 1024)} KiB).`);
}

await exportApp();
const server = await startServer({ command: ['npm', 'start'] });
const site = await startSite(server.url);
const browser = await chromium.launch(launchOptions());
try {
  const page = await browser.newPage({
    ...PHONE,
    viewport: VIEWPORT,
    baseURL: site.url,
    reducedMotion: 'reduce',
  });
  await writeStrip(await captureScreens(page));
} finally {
  await browser.close();
  site.close();
  await server.stop();
}
