import type { Face } from '../../vision/faces';

/** Scales iris contrast to the spread of the lid ratio. Their sum separates blinks better than either alone. */
const IRIS_CONTRAST_WEIGHT = 0.2;
/** Contrast above this depends on the colour of the iris, not on the lids. */
const MAX_IRIS_CONTRAST = 0.6;

/** About 0.1 for closed eyes, 0.25 for narrow ones on a small face, and 0.4 for open ones in a portrait. */
export const computeEyeOpenness = ({ eyes }: Face): number =>
  eyes.opening + IRIS_CONTRAST_WEIGHT * Math.min(eyes.irisContrast, MAX_IRIS_CONTRAST);
