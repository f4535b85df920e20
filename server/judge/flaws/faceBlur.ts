import { ramp } from '../../numbers';
import type { Subject } from '../people';
import { getMaxFaceWidth, smoothMeasurement } from '../portrait/frames';
import { createSubjectCheck } from '../portrait/subjectCheck';
import { isFaceMeasurable } from '../portrait/visibility';

/** The sharpness left by a Gaussian blur of about 1% of the face's width, which is given in pixels. */
const SMALL_FACE = { width: 110, threshold: 0.45 };
const LARGE_FACE = { width: 200, threshold: 0.32 };
/** Nine in ten shifted copies of a photo differ by less. */
export const SHARPNESS_NOISE = 0.06;
/** `face_soft` and the technical sub-score already charge for blur, so the flag adds little near its threshold. */
const BASE_POINTS = 3;
const SEVERITY_POINTS = 30;

/** One threshold for all of the subject's frames, so that equally sharp frames get the same flag. */
function computeBlurThreshold(subject: Subject): number {
  const sizeFraction = ramp(getMaxFaceWidth(subject), SMALL_FACE.width, LARGE_FACE.width);
  return SMALL_FACE.threshold + sizeFraction * (LARGE_FACE.threshold - SMALL_FACE.threshold);
}

export const checkFaceBlur = createSubjectCheck('face_blur', (subject) => {
  const sharpness = smoothMeasurement(subject, (face) => face.sharpness, SHARPNESS_NOISE);
  const threshold = computeBlurThreshold(subject);
  if (sharpness >= threshold || !isFaceMeasurable(subject.face)) return 0;
  return BASE_POINTS + SEVERITY_POINTS * ramp(sharpness, threshold, 0) ** 2;
});
