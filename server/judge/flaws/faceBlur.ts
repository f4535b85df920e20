import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkFaceBlur = createSubjectCheck('face_blur', ({ face }) =>
  face.sharpness < 0.3 ? 12 + 25 * ramp(face.sharpness, 0.3, 0) : 0,
);
