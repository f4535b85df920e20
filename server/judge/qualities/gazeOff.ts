import { ramp } from '../../numbers';
import { computeGazeDeviation, LOOKING_AWAY_DEVIATION } from '../portrait/gazeDeviation';
import { createSubjectCheck } from '../portrait/subjectCheck';

const MAX_POINTS = 12;
/** In degrees. Frames with eye contact measure up to this far apart. */
const EYE_CONTACT_DEVIATION = 3;

export const checkGazeOff = createSubjectCheck(
  'gaze_off',
  (subject, shot) =>
    MAX_POINTS * ramp(computeGazeDeviation(subject, shot), EYE_CONTACT_DEVIATION, LOOKING_AWAY_DEVIATION),
);
