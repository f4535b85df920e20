import { ramp } from '../../numbers';
import { NOISE_GAIN } from '../../vision/scene/tiles';
import { listSceneFrames } from '../scene/sameScene';
import type { Check, Shot } from '../shot';

const MAX_POINTS = 55;
/** Standard deviations in levels: barely visible, and as coarse as in a photo by candlelight. */
const VISIBLE_NOISE = 2;
const SEVERE_NOISE = 13;
/** Reframing changes the fine energy of the smooth tiles by up to this fraction. */
const REFRAMING_TOLERANCE = 0.15;
/** How much other energies rise in noisy copies, as multiples of the rise in the smooth tiles' fine energy. */
const MAX_SMOOTH_RISE = 1.2;
const MIN_TEXTURED_RISE = 0.5;
const MAX_TEXTURED_RISE = 2.5;
/** In noisy copies, the textured tiles' fine energy grows by less than this power of the smooth tiles' factor. */
const MAX_GROWTH_EXPONENT = 0.8;
/** Fine over coarse energy in smooth tiles: 1 for white noise, and below this for all but 0.1% of real textures. */
const MIN_WHITE_NOISE_RATIO = 0.8;

/**
 * The standard deviation of visible noise that `shot` has and `other` lacks, or 0. Noise adds the same energy at
 * every scale and in every tile, whereas better focus adds most at the coarse scale and in textured tiles.
 */
export function computeAddedNoise(shot: Shot, other: Shot): number {
  const [energy, otherEnergy] = [shot.scene.detailEnergy, other.scene.detailEnergy];
  const rise = energy.smooth.fine - otherEnergy.smooth.fine;
  const texturedRise = energy.textured.fine - otherEnergy.textured.fine;
  const computeGrowth = (tiles: 'smooth' | 'textured') =>
    (energy[tiles].fine + 1) / (otherEnergy[tiles].fine + 1);
  const isWhiteNoise = energy.smooth.fine > MIN_WHITE_NOISE_RATIO * energy.smooth.coarse;
  const isNoise =
    rise > REFRAMING_TOLERANCE * otherEnergy.smooth.fine + NOISE_GAIN * VISIBLE_NOISE ** 2 &&
    energy.smooth.coarse - otherEnergy.smooth.coarse < MAX_SMOOTH_RISE * rise &&
    texturedRise > MIN_TEXTURED_RISE * rise &&
    texturedRise < MAX_TEXTURED_RISE * rise &&
    // Blurring a uniform fine texture also passes the tests above, but changes every tile by the same factor.
    (isWhiteNoise || computeGrowth('textured') < computeGrowth('smooth') ** MAX_GROWTH_EXPONENT);
  // Texture masks noise.
  const visibility = rise / energy.smooth.fine;
  return isNoise ? visibility * Math.sqrt(rise / NOISE_GAIN) : 0;
}

export const checkNoise: Check = (shot, set) => {
  const addedNoise = Math.max(...listSceneFrames(shot, set).map((frame) => computeAddedNoise(shot, frame)));
  return [{ cause: 'rough', points: MAX_POINTS * ramp(addedNoise, 0, SEVERE_NOISE) }];
};
