import { ramp } from '../../numbers';
import { SHARPNESS_NOISE } from '../flaws/faceBlur';
import { smoothMeasurement } from '../portrait/frames';
import { createSubjectCheck } from '../portrait/subjectCheck';

const MAX_POINTS = 16;
/** Above the first value, differences come from the face itself and not from focus. */
const SHARPNESS_RANGE = [0.9, 0.3] as const;

export const checkFaceSoft = createSubjectCheck('face_soft', (subject) => {
  const sharpness = smoothMeasurement(subject, (face) => face.sharpness, SHARPNESS_NOISE);
  return MAX_POINTS * ramp(sharpness, ...SHARPNESS_RANGE);
});
