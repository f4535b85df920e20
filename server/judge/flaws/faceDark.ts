import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkFaceDark = createSubjectCheck('face_dark', ({ face }) =>
  face.light.underlit > 0.5 ? 12 + 20 * ramp(face.light.underlit, 0.5, 1) : 0,
);
