import { ramp, sum } from '../numbers';
import { computeLuma, hasSkinHue } from '../vision/colourSpace';
import { findQuantile } from '../vision/histogram';
import type { Pixels } from '../vision/image';
import type { Statistics } from './statistics';
import type { Subject } from './subject';

/** The extra gain at black at full strength. It raises level 50 to 64, about 6 L*. */
const MAX_LIFT = 0.55;
/** The lift fades to nothing at this luma. */
const MAX_LIFTED_LUMA = 180;
/** Below this luma a pixel counts as shadow. */
const SHADOW_LUMA = 75;
/** In levels: about 0.8 L*. */
const MAX_SKIN_LIFT = 2;

/** The gain for a pixel of `luma`, for a `strength` from 0 to 1. */
export const computeShadowGain = (luma: number, strength: number): number =>
  1 + strength * MAX_LIFT * ramp(luma, MAX_LIFTED_LUMA, 0) ** 2;

/** The fraction of the total lift that would fall on skin-coloured pixels. */
function computeSkinFraction({ rgb }: Pixels): number {
  let skinLift = 0;
  let totalLift = Number.EPSILON;
  for (let offset = 0; offset < rgb.length; offset += 3) {
    const [red, green, blue] = rgb.subarray(offset, offset + 3);
    const luma = computeLuma(red, green, blue);
    const lift = luma * (computeShadowGain(luma, 1) - 1);
    totalLift += lift;
    if (hasSkinHue(red, green, blue)) skinLift += lift;
  }
  return skinLift / totalLift;
}

/** Returns a strength from 0 to 1. It is high where a bright sky or window has left much of the scene dark. */
export function estimateShadowStrength(
  thumbnail: Pixels,
  { lumaHistogram }: Statistics,
  subjects: Subject[],
): number {
  const daylightConfidence = ramp(findQuantile(lumaHistogram, 0.85), 110, 160);
  const shadowCoverage = ramp(sum(lumaHistogram.subarray(0, SHADOW_LUMA)), 0.1, 0.35);
  // Face detection misses profiles, so skin is also protected by its colour.
  const strength = daylightConfidence * shadowCoverage * ramp(computeSkinFraction(thumbnail), 0.4, 0.2);
  const subjectLimits = subjects.map(
    ({ skinLuma, shadeConfidence }) =>
      shadeConfidence + MAX_SKIN_LIFT / (skinLuma * (computeShadowGain(skinLuma, 1) - 1)),
  );
  return Math.min(strength, ...subjectLimits);
}
