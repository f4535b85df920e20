import { applyCurves, type Curves } from '@winnow/contract';

import { dot, ramp } from '../numbers';
import type { Image } from '../vision/image';
import { blend, channelCurves, LUMA } from './colour';
import { contrastTone, flatness } from './contrast';
import { exposureTone, murkiness, underexposure } from './exposure';
import { dullness, learnedCurves, learnedShare } from './learned';
import type { Sitter } from './sitter';
import type { Survey } from './survey';
import { whiteBalance } from './whiteBalance';

/** In levels of 255: about 1.5 L*. */
const UNNOTICED_SHIFT = 3.5;

/** How far one can go from `plain` to `bold` before this skin turns visibly lighter, darker or more orange. */
function unnoticedShare(skin: Uint8Array, plain: Curves, bold: Curves): number {
  const from = applyCurves(plain, skin);
  const moved = applyCurves(bold, skin).map((level, channel) => level - from[channel]);
  return UNNOTICED_SHIFT / Math.max(Math.abs(dot(LUMA, moved)), Math.abs(moved[0] - moved[2]) / 2);
}

/** The change that is the same all over the photo. */
export async function toneAndColour(
  photo: Image,
  preview: Image,
  sitters: Sitter[],
  found: Survey,
): Promise<Curves> {
  // A dark photo's few bright places say little about its light.
  const castShare = ramp(found.mean, 45, 75) * (1 - murkiness(found));
  const gains = whiteBalance(photo, preview).map((gain) => gain ** castShare);
  const exposure = exposureTone(found);
  const contrast = contrastTone(found);

  const balanced = channelCurves((level, channel) => level * gains[channel]);
  const corrected = channelCurves((level, channel) => contrast(exposure(level)) * gains[channel]);
  const retouched = blend(corrected, await learnedCurves(preview, found, exposure), learnedShare(found));

  // Skin may change only as far as it is surely not its true colour to begin with.
  const shares = sitters.map(({ skin, shade, bright }) => {
    const dark = Math.max(underexposure(found), murkiness(found), dullness(found)) * (1 - bright);
    return Math.max(shade, dark, flatness(found)) + unnoticedShare(skin, balanced, retouched);
  });
  return blend(balanced, retouched, Math.min(1, ...shares));
}
