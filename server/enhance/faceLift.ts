import { applyCurves, type Curves } from '@winnow/contract';

import { dot, ramp } from '../numbers';
import type { Image } from '../vision/image';
import { LUMA } from './colour';
import { forEachNearFace } from './nearFace';
import type { Sitter } from './sitter';

/** About a stop and a half. More makes a face glow against its own neck. */
const MAX_LIFT = 1.7;

/** A gain for each pixel that gives shaded faces the light which `curves` have not already given them. */
export function faceLift(photo: Image, sitters: Sitter[], curves: Curves): Float32Array {
  const gains = new Float32Array(photo.luma.length).fill(1);
  for (const { face, skin, shade, shortfall } of sitters) {
    const skinLuma = dot(LUMA, skin);
    const given = (dot(LUMA, applyCurves(curves, skin)) + 1) / (skinLuma + 1);
    const lift = (Math.min(MAX_LIFT, shortfall / given) - 1) * shade;
    if (lift <= 0) continue;
    const skinWarmth = (skin[0] - skin[1]) / (skinLuma + 16);
    const brightest = Math.max(face.light.highlight, skinLuma) + 8;
    forEachNearFace(photo, face, (pixel, radius) => {
      const luma = photo.luma[pixel];
      const warmth = (photo.rgb[3 * pixel] - photo.rgb[3 * pixel + 1]) / (luma + 16);
      // Past the features, only what could be the same person is lifted, or the sky would get a halo.
      const alike =
        ramp(luma, brightest * (1.3 + 1.5 * lift), brightest) * ramp(skinWarmth - warmth, 0.45, 0.2);
      const weight = Math.max(ramp(radius, 0.9, 0.7), alike * ramp(radius, 2, 1.15));
      gains[pixel] = Math.max(gains[pixel], 1 + lift * weight);
    });
  }
  return gains;
}
