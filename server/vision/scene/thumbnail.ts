import { CELLS, columnOf, GRID, rowOf } from '../../grid';
import type { Pixels } from '../image';

/** A value for each cell of the grid, in levels of 0–255. */
export interface Thumbnail {
  red: Float32Array;
  green: Float32Array;
  blue: Float32Array;
  luma: Float32Array;
  /** The strength of edges and texture. A plain or smoothly shaded cell has none. */
  detail: Float32Array;
}

/** The preview's sides are multiples of the grid's. */
export function thumbnailOf({ width, height, rgb }: Pixels): Thumbnail {
  const [red, green, blue, luma, detail] = Array.from({ length: 5 }, () => new Float32Array(CELLS.length));
  for (const cell of CELLS) {
    const left = Math.max(1, (columnOf(cell) * width) / GRID);
    const right = Math.min(width - 1, ((columnOf(cell) + 1) * width) / GRID);
    const top = Math.max(1, (rowOf(cell) * height) / GRID);
    const bottom = Math.min(height - 1, ((rowOf(cell) + 1) * height) / GRID);
    let reds = 0;
    let greens = 0;
    let blues = 0;
    let bends = 0;
    for (let y = top; y < bottom; y++) {
      for (let at = 3 * (y * width + left) + 1; at < 3 * (y * width + right); at += 3) {
        reds += rgb[at - 1];
        greens += rgb[at];
        blues += rgb[at + 1];
        const bend = rgb[at - 3] + rgb[at + 3] + rgb[at - 3 * width] + rgb[at + 3 * width] - 4 * rgb[at];
        bends += bend * bend;
      }
    }
    const count = (right - left) * (bottom - top);
    red[cell] = reds / count;
    green[cell] = greens / count;
    blue[cell] = blues / count;
    luma[cell] = (0.299 * reds + 0.587 * greens + 0.114 * blues) / count;
    detail[cell] = Math.sqrt(bends / count);
  }
  return { red, green, blue, luma, detail };
}
