import { distance, type Point } from '../../geometry';
import { clamp, mean, median, quantile } from '../../numbers';
import type { Image } from '../image';
import type { Eyes } from './face';
import type { Head } from './head';
import { eyeCentre, type Side } from './landmarks';
import { lumaOf, patchAt, visibleSides } from './patches';

const opening = (eye: Side): number =>
  (distance(eye.upperLidOuter, eye.lowerLidOuter) + distance(eye.upperLidInner, eye.lowerLidInner)) /
  (2 * distance(eye.outerCorner, eye.innerCorner));

export const eyeOpening = (head: Head): number =>
  mean(visibleSides(head).map((side) => opening(head.frontal.sides[side])));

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
    shade: average((eye, frontal) =>
      clamp(1 - Math.max(below(frontal), quantile(luma(eyeCentre(eye), 0.45, 0.25), 0.6)) / (1 + skinLuma)),
    ),
  };
}
