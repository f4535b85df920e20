import { degrees } from '../../numbers';
import { alignPhotos } from '../scene/alignment';
import { isSameFrame } from '../scene/sameScene';
import type { Shot } from '../shot';

/** Hand movement within a burst stays below these. A larger zoom or roll is a different composition. */
const MAX_LOG_ZOOM = Math.log(1.15);
const MAX_ROLL_DEGREES = 2.9;

const hasOtherSubject = (shot: Shot, other: Shot) =>
  shot.people.subjects.some(({ person }) =>
    other.people.subjects.every((subject) => subject.person !== person),
  );

export function isNearDuplicate(shot: Shot, other: Shot): boolean {
  if (shot.hash === other.hash) return true;
  const { scale, angle } = alignPhotos(shot, other).transform;
  // One face may go undetected in a frame, but where each photo has a subject of its own, the people differ.
  const hasDifferentPeople = hasOtherSubject(shot, other) && hasOtherSubject(other, shot);
  return (
    isSameFrame(shot, other) &&
    Math.abs(Math.log(scale)) <= MAX_LOG_ZOOM &&
    Math.abs(degrees(angle)) <= MAX_ROLL_DEGREES &&
    !hasDifferentPeople
  );
}
