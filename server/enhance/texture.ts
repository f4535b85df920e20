import { ramp } from '../numbers';
import { applyBoxBlur } from '../vision/boxBlur';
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
