import { ramp } from '../../numbers';
import type { Subject } from '../people';
import { aggregateSubjectPenalties } from '../people/aggregate';
import { CLOSED_BLINK } from '../people/eyeState';
import type { Check } from '../shot';

/** Either takes the face sub-score below Shareable, and outweighs any other single flaw of a face. */
const HALF_SHUT_POINTS = 48;
const SHUT_POINTS = 68;
/** From this `blink`, no iris shows. */
const SHUT_BLINK = 0.85;

export const computeClosedEyePoints = ({ eyes, blink }: Subject): number =>
  eyes === 'closed' ? HALF_SHUT_POINTS + (SHUT_POINTS - HALF_SHUT_POINTS) * ramp(blink, CLOSED_BLINK, 1) : 0;

export const checkEyesClosed: Check = ({ people }) =>
  aggregateSubjectPenalties(people.subjects, (subject) => ({
    cause: subject.blink >= SHUT_BLINK ? 'eyes_shut' : 'eyes_half_shut',
    points: computeClosedEyePoints(subject),
  }));
