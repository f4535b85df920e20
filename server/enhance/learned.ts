import { fitCurves, type Curves } from '@winnow/contract';

import { RETOUCH } from '../models/specs/retouch';
import { mean, ramp } from '../numbers';
import type { Pixels } from '../vision/image';
import { cutWindow } from '../vision/window';
import { afterTone } from './colour';
import type { Tone } from './exposure';
import { retouch } from './retouchModel';
import type { Survey } from './survey';

/** The model also makes local changes, which looser curves would mistake for bends. */
const STIFFNESS = 0.3;
/** The model redoes a finished photo as boldly as a raw one. This much of it adds life without a new look. */
const LEAST_SHARE = 0.15;

/** How much the photo is like those that the model learned from: dim and greyish, but not by design. 0–1. */
export function dullness({ black, highlights, saturation, mean, night }: Survey): number {
  const dim = ramp(black + highlights, 222, 200) * ramp(mean, 122, 110);
  const tooDark = Math.max(night * ramp(mean, 62, 48), ramp(mean, 36, 28));
  return dim * ramp(saturation, 0.38, 0.28) * (1 - tooDark);
}

/** How far to follow the model, 0–1. */
export const learnedShare = (found: Survey): number => Math.max(LEAST_SHARE, dullness(found));

/** What the model would do to the photo after `exposure`. It sees only a thumbnail, so it cannot redraw anything. */
export async function learnedCurves(photo: Pixels, found: Survey, exposure: Tone): Promise<Curves> {
  const { width, height } = photo;
  const whole = { centre: { x: width / 2, y: height / 2 }, width, height };
  const thumbnail = cutWindow(photo, whole, RETOUCH.sizes[0]);
  const rgb = thumbnail.rgb.map((level) => Math.round(exposure(level)));
  const retouched = await retouch({ ...thumbnail, rgb });

  // A photo that is not dull keeps its own brightness and tint, and takes only contrast and colourfulness.
  const moves = retouched.map((level, at) => level - rgb[at]);
  const drift = [0, 1, 2].map(
    (channel) => mean(moves.filter((_, at) => at % 3 === channel)) * (1 - dullness(found)),
  );
  const target = retouched.map((level, at) => level - drift[at % 3]);
  return afterTone(exposure, fitCurves(rgb, target, STIFFNESS));
}
