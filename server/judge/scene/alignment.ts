import type { Box, Point } from '../../geometry';
import type { Fingerprint } from '../../vision/scene/fingerprint';
import { getGridSide, type SquareGrid } from '../../vision/scene/squareGrid';

interface Match {
  /** In cells, from the first grid to the second. */
  offset: Point;
  correlation: number;
}

/** Added to the mean square of each grid, so that two uniform regions have a correlation of 0. */
const ENERGY_FLOOR = 0.002;

/** The normalised cross-correlation of `region` in `first` with the same region of `second` moved by `offset`. */
function correlateRegion(first: SquareGrid, second: SquareGrid, region: Box, offset: Point): number {
  const side = getGridSide(first);
  const left = Math.max(region.x, -offset.x);
  const right = Math.min(region.x + region.width, side - offset.x);
  const bottom = Math.min(region.y + region.height, side - offset.y);
  const indexOffset = offset.y * side + offset.x;
  let product = 0;
  let firstEnergy = ENERGY_FLOOR * region.width * region.height;
  let secondEnergy = firstEnergy;
  for (let row = Math.max(region.y, -offset.y); row < bottom; row++) {
    for (let index = row * side + left; index < row * side + right; index++) {
      const firstValue = first[index];
      const secondValue = second[index + indexOffset];
      product += firstValue * secondValue;
      firstEnergy += firstValue * firstValue;
      secondEnergy += secondValue * secondValue;
    }
  }
  return product / Math.sqrt(firstEnergy * secondEnergy);
}

function findBestMatch(
  first: SquareGrid,
  second: SquareGrid,
  region: Box,
  start: Point,
  radius: number,
): Match {
  let best = { offset: start, correlation: 0 };
  for (let y = start.y - radius; y <= start.y + radius; y++) {
    for (let x = start.x - radius; x <= start.x + radius; x++) {
      const correlation = correlateRegion(first, second, region, { x, y });
      if (correlation > best.correlation) best = { offset: { x, y }, correlation };
    }
  }
  return best;
}

export function alignFingerprints(first: Fingerprint, second: Fingerprint): Match {
  const { offset } = findBestMatch(
    first.coarse,
    second.coarse,
    { x: 0, y: 0, width: 16, height: 16 },
    { x: 0, y: 0 },
    4,
  );
  return findBestMatch(
    first.medium,
    second.medium,
    { x: 0, y: 0, width: 32, height: 32 },
    { x: 2 * offset.x, y: 2 * offset.y },
    1,
  );
}
