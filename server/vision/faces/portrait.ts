import type { Image } from '../image';
import { measureExpression, type Expression } from './expression';
import { measureGaze, type Gaze } from './gaze';
import type { Head } from './head';
import { measureLight, type FaceLight } from './light';
import { skinPatches } from './patches';
import { measureSharpness } from './sharpness';

/** How one face looks in one photo. */
export interface PortraitMeasurements {
  expression: Expression;
  gaze: Gaze;
  /** From 0 (heavily blurred) to 1 (sharp), independent of exposure. Below 0.4 the blur is plainly visible. */
  sharpness: number;
  light: FaceLight;
}

export async function measurePortrait(image: Image, head: Head): Promise<PortraitMeasurements> {
  return {
    expression: await measureExpression(image, head),
    gaze: measureGaze(head),
    sharpness: measureSharpness(image, head),
    light: measureLight(image, head, skinPatches(image, head)),
  };
}
