import sharp from 'sharp';

import { scene } from '../../scenes';
import { expect, test } from '../frame';
import { computePixelError, listMetadataBlocks } from '../privacy/uploads';
import { createPhotos } from '../screens/helpers';

let winner: Buffer;
let runnerUp: Buffer;

test.beforeAll(async () => {
  [runnerUp] = await createPhotos(1);
  winner = await sharp(await scene('balloons', { width: 1600, height: 1200 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .toBuffer();
});

test.beforeEach(({ app }) => app.compare([runnerUp, winner]));

test("Share winner sends the original's bytes", async ({ app }) => {
  const sharedFile = await app.download(app.button('Share winner'));
  expect(sharedFile.equals(winner)).toBe(true);
});

test("Photo Detail shares a losing photo's original", async ({ app }) => {
  await app.ranked(2).click();
  const sharedFile = await app.download(app.button('Share #2'));
  expect(sharedFile.equals(runnerUp)).toBe(true);
});

test('evidence: Share without location removes the metadata', async ({ app }) => {
  const copy = await app.download(app.button('Share without location'));
  expect(await listMetadataBlocks(winner)).toContain('exif');
  expect(await listMetadataBlocks(copy)).toEqual([]);
});

test('evidence: Share without location sends the upright photo at full size', async ({ app }) => {
  const copy = await app.download(app.button('Share without location'));
  expect(await sharp(copy).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await computePixelError(copy, winner)).toBeLessThan(3);
});

test('evidence: Share without location deletes its copy', async ({ app, page }) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.button('Share without location').click(),
  ]);
  await expect(async () => {
    await expect(page.evaluate((copyUrl) => fetch(copyUrl), download.url())).rejects.toThrow(
      'Failed to fetch',
    );
  }).toPass();
});
