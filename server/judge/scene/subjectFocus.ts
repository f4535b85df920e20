import { shareInside, type Box, type Size } from '../../geometry';
import { sum } from '../../numbers';
import type { SquareGrid } from '../../vision/scene/squareGrid';
import { TILES_PER_SIDE } from '../../vision/scene/tiles';
import type { Shot } from '../shot';
import { alignPhotos } from './alignment';
import { findSubjectBoxes } from './subject';
import { warpGrid } from './transform';

/** The fraction of each tile that `boxes` cover. */
export function computeTileCoverage(boxes: Box[], photoSize: Size): SquareGrid {
  const width = photoSize.width / TILES_PER_SIDE;
  const height = photoSize.height / TILES_PER_SIDE;
  return new Float32Array(TILES_PER_SIDE ** 2).map((_, index) => {
    const tile = {
      x: (index % TILES_PER_SIDE) * width,
      y: Math.floor(index / TILES_PER_SIDE) * height,
      width,
      height,
    };
    return Math.min(1, sum(boxes.map((box) => shareInside(tile, box))));
  });
}

/** Each tile's weight in the subject's sharpness. Without a subject, the whole photo counts. */
export function computeFocusWeights(shot: Shot, set: Shot[]): SquareGrid {
  const { confidences } = shot.scene.focus;
  const boxes = findSubjectBoxes(shot, set);
  if (boxes.length === 0) return confidences;
  return computeTileCoverage(boxes, shot).map((coverage, tile) => coverage * confidences[tile]);
}

/** The weighted mean of the values between two weighted quantiles. 0 if no value has weight. */
function computeTrimmedMean(
  values: SquareGrid,
  weights: SquareGrid,
  lowQuantile: number,
  highQuantile: number,
): number {
  const totalWeight = sum(weights);
  const tiles = [...values.keys()].filter((tile) => weights[tile] > 0).sort((a, b) => values[a] - values[b]);
  let weightedSum = 0;
  let start = 0;
  for (const tile of tiles) {
    const end = start + weights[tile] / totalWeight;
    weightedSum += values[tile] * Math.max(0, Math.min(end, highQuantile) - Math.max(start, lowQuantile));
    start = end;
  }
  return weightedSum / (highQuantile - lowQuantile);
}

/** With a shallow depth of field, about this fraction of a well-focused subject is sharp. */
const IN_FOCUS_FRACTION = 0.3;

/** The log blur radius of the sharpest part of the weighted tiles. */
export const computeLogBlur = (shot: Shot, weights: SquareGrid): number =>
  computeTrimmedMean(shot.scene.focus.logBlurRadii, weights, 0, IN_FOCUS_FRACTION);

/** The log blur radius of `shot` minus that of `other`, as an interquartile mean over the aligned tiles. */
export function computeBlurDifference(shot: Shot, other: Shot, weights: SquareGrid): number {
  const otherLogRadii = warpGrid(other.scene.focus.logBlurRadii, alignPhotos(shot, other));
  const differences = shot.scene.focus.logBlurRadii.map((logRadius, tile) => logRadius - otherLogRadii[tile]);
  const overlapWeights = weights.map((weight, tile) => (Number.isNaN(differences[tile]) ? 0 : weight));
  return computeTrimmedMean(differences, overlapWeights, 0.25, 0.75);
}
