import type { FlawCode, Subject, UnitBox } from '@winnow/contract';

import type { ComparedPhoto } from '@/types';
import { boxAround, unionOf, WHOLE_BOX } from '@/utils/boxes';

export const placesOf = (photo: ComparedPhoto, flaw: FlawCode): UnitBox[] =>
  (photo.flawPlaces ?? []).filter((place) => place.flaw === flaw).map(({ box }) => box);

export const subjectOf = (photo: ComparedPhoto, person: number): Subject | undefined =>
  photo.subjects?.find((subject) => subject.person === person);

/** The box around every subject's face, or the whole photo where it has none. */
export const facesBox = ({ subjects }: ComparedPhoto): UnitBox =>
  subjects?.length ? unionOf(subjects.map(({ box }) => box)) : WHOLE_BOX;

/** The largest part of the photo with this width over height, placed so that it keeps the faces. */
export function coverRegion(photo: ComparedPhoto, aspect: number): UnitBox {
  const excess = photo.width / photo.height / aspect;
  return boxAround(facesBox(photo), { width: Math.min(1, 1 / excess), height: Math.min(1, excess) });
}
