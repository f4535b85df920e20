import { clamp, maxBy, median, ramp } from '../../numbers';
import type { Face } from '../../vision/faces';
import type { Subject } from '../people';
import { computeSizeVisibility } from '../people/eyeVisibility';
import type { Shot } from '../shot';
import { scaleLandmarkNoise, smoothMeasurement } from './frames';

// All angles are in degrees.
/** About twice the largest gaze angle among the London set's front views. */
export const LOOKING_AWAY_DEVIATION = 11;
/** How far eye shape or the camera's position can shift the measured gaze of someone who makes eye contact. */
const MAX_GAZE_BIAS = 4;
/** About the difference between shifted copies of one photo. */
const GAZE_NOISE = 2;
/** A head turn up to the first angle is a pose. Beyond the second, the eyes cannot turn back to the camera. */
const HEAD_TURN_RANGE = { pose: 25, away: 42 };
/** The same for a turn from the person's most frontal frame, where the irises do not show eye contact. */
const RELATIVE_TURN_RANGE = { pose: 12, away: 25 };
/** The `gaze.uncertainty` of a 40 px face, whose irises prove nothing, and of an 80 px face. */
const UNCERTAINTY_RANGE = [4.7, 2.4] as const;

/** The smaller of the angles from the subject's most direct frame and from the rest of the group. */
function computeAxisDeviation(subject: Subject, shot: Shot, axis: 'yaw' | 'pitch'): number {
  const getAngle = (face: Face) => face.gaze[axis];
  const angle = smoothMeasurement(subject, getAngle, scaleLandmarkNoise(GAZE_NOISE, subject.face));
  const ownBaseline = maxBy(subject.frames.map(getAngle), (frameAngle) => -Math.abs(frameAngle)) ?? 0;
  const otherSubjects = shot.people.subjects.filter((other) => other !== subject && other.eyes === 'open');
  const groupBaseline = median(otherSubjects.map(({ face }) => getAngle(face)));
  const biases = [ownBaseline, groupBaseline].map((baseline) =>
    clamp(baseline, -MAX_GAZE_BIAS, MAX_GAZE_BIAS),
  );
  return Math.min(...biases.map((bias) => Math.abs(angle - bias)));
}

const computeHeadTurn = ({ head }: Face) => Math.hypot(head.yaw, head.pitch);

/** Linear in `turn`: 0 at the angle `pose`, and `LOOKING_AWAY_DEVIATION` at the angle `away`. */
const convertTurnToDeviation = (turn: number, { pose, away }: typeof HEAD_TURN_RANGE) =>
  (LOOKING_AWAY_DEVIATION * Math.max(0, turn - pose)) / (away - pose);

/** The deviation that the head pose shows. `irisReliability`, 0–1, discounts a turn that the eyes may cancel. */
function computeHeadDeviation({ face, frames }: Subject, irisReliability: number): number {
  const turn = computeHeadTurn(face);
  const reference = maxBy(frames, (frame) => -computeHeadTurn(frame)) ?? face;
  const turnFromReference = Math.hypot(
    face.head.yaw - reference.head.yaw,
    face.head.pitch - reference.head.pitch,
  );
  return Math.max(
    convertTurnToDeviation(turn, HEAD_TURN_RANGE),
    (1 - irisReliability) * convertTurnToDeviation(Math.min(turn, turnFromReference), RELATIVE_TURN_RANGE),
  );
}

/** How far the subject looks from the camera. Closed or hidden eyes leave only the head pose. */
export function computeGazeDeviation(subject: Subject, shot: Shot): number {
  const { face, eyes, eyeVisibility } = subject;
  const irisVisibility = eyes === 'open' ? eyeVisibility : 0;
  const irisReliability = irisVisibility * ramp(face.gaze.uncertainty, ...UNCERTAINTY_RANGE);
  const irisDeviation = Math.hypot(
    computeAxisDeviation(subject, shot, 'yaw'),
    computeAxisDeviation(subject, shot, 'pitch'),
  );
  return Math.max(
    irisVisibility * (irisDeviation - face.gaze.uncertainty),
    computeSizeVisibility(face) * computeHeadDeviation(subject, irisReliability),
  );
}
