import { ramp } from '../../numbers';
import { computeLuma } from '../../vision/colourSpace';
import { alignPhotos } from '../scene/alignment';
import {
  computeChannelLogGains,
  computeExposureError,
  findBestExposedFrame,
} from '../scene/relativeExposure';
import { combineSeverities } from '../scene/severity';
import type { Check, Shot } from '../shot';

const MAX_UNDEREXPOSED_POINTS = 80;
const MAX_OVEREXPOSED_POINTS = 65;
/** Log brightness ratios: auto-exposure drifts by the first within a burst, and the second is plain to see. */
const NOISE_DIFFERENCE = 0.05;
const VISIBLE_DIFFERENCE = 0.4;
/** Between a loose match and a retake from the same spot, the measured brightness ratio becomes reliable. */
const CORRELATION_RANGE = [0.45, 0.75] as const;
/** The extra exposure error of a copy darkened to a quarter of its levels. */
const SEVERE_ERROR_EXCESS = 2.4;
/** A smaller excess does not tell which exposure is better. */
const MIN_ERROR_EXCESS = 0.05;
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

/** The shadow depth of a daylight scene, of a sunset and of a night scene. */
const DAY_SHADOW_DEPTH = 0.2;
const DUSK_SHADOW_DEPTH = 0.4;
const NIGHT_SHADOW_DEPTH = 0.7;
/** At night, a darker frame that keeps its lights is largely a matter of taste, so its severity falls by this. */
const NIGHT_DISCOUNT = 0.7;

/** The log brightness ratio within which two exposures of a sunset are equally valid. */
const DUSK_TOLERANCE = 0.3;

const computeDarkTolerance = ({ contentType }: Shot, reference: Shot) =>
  contentType === 'landscape'
    ? DUSK_TOLERANCE * ramp(reference.scene.exposure.shadowDepth, DAY_SHADOW_DEPTH, DUSK_SHADOW_DEPTH)
    : 0;

function computeNightFactor(shot: Shot, reference: Shot): number {
  if (shot.contentType !== 'landscape') return 1;
  const nightConfidence = ramp(reference.scene.exposure.shadowDepth, DUSK_SHADOW_DEPTH, NIGHT_SHADOW_DEPTH);
  return 1 - NIGHT_DISCOUNT * nightConfidence * ramp(shot.scene.exposure.peakLevel, ADEQUATE_HIGHLIGHT, 255);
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
  const relativeSeverity = ramp(errorExcess, MIN_ERROR_EXCESS, SEVERE_ERROR_EXCESS) ** SEVERITY_EXPONENT;
  const alignmentConfidence = ramp(alignPhotos(shot, reference).correlation, ...CORRELATION_RANGE);
  const [redGain, greenGain, blueGain] = computeChannelLogGains(shot, reference);
  // Weighted like luma, so that a change of white balance does not read as one of exposure.
  const difference = alignmentConfidence * computeLuma(redGain, greenGain, blueGain);
  const darker =
    relativeSeverity *
    computeNightFactor(shot, reference) *
    ramp(-difference - computeDarkTolerance(shot, reference), NOISE_DIFFERENCE, VISIBLE_DIFFERENCE);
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
