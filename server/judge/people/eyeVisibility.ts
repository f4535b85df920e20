import { contains, frameOf } from '../../geometry';
import { ramp } from '../../numbers';
import type { Face } from '../../vision/faces';
import { computeEyeOpenness } from './eyeOpenness';
import type { Observation } from './types';

// Each range runs from unreadable to readable, and the eyes are unknown below its midpoint.
type Range = [unreadable: number, readable: number];
/** In pixels. The mesh reads the lids of 30 px faces, and fails at 22 px. */
const FACE_WIDTH_RANGE: Range = [22, 32];
/** In degrees. The mesh gives London's three-quarter views up to 45, and its profiles from 50. */
const YAW_RANGE: Range = [56, 42];
/** 1% of FairFace's open eyes lie above the midpoint, and two thirds of its sunglasses. */
const LENS_OPACITY_RANGE: Range = [0.72, 0.62];
/** Blur erases the lids of a small face long before those of a large one. Read from blurred copies of open eyes. */
const MIN_SHARPNESS = { smallFace: 0.3, largeFace: 0.02 };
/** Relative to the person's sharpest frame. Below this, sideways motion smears an open eye into a line. */
const MIN_RELATIVE_SHARPNESS = { smallFace: 0.56, largeFace: 0.2 };
/** Sideways motion only lowers openness, so a reading above this, which no shut eye reaches, stands. */
const PLAINLY_OPEN_OPENNESS = 0.25;
const SHARPNESS_MARGIN = 0.08;
/** Skin highlight luma times face width. Below this, JPEG quantisation flattens the iris of a dark, small face. */
const SIGNAL_RANGE: Range = [1000, 2000];

/** From 0 for a face in a full-length group shot, whose eye is 2 px tall, to 1 for a portrait. */
export const computeEyeResolution = ({ box }: Face): number => ramp(box.width, 55, 130);

export const computeSizeVisibility = ({ box }: Face): number => ramp(box.width, ...FACE_WIDTH_RANGE);

export const computeYawVisibility = ({ head }: Face): number => ramp(Math.abs(head.yaw), ...YAW_RANGE);

function rateSharpness(
  face: Face,
  sharpness: number,
  { smallFace, largeFace }: typeof MIN_SHARPNESS,
): number {
  const threshold = smallFace + (largeFace - smallFace) * computeEyeResolution(face);
  return ramp(sharpness, threshold - SHARPNESS_MARGIN, threshold + SHARPNESS_MARGIN);
}

/** 0 where blur or darkness has erased the eyes. `frames` are all faces of the same person. */
export function computeDetailVisibility(face: Face, frames: Face[]): number {
  const isPlainlyOpen = computeEyeOpenness(face) >= PLAINLY_OPEN_OPENNESS;
  const maxSharpness = Math.max(Number.EPSILON, ...frames.map(({ sharpness }) => sharpness));
  return Math.min(
    rateSharpness(face, face.sharpness, MIN_SHARPNESS),
    isPlainlyOpen ? 1 : rateSharpness(face, face.sharpness / maxSharpness, MIN_RELATIVE_SHARPNESS),
    ramp(face.light.highlightLuma * face.box.width, ...SIGNAL_RANGE),
  );
}

/** 0 for a profile, sunglasses or eyes outside the photo, which no resolution would make readable. */
export function computeLineOfSight({ face, photo }: Observation): number {
  if (!face.points.eyes.some((eye) => contains(frameOf(photo), eye))) return 0;
  return Math.min(computeYawVisibility(face), ramp(face.eyes.lensOpacity, ...LENS_OPACITY_RANGE));
}
