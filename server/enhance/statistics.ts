import { computeHistogram, computeMeanLevel, findQuantile, type Histogram } from '../vision/histogram';
import type { Image } from '../vision/image';

/** Levels are from 0 to 255. */
export interface Statistics {
  lumaHistogram: Histogram;
  meanLuma: number;
  /** From the 0.2% to the 99.8% quantile of luma. It is 0 for a uniform frame. */
  lumaRange: number;
  /** The 0.2% quantile of each pixel's minimum channel. */
  blackPoint: number;
  /** The 99.8% quantile of each pixel's maximum channel. */
  whitePoint: number;
  /** Its 97% quantile: the level of the brightest large surfaces. */
  highlightLevel: number;
  /** Its 99.99% quantile: the level of point lights. */
  peakLevel: number;
  /** From 0 to 1. */
  meanSaturation: number;
}

export function computeStatistics({ rgb, luma }: Image): Statistics {
  const minChannel = new Uint8Array(luma.length);
  const maxChannel = new Uint8Array(luma.length);
  let saturationSum = 0;
  for (let index = 0; index < luma.length; index++) {
    const offset = 3 * index;
    minChannel[index] = Math.min(rgb[offset], rgb[offset + 1], rgb[offset + 2]);
    maxChannel[index] = Math.max(rgb[offset], rgb[offset + 1], rgb[offset + 2]);
    saturationSum += (maxChannel[index] - minChannel[index]) / (maxChannel[index] + 8);
  }
  const lumaHistogram = computeHistogram(luma);
  const maxChannelHistogram = computeHistogram(maxChannel);
  return {
    lumaHistogram,
    meanLuma: computeMeanLevel(lumaHistogram),
    lumaRange: findQuantile(lumaHistogram, 0.998) - findQuantile(lumaHistogram, 0.002),
    blackPoint: findQuantile(computeHistogram(minChannel), 0.002),
    whitePoint: findQuantile(maxChannelHistogram, 0.998),
    highlightLevel: findQuantile(maxChannelHistogram, 0.97),
    peakLevel: findQuantile(maxChannelHistogram, 0.9999),
    meanSaturation: saturationSum / luma.length,
  };
}
