import { clamp } from '../../numbers';
import type { Face } from '../../vision/faces';
import type { Subject } from '../people';
import { smoothMeasurement } from './frames';
import { computeFaceVisibility } from './visibility';

/** Enough for a smile that reaches the eyes to beat the same mouth without them. */
const EYE_SMILE_WEIGHT = 0.25;
/** A face that cannot be measured counts as barely smiling, so that hiding it gains almost nothing. */
const UNKNOWN_SMILE = 0.25;
/** The largest usual difference between shifted copies of one photo. */
const SMILE_NOISE = 0.04;

function computeFrameSmile(face: Face): number {
  const { smile, eyeSmile } = face.expression;
  const measured = smile * (1 - EYE_SMILE_WEIGHT + EYE_SMILE_WEIGHT * clamp(eyeSmile));
  return UNKNOWN_SMILE + computeFaceVisibility(face) * (measured - UNKNOWN_SMILE);
}

/** From 0 for a neutral face to 1 for a broad smile that reaches the eyes. */
export const computeSmileIntensity = (subject: Subject): number =>
  smoothMeasurement(subject, computeFrameSmile, SMILE_NOISE);
