import sharp from 'sharp';

import { asCopy } from './photos';

/** Returns a JPEG copy in which `mapLevel` has replaced each channel's level at each pixel. */
export async function mapLevels(
  jpeg: Uint8Array,
  mapLevel: (level: number, x: number, y: number) => number,
): Promise<Buffer> {
  const { data, info } = await sharp(jpeg).toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  const levels = new Uint8ClampedArray(data.length);
  for (let offset = 0; offset < data.length; offset++) {
    const pixelIndex = Math.floor(offset / info.channels);
    levels[offset] = mapLevel(data[offset], pixelIndex % info.width, Math.floor(pixelIndex / info.width));
  }
  return asCopy(sharp(levels, { raw: info }));
}
