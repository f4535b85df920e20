import type { Box } from '../../geometry';
import { clamp, dot } from '../../numbers';
import type { Measurements } from '../../vision/measure';
import { getGridSide } from '../../vision/scene/squareGrid';
import { alignPhotos } from './alignment';
import { warpGrid } from './transform';

/** A blurred or darkened copy correlates with its source above this, and a region whose content changed below it. */
const MIN_CORRELATION = 0.75;

/** The correlation of the aligned fingerprints inside `box` of `frame`. Blur and exposure barely affect it. */
function correlateBox(frame: Measurements, other: Measurements, box: Box): number {
  const grid = frame.scene.fingerprint.fine;
  const otherGrid = warpGrid(other.scene.fingerprint.fine, alignPhotos(frame, other));
  const side = getGridSide(grid);
  const toCell = (fraction: number) => clamp(Math.floor(fraction * side), 0, side - 1);
  const values: number[] = [];
  const otherValues: number[] = [];
  for (let row = toCell(box.y / frame.height); row <= toCell((box.y + box.height) / frame.height); row++) {
    for (
      let column = toCell(box.x / frame.width);
      column <= toCell((box.x + box.width) / frame.width);
      column++
    ) {
      values.push(grid[row * side + column]);
      // Cells outside `other` are NaN.
      otherValues.push(otherGrid[row * side + column] || 0);
    }
  }
  const norm = Math.sqrt(dot(values, values) * dot(otherValues, otherValues));
  return norm && dot(values, otherValues) / norm;
}

/** Whether `other` shows the same content as `frame` inside `box`, which is in the pixels of `frame`. */
export const isSameRegion = (frame: Measurements, other: Measurements, box: Box): boolean =>
  correlateBox(frame, other, box) >= MIN_CORRELATION;
