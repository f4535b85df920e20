import { boundsOf, distance, padded, type Point, type Size } from '../../geometry';
import { maxBy, mean, ramp } from '../../numbers';
import type { Side, Skeleton } from '../../vision/bodies';
import { areVisible, computeElevation, computeTorsoLength, extendForearm } from '../bodies/anatomy';
import {
  createBodyCheck,
  EVIDENCE_THRESHOLD,
  selectStrongest,
  type Detection,
  type Range,
} from '../bodies/detection';
import { listRetakes } from '../bodies/retakes';
import { listBodySubjects, type BodySubject } from '../bodies/subjects';
import type { Check, Shot } from '../shot';

const FOOT_POINTS = 24;
const HAND_POINTS = 20;
/** Larger groups are routinely framed through the shins or hands, so only a cut near the ankles counts there. */
const MAX_PORTRAIT_SUBJECTS = 2;

/** The pose model guesses a knee that is outside the frame with a confidence of up to about 0.3. */
const KNEE_CONFIDENCE: Range = [0.25, 0.4];

/** Degrees. A thigh that is raised further than this belongs to a seated person. */
const SEATED_THIGH_ELEVATION = 55;

// Lengths are in torso lengths. In COCO's annotations a thigh or a shin is about 0.75, and a forearm 0.45.
/** Leg length inside the frame. A cut above the knee is an ordinary portrait. */
const PORTRAIT_LEG_LENGTH: Range = [0.58, 0.78];
const GROUP_LEG_LENGTH: Range = [1.1, 1.4];
/** Shin length inside the frame. A portrait of a seated person ordinarily ends at the knees. */
const SEATED_SHIN_LENGTH: Range = [0.18, 0.32];
/** From the ankle to where the body leaves the frame. A foot extends about 0.2 past the ankle. */
const ANKLE_TO_EDGE: Range = [0.24, 0.14];
/** The same from the knee, for an ankle that is not visible. */
const KNEE_TO_EDGE: Range = [1, 0.8];
/** From the elbow to the frame edge. A cut nearer to the elbow is an ordinary portrait or selfie. */
const ELBOW_TO_EDGE: Range = [0.26, 0.4];
const WRIST_TO_EDGE: Range = [0.2, 0.1];
const HAND_LENGTH = 0.28;
/** The fraction of the hand that lies outside the frame. */
const HAND_FRACTION_OUTSIDE: Range = [0.35, 0.65];

/** Handheld retakes show the same length of body to within this fraction. */
const FRAMING_TOLERANCE = 0.25;

/** Negative for a point outside the frame. */
const computeEdgeDistance = ({ x, y }: Point, { width, height }: Size) =>
  Math.min(x, y, width - x, height - y);

const findNearestExit = (point: Point, { bodies }: Shot) =>
  maxBy(bodies.exits, (exit) => -distance(exit, point));

function detectCutFoot({ hip, knee, ankle }: Side, skeleton: Skeleton, shot: Shot): Detection | undefined {
  const lowestJoint = areVisible(ankle) ? ankle : knee;
  const exit = findNearestExit(lowestJoint, shot);
  if (!exit || !areVisible(hip, knee)) return undefined;
  const torsoLength = computeTorsoLength(skeleton);
  const shinLength = computeEdgeDistance(knee, shot) / torsoLength;
  const legLength = distance(hip, knee) / torsoLength + shinLength;
  const isSeated = computeElevation(hip, knee) > SEATED_THIGH_ELEVATION;
  const isGroup = listBodySubjects(shot).length > MAX_PORTRAIT_SUBJECTS;
  const evidence = Math.min(
    ramp(knee.confidence, ...KNEE_CONFIDENCE),
    ramp(legLength, ...(isGroup ? GROUP_LEG_LENGTH : PORTRAIT_LEG_LENGTH)),
    isSeated ? ramp(shinLength, ...SEATED_SHIN_LENGTH) : 1,
    ramp(distance(lowestJoint, exit) / torsoLength, ...(areVisible(ankle) ? ANKLE_TO_EDGE : KNEE_TO_EDGE)),
  );
  return { evidence, box: padded(boundsOf([knee, exit]), skeleton.head.width / 2) };
}

function detectCutHand(arm: Side, skeleton: Skeleton, shot: Shot): Detection | undefined {
  const { shoulder, elbow, wrist } = arm;
  const exit = findNearestExit(wrist, shot);
  if (!exit || !areVisible(shoulder, elbow, wrist)) return undefined;
  const torsoLength = computeTorsoLength(skeleton);
  const handLength = HAND_LENGTH * torsoLength;
  const evidence = Math.min(
    ramp(computeEdgeDistance(elbow, shot) / torsoLength, ...ELBOW_TO_EDGE),
    ramp(distance(wrist, exit) / torsoLength, ...WRIST_TO_EDGE),
    ramp(-computeEdgeDistance(extendForearm(arm, handLength), shot) / handLength, ...HAND_FRACTION_OUTSIDE),
  );
  return { evidence, box: padded(boundsOf([wrist, exit]), skeleton.head.width / 2) };
}

const detectOnEitherSide = (detectCut: typeof detectCutFoot, { skeleton }: BodySubject, shot: Shot) =>
  skeleton && selectStrongest(skeleton.sides.flatMap((side) => detectCut(side, skeleton, shot) ?? []));

/** In a portrait one cut foot is enough. In a group the frame must cut most subjects' feet. */
function computeFootEvidence(shot: Shot): number {
  const evidence = listBodySubjects(shot).map(
    (subject) => detectOnEitherSide(detectCutFoot, subject, shot)?.evidence ?? 0,
  );
  return evidence.length > MAX_PORTRAIT_SUBJECTS ? mean(evidence) : Math.max(0, ...evidence);
}

/** The distance from the heads to the bottom edge, in head heights. */
const computeFramedLength = (shot: Shot) =>
  mean(listBodySubjects(shot).map(({ head }) => (shot.height - head.y) / head.height));

const hasBottomExit = ({ bodies, height }: Shot) => bodies.exits.some(({ y }) => y > 0.98 * height);

const hasSameFraming = (first: Shot, second: Shot) =>
  hasBottomExit(first) === hasBottomExit(second) &&
  Math.abs(Math.log(computeFramedLength(first) / computeFramedLength(second))) <= FRAMING_TOLERANCE;

/** Feet stay in place during a burst, so all retakes with the same framing get the same result. */
export const checkCutFeet: Check = (shot, set) => {
  const [strongest] = listBodySubjects(shot)
    .flatMap((subject) => {
      const detection = detectOnEitherSide(detectCutFoot, subject, shot);
      return detection ? { ...detection, person: subject.person } : [];
    })
    .sort((first, second) => second.evidence - first.evidence);
  const frames = listRetakes(shot, set).filter((frame) => frame === shot || hasSameFraming(frame, shot));
  return mean(frames.map(computeFootEvidence)) >= EVIDENCE_THRESHOLD
    ? [{ cause: 'foot_cut', points: FOOT_POINTS, box: strongest?.box, person: strongest?.person }]
    : [];
};

export const checkCutHands = createBodyCheck('hand_cut', HAND_POINTS, (subject, shot) =>
  listBodySubjects(shot).length > MAX_PORTRAIT_SUBJECTS
    ? undefined
    : detectOnEitherSide(detectCutHand, subject, shot),
);
