import type { Image } from '../image';

/** Tiles a side. */
export const TILES = 12;
/** Across, down and the two diagonals. */
export const DIRECTIONS = 4;

/**
 * The mean squared second difference of luma over 1, 2 and 4 pixels, for each direction of each tile.
 * Smooth shading has none, and blur takes the fine one first.
 */
export type Bends = Record<'fine' | 'middle' | 'coarse', Float32Array>;

const REACH = 4;
/** One pixel in this many is read, on a slanted lattice that favours no part of a JPEG block. */
const STRIDE = 5;

export function measureBends({ width, height, luma }: Image): Bends {
  const [fine, middle, coarse] = Array.from(
    { length: 3 },
    () => new Float32Array(TILES * TILES * DIRECTIONS),
  );
  const edge = (side: number, tile: number) =>
    REACH + Math.floor((Math.max(0, side - 2 * REACH) * tile) / TILES);
  const steps = [1, width, width + 1, width - 1];
  for (let index = 0; index < fine.length; index++) {
    const tile = Math.floor(index / DIRECTIONS);
    const step = steps[index % DIRECTIONS];
    const left = edge(width, tile % TILES);
    const right = edge(width, (tile % TILES) + 1);
    const bottom = edge(height, Math.floor(tile / TILES) + 1);
    let overOne = 0;
    let overTwo = 0;
    let overFour = 0;
    let count = 0;
    for (let y = edge(height, Math.floor(tile / TILES)); y < bottom; y++) {
      const end = y * width + right;
      for (let at = y * width + left + ((2 * y) % STRIDE); at < end; at += STRIDE, count++) {
        const twice = 2 * luma[at];
        const one = luma[at - step] + luma[at + step] - twice;
        const two = luma[at - 2 * step] + luma[at + 2 * step] - twice;
        const four = luma[at - 4 * step] + luma[at + 4 * step] - twice;
        overOne += one * one;
        overTwo += two * two;
        overFour += four * four;
      }
    }
    fine[index] = count && overOne / count;
    middle[index] = count && overTwo / count;
    coarse[index] = count && overFour / count;
  }
  return { fine, middle, coarse };
}

/** The mean over directions, a value a tile. */
export const byTile = (values: Float32Array): Float32Array =>
  new Float32Array(TILES * TILES).map((_, tile) => {
    const at = tile * DIRECTIONS;
    return (values[at] + values[at + 1] + values[at + 2] + values[at + 3]) / DIRECTIONS;
  });
