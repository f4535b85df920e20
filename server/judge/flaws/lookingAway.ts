import { ramp } from '../../numbers';
import { computeGazeDeviation, LOOKING_AWAY_DEVIATION } from '../portrait/gazeDeviation';
import { createSubjectCheck } from '../portrait/subjectCheck';

/** With `gaze_off`, looking away costs more than a missing smile and less than a blink. */
const BASE_POINTS = 20;
const SEVERITY_POINTS = 12;
/** In degrees: a three-quarter view. */
const SEVERE_DEVIATION = 35;

export const checkLookingAway = createSubjectCheck('looking_away', (subject, shot) => {
  const deviation = computeGazeDeviation(subject, shot);
  if (deviation < LOOKING_AWAY_DEVIATION) return 0;
  return BASE_POINTS + SEVERITY_POINTS * ramp(deviation, LOOKING_AWAY_DEVIATION, SEVERE_DEVIATION);
});
