import { ramp } from '../../numbers';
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
  /** The mean depth of the pixels below mid-grey: 0 with no shadows, 1 for a black photo. */
  shadowDepth: number;
}

/** JPEG ringing leaves a clipped area above this fraction of its true level. */
const CLIPPING_RATIO = 0.96;
export const CLIPPED_LEVEL = 255 * CLIPPING_RATIO;
/** An 18% grey in sRGB. */
const MID_GREY = 118;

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
  const computeMean = (mapLuma: (luma: number) => number) =>
    lumaHistogram.reduce((total, count, luma) => total + count * mapLuma(luma), 0) / pixelCount;
  const whiteLevel = findPercentile(maxChannelHistogram, pixelCount, 99.5);
  const meanLuma = computeMean((luma) => luma);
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
    clippedFraction: computeMean((luma) => Number(luma > whiteLevel * CLIPPING_RATIO)),
    shadowDepth: computeMean((luma) => ramp(luma, MID_GREY, 0)),
  };
}

/** The fraction of the photo's upper half that is pure white. */
export function measureClippedSky({ luma }: Thumbnail): number {
  const upperHalf = luma.subarray(0, luma.length / 2);
  return upperHalf.filter((level) => level > CLIPPED_LEVEL).length / upperHalf.length;
}
