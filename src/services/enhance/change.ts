import { applyCurves, fitCurves, type Curves } from '@winnow/contract';

import type { Pixels } from './gl';
import { fitGrid, type Grid, type Samples } from './grid';

/** The server's edit of the small copy, in a form that is independent of resolution. */
export interface Change {
  curves: Curves;
  /** The residual of `curves`: face lifts and local contrast. */
  grid: Grid;
  /** Whether the edit is below the threshold of visibility, both overall and locally. */
  isSlight: boolean;
}

/** Sampling stride in pixels. It is coprime with JPEG's block size of 8, which avoids aliasing. */
const SAMPLE_STRIDE = 3;
/** The response has little noise, so the curves need little regularisation. */
const CURVE_STIFFNESS = 1e-3;
/** RMS difference in 8-bit levels: about 1 L*, the just-noticeable difference side by side. */
const VISIBLE_RMS_DIFFERENCE = 3;
/** A difference in 8-bit levels, about 6 L*, that local contrast alone does not reach. */
const LARGE_DIFFERENCE = 15;
/** The fraction of the copy that a 45 px face covers. */
const VISIBLE_AREA_FRACTION = 0.004;

/** Takes single pixels instead of averages, because a nonlinear curve does not commute with averaging. */
function samplePixels({ width, height, rgba }: Pixels): Samples {
  const columnCount = Math.ceil(width / SAMPLE_STRIDE);
  const rowCount = Math.ceil(height / SAMPLE_STRIDE);
  const rgb = new Uint8Array(columnCount * rowCount * 3);
  let outputOffset = 0;
  for (let row = 0; row < rowCount; row++) {
    const rowStart = Math.floor(((row + 0.5) * height) / rowCount) * width;
    for (let column = 0; column < columnCount; column++) {
      const inputOffset = 4 * (rowStart + Math.floor(((column + 0.5) * width) / columnCount));
      rgb[outputOffset++] = rgba[inputOffset];
      rgb[outputOffset++] = rgba[inputOffset + 1];
      rgb[outputOffset++] = rgba[inputOffset + 2];
    }
  }
  return { width: columnCount, height: rowCount, rgb };
}

function isVisiblyDifferent(before: Uint8Array, after: Uint8Array): boolean {
  let squaredSum = 0;
  let largeDifferenceCount = 0;
  for (let index = 0; index < before.length; index++) {
    const difference = Math.abs(after[index] - before[index]);
    squaredSum += difference * difference;
    if (difference > LARGE_DIFFERENCE) largeDifferenceCount++;
  }
  return (
    Math.sqrt(squaredSum / before.length) >= VISIBLE_RMS_DIFFERENCE ||
    largeDifferenceCount / before.length >= VISIBLE_AREA_FRACTION
  );
}

/** Fits the change that maps `before` to `after`, which have the same size. */
export function estimateChange(before: Pixels, after: Pixels): Change {
  const source = samplePixels(before);
  const target = samplePixels(after);
  const curves = fitCurves(source.rgb, target.rgb, CURVE_STIFFNESS);
  const residuals = applyCurves(curves, source.rgb).map((level, index) => target.rgb[index] - level);
  return { curves, grid: fitGrid(source, residuals), isSlight: !isVisiblyDifferent(source.rgb, target.rgb) };
}
