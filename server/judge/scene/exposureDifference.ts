import { median } from '../../numbers';
import type { Measurements } from '../../vision/measure';
import { alignPhotos } from './alignment';
import { warpGrid } from './transform';

/** Added to levels before their ratio is taken, since the darkest are mostly noise. */
const LEVEL_OFFSET = 4;
const GREEN_CHANNEL = 1;

/** The natural logarithm of the brightness of `photo` over that of `other`, where the two overlap. */
export function computeExposureDifference(photo: Measurements, other: Measurements): number {
  const levels = photo.scene.colourGrids[GREEN_CHANNEL];
  const otherLevels = warpGrid(other.scene.colourGrids[GREEN_CHANNEL], alignPhotos(photo, other));
  // Cells that are black in both photos say nothing, and cells outside the overlap are NaN.
  const logRatios = levels
    .map((level, cell) => Math.log((level + LEVEL_OFFSET) / (otherLevels[cell] + LEVEL_OFFSET)))
    .filter((_, cell) => Math.max(levels[cell], otherLevels[cell]) > 2 * LEVEL_OFFSET);
  return median(logRatios);
}
