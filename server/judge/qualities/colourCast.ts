import { ramp } from '../../numbers';
import { computeChannelLogGains } from '../scene/relativeExposure';
import { listSceneFrames } from '../scene/sameScene';
import { combineSeverities } from '../scene/severity';
import type { Check, Shot } from '../shot';

const MAX_POINTS = 35;
/** Casts in log channel ratios. Warm indoor light and colourful subjects stay below the first. */
const ACCEPTABLE_CAST = 0.5;
const SEVERE_CAST = 2;
/** White balance drifts by the first within a burst. The second is an uncorrected lamp. */
const NOISE_DIFFERENCE = 0.04;
const SEVERE_DIFFERENCE = 0.3;
/** A frame beyond these limits of colour variety, brightness or clipping has a weaker cast only because it is faded. */
const MIN_VARIETY_RATIO = 0.75;
const MAX_LOG_GAIN = 0.25;
const MAX_CLIPPING_INCREASE = 0.05;
/** If even the more neutral frame of a landscape has this cast, the warm light is real. */
const MIN_SUNSET_CAST = 0.1;

/** How much stronger the cast of `shot` is, limited to the change of white balance between the aligned frames. */
function computeCastDifference(shot: Shot, other: Shot): number {
  const difference = shot.scene.colour.cast - other.scene.colour.cast;
  if (difference <= NOISE_DIFFERENCE) return 0;
  const logGains = computeChannelLogGains(other, shot);
  const [minLogGain, maxLogGain] = [Math.min(...logGains), Math.max(...logGains)];
  const isFaded =
    minLogGain > MAX_LOG_GAIN ||
    other.scene.colour.variety < MIN_VARIETY_RATIO * shot.scene.colour.variety ||
    other.scene.exposure.channelClippedFraction >
      shot.scene.exposure.channelClippedFraction + MAX_CLIPPING_INCREASE;
  const isWarmer = logGains[0] === minLogGain && logGains[2] === maxLogGain;
  const isSunset = shot.contentType === 'landscape' && isWarmer && other.scene.colour.cast > MIN_SUNSET_CAST;
  return isFaded || isSunset ? 0 : Math.min(difference, maxLogGain - minLogGain);
}

export const checkColourCast: Check = (shot, set) => {
  const { cast } = shot.scene.colour;
  const differences = listSceneFrames(shot, set).map((frame) => computeCastDifference(shot, frame));
  // The colour of a landscape's light, such as a sunset's, is its subject.
  const absoluteSeverity = shot.contentType === 'landscape' ? 0 : ramp(cast, ACCEPTABLE_CAST, SEVERE_CAST);
  const relativeSeverity = ramp(Math.max(...differences), NOISE_DIFFERENCE, SEVERE_DIFFERENCE);
  return [
    { cause: 'colour_cast', points: MAX_POINTS * combineSeverities(absoluteSeverity, relativeSeverity) },
  ];
};
