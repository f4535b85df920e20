import { clamp } from '../../numbers';
import type { Face } from '../../vision/faces';
import { smoothMeasurement } from '../portrait/frames';
import { createSubjectCheck } from '../portrait/subjectCheck';

/** The creases below the eyes do not show on a smaller (in pixels), softer or more turned (in degrees) face. */
const MIN_FACE_WIDTH = 70;
const MIN_SHARPNESS = 0.5;
const MAX_HEAD_TURN = 25;
/** A smile that shows teeth. A slight, closed smile leaves the eyes at rest without looking forced. */
const MIN_MOUTH_SMILE = 0.5;
export const TEETH_VISIBLE_GAP = 0.1;
/** About the 95th percentile and the maximum of `eyeSmile` on the London set's neutral faces. */
const NEUTRAL_EYE_SMILE = 0.33;
const MAX_NEUTRAL_EYE_SMILE = 0.42;
/** The median difference between one person's neutral and smiling eyes in the same set. */
const EYE_SMILE_DIFFERENCE = 0.23;
/** About the difference between shifted copies of one photo. */
const EYE_SMILE_NOISE = 0.05;
/** Cancels about what the smile gained over a neutral face. */
const POINTS = 14;

const isEyeSmileMeasurable = ({ box, sharpness, head, light }: Face): boolean =>
  box.width >= MIN_FACE_WIDTH &&
  sharpness >= MIN_SHARPNESS &&
  Math.hypot(head.yaw, head.pitch) <= MAX_HEAD_TURN &&
  light.underlit < 0.5 &&
  light.clippedFraction < 0.25;

const hasOpenSmile = ({ expression }: Face): boolean =>
  expression.mouthSmile >= MIN_MOUTH_SMILE && expression.mouthGap >= TEETH_VISIBLE_GAP;

/** A smiling mouth under neutral eyes and cheeks. A frame in which the same eyes do smile raises the threshold. */
export const checkForcedSmile = createSubjectCheck('forced_smile', (subject) => {
  const { eyes, face, frames } = subject;
  if (eyes !== 'open' || !hasOpenSmile(face) || !isEyeSmileMeasurable(face)) return 0;
  const getEyeSmile = ({ expression }: Face) => expression.eyeSmile;
  const bestEyeSmile = Math.max(...frames.filter(isEyeSmileMeasurable).map(getEyeSmile));
  const threshold = clamp(bestEyeSmile - EYE_SMILE_DIFFERENCE, NEUTRAL_EYE_SMILE, MAX_NEUTRAL_EYE_SMILE);
  return smoothMeasurement(subject, getEyeSmile, EYE_SMILE_NOISE) < threshold ? POINTS : 0;
});
