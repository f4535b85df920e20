import { applyBoxBlur } from '../boxBlur';

/** One value per cell of a square grid, in row-major order. */
export type SquareGrid = Float32Array;

export const getGridSide = (grid: ArrayLike<number>): number => Math.sqrt(grid.length) | 0;

/** Averages each 2×2 block of cells. */
export function downsampleGrid(grid: SquareGrid): SquareGrid {
  const side = getGridSide(grid);
  const downsampled = new Float32Array(grid.length / 4);
  for (let row = 0, cell = 0; row < side; row += 2) {
    for (let index = row * side; index < (row + 1) * side; index += 2) {
      downsampled[cell++] = (grid[index] + grid[index + 1] + grid[index + side] + grid[index + side + 1]) / 4;
    }
  }
  return downsampled;
}

/** Box filter over the cells up to `radius` away. */
export function blurGrid(grid: SquareGrid, radius: number): SquareGrid {
  const side = getGridSide(grid);
  return applyBoxBlur(grid, { width: side, height: side }, radius);
}
