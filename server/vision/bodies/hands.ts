import { centre, distance, midpoint, suppressOverlaps, type Point } from '../../geometry';
import type { Face } from '../faces';
import type { Pixels } from '../image';
import type { Hand, Side, Skeleton } from './body';
import { readHand, type HandWindow } from './hand';

/** Each window costs one run of the hand model, about 5 ms. */
const MAX_WINDOW_COUNT = 2;
/** In face widths. A hand is about one long, and the model expects a margin around it. */
const WINDOW_SIDE = 1.7;
const WRIST_TO_PALM = 0.45;
/** In face widths. Fingers can reach the nose from a wrist this near. */
const MAX_WRIST_TO_NOSE = 1.35;
/** A hand on the face often hides its own wrist, so a low wrist confidence is accepted there. */
const MIN_RAISED_WRIST_CONFIDENCE = 0.1;
const MIN_LOWERED_WRIST_CONFIDENCE = 0.35;
/** In face widths. The wrist of a hanging arm is at most this much nearer to the midline than the elbow. */
const MAX_INWARD_OFFSET = 0.3;
/** The face detector scores a partly covered face below this. */
const MAX_COVERED_FACE_CONFIDENCE = 0.82;
/** In pixels. Beside a smaller face, a finger is under three pixels wide. */
const MIN_FACE_WIDTH = 32;
/** In a larger group, a face is examined only when a wrist is near it. */
const MAX_PORTRAIT_PEOPLE = 2;
/** Between these confidences the window holds part of a hand, so the model runs again, centred on it. */
const PARTIAL_CONFIDENCE = 0.2;
const FULL_CONFIDENCE = 0.9;
/** Most results below this are not hands. */
const MIN_CONFIDENCE = 0.6;
/** Two results that overlap by more than this are the same hand. */
const MAX_OVERLAP = 0.4;
const MIDDLE_KNUCKLE_INDEX = 9;

interface Arm extends Side {
  skeleton: Skeleton;
}

const computeHeading = (start: Point, end: Point) => Math.atan2(end.y - start.y, end.x - start.x);

const computeNoseDistance = ({ wrist, skeleton }: Arm) =>
  distance(wrist, skeleton.nose) / skeleton.head.width;

const isRaisedToFace = (arm: Arm) =>
  arm.wrist.confidence >= MIN_RAISED_WRIST_CONFIDENCE &&
  arm.wrist.y < arm.elbow.y &&
  computeNoseDistance(arm) <= MAX_WRIST_TO_NOSE;

/** A raised hand is a gesture, and a forearm that points at the torso is folded or rests on the hip. */
function isBesideTorso({ shoulder, elbow, wrist, skeleton: { sides, head } }: Arm): boolean {
  const midlineX = midpoint(sides[0].hip, sides[1].hip).x;
  const inwardOffset = (Math.abs(elbow.x - midlineX) - Math.abs(wrist.x - midlineX)) / head.width;
  return (
    wrist.confidence >= MIN_LOWERED_WRIST_CONFIDENCE &&
    wrist.y > shoulder.y &&
    inwardOffset < MAX_INWARD_OFFSET
  );
}

function createWristWindow({ elbow, wrist, skeleton: { head } }: Arm): HandWindow {
  const heading = computeHeading(elbow, wrist);
  const offset = WRIST_TO_PALM * head.width;
  const palm = { x: wrist.x + Math.cos(heading) * offset, y: wrist.y + Math.sin(heading) * offset };
  return { centre: palm, side: WINDOW_SIDE * head.width, heading };
}

/** The windows in which a hand could be a flaw, in order of severity. */
function listWindows(skeletons: Skeleton[], faces: Face[]): HandWindow[] {
  const arms = skeletons
    .filter(({ head }) => head.width >= MIN_FACE_WIDTH)
    .flatMap((skeleton) => skeleton.sides.map((side) => ({ ...side, skeleton })))
    .sort((first, second) => computeNoseDistance(first) - computeNoseDistance(second));
  const windows = arms.filter(isRaisedToFace).map(createWristWindow);
  const peopleCount = Math.max(faces.length, skeletons.length);
  if (peopleCount <= MAX_PORTRAIT_PEOPLE) {
    windows.push(
      ...faces
        .filter(
          ({ box, confidence }) => box.width >= MIN_FACE_WIDTH && confidence < MAX_COVERED_FACE_CONFIDENCE,
        )
        .map(({ box, points }) => ({
          centre: points.mouth,
          side: WINDOW_SIDE * box.width,
          heading: -Math.PI / 2,
        })),
    );
  }
  if (peopleCount === 1) windows.push(...arms.filter(isBesideTorso).map(createWristWindow));
  // The pose model often locates both wrists on the one visible hand.
  return windows.filter(
    (window, index) =>
      !windows.slice(0, index).some((earlier) => distance(earlier.centre, window.centre) < window.side / 5),
  );
}

async function detectHand(photo: Pixels, window: HandWindow): Promise<Hand> {
  const hand = await readHand(photo, window);
  const isPartial = hand.confidence >= PARTIAL_CONFIDENCE && hand.confidence < FULL_CONFIDENCE;
  const isRaised = Math.sin(window.heading) < 0;
  if (!isPartial || !isRaised) return hand;
  const refined = await readHand(photo, {
    centre: centre(hand.box),
    side: Math.max(window.side / 2, 2 * hand.box.width, 2 * hand.box.height),
    heading: computeHeading(hand.points[0], hand.points[MIDDLE_KNUCKLE_INDEX]),
  });
  return refined.confidence > hand.confidence ? refined : hand;
}

export async function findHands(photo: Pixels, skeletons: Skeleton[], faces: Face[]): Promise<Hand[]> {
  const hands: Hand[] = [];
  for (const window of listWindows(skeletons, faces).slice(0, MAX_WINDOW_COUNT)) {
    hands.push(await detectHand(photo, window));
  }
  return suppressOverlaps(
    hands.filter(({ confidence }) => confidence >= MIN_CONFIDENCE),
    MAX_OVERLAP,
  );
}
