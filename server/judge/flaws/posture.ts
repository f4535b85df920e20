import { area, distance, intersection, padded } from '../../geometry';
import { mean, ramp } from '../../numbers';
import type { Skeleton } from '../../vision/bodies';
import type { ObjectKind } from '../../vision/scene';
import { areSeen, between, carriage, shoulderSpan, slope, swing } from '../bodies/anatomy';
import { posersOf, type Poser } from '../bodies/posers';
import { personFlaw } from '../bodies/steady';
import type { Shot } from '../shot';

const SPORTS_GEAR: ObjectKind[] = [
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
/** In a larger group, people duck and lean in on purpose. */
const MAX_PEOPLE = 3;
/** A face wider than this share of the photo is so near the lens that perspective hides the neck. */
const CLOSE_UP_SHARE = 0.4;

/** A crouch on skis, or with an arm in the air, is action. */
function isInAction({ box, head, sides }: Skeleton, { scene }: Shot): boolean {
  const reach = padded(box, head.width);
  return (
    sides.some(({ shoulder, elbow }) => areSeen(elbow) && elbow.y < shoulder.y) ||
    scene.objects.some(
      (thing) => SPORTS_GEAR.includes(thing.kind) && area(intersection(thing.box, reach)) > 0,
    )
  );
}

/** Undefined where it would tell nothing about posture. */
export function carriageAtRest({ skeleton }: Poser, shot: Shot): number | undefined {
  const isTelling =
    skeleton &&
    skeleton.sides.every(({ shoulder }) => areSeen(shoulder)) &&
    skeleton.sides.some(({ elbow }) => areSeen(elbow)) &&
    skeleton.head.width < CLOSE_UP_SHARE * Math.min(shot.width, shot.height) &&
    posersOf(shot).length <= MAX_PEOPLE &&
    !isInAction(skeleton, shot);
  return isTelling ? carriage(skeleton) : undefined;
}

/** 1 for standing to attention: square to the lens, level and plumb, with straight arms pinned to the sides. */
export function stiffness({ skeleton, face }: Poser): number {
  if (!skeleton?.sides.every(({ shoulder, elbow, wrist, hip }) => areSeen(shoulder, elbow, wrist, hip)))
    return 0;
  const [left, right] = skeleton.sides;
  const armSwings = skeleton.sides.flatMap(({ shoulder, elbow, wrist }) => [
    swing(shoulder, elbow),
    swing(elbow, wrist),
  ]);
  // Each ramp starts where people at ease do, and ends within the pose model's noise of a plumb line.
  return Math.min(
    ramp(Math.max(...armSwings), 22, 12),
    ramp(distance(left.wrist, right.wrist) / distance(left.shoulder, right.shoulder), 0.9, 1.1),
    ramp(shoulderSpan(skeleton), 1.4, 1.8),
    ramp(slope(left.shoulder, right.shoulder), 9, 3),
    ramp(swing(between(skeleton, 'shoulder'), between(skeleton, 'hip')), 9, 3),
    face ? ramp(Math.abs(face.head.roll), 12, 4) : 0,
  );
}

export const slouch = personFlaw('slouch', 26, (poser, shot) => {
  const height = carriageAtRest(poser, shot);
  return poser.skeleton && height !== undefined
    ? { evidence: ramp(height, 0.6, 0.4), box: poser.skeleton.box }
    : undefined;
});

/** One pair of hanging arms in a relaxed group is no stiff photo, so everyone counts. */
export const stiffPose = personFlaw(
  'stiff',
  18,
  (poser, shot) =>
    poser.skeleton && {
      evidence: Math.min(stiffness(poser), mean(posersOf(shot).map(stiffness))),
      box: poser.skeleton.box,
    },
);
