import type { Image } from '../image';

export const TILES_PER_SIDE = 12;
/** The second difference of white noise has this multiple of its variance. */
export const NOISE_GAIN = 6;

/**
 * `fine`, `medium` and `coarse` are the mean squared second differences of luma over 1, 2 and 4 pixels, each
 * horizontally, vertically and along both diagonals. Smooth shading has none, and blur removes `fine` first.
 */
export interface Tile extends Record<'fine' | 'medium' | 'coarse', number[]> {
  lumaVariance: number;
}

/** The largest distance at which a neighbour is read. */
const MARGIN = 4;
/** One pixel in this many is sampled, on a slanted lattice that favours no position in a JPEG block. */
const SAMPLE_STRIDE = 5;

const getTileEdge = (length: number, tileIndex: number) =>
  MARGIN + Math.floor((Math.max(0, length - 2 * MARGIN) * tileIndex) / TILES_PER_SIDE);

function measureTile({ width, height, luma }: Image, column: number, row: number): Tile {
  const [left, right] = [getTileEdge(width, column), getTileEdge(width, column + 1)];
  const [top, bottom] = [getTileEdge(height, row), getTileEdge(height, row + 1)];
  const tile: Tile = { fine: [], medium: [], coarse: [], lumaVariance: 0 };
  for (const step of [1, width, width + 1, width - 1]) {
    let fineSum = 0;
    let mediumSum = 0;
    let coarseSum = 0;
    let levelSum = 0;
    let squareSum = 0;
    let sampleCount = Number.EPSILON;
    for (let y = top; y < bottom; y++) {
      const rowEnd = y * width + right;
      for (let index = y * width + left + ((2 * y) % SAMPLE_STRIDE); index < rowEnd; index += SAMPLE_STRIDE) {
        const level = luma[index];
        const fine = luma[index - step] + luma[index + step] - 2 * level;
        const medium = luma[index - 2 * step] + luma[index + 2 * step] - 2 * level;
        const coarse = luma[index - 4 * step] + luma[index + 4 * step] - 2 * level;
        fineSum += fine * fine;
        mediumSum += medium * medium;
        coarseSum += coarse * coarse;
        levelSum += level;
        squareSum += level * level;
        sampleCount++;
      }
    }
    tile.fine.push(fineSum / sampleCount);
    tile.medium.push(mediumSum / sampleCount);
    tile.coarse.push(coarseSum / sampleCount);
    tile.lumaVariance = Math.max(0, squareSum / sampleCount - (levelSum / sampleCount) ** 2);
  }
  return tile;
}

/** In row-major order, at the photo's full resolution. */
export const measureTiles = (image: Image): Tile[] =>
  Array.from({ length: TILES_PER_SIDE ** 2 }, (_, index) =>
    measureTile(image, index % TILES_PER_SIDE, Math.floor(index / TILES_PER_SIDE)),
  );
