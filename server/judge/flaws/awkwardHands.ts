import { area, boxAround, centre, distance, intersection, type Point } from '../../geometry';
import { ramp } from '../../numbers';
import type { Hand, Side, Skeleton } from '../../vision/bodies';
import { areVisible, computeElevation, extendForearm } from '../bodies/anatomy';
import { createBodyCheck, selectStrongest, type Detection, type Range } from '../bodies/detection';
import type { BodySubject } from '../bodies/subjects';
import type { Shot } from '../shot';

const OVER_FACE_POINTS = 50;
const FINGER_POINTS = 20;
/** A hand really crosses a face between two frames of a burst, so only close evidence is smoothed. */
const OVER_FACE_NOISE = 0.25;

/** The hand model scores real hands above 0.9, and a face that it mistakes for a hand up to 0.8. */
const HAND_CONFIDENCE: Range = [0.75, 0.92];
/** The face detector scores an unobstructed face near 0.9, and a partly covered one below 0.8. */
const COVERED_FACE_CONFIDENCE: Range = [0.85, 0.75];

// Distances are in face widths.
/** From the hand's landmarks to the nearest of the eyes, nose and mouth. The chin is 0.25 from the mouth. */
const FINGER_TO_FEATURE: Range = [0.22, 0.12];
/** Subtracted from that distance when the face detector's confidence also indicates a covered face. */
const COVERED_FACE_MARGIN = 0.08;
/** The pose model collapses a hidden arm into one point. Even a foreshortened forearm is longer than this. */
const MIN_FOREARM_LENGTH = 0.4;
/** A hand is about one face width long, and a palm within half of that covers the nose. */
const WRIST_TO_PALM = 0.4;
const PALM_TO_NOSE: Range = [0.5, 0.28];
/** The hand model and the pose model locate the same wrist to within this. */
const MAX_WRIST_OFFSET = 0.6;
/** Between the wrists. Below the range, the hands are clasped. */
const WRIST_SEPARATION: Range = [1, 1.5];
/** From the hand to the hip or knee. Below the range, it rests there. */
const HAND_TO_BODY: Range = [0.8, 1.3];

/** The largest object that a hand holds, in hand areas. A racket is about 15. */
const MAX_HELD_AREA = 30;
/** `Hand.reach` is about 0.8 for a curled finger and 1.9 for a straight one. */
const CURLED_REACH: Range = [1.1, 0.85];
const STRAIGHT_REACH: Range = [1.35, 1.6];
/** Degrees. A relaxed open hand spreads by up to about 30. */
const SPLAYED_SPREAD: Range = [28, 44];
/** Forearm elevations in degrees. A raised fist is a cheer, and an upright open hand is a wave. */
const HANGING_FOREARM: Range = [40, 25];
const NON_WAVING_FOREARM: Range = [135, 115];

function listFacialFeatures({ face, skeleton }: BodySubject): Point[] {
  if (face) return [...face.points.eyes, face.points.nose, face.points.mouth];
  return skeleton ? [skeleton.nose, ...skeleton.sides.map(({ eye }) => eye)] : [];
}

function detectFingersOverFace({ points, box, confidence }: Hand, subject: BodySubject): Detection {
  const features = listFacialFeatures(subject);
  // One fingertip near an eye is a peace sign, so the third nearest landmark decides.
  const [, , thirdDistance] = points
    .map((point) => Math.min(...features.map((feature) => distance(feature, point))) / subject.head.width)
    .sort((first, second) => first - second);
  const margin = COVERED_FACE_MARGIN * ramp(subject.face?.confidence ?? 0, ...COVERED_FACE_CONFIDENCE);
  return {
    evidence: Math.min(
      ramp(thirdDistance - margin, ...FINGER_TO_FEATURE),
      ramp(confidence, ...HAND_CONFIDENCE),
    ),
    box,
  };
}

/** The hand model misses a motion-blurred hand, but the pose model still locates its wrist. */
function detectPalmsOverFace({ sides, head, nose }: Skeleton): Detection[] {
  return (
    sides
      .filter(({ elbow, wrist }) => areVisible(elbow, wrist) && wrist.y < elbow.y)
      .filter(({ elbow, wrist }) => distance(elbow, wrist) >= MIN_FOREARM_LENGTH * head.width)
      // With the elbow above the chin, the hand is behind the head.
      .filter(({ elbow }) => elbow.y > head.y + head.height)
      .map((arm) => {
        const palm = extendForearm(arm, WRIST_TO_PALM * head.width);
        return {
          evidence: ramp(distance(palm, nose) / head.width, ...PALM_TO_NOSE),
          box: boxAround(palm, head.width),
        };
      })
  );
}

/** A hand on the eyes, nose or mouth. A hand under the chin, in the hair or beside the cheek is a pose. */
export const checkHandOverFace = createBodyCheck(
  'hand_over_face',
  OVER_FACE_POINTS,
  (subject, { bodies }) =>
    selectStrongest([
      ...bodies.hands.map((hand) => detectFingersOverFace(hand, subject)),
      ...(subject.skeleton ? detectPalmsOverFace(subject.skeleton) : []),
    ]),
  OVER_FACE_NOISE,
);

const isHoldingObject = ({ box }: Hand, { scene }: Shot) =>
  scene.objects.some(
    (object) =>
      object.kind !== 'person' &&
      area(object.box) < MAX_HELD_AREA * area(box) &&
      area(intersection(object.box, box)) > 0,
  );

/** Each detected hand of `subject`, with its arm and the opposite arm. */
const listHands = (
  { skeleton, head }: BodySubject,
  { bodies }: Shot,
): { hand: Hand; arm: Side; oppositeArm: Side }[] =>
  (skeleton?.sides ?? []).flatMap((arm, index, arms) =>
    bodies.hands
      .filter(({ points: [wrist] }) => distance(wrist, arm.wrist) < MAX_WRIST_OFFSET * head.width)
      .map((hand) => ({ hand, arm, oppositeArm: arms[1 - index] })),
  );

/** An empty fist at the end of a hanging arm. */
export const checkClenchedHands = createBodyCheck('hand_clenched', FINGER_POINTS, (subject, shot) =>
  selectStrongest(
    listHands(subject, shot)
      .filter(({ hand }) => !isHoldingObject(hand, shot))
      .map(({ hand, arm, oppositeArm }) => ({
        box: hand.box,
        evidence: Math.min(
          ramp(hand.confidence, ...HAND_CONFIDENCE),
          ramp(Math.max(...hand.reach), ...CURLED_REACH),
          ramp(computeElevation(arm.elbow, arm.wrist), ...HANGING_FOREARM),
          ramp(distance(arm.wrist, oppositeArm.wrist) / subject.head.width, ...WRIST_SEPARATION),
        ),
      })),
  ),
);

/** Straight, spread fingers in mid-air. */
export const checkSplayedHands = createBodyCheck('hand_splayed', FINGER_POINTS, (subject, shot) =>
  selectStrongest(
    listHands(subject, shot).map(({ hand, arm: { elbow, wrist, hip, knee } }) => ({
      box: hand.box,
      evidence: Math.min(
        ramp(hand.confidence, ...HAND_CONFIDENCE),
        ramp(Math.min(...hand.reach), ...STRAIGHT_REACH),
        ramp(hand.spread, ...SPLAYED_SPREAD),
        ramp(computeElevation(elbow, wrist), ...NON_WAVING_FOREARM),
        ramp(
          Math.min(...[hip, knee].map((joint) => distance(joint, centre(hand.box)))) / subject.head.width,
          ...HAND_TO_BODY,
        ),
      ),
    })),
  ),
);
