import { applyCurves, type Curves } from '@winnow/contract';

import { median, ramp } from '../numbers';
import { computeLuma, convertTintToGains } from '../vision/colourSpace';
import type { Pixels } from '../vision/image';
import type { Analysis } from './analysis';
import { createContrastCurve } from './contrast';
import { blendCurves, createChannelCurves } from './curves';
import { predictRetouchCurves } from './retouch';

/** The model edits a finished photo as strongly as a raw one. This weight adds contrast without a new look. */
const MIN_RETOUCH_WEIGHT = 0.2;
/** In levels: about 1.3 L*. */
const MAX_SKIN_SHIFT = 3;

/** The largest blend weight from `start` to `end` that changes neither the lightness nor the warmth of skin visibly. */
function computeSkinSafeWeight(skinColour: Uint8Array, start: Curves, end: Curves): number {
  const startColour = applyCurves(start, skinColour);
  const [red, green, blue] = applyCurves(end, skinColour).map(
    (level, channel) => level - startColour[channel],
  );
  return MAX_SKIN_SHIFT / Math.max(Math.abs(computeLuma(red, green, blue)), Math.abs(red - blue) / 2);
}

/** Returns the part of the edit that is the same for every pixel: white balance, exposure, contrast and retouch. */
export async function computeGlobalCurves(
  photo: Pixels,
  analysis: Analysis,
  finishStrength: number,
): Promise<Curves> {
  const { statistics, subjects, cast, exposure, flatness, dullness } = analysis;
  const castGains = convertTintToGains(cast);
  const contrastCurve = createContrastCurve(statistics);

  function removeCast(level: number, channel: number): number {
    const corrected = level / castGains[channel];
    // A clipped channel stays clipped, or white highlights would take the opposite tint.
    return corrected + Math.max(0, level - corrected) * ramp(level, 235, 255) ** 2;
  }

  const balanced = createChannelCurves(removeCast);
  const corrected = createChannelCurves((level, channel) =>
    contrastCurve(exposure.curve(removeCast(level, channel))),
  );
  const predicted = await predictRetouchCurves(photo, exposure.curve, dullness);
  const retouched = blendCurves(
    corrected,
    predicted,
    Math.max(MIN_RETOUCH_WEIGHT * finishStrength, dullness),
  );

  // If most faces are well lit, the darkness around them is intended.
  const wellLitConfidence = median(subjects.map((subject) => subject.wellLitConfidence));
  const darkConfidence = Math.max(exposure.confidence, dullness) * (1 - wellLitConfidence);
  // Skin may change visibly only to the extent that a fault of the photo has already changed it.
  const subjectLimits = subjects.map(({ skinColour, shadeConfidence }) => {
    const faultConfidence = Math.max(shadeConfidence, darkConfidence, flatness);
    return faultConfidence + computeSkinSafeWeight(skinColour, balanced, retouched);
  });
  return blendCurves(balanced, retouched, Math.min(1, ...subjectLimits));
}
