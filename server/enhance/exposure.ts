import { ramp } from '../numbers';
import { levelAt, meanAfter, type Histogram } from './histogram';
import type { Survey } from './survey';

/** From a level to a level, 0–255, the same for every channel. */
export type Tone = (level: number) => number;

/** The median of the mean luma of photos that people rate highly. */
const USUAL_MEAN = 115;
/** Over five stops. Beyond that a JPEG holds only noise. */
const MAX_GAIN = 48;
const MAX_GAMMA = 2.2;

/** More light, easing off so that white stays white. */
const withGain =
  (gain: number): Tone =>
  (level) =>
    (level * gain) / (1 + ((gain - 1) * level) / 255);

/** A pure power is vertical at black, and would turn a level of noise there into twenty. */
const TOE = 0.75;

function withGamma(gamma: number): Tone {
  const power = (level: number) => (level + TOE) ** (1 / gamma);
  return (level) => (255 * (power(level) - power(0))) / (power(255) - power(0));
}

/** The least strength of a family of curves that brings the photo to the usual brightness. */
function strengthNeeded(lumas: Histogram, family: (strength: number) => Tone, most: number): number {
  let strength = 1;
  while (strength < most && meanAfter(lumas, family(strength)) < USUAL_MEAN) strength *= 1.02;
  return strength;
}

/** How surely the whole frame got too little light, 0–1. */
export const underexposure = ({ mean, white, night }: Survey): number =>
  ramp(mean, 45, 30) * ramp(white, 180, 125) * (1 - night);

/** How surely the midtones have sunk: much of the photo is near black, yet full of detail. 0–1. */
export const murkiness = ({ lumas, mean, emptyDark, white }: Survey): number =>
  ramp(mean, 84, 66) * ramp(levelAt(lumas, 0.05), 8, 3) * ramp(emptyDark, 0.36, 0.2) * ramp(white, 125, 180);

/** Brings a photo that is dark by mistake to the usual brightness, and leaves any other as it is. */
export function exposureTone(found: Survey): Tone {
  const gain = strengthNeeded(found.lumas, withGain, MAX_GAIN) ** underexposure(found);
  const gamma = strengthNeeded(found.lumas, withGamma, MAX_GAMMA) ** murkiness(found);
  return (level) => withGamma(gamma)(withGain(gain)(level));
}
