import { ramp } from '../../numbers';
import { SHARPNESS_NOISE } from '../flaws/faceBlur';
import { smoothMeasurement } from '../portrait/frames';
import { computeProminence } from '../portrait/prominence';
import { createSubjectCheck } from '../portrait/subjectCheck';

const MAX_POINTS = 12;
/** Above the first value, differences come from the face itself and not from focus. */
const SHARPNESS_RANGE = [0.9, 0.35] as const;

export const checkFaceSoft = createSubjectCheck('face_soft', (subject) => {
  const sharpness = smoothMeasurement(subject, (face) => face.sharpness, SHARPNESS_NOISE);
  return MAX_POINTS * computeProminence(subject) * ramp(sharpness, ...SHARPNESS_RANGE);
});
