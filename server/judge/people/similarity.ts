import { centre, distance } from '../../geometry';
import { clamp, computeFloat32Dot, mean, ramp } from '../../numbers';
import type { Face } from '../../vision/faces';
import type { Appearance, FaceProportions, Rgb } from '../../vision/faces/appearance';
import { isSameScene } from '../scene/sameScene';
import type { Observation } from './types';

/** Maps a distance to log odds: 0 at `neutral`, `slope` more for each unit below it, within `min` and `max`. */
interface Cue {
  neutral: number;
  slope: number;
  min: number;
  max: number;
}

type Cues = Record<'gradients' | 'proportions' | 'skin' | 'hair' | 'clothing', Cue>;

// Each `neutral` lies between the distances of same-person and different-person pairs in bursts and studio portraits.
const SAME_SCENE_CUES: Cues = {
  gradients: { neutral: 0.17, slope: 18, min: -6, max: 3 },
  proportions: { neutral: 1.2, slope: 2, min: -4, max: 1.5 },
  skin: { neutral: 0.06, slope: 20, min: -1.5, max: 0.5 },
  hair: { neutral: 0.07, slope: 35, min: -2, max: 1.5 },
  clothing: { neutral: 0.095, slope: 30, min: -4, max: 2 },
};

/** On another day the light and the clothes differ, so a colour mismatch says little. */
const OTHER_SCENE_CUES: Cues = {
  gradients: { ...SAME_SCENE_CUES.gradients, neutral: 0.27 },
  proportions: SAME_SCENE_CUES.proportions,
  skin: { ...SAME_SCENE_CUES.skin, min: 0 },
  hair: { ...SAME_SCENE_CUES.hair, neutral: 0.1, slope: 20 },
  clothing: { ...SAME_SCENE_CUES.clothing, min: -1 },
};

/** The standard deviation of each proportion between two photos of one person. */
const PROPORTION_DEVIATIONS: [keyof FaceProportions, number][] = [
  ['faceWidth', 0.06],
  ['jawWidth', 0.065],
  ['chinWidth', 0.05],
  ['browHeight', 0.02],
];

/** One person's gradient distance grows by about this much per degree of head rotation. */
const GRADIENT_DISTANCE_PER_DEGREE = 0.016;
/** In degrees. The mesh's pose differs by this much between two people who face the same way. */
const POSE_NOISE = 6;
/** It is also about this much larger between faces without detail. */
const LOW_DETAIL_GRADIENT_DISTANCE = 0.12;
/** No two people of the London set are closer than the first, and one face under another tone curve is within the second. */
const SAME_HEAD_DISTANCE_RANGE = [0.1, 0.06] as const;
/** Less than a mismatch of clothing takes away, so that position alone never matches two people. */
const SAME_POSITION_LOG_ODDS = 2.5;
/** People mostly compare photos of one person. Two faces from groups in different scenes are seldom one person. */
const PRIOR_LOG_ODDS = { mainFaces: 1, sameScene: 0, otherScene: -1 };
/** A face is its photo's main face if every other is narrower than this fraction of it. */
const MAIN_FACE_RATIO = 0.6;

const toLogOdds = (value: number, { neutral, slope, min, max }: Cue) =>
  clamp((neutral - value) * slope, min, max);

/** In degrees. Roll counts half: every crop is rotated upright, but the hair and the shadows move. */
export const computePoseDifference = ({ head: first }: Face, { head: second }: Face): number =>
  Math.hypot(first.yaw - second.yaw, first.pitch - second.pitch, (first.roll - second.roll) / 2);

function computeColourDistance(first: Rgb, second: Rgb): number {
  const red = first[0] - second[0];
  const green = first[1] - second[1];
  const blue = first[2] - second[2];
  return Math.abs(red + green + blue) / 3 + Math.abs(red - green) + Math.abs(green - blue);
}

/** Returns 0 if no patch lies inside both photos. */
function comparePatches(first: (Rgb | null)[], second: (Rgb | null)[], cue: Cue): number {
  const distances: number[] = [];
  for (const [index, colour] of first.entries()) {
    const otherColour = second[index];
    if (colour && otherColour) distances.push(computeColourDistance(colour, otherColour));
  }
  return distances.length > 0 ? toLogOdds(mean(distances), cue) : 0;
}

function computeProportionDistance(first: FaceProportions, second: FaceProportions): number {
  const squaredScores = PROPORTION_DEVIATIONS.map(
    ([name, deviation]) => ((first[name] - second[name]) / deviation) ** 2,
  );
  return Math.sqrt(mean(squaredScores));
}

/** From 0 for a face that is too small or blurred to show its shape, to 1. */
const computeDetail = ({ box, sharpness }: Face) => ramp(box.width, 30, 100) * ramp(sharpness, 0.1, 0.6);

/** `reliability` is 1 for two large, sharp faces in the same pose, and 0 where their shapes cannot be compared. */
function compareFaces(first: Face, second: Face, cues: Cues) {
  const poseDifference = computePoseDifference(first, second);
  const poseAgreement = ramp(poseDifference, 35, 15);
  const detail = Math.min(computeDetail(first), computeDetail(second));
  const focus = ramp(Math.min(first.sharpness, second.sharpness), 0, 0.4);
  const expectedGradientDistance =
    GRADIENT_DISTANCE_PER_DEGREE * Math.max(0, poseDifference - POSE_NOISE) +
    LOW_DETAIL_GRADIENT_DISTANCE * (1 - detail);

  const [appearance, other] = [first.appearance, second.appearance];
  const gradientDistance = 1 - computeFloat32Dot(appearance.gradients, other.gradients);
  const logOdds =
    toLogOdds(gradientDistance - expectedGradientDistance, cues.gradients) +
    toLogOdds(computeProportionDistance(appearance.proportions, other.proportions), cues.proportions) *
      detail +
    toLogOdds(computeColourDistance(appearance.skinColour, other.skinColour), cues.skin);
  return { logOdds: poseAgreement * focus * logOdds, reliability: poseAgreement * detail, gradientDistance };
}

const compareHairAndClothing = (first: Appearance, second: Appearance, cues: Cues) =>
  comparePatches(first.hairColours, second.hairColours, cues.hair) +
  comparePatches(first.clothingColours, second.clothingColours, cues.clothing);

/** 1 for the same position and size in the frame, and 0 from one and a half face widths apart. */
export function computePositionAgreement(first: Observation, second: Observation): number {
  const scale = first.photo.width / second.photo.width;
  const { x, y } = centre(second.face.box);
  const offset = distance(centre(first.face.box), { x: x * scale, y: y * scale });
  const widths = [first.face.box.width, second.face.box.width * scale];
  return ramp(offset / mean(widths), 1.5, 0.5) * ramp(Math.min(...widths) / Math.max(...widths), 0.5, 0.75);
}

const isMainFace = ({ photo, face }: Observation) =>
  photo.faces.every((other) => other === face || other.box.width < MAIN_FACE_RATIO * face.box.width);

function getPriorLogOdds(first: Observation, second: Observation, sameScene: boolean): number {
  if (isMainFace(first) && isMainFace(second)) return PRIOR_LOG_ODDS.mainFaces;
  return sameScene ? PRIOR_LOG_ODDS.sameScene : PRIOR_LOG_ODDS.otherScene;
}

/** The log odds that two observations in different photos are of one person. */
export function computeMatchLogOdds(first: Observation, second: Observation): number {
  const sameScene = isSameScene(first.photo, second.photo);
  const cues = sameScene ? SAME_SCENE_CUES : OTHER_SCENE_CUES;
  const faces = compareFaces(first.face, second.face, cues);
  const colourLogOdds = compareHairAndClothing(first.face.appearance, second.face.appearance, cues);
  const logOdds = getPriorLogOdds(first, second, sameScene) + faces.logOdds;
  if (!sameScene) return logOdds + colourLogOdds;

  // People take turns in one spot and wear uniforms, so these count only where the faces cannot be compared.
  const supportLogOdds =
    SAME_POSITION_LOG_ODDS * computePositionAgreement(first, second) + Math.max(0, colourLogOdds);
  // A tone curve shifts the relative colours, so a mismatch does not count against a nearly identical head.
  const sameHeadConfidence = faces.reliability * ramp(faces.gradientDistance, ...SAME_HEAD_DISTANCE_RANGE);
  const mismatchLogOdds = (1 - sameHeadConfidence) * Math.min(0, colourLogOdds);
  return logOdds + mismatchLogOdds + (1 - faces.reliability) * supportLogOdds;
}
