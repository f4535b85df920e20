import { clamp, ramp } from '../numbers';
import { computeLuma, projectTint, type Tint } from '../vision/colourSpace';
import { findQuantile } from '../vision/histogram';
import type { Pixels } from '../vision/image';
import { CAST_UNIT, extractCastFeatures } from './castFeatures';
import { runNetwork } from './network';
import type { Statistics } from './statistics';
import CAST_NETWORK from './weights/cast.json';

/** The network's error on photos without a cast. An estimate within this range is faded in. */
const NOISE_RANGE = { min: 0.015, max: 0.04 };
/** The strongest cast in the training examples. */
const MAX_CAST = 0.2;

/** The warm component of the tint of all pixels that are at least as bright as `minLuma`. */
function measureHighlightWarmth({ rgb }: Pixels, minLuma: number): number {
  const sums = { red: 1, green: 1, blue: 1 };
  for (let offset = 0; offset < rgb.length; offset += 3) {
    const [red, green, blue] = rgb.subarray(offset, offset + 3);
    if (computeLuma(red, green, blue) < minLuma) continue;
    sums.red += red;
    sums.green += green;
    sums.blue += blue;
  }
  return projectTint(Math.log(sums.red), Math.log(sums.green), Math.log(sums.blue))[0];
}

/** Estimates the photo's colour cast. The light of a sunset or of lamps at night does not count as one. */
export function estimateCast(thumbnail: Pixels, { meanLuma, lumaRange, lumaHistogram }: Statistics): Tint {
  const [warm, green] = runNetwork(CAST_NETWORK, extractCastFeatures(thumbnail)).map((output) =>
    clamp(output * CAST_UNIT, -MAX_CAST, MAX_CAST),
  );
  // Highlights that are much warmer than the cast explains are lit by a low sun or a flame.
  const excessWarmth = measureHighlightWarmth(thumbnail, findQuantile(lumaHistogram, 0.985)) - warm;
  const warmLightConfidence = warm > 0 ? ramp(excessWarmth, 0.04, 0.1) : 0;
  const nightConfidence = ramp(meanLuma, 65, 40);
  // In a uniform frame, a cast cannot be told from the colour of the surface.
  const uniformConfidence = ramp(lumaRange, 50, 20);
  const confidence =
    ramp(Math.hypot(warm, green), NOISE_RANGE.min, NOISE_RANGE.max) *
    (1 - Math.max(warmLightConfidence, nightConfidence, uniformConfidence));
  return [warm * confidence, green * confidence];
}
