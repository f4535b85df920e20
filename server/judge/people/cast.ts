import type { EyeState } from '@winnow/contract';

import type { Face } from '../../vision/faces';

export interface Subject {
  /** From 1, and the same in every photo of the set. */
  person: number;
  face: Face;
  eyes: EyeState;
}

/** Who is in one photo. */
export interface Cast {
  /** The people that the photo is of, from left to right. */
  subjects: Subject[];
  /** Passers-by. Faces on posters and statues are in neither list. */
  bystanders: Face[];
}
