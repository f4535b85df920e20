import type { EyeState, PhotoHint } from '@winnow/contract';

import type { Face } from '../../vision/faces';
import type { Measurements } from '../../vision/measure';

export interface HintedPhoto extends Measurements {
  hint: PhotoHint;
}

/** One face in one photo. */
export interface Observation {
  photo: HintedPhoto;
  face: Face;
}

/** All observations of one person, at most one per photo. */
export type Track = Observation[];

export interface EyeAssessment {
  eyes: EyeState;
  /** Lid closure, from 0 (this person's widest) to 1 (shut). From 0.5, `eyes` is `closed`. */
  blink: number;
  /** From 0 (unreadable) to 1. Below 0.5, `eyes` is `unknown` unless a phone hint confirms a blink. */
  eyeVisibility: number;
}

export interface Subject extends EyeAssessment {
  /** From 1, and the same in every photo of the set. */
  person: number;
  face: Face;
  /** This person's face in each photo that has it, this one too. */
  frames: Face[];
}

/** Who is in one photo. */
export interface PhotoPeople {
  /** The people that the photo is of, from left to right. */
  subjects: Subject[];
  /** Passers-by. Faces on posters and statues are in neither list. */
  bystanders: Face[];
  /** The numbers of the subjects whom other frames of this scene show, and this one does not. */
  missing: number[];
}
