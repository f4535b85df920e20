import type { Pixels } from '../image';

/** The brightest 2% of an ordinary, well exposed face or scene reach about this level. */
const BRIGHT_LEVEL = 210;
const BRIGHT_SHARE = 0.02;
/** More gain than this shows only noise. */
const MAX_GAIN = 8;

/**
 * Brightens a cut-out, in place, so that the models see a dark face as they would in good light.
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
  for (let above = counts[level]; level > 1 && above < metered * BRIGHT_SHARE; above += counts[level])
    level--;
  if (level >= BRIGHT_LEVEL) return pixels;

  const gain = Math.min(MAX_GAIN, BRIGHT_LEVEL / level);
  const curve = Uint8ClampedArray.from({ length: 256 }, (_, value) => value * gain);
  for (let i = 0; i < rgb.length; i++) rgb[i] = curve[rgb[i]];
  return pixels;
}
