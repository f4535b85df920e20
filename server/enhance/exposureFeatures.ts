import { mean } from '../numbers';
import { computeLuma } from '../vision/colourSpace';
import { computeHistogram, findQuantile } from '../vision/histogram';
import type { Pixels } from '../vision/image';

/** Added to levels before a ratio or a logarithm, so that quantisation noise near black does not dominate. */
const NOISE_LEVEL = 4;

const computeLogLevel = (level: number) => Math.log(level + NOISE_LEVEL);

function extractQuantileFeatures(levels: Uint8Array, fractions: number[]): number[] {
  const histogram = computeHistogram(levels);
  return fractions.map((fraction) => computeLogLevel(findQuantile(histogram, fraction)));
}

/** The contrast of each pixel with its right and lower neighbours, relative to their brightness, from 0 to 255. */
function computeRelativeContrast(luma: Uint8Array, width: number): Uint8Array {
  const contrast = new Uint8Array(luma.length);
  for (let index = 0; index < luma.length - width; index++) {
    const min = Math.min(luma[index], luma[index + 1], luma[index + width]);
    const max = Math.max(luma[index], luma[index + 1], luma[index + width]);
    contrast[index] = (255 * (max - min)) / (max + NOISE_LEVEL);
  }
  return contrast;
}

/** The mean of `values` over each of four luma ranges, from the darkest 30% of pixels to the brightest 10%. */
function extractLumaRangeFeatures(values: Uint8Array, luma: Uint8Array): number[] {
  const histogram = computeHistogram(luma);
  const bounds = [0, 0.3, 0.6, 0.9, 0.9999].map((fraction) => findQuantile(histogram, fraction));
  return bounds.slice(1).map((maxLuma, rangeIndex) => {
    let total = 0;
    let count = 0;
    for (let index = 0; index < luma.length; index++) {
      if (luma[index] < bounds[rangeIndex] || luma[index] > maxLuma) continue;
      total += values[index];
      count++;
    }
    return computeLogLevel(total / count);
  });
}

/** The brightness of four horizontal strips relative to the whole. A night sky is darker than the ground. */
function extractStripFeatures(luma: Uint8Array): number[] {
  const stripLength = luma.length / 4;
  const overall = computeLogLevel(mean(luma));
  return [0, 1, 2, 3].map(
    (strip) => computeLogLevel(mean(luma.subarray(strip * stripLength, (strip + 1) * stripLength))) - overall,
  );
}

/** The input of the exposure network. Run `npm run fit` after changing it. */
export function extractExposureFeatures({ width, height, rgb }: Pixels): number[] {
  const luma = new Uint8Array(width * height);
  const maxChannel = new Uint8Array(luma.length);
  const saturation = new Uint8Array(luma.length);
  for (let index = 0; index < luma.length; index++) {
    const red = rgb[3 * index];
    const green = rgb[3 * index + 1];
    const blue = rgb[3 * index + 2];
    const max = Math.max(red, green, blue);
    luma[index] = Math.round(computeLuma(red, green, blue));
    maxChannel[index] = max;
    saturation[index] = (255 * (max - Math.min(red, green, blue))) / (max + 2 * NOISE_LEVEL);
  }
  const contrast = computeRelativeContrast(luma, width);
  return [
    mean(luma) / 255,
    ...extractQuantileFeatures(luma, [0.005, 0.05, 0.15, 0.3, 0.5, 0.7, 0.85, 0.95, 0.99]),
    ...extractQuantileFeatures(maxChannel, [0.5, 0.9, 0.99, 0.9999]),
    ...extractQuantileFeatures(contrast, [0.25, 0.5, 0.75, 0.9, 0.99]),
    ...extractLumaRangeFeatures(contrast, luma),
    ...extractLumaRangeFeatures(saturation, luma),
    ...extractStripFeatures(luma),
  ];
}
