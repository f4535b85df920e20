import { mean, ramp } from '../../numbers';
import type { Range } from '../bodies/detection';
import { listRetakes, smoothAcrossRetakes } from '../bodies/retakes';
import { computeStiffness, computeUprightness } from '../bodies/stance';
import { findSameSubject, listBodySubjects, type BodySubject } from '../bodies/subjects';
import type { Check, Shot } from '../shot';

/** The points of a typical pose. An unmeasurable pose gets the same, so hiding it gains nothing. */
const DEFAULT_POINTS = 4;
const LOWERED_HEAD_POINTS = 16;
const STIFFNESS_POINTS = 8;
/** From fully upright to hunched. */
const UPRIGHTNESS: Range = [1, 0.3];
/** The same pose differs by up to this many points between retakes. */
const POINTS_NOISE = 4;

function computePosePoints(subject: BodySubject | undefined, shot: Shot): number | undefined {
  const uprightness = subject && computeUprightness(subject, shot);
  if (!subject || uprightness === undefined) return undefined;
  return (
    LOWERED_HEAD_POINTS * ramp(uprightness, ...UPRIGHTNESS) + STIFFNESS_POINTS * computeStiffness(subject)
  );
}

/** Lowered heads and rigid arms, below the threshold of the `posture` flaw. */
export const checkUneasyPose: Check = (shot, set) => {
  const otherFrames = listRetakes(shot, set).filter((frame) => frame !== shot);
  const subjectPoints = listBodySubjects(shot).map((subject) => {
    const points = computePosePoints(subject, shot);
    const otherPoints = otherFrames.flatMap(
      (frame) => computePosePoints(findSameSubject(subject, frame), frame) ?? [],
    );
    if (points !== undefined) return smoothAcrossRetakes(points, [points, ...otherPoints], POINTS_NOISE);
    return otherPoints.length > 0 ? mean(otherPoints) : DEFAULT_POINTS;
  });
  return [{ cause: 'uneasy_pose', points: subjectPoints.length > 0 ? mean(subjectPoints) : DEFAULT_POINTS }];
};
