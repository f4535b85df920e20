import { distance, midpoint, type Point } from '../../geometry';
import { degrees } from '../../numbers';
import type { Joint, Side, Skeleton } from '../../vision/bodies';

/** Nine in ten joints that people can mark get at least this, and one in five of those that they cannot. */
const SEEN = 0.25;

export const areSeen = (...joints: Joint[]): boolean => joints.every(({ confidence }) => confidence >= SEEN);

/** The point between the left and the right one. */
export const between = ({ sides: [left, right] }: Skeleton, joint: keyof Side): Point =>
  midpoint(left[joint], right[joint]);

/** In faces: about 2 from the front, and under 1 from the side. */
export const shoulderSpan = ({ sides: [left, right], head }: Skeleton): number =>
  distance(left.shoulder, right.shoulder) / head.width;

/** Degrees from hanging straight down: 90 is level, and 180 straight up. */
export const swing = (from: Point, to: Point): number =>
  degrees(Math.atan2(Math.abs(to.x - from.x), to.y - from.y));

/** Degrees by which the line through two points is off level. */
export const slope = (a: Point, b: Point): number => Math.abs(90 - swing(a, b));

/**
 * How high the head is carried above the shoulders, in faces, less a part of how far it juts out.
 * About 1 when upright, and under 0.5 when hunched.
 */
export function carriage(skeleton: Skeleton): number {
  const { nose, head } = skeleton;
  const shoulders = between(skeleton, 'shoulder');
  const height = (shoulders.y - midpoint(nose, between(skeleton, 'ear')).y) / head.width;
  // In an upright profile the nose is already this far ahead of the shoulders.
  const jut = Math.max(0, Math.abs(nose.x - shoulders.x) / head.width - 0.4);
  return height - 0.35 * jut;
}
