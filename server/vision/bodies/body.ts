import type { Box, Point } from '../../geometry';

export interface Joint extends Point {
  /** 0–1. A hidden joint, or one outside the frame, is a guess with a low value. */
  confidence: number;
}

export type Side = Record<'eye' | 'ear' | 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle', Joint>;

export interface Skeleton {
  confidence: number;
  /** The box of the face, or an estimate of it where no face was found. */
  head: Box;
  /** Around the head and every joint that is seen. */
  box: Box;
  nose: Joint;
  /** The person's own left, then right. */
  sides: [Side, Side];
}

export interface Hand {
  box: Box;
  confidence: number;
  /** The wrist, then four points along each finger from the thumb on. */
  points: Point[];
  /** For each finger but the thumb, its tip's distance from the wrist over its knuckle's: 0.8 in a fist, 1.9 straight. */
  reach: number[];
  /** Degrees between the index and the little finger. */
  spread: number;
}

/** Something narrow that stands out from the background and ends on a head. */
export interface Sprout {
  head: Box;
  box: Box;
  /** How far it stands out, in grey levels. */
  contrast: number;
}

/** Someone whom the object detector saw, other than the people in front. */
export interface Figure {
  box: Box;
  confidence: number;
  /** How surely the pose model finds a body there too, 0–1. */
  likeness: number;
}

/** All that is not a person. */
export interface Backdrop {
  /** Of the photo's area. */
  share: number;
  /** 0 for a wall, a sky or a soft blur, and about 1 for shelves full of things. */
  busyness: number;
  /** Around its busiest parts. */
  box: Box;
  /** How much of it has each of a few dozen colours, whatever the exposure. They add up to 1. */
  palette: number[];
}

export interface BodyMeasurements {
  /** The people in front, where more than the head shows. */
  skeletons: Skeleton[];
  hands: Hand[];
  sprouts: Sprout[];
  figures: Figure[];
  /** Null without people. */
  backdrop: Backdrop | null;
}
