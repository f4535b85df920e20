import { ramp, sum } from '../../numbers';
import { compareDetail } from '../scene/detail';
import { listSceneFrames } from '../scene/sameScene';
import { combineSeverities } from '../scene/severity';
import { computeFocusWeights, computeLogBlur } from '../scene/subjectFocus';
import type { Check } from '../shot';

const MAX_POINTS = 78;
/** From this severity the photo is reported as blurred instead of soft. */
const BLURRED_SEVERITY = 0.3;
/** Log blur radii: nine in ten well-rated photos are below the first, and a 3 px Gaussian is near the second. */
const SHARP_LOG_BLUR = -0.25;
const BLURRED_LOG_BLUR = 1.2;
/** Differences in log blur radius: between equal frames of a burst, and from a clearly shaken frame. */
const NOISE_DIFFERENCE = 0.03;
const BLURRED_DIFFERENCE = 1.1;
/** White levels between which JPEG quantisation stops erasing detail. Darker photos only appear blurred. */
const UNMEASURABLE_WHITE_LEVEL = 30;
const MEASURABLE_WHITE_LEVEL = 130;

/** Blur on the subject, both in absolute terms and relative to the sharpest frame of the same scene. */
export const checkSharpness: Check = (shot, set) => {
  const weights = computeFocusWeights(shot, set);
  const differences = listSceneFrames(shot, set).map((frame) => compareDetail(shot, frame, weights).blur);
  const severity = combineSeverities(
    ramp(computeLogBlur(shot, weights), SHARP_LOG_BLUR, BLURRED_LOG_BLUR),
    ramp(Math.max(...differences), NOISE_DIFFERENCE, BLURRED_DIFFERENCE),
  );
  const confidence =
    Math.min(1, sum(weights)) *
    ramp(shot.scene.exposure.whiteLevel, UNMEASURABLE_WHITE_LEVEL, MEASURABLE_WHITE_LEVEL);
  const cause = confidence * severity >= BLURRED_SEVERITY ? 'blurred' : 'soft';
  return [{ cause, points: MAX_POINTS * confidence * severity }];
};
