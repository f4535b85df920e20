import { clamp, median } from '../../numbers';
import { CHANNELS, computeLuma } from '../colourSpace';
import type { Image } from '../image';

/** The skin tone line of the CbCr plane, as a unit vector. Skin of every colour lies along it in white light. */
const SKIN_LINE = { cb: -0.56, cr: 0.83 };
/** The chroma along that line of seven in ten FairFace faces. */
const MIN_SKIN_CHROMA = 16;
const MAX_SKIN_CHROMA = 44;
/** Below this chroma the photo is black and white, which is a style and not a cast. */
const MONOCHROME_CHROMA = 2;

/** Returns the CbCr distance, in 8-bit levels, from the skin's median colour to the nearest natural skin colour. */
export function measureSkinCast({ rgb }: Image, skinPixels: number[]): number {
  const [red, green, blue] = CHANNELS.map((channel) =>
    median(skinPixels.map((index) => rgb[3 * index + channel])),
  );
  const luma = computeLuma(red, green, blue);
  const cb = 0.564 * (blue - luma);
  const cr = 0.713 * (red - luma);
  if (Math.hypot(cb, cr) < MONOCHROME_CHROMA) return 0;
  const naturalChroma = clamp(cb * SKIN_LINE.cb + cr * SKIN_LINE.cr, MIN_SKIN_CHROMA, MAX_SKIN_CHROMA);
  return Math.hypot(cb - naturalChroma * SKIN_LINE.cb, cr - naturalChroma * SKIN_LINE.cr);
}
