import { clamp } from '../../numbers';
import type { Pixels } from '../image';
import { resampleWindow } from '../window';

/** The detector takes whole cells of this many pixels a side. */
const CELL = 32;
/** 320×256 for a 4:3 photo: under half of the detector's usual work, and it still finds passers-by. */
const CELLS = 80;
const MIN_CELLS_A_SIDE = 5;

/** The whole photo at about its own shape and always the same area, so that its size tells nothing. */
export function previewOf(photo: Pixels): Pixels {
  const { width, height } = photo;
  const columns = clamp(
    Math.round(Math.sqrt((CELLS * width) / height)),
    MIN_CELLS_A_SIDE,
    CELLS / MIN_CELLS_A_SIDE,
  );
  const size = { width: columns * CELL, height: Math.round(CELLS / columns) * CELL };
  return resampleWindow(photo, { centre: { x: width / 2, y: height / 2 }, width, height }, size);
}
