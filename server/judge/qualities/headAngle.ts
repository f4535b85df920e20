import { ramp } from '../../numbers';
import { computeProminence } from '../portrait/prominence';
import { createSubjectCheck } from '../portrait/subjectCheck';

// Each range, in degrees, runs from the angle that most posed portraits stay within to an extreme one.
const TURN = { range: [10, 50], points: 18 } as const;
const TILT = { range: [8, 45], points: 18 } as const;
/** A raised chin shows the nostrils and the neck, and flatters less than a lowered one. */
const CHIN_UP = { range: [0, -25], points: 20 } as const;
const CHIN_DOWN = { range: [15, 40], points: 14 } as const;

export const checkHeadAngle = createSubjectCheck('head_angle', (subject) => {
  const { yaw, pitch, roll } = subject.face.head;
  const points =
    TURN.points * ramp(Math.abs(yaw), ...TURN.range) +
    TILT.points * ramp(Math.abs(roll), ...TILT.range) +
    CHIN_UP.points * ramp(pitch, ...CHIN_UP.range) +
    CHIN_DOWN.points * ramp(pitch, ...CHIN_DOWN.range);
  return computeProminence(subject) * points;
});
