import { mean, median, ramp, sum } from '../../numbers';
import { CLIPPED_LEVEL } from '../../vision/scene/exposure';
import { getGridSide, type SquareGrid } from '../../vision/scene/squareGrid';
import { alignPhotos } from '../scene/alignment';
import { computeExposureDifference } from '../scene/exposureDifference';
import { findConnectedRegions, isBorderCell, listCellPairs, type CellPair } from '../scene/gridRegions';
import { listSceneFrames } from '../scene/sameScene';
import { warpGrid } from '../scene/transform';
import { showsPeople, type Check, type Shot } from '../shot';

const MIN_POINTS = 25;
const MAX_POINTS = 65;
/** Fractions of the photo: a fingertip in a corner, and a hand over the lens. */
const MIN_AREA_FRACTION = 0.025;
const SEVERE_AREA_FRACTION = 0.3;
/** A smaller region that touches no edge is more often a bird or a boat than an obstruction. */
const MIN_DETACHED_AREA_FRACTION = 0.06;
/** The RGB distance at which a cell has changed. Waves and leaves between two frames stay below it. */
const CHANGED_DISTANCE = 32;
/** With more of the photo changed, or a larger log brightness ratio, the frames are not comparable. */
const MAX_CHANGED_FRACTION = 0.45;
const MAX_EXPOSURE_DIFFERENCE = 0.25;
/** An obstruction's outline has at least this multiple of the contrast that the other frame has there. */
const MIN_OUTLINE_RATIO = 1.4;
/** An obstruction is close to the lens and nearly uniform: its contrast is below this fraction of its outline's. */
const MAX_INTERIOR_RATIO = 0.3;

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
  // A region that clips in either frame differs by exposure, as a blown sky does.
  const isClipped = ([, green]: SquareGrid[]) => median(region.map((cell) => green[cell])) > CLIPPED_LEVEL;
  if (isClipped(grids) || isClipped(otherGrids)) return false;
  const { boundary, interior } = listCellPairs(region, side);
  const overlapBoundary = boundary.filter(([, outerCell]) => !Number.isNaN(otherGrids[0][outerCell]));
  const outlineContrast = mean(computeContrasts(grids, overlapBoundary));
  return (
    outlineContrast > MIN_OUTLINE_RATIO * mean(computeContrasts(otherGrids, overlapBoundary)) &&
    median(computeContrasts(grids, interior)) < MAX_INTERIOR_RATIO * outlineContrast
  );
}

/** The fraction of `shot` in which something hides what `other` shows. */
function computeObstructedFraction(shot: Shot, other: Shot): number {
  const exposureDifference = computeExposureDifference(shot, other);
  if (Math.abs(exposureDifference) > MAX_EXPOSURE_DIFFERENCE) return 0;
  const gain = Math.exp(exposureDifference);
  const grids = shot.scene.colourGrids;
  const otherGrids = other.scene.colourGrids.map((grid) => warpGrid(grid, alignPhotos(shot, other)));
  const cellCount = grids[0].length;
  const changedCells = [...grids[0].keys()].filter(
    (cell) =>
      Math.hypot(...grids.map((grid, channel) => grid[cell] - gain * otherGrids[channel][cell])) >
      CHANGED_DISTANCE,
  );
  if (changedCells.length > MAX_CHANGED_FRACTION * cellCount) return 0;
  const obstructions = findConnectedRegions(changedCells, getGridSide(grids[0])).filter((region) =>
    isObstruction(region, grids, otherGrids),
  );
  return sum(obstructions.map((region) => region.length)) / cellCount;
}

/** A finger, post or passer-by that hides part of the view. It is detected only against another frame. */
export const checkObstruction: Check = (shot, set) => {
  if (showsPeople(shot)) return [];
  const fraction = Math.max(
    ...listSceneFrames(shot, set).map((frame) => computeObstructedFraction(shot, frame)),
  );
  if (fraction === 0) return [];
  const severity = ramp(fraction, MIN_AREA_FRACTION, SEVERE_AREA_FRACTION);
  return [{ cause: 'obstructed', points: MIN_POINTS + (MAX_POINTS - MIN_POINTS) * severity }];
};
