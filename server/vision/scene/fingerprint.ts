import { smoothed } from '../../grid';
import { mean } from '../../numbers';
import type { Thumbnail } from './thumbnail';

/** Keeps noise in the deepest shadows from counting as a pattern, as a share of the mean level. */
const SHADOW_FLOOR = 0.1;
/** A step in log brightness that counts half as much as the strongest. Shading on a wall stays well below it. */
const FAINT_STEP = 0.08;

/**
 * Where the photo is lighter (to 1) or darker (to −1) than its surroundings, a value a cell. Exposure and blur
 * hardly change it, and plain areas are 0, so they never make two photos alike.
 */
export function fingerprintOf({ luma }: Thumbnail): Float32Array {
  const floor = SHADOW_FLOOR * mean(luma) + 1;
  const near = smoothed(
    luma.map((level) => Math.log(level + floor)),
    1,
  );
  const around = smoothed(near, 2);
  return near.map((level, cell) => (level - around[cell]) / (Math.abs(level - around[cell]) + FAINT_STEP));
}
