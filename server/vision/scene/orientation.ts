import type { Size } from '../../geometry';
import type { Pixels } from '../image';
import { findLines } from './lines';

const BIN_DEGREES = 0.5;
const MAX_DEGREES = 20;

/** The clockwise camera roll, in degrees, of each bin of an orientation histogram. */
export const ORIENTATION_BINS = Array.from(
  { length: (2 * MAX_DEGREES) / BIN_DEGREES + 1 },
  (_, index) => index * BIN_DEGREES - MAX_DEGREES,
);

/** A line's angular uncertainty in degrees is the first plus the second over its length. Tuned on tilted copies. */
const BASE_UNCERTAINTY = 0.7;
const LENGTH_UNCERTAINTY = 15;
/** Added for a vertical at the photo's edge, where perspective makes verticals converge. */
const PERSPECTIVE_UNCERTAINTY = 3;
/** Hills and roads slope, so trees and walls are the better reference. */
const VERTICAL_WEIGHT = 2;

/** The support that straight edges give to each of `ORIENTATION_BINS`. A full-width horizon adds about 7. */
export function computeOrientationHistogram(preview: Pixels, photoSize: Size): Float32Array {
  const histogram = new Float32Array(ORIENTATION_BINS.length);
  function addLine(angle: number, length: number, weight: number, extraUncertainty: number) {
    const sigma = BASE_UNCERTAINTY + LENGTH_UNCERTAINTY / length + extraUncertainty;
    const height = (weight * (length / 100) ** 1.5) / sigma;
    for (let bin = 0; bin < histogram.length; bin++) {
      const zScore = (ORIENTATION_BINS[bin] - angle) / sigma;
      if (Math.abs(zScore) < 3) histogram[bin] += height * Math.exp((-zScore * zScore) / 2);
    }
  }
  const { horizontals, verticals } = findLines(preview, photoSize);
  for (const line of horizontals) addLine(line.angle, line.length, 1, 0);
  for (const line of verticals) {
    addLine(line.angle, line.length, VERTICAL_WEIGHT, PERSPECTIVE_UNCERTAINTY * Math.abs(line.offset));
  }
  return histogram;
}

/** The histogram's value in the bin nearest to `angleDegrees`, and 0 outside its range. */
export const getOrientationSupport = (histogram: Float32Array, angleDegrees: number): number =>
  histogram[Math.round((angleDegrees + MAX_DEGREES) / BIN_DEGREES)] ?? 0;
