import { ramp } from '../../numbers';
import { compareDetail, VISIBLE_NOISE } from '../scene/detail';
import { listSceneFrames } from '../scene/sameScene';
import type { Check } from '../shot';

const MAX_POINTS = 55;
/** A standard deviation in levels, as coarse as in a photo by candlelight. */
const SEVERE_NOISE = 14;

/** Noise that another frame of the same scene does not have. */
export const checkNoise: Check = (shot, set) => {
  const differences = listSceneFrames(shot, set).map(
    (frame) => compareDetail(shot, frame, shot.scene.focus.confidences).noise,
  );
  return [
    { cause: 'rough', points: MAX_POINTS * ramp(Math.max(...differences), VISIBLE_NOISE, SEVERE_NOISE) },
  ];
};
