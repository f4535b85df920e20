import { ramp } from '../numbers';
import { hasSkinHue } from '../vision/colourSpace';
import { computeMeanLevel } from '../vision/histogram';
import type { Pixels } from '../vision/image';
import type { ToneCurve } from './curves';
import { extractExposureFeatures } from './exposureFeatures';
import { runNetwork } from './network';
import type { Statistics } from './statistics';
import type { Subject } from './subject';
import EXPOSURE_NETWORK from './weights/exposure.json';

export interface ExposureCorrection {
  curve: ToneCurve;
  /** The factor by which `curve` multiplies the darkest levels of an underexposed photo. Otherwise 1. */
  gain: number;
  /** Confidence that the photo is unintentionally dark, from 0 to 1. */
  confidence: number;
}

/** Slightly above the median of highly rated photos, 115, because underexposed ones are mostly pale interiors. */
const TARGET_MEAN_LUMA = 124;
/** Three in four photos that a gamma of 2.2 has darkened are below the first, and nine in ten below the second. */
const ADEQUATE_MEAN_LUMA_RANGE = [85, 100] as const;
/** The gain stops before large bright surfaces lose their texture. */
const MAX_HIGHLIGHT_LEVEL = 215;
/** The gain stops before any face exceeds the median skin luma of studio portraits. */
const MAX_SKIN_LUMA = 145;
/** A JPEG that needs more than this holds little but quantisation noise. */
const MAX_GAIN = 48;
/** Near the top of the training range. */
const MAX_GAMMA = 2.4;
/** A frame with less range is uniform: it has nothing to reveal, and is unlike any training example. */
const MIN_LUMA_RANGE = 4;
const GAIN_SEARCH_STEP = 1.02;

/** Multiplies dark levels by `gain`, and rolls off so that 255 stays 255. */
const applyGain = (level: number, gain: number) => (level * gain) / (1 + ((gain - 1) * level) / 255);

/** A pure power function has infinite slope at 0, and would amplify noise there. This offset bounds the slope. */
const GAMMA_OFFSET = 0.75;

function invertGamma(level: number, gamma: number): number {
  const applyPower = (value: number) => (value + GAMMA_OFFSET) ** (1 / gamma);
  return (255 * (applyPower(level) - applyPower(0))) / (applyPower(255) - applyPower(0));
}

function findGain({ lumaHistogram, highlightLevel }: Statistics, subjects: Subject[]): number {
  const isTooDark = (gain: number) =>
    computeMeanLevel(lumaHistogram, (level) => applyGain(level, gain)) < TARGET_MEAN_LUMA &&
    applyGain(highlightLevel, gain) < MAX_HIGHLIGHT_LEVEL &&
    subjects.every(({ skinLuma }) => applyGain(skinLuma, gain) < MAX_SKIN_LUMA);
  let gain = 1;
  while (gain < MAX_GAIN && isTooDark(gain)) gain *= GAIN_SEARCH_STEP;
  return gain;
}

/** The deep blue of the sky after sunset. */
const isTwilightBlue = (red: number, green: number, blue: number) =>
  blue > 30 && blue < 160 && red < 0.25 * blue && green < 0.5 * blue;

function measureColourFraction(
  rgb: Uint8Array,
  isMatch: (red: number, green: number, blue: number) => boolean,
) {
  let matchCount = 0;
  for (let offset = 0; offset < rgb.length; offset += 3) {
    if (isMatch(rgb[offset], rgb[offset + 1], rgb[offset + 2])) matchCount++;
  }
  return (3 * matchCount) / rgb.length;
}

/** Converts the network's underexposure score to a confidence from 0 to 1. */
function computeGainConfidence(score: number, { meanLuma, peakLevel }: Statistics): number {
  // A nearly black photo has little to lose, so it needs a lower score than a low-key one.
  const minScore = 0.1 + 0.45 * ramp(meanLuma, 22, 35);
  // Stars and distant lamps mark a night scene, but are too small to appear in the thumbnail.
  const pointLightConfidence = ramp(peakLevel, 165, 225);
  return ramp(score, minScore, minScore + 0.25) * ramp(meanLuma, 65, 50) * (1 - pointLightConfidence);
}

/** Converts the network's gamma estimate to a confidence from 0 to 1. */
function computeGammaConfidence(
  logGamma: number,
  { meanLuma }: Statistics,
  { rgb }: Pixels,
  hasFaces: boolean,
): number {
  const twilightFraction = measureColourFraction(rgb.subarray(0, rgb.length / 3), isTwilightBlue);
  // A gamma of 2.2 leaves a daylight photo with a mean luma above 30, and its top third lighter than twilight.
  const nightConfidence = Math.max(ramp(meanLuma, 32, 18), ramp(twilightFraction, 0.2, 0.5));
  // A frame filled with dark skin resembles a darkened one, and without a face its light cannot be measured.
  const skinConfidence = hasFaces ? 0 : ramp(measureColourFraction(rgb, hasSkinHue), 0.6, 0.75);
  // An undetected face gets no skin protection, so a photo with nearly ordinary brightness is left as it is.
  const brightConfidence = hasFaces ? 0 : ramp(meanLuma, ...ADEQUATE_MEAN_LUMA_RANGE);
  // An estimate below the start of this ramp is within the network's error.
  return ramp(logGamma, 0.28, 0.45) * (1 - Math.max(nightConfidence, skinConfidence, brightConfidence));
}

/** Returns the correction for an underexposed photo or for dark midtones. A night scene gets none. */
export function estimateExposureCorrection(
  thumbnail: Pixels,
  statistics: Statistics,
  subjects: Subject[],
): ExposureCorrection {
  if (statistics.lumaRange < MIN_LUMA_RANGE) return { curve: (level) => level, gain: 1, confidence: 0 };

  const [logGamma, underexposureScore] = runNetwork(EXPOSURE_NETWORK, extractExposureFeatures(thumbnail));
  const gainConfidence = computeGainConfidence(underexposureScore, statistics);
  const gammaConfidence =
    computeGammaConfidence(logGamma, statistics, thumbnail, subjects.length > 0) * (1 - gainConfidence);
  const gain = findGain(statistics, subjects) ** gainConfidence;
  const gamma = Math.min(MAX_GAMMA, Math.exp(logGamma)) ** gammaConfidence;
  return {
    curve: (level) => invertGamma(applyGain(level, gain), gamma),
    gain,
    confidence: Math.max(gainConfidence, gammaConfidence),
  };
}
