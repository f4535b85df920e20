import { boundsOf, centre, type Box } from '../../geometry';
import { dot, maxBy } from '../../numbers';
import type { Pixels } from '../image';
import { cutWindow, toPhoto } from '../window';
import type { Sprout } from './body';
import type { Silhouette } from './silhouette';

/** The strip above a head is four faces wide and up to one high, and is read in slices of a few rows. */
const FACE = 24;
const SLICES = 4;
const SLICE_ROWS = 6;
const STRIP = { width: 4 * FACE, height: SLICES * SLICE_ROWS };
/** Sideways steps for each step up: a post leans by up to 20° in a casual photo. */
const SLANTS = [0, -0.12, 0.12, -0.24, 0.24, -0.36, 0.36];

/** In faces. Hair ends this far above the brows, and the tallest hats and buns this far. */
const LOWEST_CROWN = 0.3;
const HIGHEST_CROWN = 1.3;
/** In faces. Less headroom than this shows nothing; a thing any wider reads as a wall. */
const MIN_HEADROOM = 0.2;
const MAX_WIDTH = 0.9;
const MAX_OFF_CENTRE = 0.38;

interface Edge {
  column: number;
  /** The change of colour across it, as a unit vector. */
  direction: number[];
  /** Of that change in the slice where it is weakest, so only an unbroken line counts. */
  strength: number;
}

/** The top of the hair or hat. Undefined where a raised arm or another person carries on above it. */
function findCrown(head: Box, silhouette: Silhouette): number | undefined {
  const { x } = centre(head);
  for (let rise = LOWEST_CROWN; rise <= HIGHEST_CROWN; rise += 0.05) {
    const y = head.y - rise * head.height;
    const covered = [-0.3, 0, 0.3].filter((aside) => silhouette(x + aside * head.width, y) > 0.5);
    if (covered.length < 2) return y;
  }
  return undefined;
}

function edgeAt({ rgb, width, height }: Pixels, column: number, slant: number): Edge {
  const changes = Array.from({ length: SLICES }, () => [0, 0, 0]);
  for (let row = 0; row < height; row++) {
    const x = column + Math.round((height - 1 - row) * slant);
    if (x < 1 || x >= width - 1) continue;
    const change = changes[Math.floor(row / SLICE_ROWS)];
    const at = 3 * (row * width + x);
    for (let c = 0; c < 3; c++) change[c] += (rgb[at + 3 + c] - rgb[at - 3 + c]) / SLICE_ROWS / Math.sqrt(3);
  }
  const total = changes.reduce((a, b) => a.map((value, c) => value + b[c]));
  const size = Math.hypot(...total) || 1;
  const direction = total.map((value) => value / size);
  return { column, direction, strength: Math.min(...changes.map((change) => dot(change, direction))) };
}

/** Pairs of opposite edges that meet the head, each with how far it stands out from the lines beside it. */
function findBands(strip: Pixels, slant: number, [first, last]: number[]) {
  const edges = Array.from({ length: last - first }, (_, i) => edgeAt(strip, first + i, slant)).filter(
    ({ strength }, i, all) =>
      strength > Math.max(0, all[i - 1]?.strength) && strength >= all[i + 1]?.strength,
  );
  return edges.flatMap((left) =>
    edges
      .filter(({ column }) => column > left.column && column - left.column <= MAX_WIDTH * FACE)
      .filter(({ column }) => Math.abs(column + left.column - strip.width) / 2 <= MAX_OFF_CENTRE * FACE)
      .map((right) => {
        const rivals = edges.filter(({ column }) => column < left.column || column > right.column);
        // One more post nearby changes nothing, but a third line makes it a fence or a curtain.
        const [, , third = 0] = rivals.map(({ strength }) => strength).sort((a, b) => b - a);
        const contrast =
          Math.min(left.strength, right.strength) * -dot(left.direction, right.direction) - third;
        return { left: left.column, right: right.column, slant, contrast };
      }),
  );
}

export function findSprout(photo: Pixels, head: Box, silhouette: Silhouette): Sprout | undefined {
  const crown = findCrown(head, silhouette);
  if (crown === undefined || crown < MIN_HEADROOM * head.height) return undefined;

  const height = Math.min(crown, head.height);
  const window = {
    centre: { x: centre(head).x, y: crown - height / 2 },
    width: (head.width * STRIP.width) / FACE,
    height,
  };
  const strip = cutWindow(photo, window, STRIP);
  const columnOf = (x: number) => Math.round(STRIP.width / 2 + ((x - window.centre.x) / head.width) * FACE);
  const inPhoto = [Math.max(0, columnOf(0) + 2), Math.min(STRIP.width, columnOf(photo.width) - 2)];
  const bands = SLANTS.flatMap((slant) => findBands(strip, (slant * height) / head.height, inPhoto));
  const band = maxBy(bands, ({ contrast }) => contrast);
  if (!band || band.contrast <= 0) return undefined;

  const place = toPhoto(window, STRIP);
  const outline = [band.left, band.right + 1].flatMap((x) => [
    place(x, STRIP.height),
    place(x + band.slant * STRIP.height, 0),
  ]);
  return { head, box: boundsOf(outline), contrast: band.contrast };
}
