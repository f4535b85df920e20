import type { Size } from '../geometry';
import { ramp } from '../numbers';
import type { Face } from '../vision/faces';
import type { Image } from '../vision/image';
import { visitFaceRegion } from './faceRegion';

/** In pixels of a 768 px copy. Finer detail is largely JPEG ringing, which the original does not have. */
const FINE_RADIUS = 1;
/** In pixels of a 768 px copy: the scale of bark, waves and cloth. */
const COARSE_RADIUS = 8;
/** A neighbourhood with a higher standard deviation contains an edge, where amplification would make a halo. */
const EDGE_DEVIATION = 22;
/** A neighbourhood with a lower standard deviation is a sky or a wall, whose only detail is JPEG blocking. */
const NOISE_DEVIATION = 4;

/** Box-blurs each row and returns the transposed result, so that two calls blur in both directions. */
function blurRowsTransposed(
  values: Float32Array,
  width: number,
  height: number,
  radius: number,
): Float32Array {
  const blurred = new Float32Array(values.length);
  const prefixSums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) prefixSums[x + 1] = prefixSums[x] + values[y * width + x];
    for (let x = 0; x < width; x++) {
      const start = Math.max(0, x - radius);
      const end = Math.min(width, x + radius + 1);
      blurred[x * height + y] = (prefixSums[end] - prefixSums[start]) / (end - start);
    }
  }
  return blurred;
}

const applyBoxBlur = (values: Float32Array, { width, height }: Size, radius: number) =>
  blurRowsTransposed(blurRowsTransposed(values, width, height, radius), height, width, radius);

/** Returns the band-pass component of luma in textured regions. It is 0 on faces, and near 0 at edges. */
export function extractTexture(photo: Image, faces: Face[]): Float32Array {
  const luma = new Float32Array(photo.luma);
  const squares = luma.map((level) => level * level);
  const localMeans = applyBoxBlur(luma, photo, COARSE_RADIUS);
  const localMeanSquares = applyBoxBlur(squares, photo, COARSE_RADIUS);
  const texture = applyBoxBlur(luma, photo, FINE_RADIUS).map((level, index) => {
    const variance = Math.max(0, localMeanSquares[index] - localMeans[index] ** 2);
    const noiseAttenuation = variance / (variance + NOISE_DEVIATION ** 2);
    const edgeAttenuation = 1 / (1 + (variance / EDGE_DEVIATION ** 2) ** 2);
    return (level - localMeans[index]) * noiseAttenuation * edgeAttenuation;
  });
  for (const face of faces) {
    visitFaceRegion(photo, face, (pixelIndex, radius) => {
      texture[pixelIndex] *= ramp(radius, 1.2, 1.8);
    });
  }
  return texture;
}
