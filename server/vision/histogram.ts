/** The fraction of samples at each level from 0 to 255. */
export type Histogram = Float64Array;

/** Counts every `stride`-th element of `levels`, starting at `offset`. */
export function computeHistogram(levels: Uint8Array, offset = 0, stride = 1): Histogram {
  const histogram = new Float64Array(256);
  const sampleWeight = stride / levels.length;
  for (let index = offset; index < levels.length; index += stride) histogram[levels[index]] += sampleWeight;
  return histogram;
}

/** Returns the lowest level whose cumulative fraction reaches `fraction`, which must be below 1. */
export function findQuantile(histogram: Histogram, fraction: number): number {
  let cumulative = 0;
  return histogram.findIndex((binFraction) => (cumulative += binFraction) >= fraction);
}

/** Returns the mean level after `curve` is applied. */
export function computeMeanLevel(histogram: Histogram, curve = (level: number) => level): number {
  return histogram.reduce((total, binFraction, level) => total + binFraction * curve(level), 0);
}
