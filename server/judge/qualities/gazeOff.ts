import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkGazeOff = createSubjectCheck(
  'gaze_off',
  ({ face }) => 12 * ramp(Math.abs(face.gaze.yaw), 6, 25),
);
