import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkLookingAway = createSubjectCheck('looking_away', ({ face }) =>
  Math.abs(face.gaze.yaw) > 22 || Math.abs(face.head.yaw) > 45
    ? 15 + 10 * ramp(Math.abs(face.gaze.yaw), 22, 45)
    : 0,
);
