import { ramp } from '../numbers';
import type { Tone } from './exposure';
import type { Survey } from './survey';

/** Fog, snow and plain walls are flat by nature. Stretched further than this they look burnt, and band. */
const MAX_STRETCH = 1.45;

/** How surely the photo lacks both black and white, 0–1. Nine good photos in ten come within 12 of each. */
export const flatness = ({ black, white }: Survey): number => ramp(Math.min(black, 255 - white), 6, 16);

/** Spreads a flat photo over the whole range. One that lacks only its black, as in haze, gets a quarter of it. */
export function contrastTone(found: Survey): Tone {
  const down = found.black * Math.max(1 / 4, flatness(found));
  const up = (255 - found.white) * flatness(found);
  const share = Math.min(1, (255 - 255 / MAX_STRETCH) / (down + up));
  return (level) => ((level - down * share) * 255) / (255 - (down + up) * share);
}
