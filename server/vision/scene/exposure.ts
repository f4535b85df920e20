import type { Pixels } from '../image';

/** Levels are 0–255. */
export interface Exposure {
  /** Mean luma. */
  mean: number;
  /** The deviation of luma. */
  contrast: number;
  /** The luma that 1%, 10%, 50%, 90% and 99% of the photo lie below. */
  black: number;
  shadows: number;
  median: number;
  lights: number;
  highlights: number;
  /** The level that the brightest channel reaches, lone sparkles aside. */
  white: number;
  /** The share of the photo that is as bright as it gets in every channel, and so holds nothing. */
  burnt: number;
}

/** JPEG ringing leaves a clipped area within this share of its true level. */
const BURNT_LEVEL = 0.96;

function levelAt(counts: Uint32Array, total: number, share: number): number {
  let level = 0;
  for (let below = counts[0]; below < total * share; below += counts[level]) level++;
  return level;
}

export function measureExposure({ rgb }: Pixels): Exposure {
  const total = rgb.length / 3;
  const lumas = new Uint32Array(256);
  const peaks = new Uint32Array(256);
  for (let i = 0; i < rgb.length; i += 3) {
    lumas[(77 * rgb[i] + 150 * rgb[i + 1] + 29 * rgb[i + 2] + 128) >> 8]++;
    peaks[Math.max(rgb[i], rgb[i + 1], rgb[i + 2])]++;
  }
  const [black, shadows, median, lights, highlights] = [0.01, 0.1, 0.5, 0.9, 0.99].map((share) =>
    levelAt(lumas, total, share),
  );
  const white = levelAt(peaks, total, 0.995);
  const meanOf = (value: (level: number) => number) =>
    lumas.reduce((sum, count, level) => sum + count * value(level), 0) / total;
  const mean = meanOf((level) => level);
  const contrast = Math.sqrt(meanOf((level) => (level - mean) ** 2));
  const burnt = meanOf((level) => Number(level > white * BURNT_LEVEL));
  return { mean, contrast, black, shadows, median, lights, highlights, white, burnt };
}
