import { clamp, ramp } from '../../numbers';
import { smoothMeasurement } from '../portrait/frames';
import { createSubjectCheck } from '../portrait/subjectCheck';
import { isFaceMeasurable } from '../portrait/visibility';

/** About 4% of FairFace's faces exceed it, under coloured or uncorrected lamps. */
export const PLAIN_SKIN_CAST = 18;
/** No studio portrait of the London set reaches it. From here a cast shows beside a frame without one. */
const MIN_SKIN_CAST = 11;
const VISIBLE_CAST_DIFFERENCE = 10;
/** The largest usual difference between shifted copies of one photo. */
const SKIN_CAST_NOISE = 1.5;
const BASE_POINTS = 8;
const SEVERITY_POINTS = 14;

export const checkSkinTone = createSubjectCheck('skin_tone', (subject) => {
  const skinCast = smoothMeasurement(subject, (face) => face.skinCast, SKIN_CAST_NOISE);
  const lowestCast = Math.min(...subject.frames.map((face) => face.skinCast));
  const threshold = clamp(lowestCast + VISIBLE_CAST_DIFFERENCE, MIN_SKIN_CAST, PLAIN_SKIN_CAST);
  if (skinCast < threshold || !isFaceMeasurable(subject.face)) return 0;
  return BASE_POINTS + SEVERITY_POINTS * ramp(skinCast, threshold, 2 * PLAIN_SKIN_CAST);
});
