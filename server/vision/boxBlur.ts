import type { Size } from '../geometry';

/** Box-blurs each row and returns the transposed result, so that two calls blur in both directions. */
function blurRowsTransposed(
  values: Float32Array,
  width: number,
  height: number,
  radius: number,
): Float32Array {
  const blurred = new Float32Array(values.length);
  const prefixSums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) prefixSums[x + 1] = prefixSums[x] + values[y * width + x];
    for (let x = 0; x < width; x++) {
      const start = Math.max(0, x - radius);
      const end = Math.min(width, x + radius + 1);
      blurred[x * height + y] = (prefixSums[end] - prefixSums[start]) / (end - start);
    }
  }
  return blurred;
}

/** Averages each of the row-major `values` with those up to `radius` away. */
export const applyBoxBlur = (values: Float32Array, { width, height }: Size, radius: number): Float32Array =>
  blurRowsTransposed(blurRowsTransposed(values, width, height, radius), height, width, radius);
