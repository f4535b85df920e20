import { clamp } from '../../numbers';

const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/** The cell `distance` steps from `cell` in a square grid, clamped to the grid. */
function moveCell(cell: number, [columnStep, rowStep]: number[], distance: number, side: number): number {
  const column = clamp((cell % side) + columnStep * distance, 0, side - 1);
  const row = clamp(Math.floor(cell / side) + rowStep * distance, 0, side - 1);
  return row * side + column;
}

export const isBorderCell = (cell: number, side: number): boolean =>
  DIRECTIONS.some((direction) => moveCell(cell, direction, 1, side) === cell);

/** The 4-connected components of `cells`. */
export function findConnectedRegions(cells: number[], side: number): number[][] {
  const unvisited = new Set(cells);
  const regions: number[][] = [];
  for (const seed of unvisited) {
    const region = [seed];
    unvisited.delete(seed);
    for (const cell of region) {
      for (const direction of DIRECTIONS) {
        const neighbour = moveCell(cell, direction, 1, side);
        if (unvisited.delete(neighbour)) region.push(neighbour);
      }
    }
    regions.push(region);
  }
  return regions;
}

export type CellPair = [number, number];

/** The pairs of cells, two steps apart, that cross the region's boundary and that lie within it. */
export function listCellPairs(region: number[], side: number): Record<'boundary' | 'interior', CellPair[]> {
  const members = new Set(region);
  const pairs = region.flatMap((cell) =>
    DIRECTIONS.map((direction): CellPair => [cell, moveCell(cell, direction, 2, side)]),
  );
  return {
    boundary: pairs.filter(([, neighbour]) => !members.has(neighbour)),
    interior: pairs.filter(([cell, neighbour]) => neighbour !== cell && members.has(neighbour)),
  };
}
