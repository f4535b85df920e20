import type { Size } from '../geometry';
import { ramp } from '../numbers';
import type { Face } from '../vision/faces';
import type { Image } from '../vision/image';
import { forEachNearFace } from './nearFace';

/** Texture gains this share of its contrast. */
const AMOUNT = 0.3;
/** In pixels of the copy: bark, waves and cloth rather than fine grain. */
const RADIUS = 8;
/** A neighbourhood that varies by more than this many levels holds an outline, which would get a halo. */
const OUTLINE = 22;
/** One that varies by less than this is a sky or a wall, where only JPEG's blocks would gain. */
const SMOOTH = 4;

/** The mean along each row, written transposed, so that a second call finishes a box blur. */
function blurAcross(values: Float32Array, width: number, height: number): Float32Array {
  const means = new Float32Array(values.length);
  const totals = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) totals[x + 1] = totals[x] + values[y * width + x];
    for (let x = 0; x < width; x++) {
      const from = Math.max(0, x - RADIUS);
      const to = Math.min(width, x + RADIUS + 1);
      means[x * height + y] = (totals[to] - totals[from]) / (to - from);
    }
  }
  return means;
}

const blur = (values: Float32Array, { width, height }: Size) =>
  blurAcross(blurAcross(values, width, height), height, width);

/** Levels to add to each pixel to bring out texture. Faces keep exactly the texture that they had. */
export function clarity(photo: Image, faces: Face[]): Float32Array {
  const lumas = new Float32Array(photo.luma);
  const means = blur(lumas, photo);
  const meanSquares = blur(
    lumas.map((luma) => luma * luma),
    photo,
  );
  const detail = lumas.map((luma, pixel) => {
    const variance = Math.max(0, meanSquares[pixel] - means[pixel] ** 2);
    const texture = variance / (variance + SMOOTH ** 2) / (1 + (variance / OUTLINE ** 2) ** 2);
    return AMOUNT * texture * (luma - means[pixel]);
  });
  for (const face of faces) {
    forEachNearFace(photo, face, (pixel, radius) => (detail[pixel] *= ramp(radius, 1.2, 1.8)));
  }
  return detail;
}
