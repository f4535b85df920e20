import { degrees, maxBy, ramp } from '../../numbers';
import { getOrientationSupport, ORIENTATION_BINS } from '../../vision/scene/orientation';
import { alignPhotos } from '../scene/alignment';
import { listSceneFrames } from '../scene/sameScene';
import type { Check, Shot } from '../shot';

/** A sloping horizon spoils a landscape. Other photos are often tilted on purpose, and their lines mislead more. */
const MAX_LANDSCAPE_POINTS = 45;
const MAX_OTHER_POINTS = 15;
/** In degrees: most handheld photos are level to within the first. */
const UNNOTICEABLE_ROLL = 1.2;
const SEVERE_ROLL = 8;
/** Between these scores, the accuracy in telling a tilted frame from a level one rises from 70% to 95%. */
const WEAK_EVIDENCE = 0.2;
const STRONG_EVIDENCE = 0.8;
/** A photo with no other frame needs this much evidence, which a sloping hill or road seldom gives. */
const MIN_ABSOLUTE_EVIDENCE = 1.5;
const STRONG_ABSOLUTE_EVIDENCE = 3;

/** How far `support` exceeds `rivalSupport`, scaled like a difference of two counts. */
const computeEvidence = (support: number, rivalSupport: number) =>
  (support - rivalSupport) / Math.sqrt(support + rivalSupport + 1);

const computeRollSeverity = (rollDegrees: number) =>
  ramp(Math.abs(rollDegrees), UNNOTICEABLE_ROLL, SEVERE_ROLL);

const getSupport = ({ scene }: Shot, rollDegrees: number) =>
  getOrientationSupport(scene.orientationHistogram, rollDegrees);

function computeAbsoluteSeverity(shot: Shot): number {
  const roll = maxBy(ORIENTATION_BINS, (angle) => getSupport(shot, angle)) ?? 0;
  const evidence = computeEvidence(getSupport(shot, roll), getSupport(shot, 0));
  return computeRollSeverity(roll) * ramp(evidence, MIN_ABSOLUTE_EVIDENCE, STRONG_ABSOLUTE_EVIDENCE);
}

/** Alignment gives the angle between two frames precisely. Their lines only have to tell which one is level. */
function computeRelativeSeverity(shot: Shot, other: Shot): number {
  const roll = degrees(alignPhotos(other, shot).transform.angle);
  const supportIfOtherIsLevel = getSupport(other, 0) + getSupport(shot, roll);
  const supportIfShotIsLevel = getSupport(shot, 0) + getSupport(other, -roll);
  const evidence = computeEvidence(supportIfOtherIsLevel, supportIfShotIsLevel);
  return computeRollSeverity(roll) * ramp(evidence, WEAK_EVIDENCE, STRONG_EVIDENCE);
}

export const checkTilt: Check = (shot, set) => {
  const relativeSeverities = listSceneFrames(shot, set).map((frame) => computeRelativeSeverity(shot, frame));
  const points =
    shot.contentType === 'landscape'
      ? MAX_LANDSCAPE_POINTS * Math.max(computeAbsoluteSeverity(shot), ...relativeSeverities)
      : MAX_OTHER_POINTS * Math.max(...relativeSeverities);
  return [{ cause: 'tilted', points }];
};
