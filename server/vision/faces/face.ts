import type { Box, Point } from '../../geometry';
import type { PortraitMeasurements } from './portrait';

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
  /** How dark the skin around the eyes is beside the rest of the face, 0–1. Sunglasses make it high. */
  shade: number;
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

export interface Face extends PortraitMeasurements {
  /** A square from the brows to the chin. */
  box: Box;
  confidence: number;
  points: Record<'forehead' | 'nose' | 'mouth' | 'chin', Point> & { eyes: [Point, Point] };
  head: HeadPose;
  eyes: Eyes;
  appearance: Appearance;
}
