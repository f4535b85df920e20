import type { Face } from '../../vision/faces';
import { smoothAcrossRetakes } from '../bodies/retakes';
import type { Subject } from '../people';

/** Averages a measurement over the subject's frames that are within `noise`, so that they get the same flags. */
export const smoothMeasurement = (
  { face, frames }: Subject,
  getValue: (face: Face) => number,
  noise: number,
): number => smoothAcrossRetakes(getValue(face), frames.map(getValue), noise);
