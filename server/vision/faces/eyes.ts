import { distance, type Point } from '../../geometry';
import { clamp, degrees, mean, median, quantile } from '../../numbers';
import type { Image } from '../image';
import type { Eyes } from './face';
import type { Head } from './head';
import { eyeCentre, type Side } from './landmarks';
import { lumaOf, patchAt, visibleSides } from './patches';

/** In eye spans: the iris turns about a point 12 mm behind it and 5 mm behind the corners, of a 63 mm span. */
const IRIS_RADIUS = 0.19;
const PIVOT_DEPTH = 0.08;
/** In eye spans: how far above the line of the corners an iris sits when it looks straight ahead. */
const IRIS_REST = 0.025;

const opening = (eye: Side): number =>
  (distance(eye.upperLidOuter, eye.lowerLidOuter) + distance(eye.upperLidInner, eye.lowerLidInner)) /
  (2 * distance(eye.outerCorner, eye.innerCorner));

export const eyeOpening = (head: Head): number =>
  mean(visibleSides(head).map((side) => opening(head.frontal.sides[side])));

function gazeOf(eye: Side, { angle, span, pose }: Head): Point {
  const centre = eyeCentre(eye);
  const x = (eye.iris.x - centre.x) / span;
  const y = (eye.iris.y - centre.y) / span;
  const turn = (offset: number, headTurn: number) =>
    degrees(Math.asin(clamp((offset + PIVOT_DEPTH * Math.sin(headTurn / degrees(1))) / IRIS_RADIUS, -1, 1)));
  return {
    x: turn(x * Math.cos(angle) + y * Math.sin(angle), pose.yaw),
    y: turn(y * Math.cos(angle) - x * Math.sin(angle) + IRIS_REST, pose.pitch),
  };
}

export function measureEyes(image: Image, head: Head, skinLuma: number): Eyes {
  const luma = (centre: Point, width: number, height: number) =>
    lumaOf(image, patchAt(image, head, centre, width, height));
  const average = (read: (eye: Side, frontal: Side) => number) =>
    mean(visibleSides(head).map((side) => read(head.seen.sides[side], head.frontal.sides[side])));
  const below = ({ lowerLid }: Side) => median(luma(head.place(lowerLid.x, 0.17, lowerLid.z), 0.35, 0.1));

  return {
    opening: eyeOpening(head),
    darkness: average((eye, frontal) =>
      clamp(1 - quantile(luma(eye.iris, 0.14, 0.14), 0.4) / (1 + below(frontal))),
    ),
    gaze: { x: average((eye) => gazeOf(eye, head).x), y: average((eye) => gazeOf(eye, head).y) },
    shade: average((eye, frontal) =>
      clamp(1 - Math.max(below(frontal), quantile(luma(eyeCentre(eye), 0.45, 0.25), 0.6)) / (1 + skinLuma)),
    ),
  };
}
