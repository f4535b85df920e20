import { CHANNELS, computeLuma, projectTint, type Tint } from '../vision/colourSpace';
import { computeHistogram, findQuantile } from '../vision/histogram';
import type { Pixels } from '../vision/image';

interface TintSample {
  tint: Tint;
  weight: number;
}

/** The cast network predicts tints in this unit, which makes its targets about 1 in magnitude. */
export const CAST_UNIT = 0.1;

/** The offset keeps the logarithm finite at level 0. */
const LOG_LEVELS = Float64Array.from({ length: 256 }, (_, level) => Math.log(level + 2));
/** From this level a channel may be clipped, so that its pixel's tint is unreliable. */
const CLIPPED_LEVEL = 250;
/** Tints well above this magnitude are object colours, not casts, and saturate as features. */
const TINT_SCALE = 0.2;
/** Successive mean shift bandwidths, from the size of a strong cast to that of JPEG's chroma noise. */
const MEAN_SHIFT_BANDWIDTHS = [0.15, 0.08, 0.04, 0.03];
/** The smallest step between neighbouring pixels whose colour is more than quantisation noise. */
const MIN_EDGE_STEP = 8;

const computeTint = (red: number, green: number, blue: number) =>
  projectTint(LOG_LEVELS[red], LOG_LEVELS[green], LOG_LEVELS[blue]);

const compressTint = (tint: Tint) => tint.map((component) => Math.tanh(component / TINT_SCALE));

/** White patch and grey world estimates: the tint and level of each of several per-channel quantiles. */
function extractQuantileFeatures({ rgb }: Pixels): number[] {
  const histograms = CHANNELS.map((channel) => computeHistogram(rgb, channel, 3));
  return [0.9999, 0.998, 0.99, 0.95, 0.8, 0.5, 0.1].flatMap((fraction) => {
    const [red, green, blue] = histograms.map((histogram) => findQuantile(histogram, fraction));
    const headroom = Math.log(260 - Math.max(red, green, blue));
    return [...compressTint(computeTint(red, green, blue)), headroom];
  });
}

/** A cast moves the level at which each channel clips. Returns each channel's maximum and the mass just below it. */
function extractClippingFeatures({ rgb }: Pixels): number[] {
  return CHANNELS.flatMap((channel) => {
    const histogram = computeHistogram(rgb, channel, 3);
    const maxLevel = findQuantile(histogram, 0.9995);
    const tailWidth = maxLevel - findQuantile(histogram, 0.99);
    return [Math.tanh((255 - maxLevel) / 25), Math.log(tailWidth + 2)];
  });
}

/** Returns the tint and the density of the mode nearest to neutral, found by mean shift. */
function extractModeFeatures(samples: TintSample[]): number[] {
  let mode: Tint = [0, 0];
  let density = 0;
  for (const bandwidth of MEAN_SHIFT_BANDWIDTHS) {
    let warmSum = 0;
    let greenSum = 0;
    // One pseudo-sample at neutral keeps the result defined when `samples` is empty.
    density = 1;
    for (const { tint, weight } of samples) {
      const squaredDistance = (tint[0] - mode[0]) ** 2 + 3 * (tint[1] - mode[1]) ** 2;
      const falloff = 1 + squaredDistance / (bandwidth * bandwidth);
      const kernelWeight = weight / (falloff * falloff);
      warmSum += kernelWeight * tint[0];
      greenSum += kernelWeight * tint[1];
      density += kernelWeight;
    }
    mode = [warmSum / density, greenSum / density];
  }
  return [...compressTint(mode), Math.log(density)];
}

function sampleSurfaceTints({ rgb }: Pixels, minLuma: number, maxLuma: number): TintSample[] {
  const samples: TintSample[] = [];
  for (let offset = 0; offset < rgb.length; offset += 3) {
    const red = rgb[offset];
    const green = rgb[offset + 1];
    const blue = rgb[offset + 2];
    const luma = computeLuma(red, green, blue);
    if (luma < minLuma || luma >= maxLuma || Math.max(red, green, blue) >= CLIPPED_LEVEL) continue;
    samples.push({ tint: computeTint(red, green, blue), weight: 1 });
  }
  return samples;
}

/** Grey edge estimate: differences between neighbours tend to be neutral even where one colour fills the frame. */
function sampleEdgeTints({ rgb, width }: Pixels): TintSample[] {
  const samples: TintSample[] = [];
  const diagonalStride = 3 * (width + 1);
  for (let offset = diagonalStride; offset < rgb.length; offset += 3) {
    const red = Math.abs(rgb[offset] - rgb[offset - diagonalStride]);
    const green = Math.abs(rgb[offset + 1] - rgb[offset + 1 - diagonalStride]);
    const blue = Math.abs(rgb[offset + 2] - rgb[offset + 2 - diagonalStride]);
    if (green >= MIN_EDGE_STEP) samples.push({ tint: computeTint(red, green, blue), weight: green / 32 });
  }
  return samples;
}

/** The input of the cast network. Run `npm run fit` after changing it. */
export function extractCastFeatures(thumbnail: Pixels): number[] {
  return [
    ...extractQuantileFeatures(thumbnail),
    ...extractClippingFeatures(thumbnail),
    ...extractModeFeatures(sampleSurfaceTints(thumbnail, 25, 90)),
    ...extractModeFeatures(sampleSurfaceTints(thumbnail, 90, 150)),
    ...extractModeFeatures(sampleSurfaceTints(thumbnail, 150, 200)),
    ...extractModeFeatures(sampleSurfaceTints(thumbnail, 200, 255)),
    ...extractModeFeatures(sampleEdgeTints(thumbnail)),
  ];
}
