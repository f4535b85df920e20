import sharp from 'sharp';

import type { Box } from '../server/geometry';

/** The cap for identical images. Re-encoding a JPEG gives about this value. */
const MAX_PSNR = 50;

/** PSNR over RGB in dB, after `image` is resized to the size of `reference`. */
export async function computePsnr(image: Uint8Array, reference: Uint8Array): Promise<number> {
  const { data: expected, info } = await sharp(reference).raw().toBuffer({ resolveWithObject: true });
  const actual = await sharp(image).resize(info.width, info.height, { fit: 'fill' }).raw().toBuffer();
  let squaredError = 0;
  for (let offset = 0; offset < expected.length; offset++)
    squaredError += (actual[offset] - expected[offset]) ** 2;
  return Math.min(MAX_PSNR, 10 * Math.log10((255 ** 2 * expected.length) / squaredError));
}

/** The mean CIE L*, from 0 to 100, of an image or of a region of it. */
export async function measureLightness(image: Uint8Array, region?: Box): Promise<number> {
  const pipeline = sharp(image);
  if (region) {
    const [left, top, width, height] = [region.x, region.y, region.width, region.height].map(Math.round);
    pipeline.extract({ left, top, width, height });
  }
  const bytes = await pipeline.toColourspace('lab').raw({ depth: 'float' }).toBuffer();
  const lab = new Float32Array(new Uint8Array(bytes).buffer);
  let total = 0;
  for (let offset = 0; offset < lab.length; offset += 3) total += lab[offset];
  return (3 * total) / lab.length;
}
