import { mean, ramp } from '../../numbers';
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

function findPercentile(histogram: Uint32Array, pixelCount: number, percentile: number): number {
  let level = 0;
  for (let count = histogram[0]; count < (pixelCount * percentile) / 100; count += histogram[level]) level++;
  return level;
}

export function measureExposure({ rgb }: Pixels): Exposure {
  const pixelCount = rgb.length / 3;
  const lumaHistogram = new Uint32Array(256);
  const maxChannelHistogram = new Uint32Array(256);
  for (let offset = 0; offset < rgb.length; offset += 3) {
    lumaHistogram[(77 * rgb[offset] + 150 * rgb[offset + 1] + 29 * rgb[offset + 2] + 128) >> 8]++;
    maxChannelHistogram[Math.max(rgb[offset], rgb[offset + 1], rgb[offset + 2])]++;
  }
  const findLuma = (percentile: number) => findPercentile(lumaHistogram, pixelCount, percentile);
  const computeMean = (mapLevel: (level: number) => number, histogram = lumaHistogram) =>
    histogram.reduce((total, count, level) => total + count * mapLevel(level), 0) / pixelCount;
  const whiteLevel = findPercentile(maxChannelHistogram, pixelCount, 99.5);
  const meanLuma = computeMean((luma) => luma);
  const countClipped = (level: number) => Number(level > whiteLevel * CLIPPING_RATIO);
  return {
    meanLuma,
    lumaDeviation: Math.sqrt(computeMean((luma) => (luma - meanLuma) ** 2)),
    lumaPercentiles: {
      1: findLuma(1),
      10: findLuma(10),
      50: findLuma(50),
      90: findLuma(90),
      99: findLuma(99),
    },
    whiteLevel,
    peakLevel: findPercentile(maxChannelHistogram, pixelCount, 99.95),
    clippedFraction: computeMean(countClipped),
    channelClippedFraction: computeMean(countClipped, maxChannelHistogram),
    shadowDepth: computeMean((luma) => ramp(luma, MID_GREY, 0)),
    crushedDepth: computeMean((luma) => ramp(luma, CRUSHED_LEVEL, 0)),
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
