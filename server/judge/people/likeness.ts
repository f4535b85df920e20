import { dot } from '../../numbers';
import type { Face } from '../../vision/faces';

/** Positive where two faces are more likely one person than two. */
export const likeness = (a: Face, b: Face): number =>
  10 * (dot(a.appearance.pattern, b.appearance.pattern) - 0.65);
