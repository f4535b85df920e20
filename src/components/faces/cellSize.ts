import { size, space } from '@/theme';

export const COLUMN_GAP = space.xs;

/** Points. In a smaller cell a closed eye is indistinguishable from a narrow one. */
const MIN_CELL_SIDE = 60;
/** Fraction of a column that is visible at the edge of a grid that scrolls, as a scroll affordance. */
const PARTIAL_COLUMN = 0.25;

function countVisibleColumns(gridWidth: number, photoCount: number, personCount: number): number {
  if (personCount === 1) return Math.ceil(Math.sqrt(photoCount));
  const maxColumnCount = gridWidth / (MIN_CELL_SIDE + COLUMN_GAP);
  if (photoCount <= maxColumnCount) return photoCount;
  return Math.floor(maxColumnCount - PARTIAL_COLUMN) + PARTIAL_COLUMN;
}

/** The side of a face cell in points. The cells of a single person wrap into a square grid. */
export function computeCellSide(screenWidth: number, photoCount: number, personCount: number): number {
  const gridWidth = screenWidth - 2 * size.pageMargin + COLUMN_GAP;
  return Math.floor(gridWidth / countVisibleColumns(gridWidth, photoCount, personCount) - COLUMN_GAP);
}
