import sharp from 'sharp';

import { computePsnr } from '../../imageMetrics';
import { samplePath } from '../../photos';
import { scene } from '../../scenes';
import { expect, test } from '../frame';
import {
  countGalleryItems,
  keepResult,
  openResults,
  readGalleryItem,
  readSavedPhoto,
  runEnhance,
} from './steps';

test.use({ backend: 'real' });
test.slow();

const MIN_MATCH_DB = 32;

async function enhanceAndKeep(app, original) {
  await openResults(app, original);
  const response = await runEnhance(app);
  await keepResult(app);
  return { response, saved: await readSavedPhoto(app) };
}

test('acceptance 9: Discard leaves the gallery count unchanged', async ({ app }) => {
  await openResults(app);
  await runEnhance(app);
  await app.button('Discard').click();
  await app.button('Share winner').waitFor();

  expect(await countGalleryItems(app)).toBe(2);
});

test('acceptance 9: Keep adds one gallery item and leaves the original unchanged', async ({ app }) => {
  const original = await scene('lake');
  await enhanceAndKeep(app, original);

  expect(await countGalleryItems(app)).toBe(3);
  expect((await readGalleryItem(app, 'photo-2.jpg')).equals(original)).toBe(true);
});

/** A group photo with low contrast, a blue cast and a shadow over one face. */
function createDegradedGroupPhoto(width: number, height: number) {
  const shadow = `<svg width="${width}" height="${height}"><radialGradient id="shade">
    <stop offset="0.6" stop-opacity="0.55"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <ellipse cx="64%" cy="26%" rx="11%" ry="19%" fill="url(#shade)"/></svg>`;
  return sharp(samplePath(3))
    .resize(width, height)
    .composite([{ input: Buffer.from(shadow) }])
    .linear([0.7, 0.74, 0.8], [26, 26, 26])
    .jpeg({ quality: 92 })
    .toBuffer();
}

test("a 12-megapixel original gets the server's edit at full size", async ({ app }) => {
  const original = await createDegradedGroupPhoto(4032, 3024);
  const { response, saved } = await enhanceAndKeep(app, original);

  const psnr = await computePsnr(saved, response);
  test.info().annotations.push({ type: 'PSNR', description: `${psnr.toFixed(1)} dB` });
  expect(await sharp(saved).metadata()).toMatchObject({ width: 4032, height: 3024 });
  expect(psnr).toBeGreaterThanOrEqual(MIN_MATCH_DB);
  expect(await computePsnr(original, response), 'PSNR without the edit').toBeLessThan(MIN_MATCH_DB - 2);
});

test('an original with an EXIF rotation is saved upright', async ({ app }) => {
  const upright = await scene('lighthouse', { width: 1081, height: 1443 });
  const rotated = await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { saved } = await enhanceAndKeep(app, rotated);

  expect((await sharp(saved).metadata()).autoOrient).toEqual({ width: 1081, height: 1443 });
  expect(await computePsnr(saved, upright)).toBeGreaterThan(22);
});

test('stripes one pixel wide are saved without resampling', async ({ app }) => {
  const region = { left: 101, top: 101, width: 64, height: 64 };
  const stripes = Buffer.alloc(64 * 64, Buffer.of(60, 190));
  const original = await sharp(await scene('lighthouse', { width: 1501, height: 2003 }))
    .composite([{ ...region, input: stripes, raw: { width: 64, height: 64, channels: 1 } }])
    .jpeg({ quality: 95 })
    .toBuffer();
  const { saved } = await enhanceAndKeep(app, original);

  const row = await sharp(saved)
    .extract({ ...region, top: 130, height: 1 })
    .greyscale()
    .raw()
    .toBuffer();
  expect(row[31] - row[30]).toBeGreaterThan(100);
});
