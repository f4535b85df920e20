import { area, boxAround, distance, intersection, type Point } from '../../geometry';
import { maxBy, mean, ramp } from '../../numbers';
import type { Hand, Side } from '../../vision/bodies';
import { areSeen, swing } from '../bodies/anatomy';
import type { Poser } from '../bodies/posers';
import { personFlaw, type Sign } from '../bodies/steady';
import type { Shot } from '../shot';

/** In faces: the hand's own wrist point and the pose model's agree to within this. */
const SAME_WRIST = 0.6;
/** Nothing larger than this many hands is held in one. A racket is about 15. */
const LARGEST_HELD = 30;

const strongest = (signs: Sign[]) => maxBy(signs, ({ evidence }) => evidence);

function featuresOf({ face, skeleton }: Poser): Point[] {
  if (face) return [...face.points.eyes, face.points.nose, face.points.mouth];
  return skeleton ? [skeleton.nose, ...skeleton.sides.map(({ eye }) => eye)] : [];
}

/** On the eyes, nose or mouth. A hand under the chin, in the hair or beside the cheek is a pose. */
export const handOverFace = personFlaw('hand_over_face', 50, (poser, { bodies }) => {
  const { head, skeleton } = poser;
  const features = featuresOf(poser);
  const gapTo = (point: Point) =>
    Math.min(...features.map((feature) => distance(feature, point))) / head.width;
  const byFingers = bodies.hands.map(({ points, box }) => {
    // One fingertip near an eye is a peace sign, so it takes three points.
    const [, , third] = points.map(gapTo).sort((a, b) => a - b);
    return { evidence: ramp(third, 0.22, 0.12), box };
  });
  // A hand in motion is a smear with no fingers, but its wrist still tells.
  const byWrists = (skeleton?.sides ?? [])
    .filter(({ elbow, wrist }) => areSeen(elbow, wrist) && wrist.y < elbow.y)
    .map(({ elbow, wrist }) => {
      const ahead = (0.4 * head.width) / distance(elbow, wrist);
      const palm = { x: wrist.x + (wrist.x - elbow.x) * ahead, y: wrist.y + (wrist.y - elbow.y) * ahead };
      const offCentre = skeleton ? distance(palm, skeleton.nose) / head.width : 1;
      return { evidence: ramp(offCentre, 0.42, 0.22), box: boxAround(palm, head.width) };
    });
  return strongest([...byFingers, ...byWrists]);
});

const holdsSomething = ({ box }: Hand, { scene }: Shot) =>
  scene.objects.some(
    (thing) =>
      thing.kind !== 'person' &&
      area(thing.box) < LARGEST_HELD * area(box) &&
      area(intersection(thing.box, box)) > 0,
  );

/** Rates each of a person's empty hands, with the arm that it is on and the other arm. */
const emptyHands =
  (rate: (hand: Hand, arm: Side, other: Side, faceWidth: number) => number) =>
  ({ skeleton, head }: Poser, shot: Shot) =>
    strongest(
      (skeleton?.sides ?? []).flatMap((arm, i, arms) =>
        shot.bodies.hands
          .filter(
            (hand) =>
              distance(hand.points[0], arm.wrist) < SAME_WRIST * head.width && !holdsSomething(hand, shot),
          )
          .map((hand) => ({
            evidence: Math.min(ramp(hand.confidence, 0.7, 0.9), rate(hand, arm, arms[1 - i], head.width)),
            box: hand.box,
          })),
      ),
    );

/** A fist at the end of a hanging arm. Raised it is a cheer, and with the other hand it is a clasp. */
export const clenchedHand = personFlaw(
  'hand_clenched',
  20,
  emptyHands(({ reach }, { elbow, wrist }, other, faceWidth) =>
    Math.min(
      ramp(Math.max(...reach), 1.1, 0.85),
      ramp(swing(elbow, wrist), 40, 25),
      ramp(distance(wrist, other.wrist) / faceWidth, 1, 1.5),
    ),
  ),
);

/** Straight, spread fingers in mid-air. Upright they are a wave, and on a hip or a knee they are at rest. */
export const splayedHand = personFlaw(
  'hand_splayed',
  20,
  emptyHands(({ reach, spread, points }, { elbow, wrist, hip, knee }, _, faceWidth) =>
    Math.min(
      ramp(mean(reach), 1.5, 1.7),
      ramp(Math.min(...reach), 1.3, 1.5),
      ramp(spread, 27, 42),
      ramp(swing(elbow, wrist), 135, 115),
      ramp(Math.min(distance(points[9], hip), distance(points[9], knee)) / faceWidth, 0.8, 1.3),
    ),
  ),
);
