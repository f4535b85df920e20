import type { SquareGrid } from '../../vision/scene/squareGrid';
import type { Shot } from '../shot';
import { computeBlurDifference } from './subjectFocus';

/** In levels. Less added noise than this is not visible. */
export const VISIBLE_NOISE = 1.5;
/** Heavy noise lowers the measured log blur radius by at most this. */
const MAX_NOISE_SHARPENING = 0.5;

/**
 * How much blurrier and noisier `shot` is than `other`. Noise resembles sharpness and fine texture resembles
 * noise, so a difference in fine detail is attributed to only one of the two.
 */
export function compareDetail(
  shot: Shot,
  other: Shot,
  weights: SquareGrid,
): Record<'blur' | 'noise', number> {
  const blur = computeBlurDifference(shot, other, weights);
  const noise = shot.scene.noiseLevel - other.scene.noiseLevel;
  const isNoiseDifference = Math.abs(noise) > VISIBLE_NOISE && Math.abs(blur) < MAX_NOISE_SHARPENING;
  return isNoiseDifference ? { blur: 0, noise } : { blur, noise: 0 };
}
