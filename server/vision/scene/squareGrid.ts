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

function blurRowsAndTranspose(grid: SquareGrid, radius: number): SquareGrid {
  const side = getGridSide(grid);
  const blurred = new Float32Array(grid.length);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const start = Math.max(0, column - radius);
      const end = Math.min(side, column + radius + 1);
      let total = 0;
      for (let index = start; index < end; index++) total += grid[row * side + index];
      blurred[column * side + row] = total / (end - start);
    }
  }
  return blurred;
}

/** Box filter over the cells up to `radius` away. */
export const blurGrid = (grid: SquareGrid, radius: number): SquareGrid =>
  blurRowsAndTranspose(blurRowsAndTranspose(grid, radius), radius);
