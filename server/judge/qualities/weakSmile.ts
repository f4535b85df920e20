import { computeSmileIntensity } from '../portrait/smile';
import { createSubjectCheck } from '../portrait/subjectCheck';

/** Small enough that a calm, neutral portrait is still Shareable. */
const MAX_POINTS = 20;

export const checkWeakSmile = createSubjectCheck(
  'weak_smile',
  (subject) => MAX_POINTS * (1 - computeSmileIntensity(subject)),
);
