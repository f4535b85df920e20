import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

export const checkHeadAngle = createSubjectCheck(
  'head_angle',
  ({ face }) => 25 * ramp(Math.hypot(face.head.yaw, face.head.pitch, face.head.roll), 8, 50),
);
