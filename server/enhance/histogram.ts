/** The share of a photo at each level from 0 to 255. */
export type Histogram = Float64Array;

export function histogramOf(levels: Uint8Array, first = 0, step = 1): Histogram {
  const shares = new Float64Array(256);
  const share = step / levels.length;
  for (let at = first; at < levels.length; at += step) shares[levels[at]] += share;
  return shares;
}

/** The level that `share` (0–1) of the photo lies at or below. */
export function levelAt(histogram: Histogram, share: number): number {
  let below = 0;
  return histogram.findIndex((part) => (below += part) >= share);
}

/** The mean level that the photo would have after `curve`. */
export const meanAfter = (histogram: Histogram, curve: (level: number) => number): number =>
  histogram.reduce((total, share, level) => total + share * curve(level), 0);
