import { mean, median, ramp, sum } from '../../numbers';
import { getGridSide, type SquareGrid } from '../../vision/scene/squareGrid';
import { alignPhotos } from '../scene/alignment';
import { computeLogGain } from '../scene/relativeExposure';
import { findConnectedRegions, isBorderCell, listCellPairs, type CellPair } from '../scene/gridRegions';
import { isSameViewpoint } from '../scene/sameScene';
import { warpGrid } from '../scene/transform';
import { showsPeople, type Check, type Shot } from '../shot';

const MIN_POINTS = 25;
const MAX_POINTS = 65;
/** Fractions of the photo: a fingertip in a corner, and a hand over the lens. */
const MIN_AREA_FRACTION = 0.025;
const SEVERE_AREA_FRACTION = 0.3;
/** A smaller region that touches no edge is more often a bird or a boat than an obstruction. */
const MIN_DETACHED_AREA_FRACTION = 0.06;
/** The distance between square roots of RGB levels at which a cell has changed. Moving leaves stay below it. */
const CHANGED_DISTANCE = 1.1;
/** A region with every channel above this is sky, foam or glare. */
const MAX_REGION_LEVEL = 170;
/** A region that spans more of the upper half's width than this is the sky. */
const MAX_UPPER_WIDTH_FRACTION = 0.7;
/** A region's interior cell pairs over its boundary pairs: about 1 for a line and 2 for a post. */
const MIN_INTERIOR_PAIR_RATIO = 1.1;
/** With more of the photo changed, or a larger log brightness ratio, the frames are not comparable. */
const MAX_CHANGED_FRACTION = 0.45;
const MAX_LOG_GAIN = 0.25;
/** An obstruction's outline has at least this multiple of the contrast that the other frame has there. */
const MIN_OUTLINE_RATIO = 1.15;
/** An obstruction is close to the lens and nearly uniform: its contrast is below this fraction of its outline's. */
const MAX_INTERIOR_RATIO = 0.4;
/** It also has less contrast than this fraction of what it hides, apart from an RGB distance due to shading. */
const MAX_DETAIL_RATIO = 0.6;
const SHADING_CONTRAST = 8;

const computeContrasts = ([red, green, blue]: SquareGrid[], pairs: CellPair[]) =>
  pairs.map(([first, second]) =>
    Math.hypot(red[first] - red[second], green[first] - green[second], blue[first] - blue[second]),
  );

function isObstruction(region: number[], grids: SquareGrid[], otherGrids: SquareGrid[]): boolean {
  const side = getGridSide(grids[0]);
  const minFraction = region.some((cell) => isBorderCell(cell, side))
    ? MIN_AREA_FRACTION
    : MIN_DETACHED_AREA_FRACTION;
  if (region.length < minFraction * side ** 2) return false;
  if (median(region.map((cell) => Math.min(...grids.map((grid) => grid[cell])))) > MAX_REGION_LEVEL)
    return false;
  const upperColumns = new Set(region.filter((cell) => cell < side ** 2 / 2).map((cell) => cell % side));
  if (upperColumns.size > MAX_UPPER_WIDTH_FRACTION * side) return false;
  const { boundary, interior } = listCellPairs(region, side);
  // A strip one cell wide is an edge that is slightly out of alignment.
  if (interior.length < MIN_INTERIOR_PAIR_RATIO * boundary.length) return false;
  const overlapBoundary = boundary.filter(([, outerCell]) => !Number.isNaN(otherGrids[0][outerCell]));
  const outlineContrast = mean(computeContrasts(grids, overlapBoundary));
  const interiorContrast = median(computeContrasts(grids, interior));
  return (
    outlineContrast > MIN_OUTLINE_RATIO * mean(computeContrasts(otherGrids, overlapBoundary)) &&
    interiorContrast < MAX_INTERIOR_RATIO * outlineContrast &&
    interiorContrast < MAX_DETAIL_RATIO * median(computeContrasts(otherGrids, interior)) + SHADING_CONTRAST
  );
}

function findChangedCells(grids: SquareGrid[], otherGrids: SquareGrid[], gain: number): number[] {
  const changedCells: number[] = [];
  for (let cell = 0; cell < grids[0].length; cell++) {
    let squaredDistance = 0;
    for (let channel = 0; channel < grids.length; channel++) {
      squaredDistance += (Math.sqrt(grids[channel][cell]) - Math.sqrt(gain * otherGrids[channel][cell])) ** 2;
    }
    if (squaredDistance > CHANGED_DISTANCE ** 2) changedCells.push(cell);
  }
  return changedCells;
}

/** The fraction of `shot` in which something hides what `other` shows. */
function computeObstructedFraction(shot: Shot, other: Shot): number {
  const logGain = computeLogGain(shot, other);
  if (Math.abs(logGain) > MAX_LOG_GAIN) return 0;
  const grids = shot.scene.colourGrids;
  const otherGrids = other.scene.colourGrids.map((grid) => warpGrid(grid, alignPhotos(shot, other)));
  const cellCount = grids[0].length;
  const changedCells = findChangedCells(grids, otherGrids, Math.exp(logGain));
  if (changedCells.length > MAX_CHANGED_FRACTION * cellCount) return 0;
  const obstructions = findConnectedRegions(changedCells, getGridSide(grids[0])).filter((region) =>
    isObstruction(region, grids, otherGrids),
  );
  return sum(obstructions.map((region) => region.length)) / cellCount;
}

/** A finger, post or passer-by that hides part of the view. It is detected only against another frame. */
export const checkObstruction: Check = (shot, set) => {
  if (showsPeople(shot)) return [];
  const references = set.filter((frame) => frame !== shot && isSameViewpoint(shot, frame));
  const fraction = Math.max(0, ...references.map((frame) => computeObstructedFraction(shot, frame)));
  if (fraction === 0) return [];
  const severity = ramp(fraction, MIN_AREA_FRACTION, SEVERE_AREA_FRACTION);
  return [{ cause: 'obstructed', points: MIN_POINTS + (MAX_POINTS - MIN_POINTS) * severity }];
};
