import { distance, midpoint, type Point } from '../../geometry';
import { degrees } from '../../numbers';
import type { Joint, Side, Skeleton } from '../../vision/bodies';

/** Keypoints that are hidden or far outside the frame mostly score below this. */
const MIN_JOINT_CONFIDENCE = 0.25;

export const areVisible = (...joints: Joint[]): boolean =>
  joints.every(({ confidence }) => confidence >= MIN_JOINT_CONFIDENCE);

/** The midpoint of the left and the right `joint`. */
export const getMidpoint = ({ sides: [left, right] }: Skeleton, joint: keyof Side): Point =>
  midpoint(left[joint], right[joint]);

export const computeTorsoLength = (skeleton: Skeleton): number =>
  Math.max(1, distance(getMidpoint(skeleton, 'shoulder'), getMidpoint(skeleton, 'hip')));

/** The direction from `start` to `end` in degrees: 0 is straight down, 90 horizontal and 180 straight up. */
export const computeElevation = (start: Point, end: Point): number =>
  degrees(Math.atan2(Math.abs(end.x - start.x), end.y - start.y));

/** The point `length` pixels past the wrist, in line with the forearm. */
export function extendForearm({ elbow, wrist }: Side, length: number): Point {
  const ratio = length / Math.max(1, distance(elbow, wrist));
  return { x: wrist.x + (wrist.x - elbow.x) * ratio, y: wrist.y + (wrist.y - elbow.y) * ratio };
}
