import type { Face } from '../../vision/faces';
import { computeSizeVisibility, computeYawVisibility } from '../people/eyeVisibility';

/** 0 for a tiny face or a profile, whose landmarks may miss the features; 1 for a face that can be measured. */
export const computeFaceVisibility = (face: Face): number =>
  Math.min(computeSizeVisibility(face), computeYawVisibility(face));

export const isFaceMeasurable = (face: Face): boolean => computeFaceVisibility(face) >= 0.5;
