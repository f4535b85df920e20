import { clamp, maxBy, median, ramp } from '../../numbers';
import type { Face } from '../../vision/faces';
import type { Gaze } from '../../vision/faces/gaze';
import type { Subject } from '../people';
import { computeSizeVisibility } from '../people/eyeVisibility';
import type { Shot } from '../shot';
import { smoothMeasurement } from './frames';

// All angles are in degrees.
/** About three times the largest deviation among the London set's front views. */
export const LOOKING_AWAY_DEVIATION = 12;
/** How far eye shape or the camera's position can shift the measured gaze of someone who makes eye contact. */
const MAX_GAZE_BIAS = 4;
/** The largest usual difference between shifted copies of one photo. */
const GAZE_NOISE = 1.5;
/** People who make eye contact rarely turn the head beyond the first angle, and cannot beyond the second. */
const HEAD_TURN_RANGE = [25, 42] as const;

/** The smaller of the angles from the subject's most direct frame and from the rest of the group. */
function computeAxisDeviation(subject: Subject, shot: Shot, axis: keyof Gaze): number {
  const getAngle = (face: Face) => face.gaze[axis];
  const angle = smoothMeasurement(subject, getAngle, GAZE_NOISE);
  const ownBaseline = maxBy(subject.frames.map(getAngle), (frameAngle) => -Math.abs(frameAngle)) ?? 0;
  const otherSubjects = shot.people.subjects.filter((other) => other !== subject && other.eyes === 'open');
  const groupBaseline = median(otherSubjects.map(({ face }) => getAngle(face)));
  const biases = [ownBaseline, groupBaseline].map((baseline) =>
    clamp(baseline, -MAX_GAZE_BIAS, MAX_GAZE_BIAS),
  );
  return Math.min(...biases.map((bias) => Math.abs(angle - bias)));
}

/** The deviation that the head pose proves on its own. */
function computeHeadDeviation(face: Face): number {
  const [usualTurn, maxTurn] = HEAD_TURN_RANGE;
  const excessTurn = Math.max(0, Math.hypot(face.head.yaw, face.head.pitch) - usualTurn);
  return (computeSizeVisibility(face) * LOOKING_AWAY_DEVIATION * excessTurn) / (maxTurn - usualTurn);
}

/** How far the subject looks from the camera. Closed or hidden eyes leave only the head pose. */
export function computeGazeDeviation(subject: Subject, shot: Shot): number {
  const irisVisibility = subject.eyes === 'open' ? ramp(subject.eyeVisibility, 0.3, 0.9) : 0;
  const irisDeviation = Math.hypot(
    computeAxisDeviation(subject, shot, 'yaw'),
    computeAxisDeviation(subject, shot, 'pitch'),
  );
  return Math.max(irisVisibility * irisDeviation, computeHeadDeviation(subject.face));
}
