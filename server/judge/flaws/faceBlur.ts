import { ramp } from '../../numbers';
import { smoothMeasurement } from '../portrait/frames';
import { createSubjectCheck } from '../portrait/subjectCheck';
import { isFaceMeasurable } from '../portrait/visibility';

/** A Gaussian blur of 1 px on a 75 px face, or of 2 px on a 300 px face. */
const BLURRED_SHARPNESS = 0.45;
/** The largest usual difference between shifted copies of one photo. */
export const SHARPNESS_NOISE = 0.04;
const BASE_POINTS = 4;
const SEVERITY_POINTS = 30;

export const checkFaceBlur = createSubjectCheck('face_blur', (subject) => {
  const sharpness = smoothMeasurement(subject, (face) => face.sharpness, SHARPNESS_NOISE);
  if (sharpness >= BLURRED_SHARPNESS || !isFaceMeasurable(subject.face)) return 0;
  return BASE_POINTS + SEVERITY_POINTS * ramp(sharpness, BLURRED_SHARPNESS, 0);
});
