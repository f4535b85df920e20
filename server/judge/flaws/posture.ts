import { mean, ramp } from '../../numbers';
import { createBodyCheck, type Range } from '../bodies/detection';
import { computeStiffness, computeUprightness } from '../bodies/stance';
import { listBodySubjects } from '../bodies/subjects';

const SLOUCH_POINTS = 26;
const STIFFNESS_POINTS = 18;
/** At the midpoint, the chin is level with the shoulders. */
const SLOUCH_UPRIGHTNESS: Range = [0.62, 0.42];

export const checkSlouch = createBodyCheck('slouch', SLOUCH_POINTS, (subject, shot) => {
  const uprightness = computeUprightness(subject, shot);
  if (!subject.skeleton || uprightness === undefined) return undefined;
  return { evidence: ramp(uprightness, ...SLOUCH_UPRIGHTNESS), box: subject.skeleton.box };
});

/** One subject with hanging arms does not make a relaxed group stiff, so the group's mean caps the evidence. */
export const checkStiffness = createBodyCheck('stiff', STIFFNESS_POINTS, (subject, shot) => {
  if (!subject.skeleton) return undefined;
  const groupStiffness = mean(listBodySubjects(shot).map(computeStiffness));
  return { evidence: Math.min(computeStiffness(subject), groupStiffness), box: subject.skeleton.box };
});
