import type { Box, Point } from '../../geometry';

/** In degrees, all 0 for an upright head that faces the lens. */
export interface HeadPose {
  /** Positive when turned to the photo's right. */
  yaw: number;
  /** Positive when the chin is down. */
  pitch: number;
  /** Positive when tilted clockwise. */
  roll: number;
}

export interface Eyes {
  /** Lid gap over eye width: about 0.3 open and 0.07 shut. */
  opening: number;
  /** How much darker the middle of the eye is than the skin below it, 0–1. A lid hides the dark iris. */
  darkness: number;
  /** Where head and irises together point, in degrees from the lens: to the photo's right, and down. */
  gaze: Point;
  /** How dark the skin around the eyes is beside the rest of the face, 0–1. Sunglasses make it high. */
  shade: number;
}

export interface Expression {
  /** 0 for a straight face, 0.5 where people begin to call it a smile, 1 for a beam. */
  smile: number;
  /** The gap between the lips, in eye spans. */
  mouthGap: number;
  /** Corner to corner, in eye spans. */
  mouthWidth: number;
}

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

/** Natural logarithms of byte values, so that a change of light adds the same to every surface. */
export interface Tone {
  brightness: number;
  /** Red over green. */
  red: number;
  /** Green over blue. */
  yellow: number;
}

/** Enough to tell the people of one set apart. A tone is null where its place is outside the photo. */
export interface Appearance {
  skin: Tone;
  hair: Tone | null;
  clothes: Tone | null;
  /** The directions of the edges in each part of the face, as a unit vector. */
  pattern: Float32Array;
}

export interface Face {
  /** A square from the brows to the chin. */
  box: Box;
  confidence: number;
  points: Record<'forehead' | 'nose' | 'mouth' | 'chin', Point> & { eyes: [Point, Point] };
  head: HeadPose;
  eyes: Eyes;
  expression: Expression;
  /** 0 is a smear and 1 is crisp, whatever the exposure. Below 0.4 people call the face blurred. */
  sharpness: number;
  light: FaceLight;
  appearance: Appearance;
}
