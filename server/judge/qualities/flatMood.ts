import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkFlatMood = createSubjectCheck(
  'flat_mood',
  ({ face }) => 12 * ramp(face.expression.smile, 1, 0),
);
