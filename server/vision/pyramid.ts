import type { Size } from '../geometry';
import { memoizeByIdentity } from '../memoize';
import type { Pixels } from './image';

/**
 * One 0xBBGGRR integer per pixel, with the edge pixels repeated in a one-pixel border that `width` and `height`
 * exclude. Interpolating these is twice as fast as interpolating RGB bytes: red and blue share each operation.
 */
export interface PackedPixels extends Size {
  values: Int32Array;
}

export const RED_BLUE_MASK = 0xff00ff;
export const GREEN_MASK = 0x00ff00;

function fillBorder({ width, height, values }: PackedPixels): void {
  const stride = width + 2;
  for (let rowOffset = stride; rowOffset <= height * stride; rowOffset += stride) {
    values[rowOffset] = values[rowOffset + 1];
    values[rowOffset + width + 1] = values[rowOffset + width];
  }
  values.copyWithin(0, stride, 2 * stride);
  values.copyWithin((height + 1) * stride, height * stride);
}

function packPixels({ width, height, rgb }: Pixels): PackedPixels {
  const values = new Int32Array((width + 2) * (height + 2));
  for (let y = 0, inputOffset = 0; y < height; y++) {
    const rowOffset = (y + 1) * (width + 2) + 1;
    for (let x = 0; x < width; x++, inputOffset += 3) {
      values[rowOffset + x] = rgb[inputOffset] | (rgb[inputOffset + 1] << 8) | (rgb[inputOffset + 2] << 16);
    }
  }
  return { width, height, values };
}

/** Halves the width and height by averaging 2×2 blocks. */
function downsamplePixels({ values: input, ...inputSize }: PackedPixels): PackedPixels {
  const width = inputSize.width >> 1;
  const height = inputSize.height >> 1;
  const inputStride = inputSize.width + 2;
  const values = new Int32Array((width + 2) * (height + 2));
  const sumBlock = (offset: number, mask: number) =>
    (input[offset] & mask) +
    (input[offset + 1] & mask) +
    (input[offset + inputStride] & mask) +
    (input[offset + inputStride + 1] & mask);
  for (let y = 0; y < height; y++) {
    const rowOffset = (y + 1) * (width + 2) + 1;
    for (let x = 0, inputOffset = (2 * y + 1) * inputStride + 1; x < width; x++, inputOffset += 2) {
      const redBlue = (sumBlock(inputOffset, RED_BLUE_MASK) + 0x020002) >> 2;
      const green = (sumBlock(inputOffset, GREEN_MASK) + 0x000200) >> 2;
      values[rowOffset + x] = (redBlue & RED_BLUE_MASK) | (green & GREEN_MASK);
    }
  }
  return { width, height, values };
}

const getPyramid = memoizeByIdentity<Pixels, PackedPixels[]>(() => []);

/** Returns `source` downsampled by 2 ** `level`. Levels are cached until `source` is garbage-collected. */
export function getPyramidLevel(source: Pixels, level: number): PackedPixels {
  const pyramid = getPyramid(source);
  while (pyramid.length <= level) {
    const previous = pyramid.at(-1);
    const next = previous ? downsamplePixels(previous) : packPixels(source);
    fillBorder(next);
    pyramid.push(next);
  }
  return pyramid[level];
}
