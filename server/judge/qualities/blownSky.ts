import { ramp } from '../../numbers';
import type { Check } from '../shot';

const MAX_POINTS = 50;
/** Fractions of the photo's upper half: the sun or a cloud's edge clips the first, a white sky the second. */
const HIGHLIGHT_FRACTION = 0.02;
const BLOWN_FRACTION = 0.8;

/** For landscapes only: behind a pet or an object, pure white is usually a backdrop. */
export const checkBlownSky: Check = ({ contentType, scene }) => {
  if (contentType !== 'landscape') return [];
  return [
    {
      cause: 'blown_sky',
      points: MAX_POINTS * ramp(scene.whiteSkyFraction, HIGHLIGHT_FRACTION, BLOWN_FRACTION),
    },
  ];
};
