import { ramp } from '../../numbers';
import { smoothMeasurement } from '../portrait/frames';
import { createSubjectCheck } from '../portrait/subjectCheck';
import { isFaceMeasurable } from '../portrait/visibility';

/** About 4% of FairFace's faces exceed it, under coloured or uncorrected lamps. */
export const PLAIN_SKIN_CAST = 20;
/** The threshold with full supporting evidence. The London set's studio portraits stay below 9. */
const SUPPORTED_SKIN_CAST = 12;
/** Supporting evidence, from none to full: the whole photo's cast, and the increase over the person's best frame. */
const SCENE_CAST_RANGE = [0.15, 0.4] as const;
const CAST_INCREASE_RANGE = [7, 12] as const;
/** About the difference between shifted copies of one photo. */
const SKIN_CAST_NOISE = 1.5;
/** Skin that is more clipped than this has lost its colour to overexposure. */
const MAX_CLIPPED_FRACTION = 0.4;
const BASE_POINTS = 8;
const SEVERITY_POINTS = 14;

export const checkSkinTone = createSubjectCheck('skin_tone', (subject, { scene }) => {
  const { face, frames } = subject;
  if (!isFaceMeasurable(face) || face.light.clippedFraction > MAX_CLIPPED_FRACTION) return 0;
  const skinCast = smoothMeasurement(subject, (frame) => frame.skinCast, SKIN_CAST_NOISE);
  const castIncrease = skinCast - Math.min(...frames.map((frame) => frame.skinCast));
  const support = Math.max(
    ramp(scene.colour.cast, ...SCENE_CAST_RANGE),
    ramp(castIncrease, ...CAST_INCREASE_RANGE),
  );
  const threshold = PLAIN_SKIN_CAST - support * (PLAIN_SKIN_CAST - SUPPORTED_SKIN_CAST);
  if (skinCast < threshold) return 0;
  return BASE_POINTS + SEVERITY_POINTS * ramp(skinCast, threshold, 2 * PLAIN_SKIN_CAST);
});
