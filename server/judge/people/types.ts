import type { EyeState } from '@winnow/contract';

import type { Face } from '../../vision/faces';

export interface Subject {
  /** From 1, and the same in every photo of the set. */
  person: number;
  face: Face;
  eyes: EyeState;
  /** How far the lids are down, 0–1, by all the evidence. From 0.5 the eyes count as closed. */
  blink: number;
  /** This person's face in each photo that has it, this one too. */
  frames: Face[];
}

/** Who is in one photo. */
export interface PhotoPeople {
  /** The people that the photo is of, from left to right. */
  subjects: Subject[];
  /** Passers-by. Faces on posters and statues are in neither list. */
  bystanders: Face[];
  /** The numbers of those whom other takes of this photo show, and this one does not. */
  missing: number[];
}
