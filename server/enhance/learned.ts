import { fitCurves, type Curves } from '@winnow/contract';

import { centre } from '../geometry';
import { RETOUCH } from '../models/specs/retouch';
import { ramp } from '../numbers';
import type { Pixels } from '../vision/image';
import { cutWindow } from '../vision/window';
import { afterTone } from './colour';
import type { Tone } from './exposure';
import { retouch } from './retouchModel';
import type { Survey } from './survey';

/** The model also makes local changes, which looser curves would mistake for bends. */
const STIFFNESS = 0.3;
/** The model redoes a finished photo as boldly as a raw one. This much of it adds life without a new look. */
const LEAST_SHARE = 0.12;

/** What the model would do to the photo after `exposure`. It sees only a thumbnail, so it cannot redraw anything. */
export async function learnedCurves(photo: Pixels, exposure: Tone): Promise<Curves> {
  const { width, height } = photo;
  const whole = { centre: centre({ x: 0, y: 0, width, height }), width, height };
  const thumbnail = cutWindow(photo, whole, RETOUCH.sizes[0]);
  const rgb = thumbnail.rgb.map((level) => Math.round(exposure(level)));
  return afterTone(exposure, fitCurves(rgb, await retouch({ ...thumbnail, rgb }), STIFFNESS));
}

/** How much the photo is like those that the model learned from: dim and greyish, but not by design. 0–1. */
export function dullness({ black, highlights, saturation, mean, night }: Survey): number {
  const tooDark = Math.max(night * ramp(mean, 62, 48), ramp(mean, 36, 28));
  return ramp(black + highlights, 228, 200) * ramp(saturation, 0.42, 0.28) * (1 - tooDark);
}

/** How far to follow the model, 0–1. */
export const learnedShare = (found: Survey): number => Math.max(LEAST_SHARE, dullness(found));
