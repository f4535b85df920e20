import { ramp } from '../numbers';
import type { ToneCurve } from './curves';
import type { Statistics } from './statistics';

/** Fog, snow and plain walls have little range by nature. A steeper stretch makes them band. */
const MAX_SLOPE = 1.45;
/** The fraction of the black point that is removed from a photo that already reaches white, as in haze. */
const HAZE_REMOVAL = 0.3;

/** Confidence from 0 to 1 that the photo lacks both black and white. 90% of good photos are within 12 of one. */
export const computeFlatness = ({ blackPoint, whitePoint }: Statistics): number =>
  ramp(Math.min(blackPoint, 255 - whitePoint), 6, 16);

/** Returns a linear stretch that moves a flat photo's black and white points towards 0 and 255. */
export function createContrastCurve(statistics: Statistics): ToneCurve {
  const flatness = computeFlatness(statistics);
  const blackMargin = statistics.blackPoint * Math.max(HAZE_REMOVAL, flatness);
  const whiteMargin = (255 - statistics.whitePoint) * flatness;
  if (blackMargin === 0) return (level) => level;

  const pivot = (255 * blackMargin) / (blackMargin + whiteMargin);
  // A nearly uniform photo has no contrast to restore, and a stretch would only shift its brightness.
  const maxSlope = 1 + (MAX_SLOPE - 1) * ramp(statistics.lumaRange, 20, 80);
  const slope = Math.min(maxSlope, 255 / (255 - blackMargin - whiteMargin));
  return (level) => pivot + (level - pivot) * slope;
}
