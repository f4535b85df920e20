import sharp from 'sharp';

import type { Box } from '../server/geometry';
import { asCopy } from './photos';

async function repainted(photo: Uint8Array, paint: (level: number, x: number, y: number) => number) {
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  const levels = new Uint8ClampedArray(data).map((level, at) => {
    const pixel = Math.floor(at / info.channels);
    return paint(level, pixel % info.width, Math.floor(pixel / info.width));
  });
  return asCopy(sharp(levels, { raw: info }));
}

export const withGamma = (photo: Uint8Array, gamma = 2.2): Promise<Buffer> =>
  repainted(photo, (level) => 255 * (level / 255) ** gamma);

export const flattened = (photo: Uint8Array, contrast = 0.75): Promise<Buffer> =>
  repainted(photo, (level) => 128 + (level - 128) * contrast);

/** A soft oval shadow over a face's box. */
export const withShadedFace = (photo: Uint8Array, face: Box, gain = 0.55): Promise<Buffer> =>
  repainted(photo, (level, x, y) => {
    const radius = Math.hypot((x - face.x) / face.width - 0.5, ((y - face.y) / face.height - 0.5) / 1.3);
    return level * (gain + (1 - gain) * Math.min(1, Math.max(0, (radius - 0.45) / 0.25)));
  });
