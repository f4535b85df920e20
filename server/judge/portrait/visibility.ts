import { ramp } from '../../numbers';
import type { Face } from '../../vision/faces';
import { computeSizeVisibility } from '../people/eyeVisibility';

/** In degrees. The mesh gives three-quarter views up to the first, and unreliable landmarks from the second. */
const THREE_QUARTER_YAW = 42;
const PROFILE_YAW = 56;

/** 0 for a tiny face or a profile, whose landmarks may miss the features; 1 for a face that can be measured. */
export const computeFaceVisibility = (face: Face): number =>
  Math.min(computeSizeVisibility(face), ramp(Math.abs(face.head.yaw), PROFILE_YAW, THREE_QUARTER_YAW));

export const isFaceMeasurable = (face: Face): boolean => computeFaceVisibility(face) >= 0.5;
