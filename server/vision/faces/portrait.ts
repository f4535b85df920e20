import type { Image } from '../image';
import { measureExpression, type Expression } from './expression';
import { measureGaze, type Gaze } from './gaze';
import type { Head } from './head';
import { measureLight, type FaceLight } from './light';
import { measureSharpness } from './sharpness';
import { measureSkinCast } from './skinCast';

/** How one face looks in one photo. */
export interface PortraitMeasurements {
  expression: Expression;
  gaze: Gaze;
  /** From 0 (heavily blurred) to 1 (sharp), independent of exposure. Below 0.4 the blur is plainly visible. */
  sharpness: number;
  light: FaceLight;
  /** The skin colour's distance from natural skin: under 10 in white light, and over 20 in a plain cast. */
  skinCast: number;
}

export async function measurePortrait(
  image: Image,
  head: Head,
  skinPixels: number[],
): Promise<PortraitMeasurements> {
  return {
    expression: await measureExpression(image, head),
    gaze: measureGaze(head),
    sharpness: measureSharpness(image, head),
    light: measureLight(image, head, skinPixels),
    skinCast: measureSkinCast(image, skinPixels),
  };
}
