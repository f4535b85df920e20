import { area, centre, distance, intersection, midpoint, padded } from '../../geometry';
import { ramp } from '../../numbers';
import type { Skeleton } from '../../vision/bodies';
import type { ObjectKind } from '../../vision/scene';
import type { Shot } from '../shot';
import { areVisible, computeElevation, getMidpoint } from './anatomy';
import type { Range } from './detection';
import { listBodySubjects, type BodySubject } from './subjects';

const SPORTS_EQUIPMENT: ObjectKind[] = [
  'skateboard',
  'skis',
  'snowboard',
  'surfboard',
  'frisbee',
  'tennis racket',
  'baseball bat',
  'baseball glove',
  'bicycle',
];
/** In a larger group, people crouch and lean in on purpose. */
const MAX_SUBJECT_COUNT = 3;
/** A face wider than this fraction of the photo is so near the lens that perspective hides the neck. */
const CLOSE_UP_FRACTION = 0.4;
/** Below this fraction, the neck is only a few pixels long. */
const MIN_HEAD_FRACTION = 0.05;
/** Below this, the pose model has confused the head and shoulders with a neighbour's. */
const MIN_SKELETON_CONFIDENCE = 0.35;
/** In face widths. People whose heads are this close lean towards each other on purpose. */
const LEANING_DISTANCE = 1.7;
/** Degrees. An upper arm above this lifts the shoulder with it. */
const RAISED_ARM_ELEVATION = 80;
/** In face widths: how far the nose is ahead of the shoulders in an upright profile. */
const UPRIGHT_NOSE_OFFSET = 0.4;
/** A head that is pushed forward looks about a third as slouched as one lowered by the same distance. */
const FORWARD_HEAD_WEIGHT = 0.35;

// Each range starts at a relaxed stance and ends within the pose model's noise of standing to attention.
const ARM_ELEVATION: Range = [24, 14];
const AXIS_TILT: Range = [9, 3];
const HEAD_ROLL: Range = [12, 4];
/** Wrist distance over shoulder distance. Below the range, the hands are clasped or in pockets. */
const WRIST_SPAN: Range = [0.9, 1.1];
/** In face widths: about 2 from the front and under 1 from the side. */
const SHOULDER_SPAN: Range = [1.4, 1.8];

/** A crouch with sports equipment, or with a raised arm, is an action and not a posture. */
function isInAction({ box, head, sides }: Skeleton, { scene }: Shot): boolean {
  const surroundings = padded(box, head.width);
  return (
    sides.some(
      ({ shoulder, elbow }) => areVisible(elbow) && computeElevation(shoulder, elbow) > RAISED_ARM_ELEVATION,
    ) ||
    scene.objects.some(
      (object) => SPORTS_EQUIPMENT.includes(object.kind) && area(intersection(object.box, surroundings)) > 0,
    )
  );
}

function isNeckMeasurable(
  { head, confidence, sides: [left, right] }: Skeleton,
  { width, height }: Shot,
): boolean {
  const headFraction = head.width / Math.min(width, height);
  const isProfile = distance(left.shoulder, right.shoulder) < head.width;
  return (
    confidence >= MIN_SKELETON_CONFIDENCE &&
    headFraction >= MIN_HEAD_FRACTION &&
    headFraction < CLOSE_UP_FRACTION &&
    (isProfile || areVisible(left.shoulder, right.shoulder)) &&
    [left, right].some(({ shoulder, elbow }) => areVisible(shoulder, elbow))
  );
}

function isPosingWithOthers({ head }: Skeleton, shot: Shot): boolean {
  const subjects = listBodySubjects(shot);
  const nearbyHeads = subjects.filter(
    (subject) => distance(centre(subject.head), centre(head)) < LEANING_DISTANCE * head.width,
  );
  return subjects.length > MAX_SUBJECT_COUNT || nearbyHeads.length > 1;
}

/**
 * The height of the head above the shoulders in face widths, reduced by its forward offset: about 1 when
 * upright and under 0.5 when hunched. Undefined where the photo does not show the subject's resting posture.
 */
export function computeUprightness({ skeleton }: BodySubject, shot: Shot): number | undefined {
  if (!skeleton || !isNeckMeasurable(skeleton, shot)) return undefined;
  if (isPosingWithOthers(skeleton, shot) || isInAction(skeleton, shot)) return undefined;

  const { nose, head } = skeleton;
  const shoulders = getMidpoint(skeleton, 'shoulder');
  const headHeight = (shoulders.y - midpoint(nose, getMidpoint(skeleton, 'ear')).y) / head.width;
  const forwardOffset = Math.max(0, Math.abs(nose.x - shoulders.x) / head.width - UPRIGHT_NOSE_OFFSET);
  return headHeight - FORWARD_HEAD_WEIGHT * forwardOffset;
}

/** 1 for standing to attention: square to the lens, level and vertical, with straight arms at the sides. */
export function computeStiffness({ skeleton, face }: BodySubject): number {
  if (
    !face ||
    !skeleton?.sides.every(({ shoulder, elbow, wrist, hip }) => areVisible(shoulder, elbow, wrist, hip))
  )
    return 0;
  const [left, right] = skeleton.sides;
  const shoulderDistance = distance(left.shoulder, right.shoulder);
  const armElevations = skeleton.sides.flatMap(({ shoulder, elbow, wrist }) => [
    computeElevation(shoulder, elbow),
    computeElevation(elbow, wrist),
  ]);
  return Math.min(
    ramp(Math.max(...armElevations), ...ARM_ELEVATION),
    ramp(distance(left.wrist, right.wrist) / Math.max(1, shoulderDistance), ...WRIST_SPAN),
    ramp(shoulderDistance / skeleton.head.width, ...SHOULDER_SPAN),
    ramp(Math.abs(90 - computeElevation(left.shoulder, right.shoulder)), ...AXIS_TILT),
    ramp(computeElevation(getMidpoint(skeleton, 'shoulder'), getMidpoint(skeleton, 'hip')), ...AXIS_TILT),
    ramp(Math.abs(face.head.roll), ...HEAD_ROLL),
  );
}
