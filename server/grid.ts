import { boundsOf, boxAround, corners, type Box, type Size } from './geometry';

/** Whatever its shape, a photo is summed up in this many cells a side, numbered row by row. */
export const GRID = 32;
export const CELLS = Array.from({ length: GRID * GRID }, (_, cell) => cell);

export type Step = readonly [across: number, down: number];
const STEPS: Step[] = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

export const columnOf = (cell: number): number => cell % GRID;
export const rowOf = (cell: number): number => Math.floor(cell / GRID);

/** The cell some steps away, or the last one before the photo's edge. */
export function stepped(cell: number, [across, down]: Step, steps = 1): number {
  const column = Math.min(GRID - 1, Math.max(0, columnOf(cell) + across * steps));
  return Math.min(GRID - 1, Math.max(0, rowOf(cell) + down * steps)) * GRID + column;
}

export const isOnBorder = (cell: number): boolean => STEPS.some((step) => stepped(cell, step) === cell);

/** The connected groups among some cells, largest first. */
export function regionsOf(cells: number[]): number[][] {
  const left = new Set(cells);
  const regions: number[][] = [];
  for (const start of left) {
    const region = [start];
    left.delete(start);
    for (const cell of region) {
      for (const step of STEPS) if (left.delete(stepped(cell, step))) region.push(stepped(cell, step));
    }
    regions.push(region);
  }
  return regions.sort((a, b) => b.length - a.length);
}

/** Each place where a region meets the rest of the photo: its last cell, and the way out. */
export function rimOf(region: number[]): { cell: number; outward: Step }[] {
  const inside = new Set(region);
  return region.flatMap((cell) =>
    STEPS.filter((step) => !inside.has(stepped(cell, step))).map((outward) => ({ cell, outward })),
  );
}

export const centreOf = (cell: number, { width, height }: Size) => ({
  x: ((columnOf(cell) + 0.5) * width) / GRID,
  y: ((rowOf(cell) + 0.5) * height) / GRID,
});

export const boxOf = (region: number[], photo: Size): Box =>
  boundsOf(
    region.flatMap((cell) =>
      corners(boxAround(centreOf(cell, photo), photo.width / GRID, photo.height / GRID)),
    ),
  );

/** Each cell's mean with those up to `reach` cells away. */
export function smoothed(values: Float32Array, reach: number): Float32Array {
  const along = (from: Float32Array, step: Step) =>
    from.map((_, cell) => {
      let total = 0;
      for (let steps = -reach; steps <= reach; steps++) total += from[stepped(cell, step, steps)];
      return total / (2 * reach + 1);
    });
  return along(along(values, [1, 0]), [0, 1]);
}
