import { dot, mean } from '../../numbers';
import type { Pixels } from '../image';
import { resampleWindow, type Window } from '../window';

const CELL_SIDE = 5;
const BIN_COUNT = 8;

/** Returns the histogram of oriented gradients of `window`, cell by cell, as a unit vector with zero mean. */
export function computeGradientHistogram(
  image: Pixels,
  window: Window,
  { columnCount, rowCount }: { columnCount: number; rowCount: number },
): Float32Array {
  const size = { width: columnCount * CELL_SIDE + 2, height: rowCount * CELL_SIDE + 2 };
  const { rgb } = resampleWindow(image, window, size);
  const histogram = new Float32Array(columnCount * rowCount * BIN_COUNT);
  for (let y = 0; y < size.height - 2; y++) {
    for (let x = 0; x < size.width - 2; x++) {
      const greenIndex = ((y + 1) * size.width + x + 1) * 3 + 1;
      const gradientX = rgb[greenIndex + 3] - rgb[greenIndex - 3];
      const gradientY = rgb[greenIndex + 3 * size.width] - rgb[greenIndex - 3 * size.width];
      const bin = (Math.atan2(gradientY, gradientX) / (2 * Math.PI) + 1) * BIN_COUNT;
      const cellOffset = (Math.floor(y / CELL_SIDE) * columnCount + Math.floor(x / CELL_SIDE)) * BIN_COUNT;
      const magnitude = Math.sqrt(gradientX ** 2 + gradientY ** 2);
      histogram[cellOffset + (Math.floor(bin) % BIN_COUNT)] += magnitude * (1 - (bin % 1));
      histogram[cellOffset + (Math.floor(bin + 1) % BIN_COUNT)] += magnitude * (bin % 1);
    }
  }
  const compressed = histogram.map(Math.sqrt);
  const average = mean(compressed);
  const centred = compressed.map((value) => value - average);
  const norm = Math.sqrt(dot(centred, centred)) || 1;
  return centred.map((value) => value / norm);
}
