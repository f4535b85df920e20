import { centre, frameOf, type Box } from '../../geometry';
import { ramp } from '../../numbers';
import type { Pixels } from '../image';
import { resampleWindow } from '../window';

/** The photo is read at 160 px, where bricks and leaves blend but a mug is still a thing, in patches of 8. */
const PATCHES_ACROSS = 20;
const PATCH = 8;
/** Steps in grey level across two pixels: noise stays under the first, and any clear outline reaches the second. */
const FAINT_STEP = 8;
const CLEAR_STEP = 48;

export interface Patch {
  box: Box;
  /** The mean red, green and blue. */
  colour: number[];
  /** The share of its pixels that lie on an outline. */
  edges: number;
  /** Curvature over slope: about 0.8 where outlines are crisp, and under 0.3 where they are out of focus. */
  crispness: number;
}

function readPatch({ rgb, width, height }: Pixels, left: number, top: number): Omit<Patch, 'box'> {
  const colour = [0, 0, 0];
  let edges = 0;
  let slope = 0;
  let curvature = 0;
  for (let y = top; y < top + PATCH; y++) {
    const up = y > 0 ? -3 * width : 0;
    const down = y < height - 1 ? 3 * width : 0;
    for (let x = left; x < left + PATCH; x++) {
      const back = x > 0 ? -3 : 0;
      const on = x < width - 1 ? 3 : 0;
      let squares = 0;
      for (let channel = 0, at = 3 * (y * width + x); channel < 3; channel++, at++) {
        const across = rgb[at + on] - rgb[at + back];
        const along = rgb[at + down] - rgb[at + up];
        colour[channel] += rgb[at];
        squares += across * across + along * along;
        slope += Math.abs(across) + Math.abs(along);
        curvature += Math.abs(rgb[at + on] + rgb[at + back] + rgb[at + down] + rgb[at + up] - 4 * rgb[at]);
      }
      edges += ramp(Math.sqrt(squares / 3), FAINT_STEP, CLEAR_STEP);
    }
  }
  const pixels = PATCH * PATCH;
  return {
    colour: colour.map((total) => total / pixels),
    edges: edges / pixels,
    crispness: curvature / (slope + 1),
  };
}

/** The whole photo as rows of patches. */
export function readPatches(photo: Pixels): Patch[][] {
  const count = (length: number) =>
    Math.ceil((PATCHES_ACROSS * length) / Math.max(photo.width, photo.height));
  const [columns, rows] = [count(photo.width), count(photo.height)];
  const frame = frameOf(photo);
  const small = resampleWindow(
    photo,
    { ...frame, centre: centre(frame) },
    { width: columns * PATCH, height: rows * PATCH },
  );
  const [width, height] = [photo.width / columns, photo.height / rows];
  return Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column) => ({
      box: { x: column * width, y: row * height, width, height },
      ...readPatch(small, column * PATCH, row * PATCH),
    })),
  );
}
