import { applyCurves, fitCurves, type Curves } from '@winnow/contract';

import type { Pixels } from './gl';
import { fitGrid, type Grid, type Samples } from './grid';

/** What the server did to the small copy, in a form that applies at any size. */
export interface Change {
  curves: Curves;
  /** What the curves leave unexplained: a lifted face, and clarity. */
  grid: Grid;
  /** Too small to notice without looking for it. */
  isSlight: boolean;
}

/** Every third pixel each way is plenty, and does not beat against JPEG's blocks of eight. */
const SAMPLE_STEP = 3;
/** The reply is nearly free of noise, so the curves may follow it closely. */
const STIFFNESS = 1e-3;
/** Root mean square, in levels of 255: about one L*, the least that an eye tells apart side by side. */
const SLIGHT_CHANGE = 3;

/** Single pixels, not averages: a curve of an average is not the average of the curve. */
function sample({ width, height, rgba }: Pixels): Samples {
  const columns = Math.ceil(width / SAMPLE_STEP);
  const rows = Math.ceil(height / SAMPLE_STEP);
  const rgb = new Uint8Array(columns * rows * 3);
  for (let row = 0, to = 0; row < rows; row++) {
    const rowStart = Math.floor(((row + 0.5) * height) / rows) * width;
    for (let column = 0; column < columns; column++) {
      const from = 4 * (rowStart + Math.floor(((column + 0.5) * width) / columns));
      rgb[to++] = rgba[from];
      rgb[to++] = rgba[from + 1];
      rgb[to++] = rgba[from + 2];
    }
  }
  return { width: columns, height: rows, rgb };
}

export function estimateChange(before: Pixels, after: Pixels): Change {
  const from = sample(before);
  const to = sample(after).rgb;
  const curves = fitCurves(from.rgb, to, STIFFNESS);
  const rest = applyCurves(curves, from.rgb);
  let squares = 0;
  for (let at = 0; at < to.length; at++) {
    const moved = to[at] - from.rgb[at];
    squares += moved * moved;
    rest[at] = to[at] - rest[at];
  }
  return { curves, grid: fitGrid(from, rest), isSlight: Math.sqrt(squares / to.length) < SLIGHT_CHANGE };
}
