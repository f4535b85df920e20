import { Matrix, solve } from 'ml-matrix';

import { memoizeByIdentity } from '../../memoize';
import type { Measurements } from '../../vision/measure';
import type { SceneMeasurements } from '../../vision/scene';
import { getGridSide, type SquareGrid } from '../../vision/scene/squareGrid';
import {
  composeTransforms,
  IDENTITY_TRANSFORM,
  invertTransform,
  normaliseSize,
  warpGrid,
  type Mapping,
  type Transform,
} from './transform';

interface Alignment extends Mapping {
  /** The normalised cross-correlation of the aligned medium fingerprints: 1 for identical photos. */
  correlation: number;
  /** The same for the fine fingerprints. */
  fineCorrelation: number;
}

/** Added to the mean square of each grid, so that uniform photos and small overlaps have a low correlation. */
const ENERGY_FLOOR = 0.002;
/** In coarse cells: a quarter of the photo. */
const SEARCH_RADIUS = 4;
/** Refinement steps per fingerprint level. These recover an 8° rotation with a 17% zoom. */
const STEP_COUNTS = { coarse: 5, medium: 3 };
/** Frames whose fine fingerprints correlate this well unaligned are already within reach of the medium level. */
const PREALIGNED_CORRELATION = 0.35;
/** Keeps the normal equations solvable, and the step small, along directions without texture. */
const DAMPING = 1;

/** The normalised cross-correlation with `otherGrid` read at an offset in cells. Its NaN cells are skipped. */
function correlateGrids(grid: SquareGrid, otherGrid: SquareGrid, columnOffset = 0, rowOffset = 0): number {
  const side = getGridSide(grid);
  let product = 0;
  let energy = ENERGY_FLOOR * grid.length;
  let otherEnergy = energy;
  for (let row = Math.max(0, -rowOffset); row < Math.min(side, side - rowOffset); row++) {
    const rowEnd = row * side + Math.min(side, side - columnOffset);
    for (let cell = row * side + Math.max(0, -columnOffset); cell < rowEnd; cell++) {
      const otherValue = otherGrid[cell + rowOffset * side + columnOffset];
      if (Number.isNaN(otherValue)) continue;
      product += grid[cell] * otherValue;
      energy += grid[cell] * grid[cell];
      otherEnergy += otherValue * otherValue;
    }
  }
  return product / Math.sqrt(energy * otherEnergy);
}

/** Exhaustive search for the best translation, in fractions of the photo's size. */
function searchTranslation(grid: SquareGrid, otherGrid: SquareGrid) {
  const side = getGridSide(grid);
  let best = { x: 0, y: 0, score: 0 };
  for (let rowOffset = -SEARCH_RADIUS; rowOffset <= SEARCH_RADIUS; rowOffset++) {
    for (let columnOffset = -SEARCH_RADIUS; columnOffset <= SEARCH_RADIUS; columnOffset++) {
      const x = columnOffset / side;
      const y = rowOffset / side;
      const overlapFraction = (1 - Math.abs(x)) * (1 - Math.abs(y));
      const score = correlateGrids(grid, otherGrid, columnOffset, rowOffset) * Math.sqrt(overlapFraction);
      if (score > best.score) best = { x, y, score };
    }
  }
  return best;
}

/** One inverse-compositional Lucas–Kanade step. */
function refineMapping(grid: SquareGrid, otherGrid: SquareGrid, mapping: Mapping): Mapping {
  const side = getGridSide(grid);
  const frame = normaliseSize(mapping.size);
  const warped = warpGrid(otherGrid, mapping);
  // The parameters are log scale, angle, x and y.
  const derivatives = new Float64Array(4);
  const gradient = [0, 0, 0, 0];
  const hessian = Matrix.eye(4, 4, DAMPING).to2DArray();
  for (let row = 1; row < side - 1; row++) {
    for (let column = 1; column < side - 1; column++) {
      const cell = row * side + column;
      const residual = grid[cell] - warped[cell];
      if (Number.isNaN(residual)) continue;
      const x = ((column + 0.5) / side - 0.5) * frame.width;
      const y = ((row + 0.5) / side - 0.5) * frame.height;
      const xSlope = ((grid[cell + 1] - grid[cell - 1]) * side) / (2 * frame.width);
      const ySlope = ((grid[cell + side] - grid[cell - side]) * side) / (2 * frame.height);
      derivatives[0] = xSlope * x + ySlope * y;
      derivatives[1] = ySlope * x - xSlope * y;
      derivatives[2] = xSlope;
      derivatives[3] = ySlope;
      for (let first = 0; first < 4; first++) {
        gradient[first] += derivatives[first] * residual;
        for (let second = 0; second < 4; second++)
          hessian[first][second] += derivatives[first] * derivatives[second];
      }
    }
  }
  const [logScale, angle, x, y] = solve(hessian, Matrix.columnVector(gradient)).to1DArray();
  const step = { scale: Math.exp(logScale), angle, x, y };
  return { ...mapping, transform: composeTransforms(mapping.transform, step) };
}

function refineAtLevel(
  photo: Measurements,
  other: Measurements,
  level: 'coarse' | 'medium',
  transform: Transform,
) {
  let mapping: Mapping = { transform, size: photo, otherSize: other };
  for (let step = 0; step < STEP_COUNTS[level]; step++) {
    mapping = refineMapping(photo.scene.fingerprint[level], other.scene.fingerprint[level], mapping);
  }
  return mapping;
}

function estimateCoarseTransform(photo: Measurements, other: Measurements): Transform {
  const [fingerprint, otherFingerprint] = [photo.scene.fingerprint, other.scene.fingerprint];
  if (correlateGrids(fingerprint.fine, otherFingerprint.fine) >= PREALIGNED_CORRELATION)
    return IDENTITY_TRANSFORM;
  const frame = normaliseSize(photo);
  const { x, y } = searchTranslation(fingerprint.coarse, otherFingerprint.coarse);
  const translation = { ...IDENTITY_TRANSFORM, x: x * frame.width, y: y * frame.height };
  return refineAtLevel(photo, other, 'coarse', translation).transform;
}

function computeAlignment(photo: Measurements, other: Measurements): Alignment {
  const [fingerprint, otherFingerprint] = [photo.scene.fingerprint, other.scene.fingerprint];
  const mapping = refineAtLevel(photo, other, 'medium', estimateCoarseTransform(photo, other));
  return {
    ...mapping,
    correlation: correlateGrids(fingerprint.medium, warpGrid(otherFingerprint.medium, mapping)),
    fineCorrelation: correlateGrids(fingerprint.fine, warpGrid(otherFingerprint.fine, mapping)),
  };
}

const invertAlignment = (alignment: Alignment): Alignment => ({
  ...alignment,
  size: alignment.otherSize,
  otherSize: alignment.size,
  transform: invertTransform(alignment.transform),
});

/** Keyed by `scene`, which every judging stage's copy of a photo shares. Entries are released with the request. */
const getCachedAlignments = memoizeByIdentity<SceneMeasurements, Map<SceneMeasurements, Alignment>>(
  () => new Map(),
);

/** Registers `other` to `photo`. Swapping the arguments gives the inverse transform and the same correlation. */
export function alignPhotos(photo: Measurements, other: Measurements): Alignment {
  if (photo.hash === other.hash) {
    return {
      size: photo,
      otherSize: other,
      transform: IDENTITY_TRANSFORM,
      correlation: 1,
      fineCorrelation: 1,
    };
  }
  const cachedAlignments = getCachedAlignments(photo.scene);
  const cachedAlignment = cachedAlignments.get(other.scene);
  if (cachedAlignment) return cachedAlignment;

  const alignment =
    photo.hash < other.hash ? computeAlignment(photo, other) : invertAlignment(alignPhotos(other, photo));
  cachedAlignments.set(other.scene, alignment);
  return alignment;
}
