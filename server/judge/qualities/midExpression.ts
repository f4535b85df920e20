import { ramp } from '../../numbers';
import type { Face } from '../../vision/faces';
import { scaleLandmarkNoise, smoothMeasurement } from '../portrait/frames';
import { computeProminence } from '../portrait/prominence';
import { createSubjectCheck } from '../portrait/subjectCheck';
import { computeFaceVisibility } from '../portrait/visibility';

const MAX_POINTS = 14;
/** In eye spans: relaxed, parted lips, and an open vowel. */
const MOUTH_GAP_RANGE = [0.06, 0.22] as const;
/** In eye spans: the narrowest neutral mouths of the London set, and puckered lips. */
const PUCKER_RANGE = [0.7, 0.58] as const;
/** An open mouth is a smile or a laugh from the first value, and speech or a grimace below the second. */
const SMILE_RANGE = [0.6, 0.25] as const;
/** About the difference between shifted copies of one photo. */
const DISTORTION_NOISE = 0.1;

function computeMouthDistortion(face: Face): number {
  const { smile, mouthGap, mouthWidth } = face.expression;
  const unsmilingOpening = ramp(mouthGap, ...MOUTH_GAP_RANGE) * ramp(smile, ...SMILE_RANGE);
  return computeFaceVisibility(face) * Math.max(unsmilingOpening, ramp(mouthWidth, ...PUCKER_RANGE));
}

/** A face caught talking, yawning or grimacing. */
export const checkMidExpression = createSubjectCheck('mid_expression', (subject) => {
  const noise = scaleLandmarkNoise(DISTORTION_NOISE, subject.face);
  return MAX_POINTS * computeProminence(subject) * smoothMeasurement(subject, computeMouthDistortion, noise);
});
