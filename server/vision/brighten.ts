import type { Pixels } from './image';

/** The brightest 2% of an ordinary, well exposed face or scene reach about this level. */
const BRIGHT_LEVEL = 220;
const BRIGHT_SHARE = 0.02;
/** More gain than this shows only noise. */
const MAX_GAIN = 8;

/** Returns a copy of the pixels with every level multiplied by `gain`. */
function applyGain({ width, height, rgb }: Pixels, gain: number): Pixels {
  const curve = Uint8ClampedArray.from({ length: 256 }, (_, level) => level * gain);
  const amplified = new Uint8Array(rgb.length);
  for (let i = 0; i < rgb.length; i++) amplified[i] = curve[rgb[i]];
  return { width, height, rgb: amplified };
}

/**
 * Evens out exposure, so that a model sees a dark picture as it would in good light.
 * `margin` is the share of each side that is left out of the metering.
 */
export function brighten(pixels: Pixels, margin = 0): Pixels {
  const { width, height, rgb } = pixels;
  const counts = new Uint32Array(256);
  let metered = 0;
  for (let y = Math.floor(height * margin); y < height * (1 - margin); y += 2) {
    for (let x = Math.floor(width * margin); x < width * (1 - margin); x += 2, metered++) {
      const at = (y * width + x) * 3;
      counts[Math.max(rgb[at], rgb[at + 1], rgb[at + 2])]++;
    }
  }
  let level = 255;
  for (let above = counts[level]; level > 1 && above < metered * BRIGHT_SHARE; above += counts[level]) {
    level--;
  }
  return level >= BRIGHT_LEVEL ? pixels : applyGain(pixels, Math.min(MAX_GAIN, BRIGHT_LEVEL / level));
}
