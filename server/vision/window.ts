import type { Point, Size } from '../geometry';
import type { Pixels } from './image';

/** A rectangle of the photo, in its pixels, turned clockwise about its centre by `angle` radians. */
export interface Window extends Size {
  centre: Point;
  angle?: number;
  mirrored?: boolean;
}

/** Where the cut-out's top left corner lies in the photo, and one pixel's step across and down it. */
function axesOf({ centre, width, height, angle = 0, mirrored }: Window, size: Size) {
  const stepX = (mirrored ? -width : width) / size.width;
  const stepY = height / size.height;
  const across = { x: Math.cos(angle) * stepX, y: Math.sin(angle) * stepX };
  const down = { x: -Math.sin(angle) * stepY, y: Math.cos(angle) * stepY };
  const origin = {
    x: centre.x - (across.x * size.width + down.x * size.height) / 2,
    y: centre.y - (across.y * size.width + down.y * size.height) / 2,
  };
  return { origin, across, down };
}

/** Maps points of a cut-out, in its pixels, back to the photo. */
export function toPhoto(window: Window, size: Size): (x: number, y: number) => Point {
  const { origin, across, down } = axesOf(window, size);
  return (x, y) => ({ x: origin.x + x * across.x + y * down.x, y: origin.y + x * across.y + y * down.y });
}

const halves = new WeakMap<Pixels, Pixels>();

/** Half the width and height, by averaging. Made once for a photo, and gone with it. */
function halved(source: Pixels): Pixels {
  const known = halves.get(source);
  if (known) return known;
  const width = source.width >> 1;
  const height = source.height >> 1;
  const from = source.rgb;
  const row = source.width * 3;
  const rgb = new Uint8Array(width * height * 3);
  for (let y = 0, out = 0; y < height; y++) {
    for (let x = 0, at = 2 * y * row; x < width; x++, at += 3) {
      for (let channel = 0; channel < 3; channel++, at++) {
        rgb[out++] = (from[at] + from[at + 3] + from[at + row] + from[at + row + 3] + 2) >> 2;
      }
    }
  }
  const half = { width, height, rgb };
  halves.set(source, half);
  return half;
}

/** The window's pixels at `size`, sampled bilinearly. What lies outside the photo is black. */
export function cutWindow(source: Pixels, window: Window, size: Size): Pixels {
  const shrink = Math.min(
    window.width / size.width,
    window.height / size.height,
    source.width,
    source.height,
  );
  // Sampling further apart than this would skip pixels, and turn fine texture into noise.
  if (shrink >= 2) {
    const centre = { x: window.centre.x / 2, y: window.centre.y / 2 };
    return cutWindow(
      halved(source),
      { ...window, centre, width: window.width / 2, height: window.height / 2 },
      size,
    );
  }

  const { origin, across, down } = axesOf(window, size);
  const { width, height, rgb: from } = source;
  const rgb = new Uint8Array(size.width * size.height * 3);
  // Positions are integers in 65,536ths of a pixel, which is about twice as fast as floating point.
  const stepX = Math.round(across.x * 65536) | 0;
  const stepY = Math.round(across.y * 65536) | 0;
  for (let row = 0, out = 0; row < size.height; row++) {
    let x = Math.round((origin.x + across.x / 2 + (row + 0.5) * down.x - 0.5) * 65536) | 0;
    let y = Math.round((origin.y + across.y / 2 + (row + 0.5) * down.y - 0.5) * 65536) | 0;
    for (const end = out + size.width * 3; out < end; out += 3, x = (x + stepX) | 0, y = (y + stepY) | 0) {
      const left = x >> 16;
      const top = y >> 16;
      if (left < -1 || top < -1 || left >= width || top >= height) continue;
      const a = ((top < 0 ? 0 : top) * width + (left < 0 ? 0 : left)) * 3;
      const b = left < 0 || left === width - 1 ? a : a + 3;
      const below = top < 0 || top === height - 1 ? 0 : width * 3;
      const partX = (x >> 8) & 255;
      const partY = (y >> 8) & 255;
      const wd = partX * partY;
      const wc = (partY << 8) - wd;
      const wb = (partX << 8) - wd;
      const wa = 65536 - wb - wc - wd;
      const c = a + below;
      const d = b + below;
      rgb[out] = (from[a] * wa + from[b] * wb + from[c] * wc + from[d] * wd + 32768) >> 16;
      rgb[out + 1] =
        (from[a + 1] * wa + from[b + 1] * wb + from[c + 1] * wc + from[d + 1] * wd + 32768) >> 16;
      rgb[out + 2] =
        (from[a + 2] * wa + from[b + 2] * wb + from[c + 2] * wc + from[d + 2] * wd + 32768) >> 16;
    }
  }
  return { width: size.width, height: size.height, rgb };
}
