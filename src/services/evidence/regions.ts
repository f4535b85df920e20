import type { FlawCode, Subject, UnitBox } from '@winnow/contract';

import type { ComparedPhoto } from '@/types';
import { boxAround, unionOf, WHOLE_BOX } from '@/utils/boxes';

/** Fraction of a crop's spare height that lies above the faces, by the rule of thirds. */
const HEADROOM_FRACTION = 1 / 3;

export const getFlawBoxes = (photo: ComparedPhoto, flaw: FlawCode): UnitBox[] =>
  (photo.flawPlaces ?? []).filter((location) => location.flaw === flaw).map(({ box }) => box);

export const findSubject = (photo: ComparedPhoto, person: number): Subject | undefined =>
  photo.subjects?.find((subject) => subject.person === person);

/** The bounding box of all subjects' faces, or the whole photo if it has no subjects. */
export const getFacesBox = ({ subjects }: ComparedPhoto): UnitBox =>
  subjects?.length ? unionOf(subjects.map(({ box }) => box)) : WHOLE_BOX;

/** The largest crop with `aspectRatio` (width over height), positioned to include the faces. */
export function computeCoverRegion(photo: ComparedPhoto, aspectRatio: number): UnitBox {
  const photoAspectRatio = photo.width / photo.height;
  const width = Math.min(1, aspectRatio / photoAspectRatio);
  const height = Math.min(1, photoAspectRatio / aspectRatio);
  const faces = getFacesBox(photo);
  const spareHeight = Math.max(0, height - faces.height);
  const offsetY = spareHeight * (0.5 - HEADROOM_FRACTION);
  return boxAround({ ...faces, y: faces.y + offsetY }, { width, height });
}
