import { ramp } from '../../numbers';
import type { Face } from '../../vision/faces';
import type { Subject } from '../people';
import { scaleLandmarkNoise, smoothMeasurement } from './frames';
import { computeFaceVisibility } from './visibility';

/** Enough for a smile that reaches the eyes to beat the same mouth without them. */
const EYE_SMILE_WEIGHT = 0.25;
/** The typical `eyeSmile` of a neutral face, and of a broad smile. */
const EYE_SMILE_RANGE = [0.2, 0.6] as const;
/** A face that cannot be measured counts as barely smiling, so that hiding it gains almost nothing. */
const UNKNOWN_SMILE = 0.25;
/** About the difference between shifted copies of one photo. */
const SMILE_NOISE = 0.04;

function computeFrameSmile(face: Face): number {
  const { smile, eyeSmile } = face.expression;
  const measured = smile * (1 - EYE_SMILE_WEIGHT + EYE_SMILE_WEIGHT * ramp(eyeSmile, ...EYE_SMILE_RANGE));
  return UNKNOWN_SMILE + computeFaceVisibility(face) * (measured - UNKNOWN_SMILE);
}

/** From 0 for a neutral face to 1 for a broad smile that reaches the eyes. */
export const computeSmileIntensity = (subject: Subject): number =>
  smoothMeasurement(subject, computeFrameSmile, scaleLandmarkNoise(SMILE_NOISE, subject.face));
