import sharp from 'sharp';

import { samplePath } from '../../photos';
import { psnr } from '../../psnr';
import { scene } from '../../scenes';
import { expect, test } from '../frame';
import { enhance, keep, reachResults, readGallery } from './steps';

test.use({ backend: 'real' });
test.slow();

test('acceptance 9: Discard leaves the gallery alone, and Keep adds one item beside the original', async ({
  app,
}) => {
  const original = await scene('lake');
  await reachResults(app, original);

  await enhance(app);
  await app.button('Discard').click();
  await expect(app.button('Share winner')).toBeVisible();
  expect(Object.keys(await readGallery(app))).toHaveLength(2);

  await enhance(app);
  const kept = await keep(app);
  const gallery = await readGallery(app);
  expect(Object.keys(gallery)).toHaveLength(3);
  expect(gallery['photo-2.jpg'].equals(original)).toBe(true);
  expect(await psnr(kept, original)).toBeLessThan(45);
});

/** Real people, flat and a little blue, with a shadow over the middle one's face. */
function groupInShade(width: number, height: number) {
  const shadow = `<svg width="${width}" height="${height}"><radialGradient id="shade">
    <stop offset="0.6" stop-opacity="0.55"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <ellipse cx="64%" cy="26%" rx="11%" ry="19%" fill="url(#shade)"/></svg>`;
  return sharp(samplePath(3))
    .resize(width, height)
    .composite([{ input: Buffer.from(shadow) }])
    .linear([0.74, 0.78, 0.84], [22, 22, 22])
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** The first step of a JPEG's luma table, which is 3 at quality 92 and falls as quality rises. */
const firstQuantiser = (jpeg: Buffer) => jpeg[jpeg.indexOf('ffdb', 0, 'hex') + 5];

test('a 12-megapixel original is kept at 12 megapixels, and matches the reply to its small copy', async ({
  app,
  site,
}) => {
  const original = await groupInShade(4032, 3024);
  await reachResults(app, original);
  const reply = await enhance(app);
  await expect(app.text(/full size.*4032\s×\s3024/)).toBeVisible();
  await expect(app.text('This photo needs nothing')).toBeHidden();
  const kept = await keep(app);

  expect(await sharp(kept).metadata()).toMatchObject({ format: 'jpeg', width: 4032, height: 3024 });
  expect(firstQuantiser(kept)).toBeLessThan(3);
  const match = await psnr(kept, reply);
  test.info().annotations.push({ type: 'dB', description: match.toFixed(1) });
  expect(match).toBeGreaterThanOrEqual(32);
  expect(await psnr(original, reply)).toBeLessThan(28);

  const [upload] = await site.uploads('/enhance');
  expect([...upload.keys()]).toEqual(['photo']);
  expect(await sharp(await upload.get('photo').arrayBuffer()).metadata()).toMatchObject({
    width: 768,
    height: 576,
  });
});

test('an original stored on its side is kept upright, with its finest detail', async ({ app }) => {
  const lines = { width: 64, height: 64, left: 101, top: 101 };
  const stripes = Buffer.alloc(64 * 64, Buffer.of(60, 190));
  const upright = await sharp(await scene('lighthouse', { width: 1501, height: 2003 }))
    .composite([{ ...lines, input: stripes, raw: { width: 64, height: 64, channels: 1 } }])
    .png()
    .toBuffer();
  const sideways = await sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
  await reachResults(app, sideways);
  const reply = await enhance(app);
  const kept = await keep(app);

  const { width, height, orientation } = await sharp(kept).metadata();
  expect({ width, height, orientation }).toEqual({ width: 1501, height: 2003, orientation: undefined });
  expect(await psnr(kept, reply)).toBeGreaterThanOrEqual(32);
  const row = await sharp(kept)
    .extract({ ...lines, top: 130, height: 1 })
    .greyscale()
    .raw()
    .toBuffer();
  expect(row[31] - row[30]).toBeGreaterThan(110);
});
