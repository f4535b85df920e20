import type { Cause } from '../causes';
import type { Subject } from '../people';
import { aggregateSubjectPenalties } from '../people/aggregate';
import { showsPeople, type Check, type Shot } from '../shot';

/** Creates a check from `computePoints`, which returns what one subject would cost a photo of that subject alone. */
export function createSubjectCheck(
  cause: Cause,
  computePoints: (subject: Subject, shot: Shot) => number,
): Check {
  return (shot) =>
    aggregateSubjectPenalties(showsPeople(shot) ? shot.people.subjects : [], (subject) => ({
      cause,
      points: computePoints(subject, shot),
    }));
}
