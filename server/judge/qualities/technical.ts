import { maxBy, ramp } from '../../numbers';
import { listSceneFrames } from '../scene/sameScene';
import { sumPoints, type Check, type Shot } from '../shot';
import { checkColourCast } from './colourCast';
import { checkExposure } from './exposure';
import { checkNoise } from './noise';
import { checkSharpness } from './sharpness';

/** The curve maps opinion scores of 75, 60 and 30 to sub-scores of about 92, 80 and 48. */
const BEST_OPINION_SCORE = 92;
const MAX_OPINION_POINTS = 95;
const OPINION_EXPONENT = 1.5;

const computeOpinionPoints = ({ scene }: Shot) =>
  MAX_OPINION_POINTS * ramp(scene.opinionScore, BEST_OPINION_SCORE, 0) ** OPINION_EXPONENT;

const checkNamedFaults: Check = (shot, set) =>
  [checkSharpness, checkExposure, checkColourCast, checkNoise].flatMap((check) => check(shot, set));

/**
 * Blur, exposure, cast and noise, plus `rough` for the part of the opinion model's points that they leave
 * unexplained. The frames of one scene share the best frame's remainder, so that model noise cannot rank them.
 */
export const checkTechnicalQuality: Check = (shot, set) => {
  const findings = checkNamedFaults(shot, set);
  const bestFrame = maxBy(listSceneFrames(shot, set), ({ scene }) => scene.opinionScore) ?? shot;
  const sharedPoints = Math.max(
    0,
    computeOpinionPoints(bestFrame) - sumPoints(checkNamedFaults(bestFrame, [bestFrame])),
  );

  return [...findings, { cause: 'rough', points: sharedPoints }];
};
