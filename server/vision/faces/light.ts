import { mean, median, quantile, ramp } from '../../numbers';
import type { Image } from '../image';
import type { Head } from './head';
import { lumaOf, patchAt, visibleSides } from './patches';
import { middle } from './vector';

export interface FaceLight {
  /** How far the face lacks light, whatever the colour of its skin: 0 is well lit, 1 is lost in the dark. */
  underlit: number;
  /** The luma, 0–255, of the whites of the eyes. It reads low where they are narrow, shut or tiny. */
  whites: number;
  /** The luma that nine tenths of the skin lie below. */
  highlight: number;
  /** The share of the skin that is burnt out to white. */
  blown: number;
  /** How much darker the dimmest part of the skin is than the brightest, 0–1. */
  uneven: number;
}

export function whitesOfEyes(image: Image, head: Head): number {
  const eyes = visibleSides(head).map((side) => head.seen.sides[side]);
  const patches = eyes.map((eye) =>
    patchAt(image, head, middle([eye.upperLid, eye.lowerLid, eye.innerCorner, eye.outerCorner]), 0.36, 0.05),
  );
  return Math.max(...patches.map((patch) => quantile(lumaOf(image, patch), 0.9)));
}

export function measureLight(image: Image, head: Head, skin: number[][]): FaceLight {
  const levels = skin.map((patch) => median(lumaOf(image, patch)));
  const all = lumaOf(image, skin.flat());
  return {
    underlit: ramp(Math.max(whitesOfEyes(image, head), quantile(all, 0.9)), 110, 40),
    whites: whitesOfEyes(image, head),
    highlight: quantile(all, 0.9),
    blown: mean(all.map((level) => Number(level >= 245))),
    uneven: 1 - (1 + quantile(levels, 0)) / (1 + quantile(levels, 1)),
  };
}
