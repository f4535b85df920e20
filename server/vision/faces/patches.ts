import type { Point } from '../../geometry';
import { median } from '../../numbers';
import type { Image } from '../image';
import type { Tone } from './face';
import type { Head } from './head';

const GRID = 7;
/** Added to a byte before its logarithm, so that noise in the blacks does not read as colour. */
const BLACK_FLOOR = 8;

/**
 * The pixel numbers of a grid over a patch that tilts with the head, less those outside the photo.
 * The patch's size is in eye spans.
 */
export function patchAt(image: Image, head: Head, centre: Point, width: number, height = width): number[] {
  const cos = Math.cos(head.angle) * head.span;
  const sin = Math.sin(head.angle) * head.span;
  const pixels: number[] = [];
  for (let row = 0; row < GRID; row++) {
    for (let column = 0; column < GRID; column++) {
      const across = (column / (GRID - 1) - 0.5) * width;
      const down = (row / (GRID - 1) - 0.5) * height;
      const x = Math.floor(centre.x + across * cos - down * sin);
      const y = Math.floor(centre.y + across * sin + down * cos);
      if (x >= 0 && y >= 0 && x < image.width && y < image.height) pixels.push(y * image.width + x);
    }
  }
  return pixels;
}

export const lumaOf = (image: Image, pixels: number[]): number[] => pixels.map((pixel) => image.luma[pixel]);

export function toneOf({ rgb }: Image, pixels: number[]): Tone {
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    Math.log(BLACK_FLOOR + median(pixels.map((pixel) => rgb[3 * pixel + channel]))),
  );
  return { brightness: (red + 2 * green + blue) / 4, red: red - green, yellow: green - blue };
}

/** Turned further than this many degrees, the nose hides part of the far cheek and eye. */
const FAR_SIDE_HIDDEN = 25;

/** Which of the face's two sides can be measured. */
export function visibleSides({ pose }: Head): number[] {
  if (Math.abs(pose.yaw) < FAR_SIDE_HIDDEN) return [0, 1];
  return pose.yaw > 0 ? [0] : [1];
}

/** The cheeks, the nose and the space between the brows, which hair and beards rarely cover. */
export function skinPatches(image: Image, head: Head): number[][] {
  const { midline, sides } = head.seen;
  const cheeks = visibleSides(head).map((side) => patchAt(image, head, sides[side].cheek, 0.25));
  const nose = patchAt(image, head, head.place(0, 0.3, -0.55), 0.16, 0.25);
  return [...cheeks, nose, patchAt(image, head, midline.browGap, 0.2)].filter((patch) => patch.length > 0);
}
