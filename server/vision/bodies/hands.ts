import { centre, distance, suppressOverlaps, type Point } from '../../geometry';
import type { Face } from '../faces';
import type { Pixels } from '../image';
import type { Hand, Side, Skeleton } from './body';
import { readHand, type HandPlace } from './hand';

/** Each look costs about 6 ms. */
const MAX_LOOKS = 2;
/** In faces. A hand is about one long; the model found most with this window, centred this far past the wrist. */
const WINDOW = 1.7;
const WRIST_TO_PALM = 0.45;
/** In faces. Fingers can reach the nose from a wrist this near. */
const FACE_REACH = 1.35;
/** Near a face even a faint wrist is worth a look; elsewhere it must be plain. */
const FAINT_WRIST = 0.1;
const PLAIN_WRIST = 0.35;
/** The face finder is surer than this of a face with nothing in front of it. */
const UNCOVERED_FACE = 0.86;
/** In pixels. Beside a smaller face a finger is under three pixels wide. */
const MIN_FACE = 32;
/** In a larger group, no one looks at fingers. */
const MAX_PEOPLE_FOR_FINGERS = 2;
/** Between these the model has seen a part of a hand, and a second look, centred on it, settles the matter. */
const GLIMPSE = 0.2;
const CERTAIN = 0.9;
const PRESENT = 0.6;

const headingOf = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x);

function pastWrist({ head }: Skeleton, { elbow, wrist }: Side): HandPlace {
  const heading = headingOf(elbow, wrist);
  const ahead = WRIST_TO_PALM * head.width;
  const palm = { x: wrist.x + Math.cos(heading) * ahead, y: wrist.y + Math.sin(heading) * ahead };
  return { centre: palm, side: WINDOW * head.width, heading };
}

/** Where a hand could spoil the photo, worst first. A raised hand away from the face is a gesture, and is left alone. */
function placesToLook(skeletons: Skeleton[], faces: Face[]): HandPlace[] {
  const arms = skeletons
    .filter(({ head }) => head.width >= MIN_FACE)
    .flatMap((skeleton) =>
      skeleton.sides.map((side) => ({
        ...side,
        place: pastWrist(skeleton, side),
        fromNose: distance(side.wrist, skeleton.nose) / skeleton.head.width,
      })),
    )
    .sort((a, b) => a.fromNose - b.fromNose);
  const atFaces = arms
    .filter(
      ({ wrist, elbow, fromNose }) =>
        wrist.confidence >= FAINT_WRIST && fromNose <= FACE_REACH && wrist.y < elbow.y,
    )
    .map(({ place }) => place)
    // The pose model often puts both wrists on the one hand that it sees.
    .filter(
      (place, i, all) =>
        !all.slice(0, i).some((other) => distance(other.centre, place.centre) < place.side / 5),
    );
  if (Math.max(faces.length, skeletons.length) > MAX_PEOPLE_FOR_FINGERS) return atFaces;

  const overMouths = faces
    .filter(({ box, confidence }) => box.width >= MIN_FACE && confidence < UNCOVERED_FACE)
    .map(({ box, points }) => ({ centre: points.mouth, side: WINDOW * box.width, heading: -Math.PI / 2 }));
  const lowered = arms
    .filter(
      ({ wrist, shoulder, fromNose }) =>
        wrist.confidence >= PLAIN_WRIST && fromNose > FACE_REACH && wrist.y > shoulder.y,
    )
    .sort((a, b) => b.wrist.confidence - a.wrist.confidence);
  return [...atFaces, ...overMouths, ...lowered.map(({ place }) => place)];
}

export async function findHands(photo: Pixels, skeletons: Skeleton[], faces: Face[]): Promise<Hand[]> {
  const hands: Hand[] = [];
  for (const place of placesToLook(skeletons, faces).slice(0, MAX_LOOKS)) {
    let hand = await readHand(photo, place);
    if (hand.confidence >= GLIMPSE && hand.confidence < CERTAIN && Math.sin(place.heading) < 0) {
      const { box, points } = hand;
      const side = Math.max(place.side / 2, 2 * box.width, 2 * box.height);
      const again = await readHand(photo, {
        centre: centre(box),
        side,
        heading: headingOf(points[0], points[9]),
      });
      if (again.confidence > hand.confidence) hand = again;
    }
    if (hand.confidence >= PRESENT) hands.push(hand);
  }
  return suppressOverlaps(hands, 0.4);
}
