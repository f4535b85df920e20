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

/** A background object that meets the top of a head. */
export interface Protrusion {
  kind: 'shortPole' | 'tallPole' | 'plant';
  head: Box;
  box: Box;
  /** For a pole, its contrast in excess of the background's, in levels. For a plant, the fraction of `box` it covers. */
  strength: number;
}

/** Someone whom the object detector saw, other than the people in front. */
export interface Figure {
  box: Box;
  confidence: number;
  /** Where the pose model finds a body there too. */
  skeleton?: Skeleton;
  /** Of its plainest outline: about 0.7 in focus, and under 0.3 where it melts into the background. */
  crispness: number;
}

/** All that is not a person. */
export interface Backdrop {
  /** 0 for a wall, a sky or a soft blur, 0.1 for an ordinary room or park, and 0.4 for shelves full of things. */
  busyness: number;
  /** How many things the object detector names there. */
  things: number;
  /** Around its busiest parts. */
  box: Box;
}

export interface BodyMeasurements {
  /** The foreground people whose shoulders are in the frame, with or without a detected face. */
  skeletons: Skeleton[];
  hands: Hand[];
  protrusions: Protrusion[];
  figures: Figure[];
  /** The sampled points on the frame's edges that lie on a foreground person. */
  exits: Point[];
  /** Null without people, and where they fill the photo. */
  backdrop: Backdrop | null;
}
