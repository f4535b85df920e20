import type { Face } from '../../vision/faces';
import { smoothAcrossRetakes } from '../bodies/retakes';
import type { Subject } from '../people';

/** In pixels. On a narrower face, landmark noise grows in inverse proportion to the width. */
const FULL_PRECISION_FACE_WIDTH = 130;

export const getMaxFaceWidth = ({ frames }: Subject): number =>
  Math.max(...frames.map(({ box }) => box.width));

/** Averages a measurement over the subject's frames that are within `noise`, so that noise ranks nothing. */
export const smoothMeasurement = (
  { face, frames }: Subject,
  getValue: (face: Face) => number,
  noise: number,
): number => smoothAcrossRetakes(getValue(face), frames.map(getValue), noise);

/** Converts the `noise` of a landmark-based measurement on a large face to that on `face`. */
export const scaleLandmarkNoise = (noise: number, { box }: Face): number =>
  noise * Math.max(1, FULL_PRECISION_FACE_WIDTH / box.width);
