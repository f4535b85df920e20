import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkWeakSmile = createSubjectCheck(
  'weak_smile',
  ({ face }) => 18 * ramp(face.expression.smile, 1, 0),
);
