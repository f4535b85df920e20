import { ramp, sum } from '../../numbers';
import { listSceneFrames } from '../scene/sameScene';
import { combineSeverities } from '../scene/severity';
import { computeBlurDifference, computeFocusWeights, computeLogBlur } from '../scene/subjectFocus';
import type { Check } from '../shot';
import { computeAddedNoise } from './noise';

const MAX_POINTS = 78;
/** From this severity the photo is reported as blurred instead of soft. */
const BLURRED_SEVERITY = 0.3;
/** Log blur radii: the first is about 0.8 px, where softness starts to show, and the second 3.3 px. */
const SHARP_LOG_BLUR = -0.25;
const BLURRED_LOG_BLUR = 1.2;
/** Differences in log blur radius: between equal frames of a burst, and from a clearly shaken frame. */
const NOISE_DIFFERENCE = 0.03;
const BLURRED_DIFFERENCE = 1.1;
/** Halves the severity of a slight difference, such as recompression causes. */
const RELATIVE_EXPONENT = 1.3;
/** White levels between which JPEG quantisation stops erasing detail. Darker photos only appear blurred. */
const UNMEASURABLE_WHITE_LEVEL = 30;
const MEASURABLE_WHITE_LEVEL = 130;

/** Blur on the subject, both in absolute terms and relative to the sharpest frame of the same scene. */
export const checkSharpness: Check = (shot, set) => {
  const weights = computeFocusWeights(shot, set);
  // Noise resembles sharpness, so a noisier frame is no reference.
  const differences = listSceneFrames(shot, set)
    .filter((frame) => computeAddedNoise(frame, shot) === 0)
    .map((frame) => computeBlurDifference(shot, frame, weights));
  const relativeSeverity = ramp(Math.max(...differences), NOISE_DIFFERENCE, BLURRED_DIFFERENCE);
  const severity = combineSeverities(
    ramp(computeLogBlur(shot, weights), SHARP_LOG_BLUR, BLURRED_LOG_BLUR),
    relativeSeverity ** RELATIVE_EXPONENT,
  );
  const confidence =
    Math.min(1, sum(weights)) *
    ramp(shot.scene.exposure.whiteLevel, UNMEASURABLE_WHITE_LEVEL, MEASURABLE_WHITE_LEVEL);
  const cause = confidence * severity >= BLURRED_SEVERITY ? 'blurred' : 'soft';
  return [{ cause, points: MAX_POINTS * confidence * severity }];
};
