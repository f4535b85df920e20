import { dot, median } from '../../numbers';
import type { Pixels } from '../image';

/** An edge must show in each of this many slices of the height. */
const SLICES = 4;
/** In grey levels. Fainter edges are noise. */
const MIN_STRENGTH = 6;
/** Pixels beside a band that still hold some of its colour. */
const FRINGE = 2;

/** A straight stripe from the bottom of a picture to its top. */
interface Band {
  /** Its edges' columns in the bottom row. */
  left: number;
  right: number;
  /** Columns to the right for each row up. */
  slant: number;
  /** Across its weaker edge, in grey levels. */
  contrast: number;
}

interface Edge {
  column: number;
  /** The change of colour across it, as a unit vector. */
  direction: number[];
  /** Of that change in the slice where it is weakest, so that only an unbroken line counts. */
  strength: number;
}

const shiftOf = (row: number, height: number, slant: number) => Math.round((height - 1 - row) * slant);

function findEdges({ rgb, width, height }: Pixels, slant: number): Edge[] {
  const slices = Array.from({ length: SLICES }, () => new Float32Array(3 * width));
  const whole = new Float32Array(3 * width);
  for (let row = 0; row < height; row++) {
    const shift = shiftOf(row, height, slant);
    const slice = slices[Math.floor((row * SLICES) / height)];
    const start = 3 * (row * width + shift);
    for (let i = 3 * Math.max(0, 1 - shift); i < 3 * Math.min(width, width - 1 - shift); i++) {
      const change = rgb[start + i + 3] - rgb[start + i - 3];
      slice[i] += change;
      whole[i] += change;
    }
  }
  const edges: Edge[] = [];
  for (let column = 0, i = 0; column < width; column++, i += 3) {
    const size = Math.sqrt(whole[i] ** 2 + whole[i + 1] ** 2 + whole[i + 2] ** 2) || 1;
    const direction = [whole[i] / size, whole[i + 1] / size, whole[i + 2] / size];
    let weakest = Infinity;
    for (const slice of slices) {
      weakest = Math.min(
        weakest,
        slice[i] * direction[0] + slice[i + 1] * direction[1] + slice[i + 2] * direction[2],
      );
    }
    edges.push({ column, direction, strength: (weakest * SLICES) / height / Math.sqrt(3) });
  }
  return edges.filter(
    ({ strength }, i) =>
      strength >= MIN_STRENGTH && strength > edges[i - 1]?.strength && strength >= edges[i + 1]?.strength,
  );
}

/** Pairs of edges where the second undoes the first. */
export function findBands(picture: Pixels, slant: number, maxWidth: number): Band[] {
  const edges = findEdges(picture, slant);
  return edges
    .flatMap((left, i) =>
      edges.slice(i + 1).map((right) => ({
        left: left.column,
        right: right.column,
        slant,
        contrast: Math.min(left.strength, right.strength) * -dot(left.direction, right.direction),
      })),
    )
    .filter(({ left, right, contrast }) => right - left <= maxWidth && contrast >= MIN_STRENGTH);
}

/** How far the pixels beside a band stray from their row's usual level: 0 for sky, wall or horizon. */
export function unevennessBeside({ rgb, width, height }: Pixels, { left, right, slant }: Band): number {
  let total = 0;
  for (let row = 0; row < height; row++) {
    const shift = shiftOf(row, height, slant);
    const levels = [];
    for (let x = 0, at = 3 * row * width; x < width; x++, at += 3) {
      if (x - shift < left - FRINGE || x - shift > right + FRINGE)
        levels.push((rgb[at] + rgb[at + 1] + rgb[at + 2]) / 3);
    }
    const usual = median(levels);
    for (const level of levels) total += Math.abs(level - usual) / levels.length;
  }
  return total / height;
}
