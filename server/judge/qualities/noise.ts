import { ramp } from '../../numbers';
import { computeExposureDifference } from '../scene/exposureDifference';
import { listSceneFrames } from '../scene/sameScene';
import { computeBlurDifference } from '../scene/subjectFocus';
import type { Shot } from '../shot';

const MAX_POINTS = 50;
/** Standard deviations of added noise, in levels: barely visible, and as coarse as a photo by candlelight. */
const VISIBLE_NOISE = 1.5;
const SEVERE_NOISE = 18;
/** Reframing and resampling a textured scene change its noise level by up to this factor. */
const NOISE_LEVEL_TOLERANCE = 1.25;
/** Blur and underexposure also lower the noise level, so a reference may be softer or darker by at most these. */
const MAX_BLUR_DIFFERENCE = 0.1;
const MAX_EXPOSURE_DIFFERENCE = 0.1;

/** The points for noise that an equally sharp and bright frame of the same scene does not have. */
export function computeNoisePoints(shot: Shot, set: Shot[]): number {
  const { noiseLevel, focus } = shot.scene;
  const referenceLevels = listSceneFrames(shot, set)
    .filter(
      (frame) =>
        NOISE_LEVEL_TOLERANCE * frame.scene.noiseLevel < noiseLevel &&
        computeBlurDifference(shot, frame, focus.confidences) > -MAX_BLUR_DIFFERENCE &&
        Math.abs(computeExposureDifference(shot, frame)) < MAX_EXPOSURE_DIFFERENCE,
    )
    .map(({ scene }) => NOISE_LEVEL_TOLERANCE * scene.noiseLevel);
  const addedNoise = Math.sqrt(noiseLevel ** 2 - Math.min(noiseLevel, ...referenceLevels) ** 2);
  return MAX_POINTS * ramp(addedNoise, VISIBLE_NOISE, SEVERE_NOISE);
}
