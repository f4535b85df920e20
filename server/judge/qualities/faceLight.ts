import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkFaceLight = createSubjectCheck(
  'face_light',
  ({ face }) => 14 * ramp(face.light.underlit, 0, 0.6) + 20 * face.light.blown,
);
