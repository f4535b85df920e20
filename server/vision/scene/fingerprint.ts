import { mean } from '../../numbers';
import { blurGrid, downsampleGrid, type SquareGrid } from './squareGrid';

/**
 * Band-passed log luminance in −1 to 1, at 16, 32 and 64 cells per side. It is nearly invariant to exposure
 * and blur. Uniform areas are 0, so they never make two photos correlate.
 */
export type Fingerprint = Record<'coarse' | 'medium' | 'fine', SquareGrid>;

/** Added before the logarithm, as a fraction of the mean level, so that shadow noise forms no pattern. */
const SHADOW_FLOOR = 0.1;
/** The log-luminance contrast that maps to 0.5. Shading on a wall stays well below it. */
const HALF_RESPONSE_CONTRAST = 0.08;

function applyBandPass(logLuma: SquareGrid): SquareGrid {
  const centre = blurGrid(logLuma, 1);
  const surround = blurGrid(centre, 2);
  return centre.map((level, cell) => {
    const contrast = (level + logLuma[cell]) / 2 - surround[cell];
    return contrast / (Math.abs(contrast) + HALF_RESPONSE_CONTRAST);
  });
}

export function computeFingerprint(luma: SquareGrid): Fingerprint {
  const floor = SHADOW_FLOOR * mean(luma) + 1;
  const fine = luma.map((level) => Math.log(level + floor));
  const medium = downsampleGrid(fine);
  const coarse = downsampleGrid(medium);
  return { coarse: applyBandPass(coarse), medium: applyBandPass(medium), fine: applyBandPass(fine) };
}
