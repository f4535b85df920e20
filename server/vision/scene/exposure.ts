import { mean, ramp } from '../../numbers';
import { readLumaLevel } from '../colourSpace';
import { computeMeanLevel, findQuantile } from '../histogram';
import type { Pixels } from '../image';
import type { Thumbnail } from './thumbnail';

/** Levels are 0–255. */
export interface Exposure {
  meanLuma: number;
  lumaDeviation: number;
  lumaPercentiles: Record<1 | 10 | 50 | 90 | 99, number>;
  /** The 99.5th percentile of each pixel's brightest channel. */
  whiteLevel: number;
  /** The 99.95th percentile of the same, which small light sources reach. */
  peakLevel: number;
  /** The fraction of pixels at `whiteLevel` in every channel. It does not change when a photo is darkened. */
  clippedFraction: number;
  /** The same for pixels at `whiteLevel` in at least one channel. */
  channelClippedFraction: number;
  /** The mean depth of the pixels below mid-grey: 0 with no shadows, 1 for a black photo. */
  shadowDepth: number;
  /** The same below `CRUSHED_LEVEL`. */
  crushedDepth: number;
}

/** JPEG ringing leaves a clipped area above this fraction of its true level. */
const CLIPPING_RATIO = 0.96;
/** An 18% grey in sRGB. */
const MID_GREY = 118;
/** A phone's screen shows little detail below this. */
const CRUSHED_LEVEL = 40;

export function measureExposure({ rgb }: Pixels): Exposure {
  const pixelWeight = 3 / rgb.length;
  const lumaHistogram = new Float64Array(256);
  const maxChannelHistogram = new Float64Array(256);
  for (let offset = 0; offset < rgb.length; offset += 3) {
    lumaHistogram[readLumaLevel(rgb, offset)] += pixelWeight;
    maxChannelHistogram[Math.max(rgb[offset], rgb[offset + 1], rgb[offset + 2])] += pixelWeight;
  }
  const whiteLevel = findQuantile(maxChannelHistogram, 0.995);
  const meanLuma = computeMeanLevel(lumaHistogram);
  const countClipped = (level: number) => Number(level > whiteLevel * CLIPPING_RATIO);
  return {
    meanLuma,
    lumaDeviation: Math.sqrt(computeMeanLevel(lumaHistogram, (luma) => (luma - meanLuma) ** 2)),
    lumaPercentiles: {
      1: findQuantile(lumaHistogram, 0.01),
      10: findQuantile(lumaHistogram, 0.1),
      50: findQuantile(lumaHistogram, 0.5),
      90: findQuantile(lumaHistogram, 0.9),
      99: findQuantile(lumaHistogram, 0.99),
    },
    whiteLevel,
    peakLevel: findQuantile(maxChannelHistogram, 0.9995),
    clippedFraction: computeMeanLevel(lumaHistogram, countClipped),
    channelClippedFraction: computeMeanLevel(maxChannelHistogram, countClipped),
    shadowDepth: computeMeanLevel(lumaHistogram, (luma) => ramp(luma, MID_GREY, 0)),
    crushedDepth: computeMeanLevel(lumaHistogram, (luma) => ramp(luma, CRUSHED_LEVEL, 0)),
  };
}

/** The dimmest channel over the white level: a pale blue sky has the first, and a clipped one the second. */
const PALE_SKY_RANGE = [0.65, 0.98] as const;

/** The fraction of the photo's upper half that is washed out. It does not change when a photo is darkened. */
export function measureWhiteSky({ red, green, blue }: Thumbnail, whiteLevel: number): number {
  const whiteness = red
    .subarray(0, red.length / 2)
    .map((level, cell) =>
      ramp(Math.min(level, green[cell], blue[cell]) / Math.max(1, whiteLevel), ...PALE_SKY_RANGE),
    );
  return mean(whiteness);
}
