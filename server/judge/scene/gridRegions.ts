const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/** The cell `distance` steps from `cell` in a square grid, clamped to the grid. */
function moveCell(cell: number, [columnStep, rowStep]: number[], distance: number, side: number): number {
  const column = Math.min(side - 1, Math.max(0, (cell % side) + columnStep * distance));
  const row = Math.min(side - 1, Math.max(0, Math.floor(cell / side) + rowStep * distance));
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
