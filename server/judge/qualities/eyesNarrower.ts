import { aggregateSubjectPenalties } from '../people/aggregate';
import { CLOSED_BLINK } from '../people/eyeState';
import type { Check } from '../shot';

/** Reached just short of closed, so that a blink that escapes the flag still loses to an open frame. */
const MAX_POINTS = 30;

/** Open eyes that are narrower than in the person's best frame. Quadratic, so that noise costs almost nothing. */
export const checkEyesNarrower: Check = ({ people }) =>
  aggregateSubjectPenalties(people.subjects, ({ eyes, blink }) => ({
    cause: 'eyes_narrower',
    points: eyes === 'open' ? MAX_POINTS * (blink / CLOSED_BLINK) ** 2 : 0,
  }));
