import { ramp } from '../../numbers';
import { createSubjectCheck } from '../portrait/subjectCheck';

// Each range, in degrees, runs from the angle that most posed portraits stay within to an extreme one.
const TURN = { range: [10, 50], points: 18 } as const;
const TILT = { range: [8, 45], points: 18 } as const;
/** A raised chin shows the nostrils and the neck, and flatters less than a lowered one. */
const CHIN_UP = { range: [0, -25], points: 20 } as const;
const CHIN_DOWN = { range: [15, 40], points: 14 } as const;

export const checkHeadAngle = createSubjectCheck(
  'head_angle',
  ({ face: { head } }) =>
    TURN.points * ramp(Math.abs(head.yaw), ...TURN.range) +
    TILT.points * ramp(Math.abs(head.roll), ...TILT.range) +
    CHIN_UP.points * ramp(head.pitch, ...CHIN_UP.range) +
    CHIN_DOWN.points * ramp(head.pitch, ...CHIN_DOWN.range),
);
