import type { Box, Point } from '../../geometry';
import type { Appearance } from './appearance';
import type { Eyes } from './eyes';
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

/** Natural logarithms of byte values, so that a change of light adds the same to every surface. */
export interface Tone {
  brightness: number;
  /** Red over green. */
  red: number;
  /** Green over blue. */
  yellow: number;
}

export interface Face extends PortraitMeasurements {
  /** A square from the brows to the chin. */
  box: Box;
  /** The detector's score, from 0.4. Clear faces score above 0.7. */
  confidence: number;
  /** The mesh's log odds that this is a face. Clear faces score above 20. */
  presenceLogit: number;
  points: Record<'forehead' | 'nose' | 'mouth' | 'chin', Point> & { eyes: [Point, Point] };
  head: HeadPose;
  eyes: Eyes;
  appearance: Appearance;
}
