import { computeLuma } from '../colourSpace';
import type { Pixels } from '../image';

/** Cells per side. A photo of any aspect ratio is stretched to this square. */
export const THUMBNAIL_SIDE = 64;

/** Mean levels (0–255) per cell, in row-major order. */
export type Thumbnail = Record<'red' | 'green' | 'blue' | 'luma', Float32Array>;

export function createThumbnail({ width, height, rgb }: Pixels): Thumbnail {
  const cellCount = THUMBNAIL_SIDE ** 2;
  const [red, green, blue, luma, pixelCounts] = Array.from({ length: 5 }, () => new Float32Array(cellCount));
  const columns = Uint8Array.from({ length: width }, (_, x) => (x * THUMBNAIL_SIDE) / width);
  for (let y = 0, offset = 0; y < height; y++) {
    const rowStart = Math.floor((y * THUMBNAIL_SIDE) / height) * THUMBNAIL_SIDE;
    for (let x = 0; x < width; x++, offset += 3) {
      const cell = rowStart + columns[x];
      red[cell] += rgb[offset];
      green[cell] += rgb[offset + 1];
      blue[cell] += rgb[offset + 2];
      pixelCounts[cell]++;
    }
  }
  for (let cell = 0; cell < cellCount; cell++) {
    red[cell] /= pixelCounts[cell];
    green[cell] /= pixelCounts[cell];
    blue[cell] /= pixelCounts[cell];
    luma[cell] = computeLuma(red[cell], green[cell], blue[cell]);
  }
  return { red, green, blue, luma };
}
