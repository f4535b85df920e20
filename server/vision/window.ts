import type { Point, Size } from '../geometry';
import type { Pixels } from './image';
import { getPyramidLevel, GREEN_MASK, RED_BLUE_MASK, type PackedPixels } from './pyramid';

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

/** Converts to 16.16 fixed point, which samples about twice as fast as floating point. */
const toFixedPoint = (value: number) => Math.round(value * 65536) | 0;

/** Fills `output` with bilinear RGB samples of `source`, from `start` in increments of `step`. */
function sampleRow(source: PackedPixels, start: Point, step: Point, output: Uint8Array): void {
  const { values } = source;
  const width = source.width | 0;
  const height = source.height | 0;
  const stride = width + 2;
  const stepX = toFixedPoint(step.x);
  const stepY = toFixedPoint(step.y);
  // The border adds 1 to each coordinate, and pixel centres subtract 0.5.
  let x = toFixedPoint(start.x + 0.5);
  let y = toFixedPoint(start.y + 0.5);
  for (let offset = 0; offset < output.length; offset += 3, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    const left = x >> 16;
    const top = y >> 16;
    if (left < 0 || top < 0 || left > width || top > height) continue;

    // a and b are the upper neighbours, c and d the lower. Their weights sum to 256.
    const index = top * stride + left;
    const a = values[index];
    const b = values[index + 1];
    const c = values[index + stride];
    const d = values[index + stride + 1];
    const fractionX = (x >> 8) & 255;
    const fractionY = (y >> 8) & 255;
    const weightD = (fractionX * fractionY) >> 8;
    const weightB = fractionX - weightD;
    const weightC = fractionY - weightD;
    const weightA = 256 - fractionX - weightC;

    const redBlue =
      Math.imul(a & RED_BLUE_MASK, weightA) +
      Math.imul(b & RED_BLUE_MASK, weightB) +
      Math.imul(c & RED_BLUE_MASK, weightC) +
      Math.imul(d & RED_BLUE_MASK, weightD) +
      0x800080;
    const green =
      Math.imul(a & GREEN_MASK, weightA) +
      Math.imul(b & GREEN_MASK, weightB) +
      Math.imul(c & GREEN_MASK, weightC) +
      Math.imul(d & GREEN_MASK, weightD) +
      0x008000;
    output[offset] = redBlue >> 8;
    output[offset + 1] = green >> 16;
    output[offset + 2] = redBlue >> 24;
  }
}

/** Resamples `window` of `source` to `size`, bilinearly. Pixels outside `source` are black. */
export function resampleWindow(source: Pixels, window: Window, size: Size): Pixels {
  // A step of 2 px or more would alias fine texture, so such windows are sampled from a smaller pyramid level.
  const downscale = Math.min(
    window.width / size.width,
    window.height / size.height,
    source.width,
    source.height,
  );
  const level = downscale >= 2 ? Math.floor(Math.log2(downscale)) : 0;
  const packed = getPyramidLevel(source, level);
  const scale = 2 ** -level;

  const { origin, across, down } = axesOf(window, size);
  const step = { x: across.x * scale, y: across.y * scale };
  const rowLength = size.width * 3;
  const rgb = new Uint8Array(rowLength * size.height);
  for (let row = 0; row < size.height; row++) {
    const start = {
      x: (origin.x + across.x / 2 + (row + 0.5) * down.x) * scale,
      y: (origin.y + across.y / 2 + (row + 0.5) * down.y) * scale,
    };
    sampleRow(packed, start, step, rgb.subarray(row * rowLength, (row + 1) * rowLength));
  }
  return { width: size.width, height: size.height, rgb };
}
