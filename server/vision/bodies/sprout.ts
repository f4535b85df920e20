import { boundsOf, centre, type Box } from '../../geometry';
import { maxBy } from '../../numbers';
import type { Pixels } from '../image';
import { cutWindow, toPhoto } from '../window';
import { findBands, unevennessBeside } from './bands';
import type { Sprout } from './body';
import type { Silhouette } from './silhouette';

/** The strip above a head reaches this many faces to each side and up, at this many pixels a face. */
const ASIDE = 1.75;
const ABOVE = 1.2;
const FACE_PIXELS = 24;
const ROWS = 16;
/** Sideways steps for each step up: a post leans by up to 17° in a casual photo. */
const SLANTS = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3];

/** In faces above the brows: where short hair ends, and where the tallest hats and buns do. */
const LOWEST_CROWN = 0.3;
const HIGHEST_CROWN = 1.3;
/** In faces. Less headroom than this shows nothing, and a thing any wider reads as a wall. */
const MIN_HEADROOM = 0.15;
const MAX_WIDTH = 0.9;
const MAX_OFF_CENTRE = 0.33;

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

/** The plainest upright band that meets the top of a head. */
export function findSprout(photo: Pixels, head: Box, silhouette: Silhouette): Sprout | undefined {
  const crown = findCrown(head, silhouette);
  if (crown === undefined || crown < MIN_HEADROOM * head.height) return undefined;

  const middle = centre(head).x;
  const left = Math.max(0, middle - ASIDE * head.width);
  const height = Math.min(crown, ABOVE * head.height);
  const above = {
    x: left,
    y: crown - height,
    width: Math.min(photo.width, middle + ASIDE * head.width) - left,
    height,
  };
  const window = { ...above, centre: centre(above) };
  const scale = FACE_PIXELS / head.width;
  const strip = cutWindow(photo, window, { width: Math.ceil(above.width * scale), height: ROWS });

  const bands = SLANTS.flatMap((slant) =>
    findBands(strip, (slant * height * scale) / ROWS, MAX_WIDTH * FACE_PIXELS),
  ).filter(
    (band) =>
      Math.abs((band.left + band.right) / 2 - (middle - left) * scale) <= MAX_OFF_CENTRE * FACE_PIXELS,
  );
  const band = maxBy(bands, ({ contrast }) => contrast);
  if (!band) return undefined;

  const place = toPhoto(window, strip);
  const outline = [band.left, band.right + 1].flatMap((x) => [
    place(x, ROWS),
    place(x + band.slant * ROWS, 0),
  ]);
  return { head, box: boundsOf(outline), contrast: band.contrast, unevenness: unevennessBeside(strip, band) };
}
