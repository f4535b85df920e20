import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkFaceSoft = createSubjectCheck(
  'face_soft',
  ({ face }) => 20 * ramp(face.sharpness, 0.9, 0.2),
);
