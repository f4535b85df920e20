import { applyCurves, type Curves } from '@winnow/contract';

import { ramp } from '../numbers';
import { computeLuma } from '../vision/colourSpace';
import type { Image } from '../vision/image';
import { visitFaceRegion } from './faceRegion';
import type { Subject } from './subject';

/** About 1.5 stops. With more, a face looks brighter than its neck. */
const MAX_FACE_GAIN = 1.7;

const computeRedness = (red: number, green: number, luma: number) => (red - green) / (luma + 16);

/** The gain that a subject still needs after `curves`. */
function computeFaceGain({ skinColour, skinLuma, requiredGain, shadeConfidence }: Subject, curves: Curves) {
  const [red, green, blue] = applyCurves(curves, skinColour);
  const globalGain = (computeLuma(red, green, blue) + 1) / (skinLuma + 1);
  return 1 + (Math.min(MAX_FACE_GAIN, requiredGain / globalGain) - 1) * shadeConfidence;
}

/** Returns a gain for each pixel, which is above 1 on and around shaded faces. */
export function computeFaceGainMap(photo: Image, subjects: Subject[], curves: Curves): Float32Array {
  const gainMap = new Float32Array(photo.luma.length).fill(1);
  for (const subject of subjects) {
    const faceGain = computeFaceGain(subject, curves);
    if (faceGain <= 1) continue;

    const { face, skinColour, skinLuma } = subject;
    const skinRedness = computeRedness(skinColour[0], skinColour[1], skinLuma);
    const maxSkinLuma = Math.max(face.light.highlightLuma, skinLuma) + 8;
    // The gain fades out over a luma range that is wide enough to keep the mapping monotonic.
    const backgroundLuma = maxSkinLuma * (1.5 * faceGain - 0.2);
    visitFaceRegion(photo, face, (pixelIndex, radius) => {
      const luma = photo.luma[pixelIndex];
      const redness = computeRedness(photo.rgb[3 * pixelIndex], photo.rgb[3 * pixelIndex + 1], luma);
      // Outside the features, only pixels that resemble the subject are lifted, which prevents a halo.
      const similarity = ramp(luma, backgroundLuma, maxSkinLuma) * ramp(skinRedness - redness, 0.45, 0.2);
      const weight = Math.max(ramp(radius, 0.9, 0.7), similarity * ramp(radius, 2, 1.15));
      gainMap[pixelIndex] = Math.max(gainMap[pixelIndex], 1 + (faceGain - 1) * weight);
    });
  }
  return gainMap;
}
