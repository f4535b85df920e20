import { maxBy, median, ramp } from '../../numbers';
import { CHANNELS } from '../../vision/colourSpace';
import type { Measurements } from '../../vision/measure';
import { alignPhotos } from './alignment';
import { listSceneFrames } from './sameScene';
import { warpGrid } from './transform';

/** Added to levels before their ratio is taken, since the darkest are mostly noise. */
const LEVEL_OFFSET = 4;
const GREEN_CHANNEL = 1;

/** The natural logarithm of the level of `photo` over that of `other`, as a median over their overlap. */
export function computeLogGain(photo: Measurements, other: Measurements, channel = GREEN_CHANNEL): number {
  if (photo.hash === other.hash) return 0;
  const levels = photo.scene.colourGrids[channel];
  const otherLevels = warpGrid(other.scene.colourGrids[channel], alignPhotos(photo, other));
  // The filter drops cells that are black in both photos, and cells outside the overlap, which are NaN.
  const logRatios = levels
    .map((level, cell) => Math.log((level + LEVEL_OFFSET) / (otherLevels[cell] + LEVEL_OFFSET)))
    .filter((_, cell) => Math.max(levels[cell], otherLevels[cell]) > 2 * LEVEL_OFFSET);
  return median(logRatios);
}

/** `computeLogGain` for red, green and blue. */
export const computeChannelLogGains = (photo: Measurements, other: Measurements): number[] =>
  CHANNELS.map((channel) => computeLogGain(photo, other, channel));

/** Ordinary photos have a black level below this fraction of their white level. */
const MAX_BLACK_RATIO = 0.28;
/** The median luma over the white level: of a bright ordinary photo, and of one with no midtones left. */
const WASHED_OUT_MEDIAN_RANGE = [0.7, 0.95] as const;
/** Chosen so that well-rated photos have less error than their darkened and brightened copies. */
const ERROR_WEIGHTS = {
  headroom: 0.8,
  shadows: 1.5,
  crushedShadows: 2,
  clipping: 1.6,
  liftedBlacks: 12,
  // Low, because a white backdrop raises the median as much as overexposure does.
  washedOutMidtones: 0.25,
};

/** Comparable only between frames of one scene, because dark or white subjects raise it too. */
export function computeExposureError({ scene: { exposure } }: Measurements): number {
  const whiteLevel = Math.max(1, exposure.whiteLevel);
  const blackRatio = exposure.lumaPercentiles[1] / whiteLevel;
  return (
    ERROR_WEIGHTS.headroom * Math.log(255 / whiteLevel) +
    ERROR_WEIGHTS.shadows * exposure.shadowDepth +
    ERROR_WEIGHTS.crushedShadows * exposure.crushedDepth +
    ERROR_WEIGHTS.clipping * (exposure.clippedFraction + exposure.channelClippedFraction) +
    ERROR_WEIGHTS.liftedBlacks * Math.max(0, blackRatio - MAX_BLACK_RATIO) +
    ERROR_WEIGHTS.washedOutMidtones *
      ramp(exposure.lumaPercentiles[50] / whiteLevel, ...WASHED_OUT_MEDIAN_RANGE)
  );
}

export const findBestExposedFrame = <T extends Measurements>(photo: T, set: T[]): T =>
  maxBy(listSceneFrames(photo, set), (frame) => -computeExposureError(frame)) ?? photo;
