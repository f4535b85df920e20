import { ramp } from '../../numbers';
import { listSceneFrames } from '../scene/sameScene';
import { combineSeverities } from '../scene/severity';
import type { Check } from '../shot';

const MAX_POINTS = 35;
/** Casts in log channel ratios. Warm indoor light and colourful subjects stay below the first. */
const ACCEPTABLE_CAST = 0.5;
const SEVERE_CAST = 2;
/** White balance drifts by the first within a burst. The second is an uncorrected lamp. */
const NOISE_DIFFERENCE = 0.04;
const SEVERE_DIFFERENCE = 0.4;
/** A frame with less than this fraction of the colour variety has a weaker cast only because it is faded. */
const MIN_VARIETY_RATIO = 0.75;

export const checkColourCast: Check = (shot, set) => {
  const { cast, variety } = shot.scene.colour;
  const referenceCasts = listSceneFrames(shot, set)
    .filter(({ scene }) => scene.colour.variety >= MIN_VARIETY_RATIO * variety)
    .map(({ scene }) => scene.colour.cast);
  // The colour of a landscape's light, such as a sunset's, is its subject.
  const absoluteSeverity = shot.contentType === 'landscape' ? 0 : ramp(cast, ACCEPTABLE_CAST, SEVERE_CAST);
  const relativeSeverity = ramp(cast - Math.min(...referenceCasts), NOISE_DIFFERENCE, SEVERE_DIFFERENCE);
  return [
    { cause: 'colour_cast', points: MAX_POINTS * combineSeverities(absoluteSeverity, relativeSeverity) },
  ];
};
