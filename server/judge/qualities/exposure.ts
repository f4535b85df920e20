import { ramp } from '../../numbers';
import { computeExposureError, computeLogGain, findBestExposedFrame } from '../scene/relativeExposure';
import { combineSeverities } from '../scene/severity';
import type { Check, Shot } from '../shot';

const MAX_UNDEREXPOSED_POINTS = 80;
const MAX_OVEREXPOSED_POINTS = 65;
/** Log brightness ratios: auto-exposure drifts by the first within a burst, and the second is plain to see. */
const NOISE_DIFFERENCE = 0.05;
const VISIBLE_DIFFERENCE = 0.4;
/** The extra exposure error of a copy darkened to a quarter of its levels. */
const SEVERE_ERROR_EXCESS = 2.6;
/** Below 1, so that a moderate error already outweighs the differences that it causes in other measurements. */
const SEVERITY_EXPONENT = 0.5;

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
  const reference = findBestExposedFrame(shot, set);
  const errorExcess = computeExposureError(shot) - computeExposureError(reference);
  const relativeSeverity = ramp(errorExcess, 0, SEVERE_ERROR_EXCESS) ** SEVERITY_EXPONENT;
  const difference = computeLogGain(shot, reference);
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
