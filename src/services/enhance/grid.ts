import type { Size } from '@/types';

/** Three bytes a sample, row by row. */
export interface Samples extends Size {
  rgb: Uint8Array;
}

/**
 * A bilateral grid: a colour offset for each place and brightness. A dark face and the bright sky
 * beside it fall in different layers, so lifting one leaves no halo on the other at any size.
 */
export interface Grid extends Size {
  depth: number;
  /** Red, green and blue in levels of 255, by layer, then row, then column. */
  offsets: Float32Array;
}

/** Samples along a cell's side: 15 px of the copy, a third of the smallest face that gets lifted. */
const CELL = 5;
/** Layers from black to white. Brightness is the mean of the three channels. */
const DEPTH = 9;
/** What a layer lends the next, so that a brightness which the cell lacks takes the nearest offset. */
const LEAK = 0.05;
/** In samples. Draws a layer that is far from every sample back to the curves alone. */
const DOUBT = 0.02;

/** Weighted sums of red, green and blue, then the weight, for each layer of each cell. */
function gather({ width, height, rgb }: Samples, offsets: Float32Array, grid: Size): Float32Array {
  const sums = new Float32Array(grid.width * grid.height * DEPTH * 4);
  for (let y = 0, at = 0; y < height; y++) {
    const rowStart = Math.floor(((y + 0.5) * grid.height) / height) * grid.width;
    for (let x = 0; x < width; x++, at += 3) {
      const cell = rowStart + Math.floor(((x + 0.5) * grid.width) / width);
      const brightness = ((rgb[at] + rgb[at + 1] + rgb[at + 2]) / (3 * 255)) * (DEPTH - 1);
      const layer = Math.min(DEPTH - 2, Math.floor(brightness));
      const above = brightness - layer;
      const below = (cell * DEPTH + layer) * 4;
      for (let channel = 0; channel < 4; channel++) {
        const value = channel < 3 ? offsets[at + channel] : 1;
        sums[below + channel] += value * (1 - above);
        sums[below + 4 + channel] += value * above;
      }
    }
  }
  return sums;
}

/** The smooth part of `offsets`, which holds three values for each of the samples. */
export function fitGrid(samples: Samples, offsets: Float32Array): Grid {
  const size = { width: Math.ceil(samples.width / CELL), height: Math.ceil(samples.height / CELL) };
  const cells = size.width * size.height;
  const sums = gather(samples, offsets, size);
  const means = new Float32Array(cells * DEPTH * 3);
  for (let cell = 0; cell < cells; cell++) {
    const start = cell * DEPTH * 4;
    const end = start + DEPTH * 4;
    for (let at = start + 4; at < end; at++) sums[at] += LEAK * sums[at - 4];
    for (let at = end - 5; at >= start; at--) sums[at] += LEAK * sums[at + 4];
    for (let layer = 0, at = start; layer < DEPTH; layer++, at += 4) {
      for (let channel = 0; channel < 3; channel++) {
        means[(layer * cells + cell) * 3 + channel] = sums[at + channel] / (sums[at + 3] + DOUBT);
      }
    }
  }
  return { ...size, depth: DEPTH, offsets: means };
}
