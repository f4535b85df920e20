import { maxBy, ramp } from '../../numbers';
import { computeExposureDifference } from '../scene/exposureDifference';
import { listSceneFrames } from '../scene/sameScene';
import { combineSeverities } from '../scene/severity';
import type { Check, Shot } from '../shot';

const MAX_UNDEREXPOSED_POINTS = 80;
const MAX_OVEREXPOSED_POINTS = 65;
/** Log brightness ratios: auto-exposure drifts by the first within a burst, and the second is plain to see. */
const NOISE_DIFFERENCE = 0.04;
const VISIBLE_DIFFERENCE = 0.3;
/** The extra exposure error of a copy darkened to a quarter of its levels. */
const SEVERE_ERROR_EXCESS = 1.8;
/** Ordinary photos have a black level below this fraction of their white level. */
const MAX_BLACK_RATIO = 0.15;
/** Set so that the middle frame of a bracket has the least error, and a photo less than its degraded copies. */
const ERROR_WEIGHTS = { headroom: 0.8, shadows: 1.4, clipping: 2, liftedBlacks: 3.5 };

/** Comparable only between frames of one scene, because dark or white subjects raise it too. */
function computeExposureError({ scene: { exposure } }: Shot): number {
  const whiteLevel = Math.max(1, exposure.whiteLevel);
  const blackRatio = exposure.lumaPercentiles[1] / whiteLevel;
  return (
    ERROR_WEIGHTS.headroom * Math.log(255 / whiteLevel) +
    ERROR_WEIGHTS.shadows * exposure.shadowDepth * (1 - exposure.shadowDepth / 2.5) +
    ERROR_WEIGHTS.clipping * exposure.clippedFraction +
    ERROR_WEIGHTS.liftedBlacks * Math.max(0, blackRatio - MAX_BLACK_RATIO)
  );
}

/** Highlight levels: nearly all well-rated photos exceed the first, and the second is almost black. */
const ADEQUATE_HIGHLIGHT = 170;
const DARK_HIGHLIGHT = 25;
/** The same for the 90th luma percentile, which detects a dark room with one lamp. */
const ADEQUATE_UPPER_LUMA = 70;

/** Judged on highlights, which dark skin, clothes and fur do not lower. A night scene needs only its lights. */
function computeUnderexposure({ scene: { exposure }, contentType }: Shot): number {
  if (contentType === 'landscape') return ramp(exposure.peakLevel, ADEQUATE_HIGHLIGHT, DARK_HIGHLIGHT);
  return Math.max(
    ramp((exposure.whiteLevel + exposure.peakLevel) / 2, ADEQUATE_HIGHLIGHT, DARK_HIGHLIGHT),
    ramp(exposure.lumaPercentiles[90], ADEQUATE_UPPER_LUMA, 0) / 2,
  );
}

/** Black levels: a subject on a white backdrop stays below the first, and a washed-out photo reaches the second. */
const ADEQUATE_BLACK = 60;
const WASHED_OUT_BLACK = 190;
/** Median luma of a bright ordinary photo, and of a nearly white one. */
const ADEQUATE_MEDIAN = 170;
const WASHED_OUT_MEDIAN = 240;

function computeOverexposure({ scene }: Shot): number {
  const { lumaPercentiles } = scene.exposure;
  return (
    ramp(lumaPercentiles[1], ADEQUATE_BLACK, WASHED_OUT_BLACK) *
    ramp(lumaPercentiles[50], ADEQUATE_MEDIAN, WASHED_OUT_MEDIAN)
  );
}

/** Exposure, both in absolute terms and relative to the best-exposed frame of the same scene. */
export const checkExposure: Check = (shot, set) => {
  const reference = maxBy(listSceneFrames(shot, set), (frame) => -computeExposureError(frame)) ?? shot;
  const errorExcess = computeExposureError(shot) - computeExposureError(reference);
  const relativeSeverity = ramp(errorExcess, 0, SEVERE_ERROR_EXCESS);
  const difference = computeExposureDifference(shot, reference);
  const darker = relativeSeverity * ramp(-difference, NOISE_DIFFERENCE, VISIBLE_DIFFERENCE);
  const brighter = relativeSeverity * ramp(difference, NOISE_DIFFERENCE, VISIBLE_DIFFERENCE);
  return [
    {
      cause: 'underexposed',
      points: MAX_UNDEREXPOSED_POINTS * combineSeverities(computeUnderexposure(shot), darker),
    },
    {
      cause: 'overexposed',
      points: MAX_OVEREXPOSED_POINTS * combineSeverities(computeOverexposure(shot), brighter),
    },
  ];
};
