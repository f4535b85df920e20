import { centre, distance, overlap, type Box } from '../../geometry';
import type { Skeleton } from '../../vision/bodies';
import type { Face } from '../../vision/faces';
import type { Shot } from '../shot';

/** A subject of the photo. `face` is absent when it is hidden, and `skeleton` when the body is out of frame. */
export interface BodySubject {
  head: Box;
  person?: number;
  face?: Face;
  skeleton?: Skeleton;
}

/** A skeleton without a face is a subject when its head is at least this fraction of the largest head. */
const MIN_HEAD_RATIO = 0.65;
/** In head widths. Further than this from every subject with a face, it is a passer-by or a picture. */
const MAX_GROUP_DISTANCE = 5;
/** A covered face scores below this. It cannot be identified, so its owner is treated as faceless. */
const MIN_VISIBLE_FACE_CONFIDENCE = 0.65;
/** A skeleton that was decoded from a face has that face's box as its head. */
const SAME_HEAD_OVERLAP = 0.5;
/** A head moves by up to about half of its width between handheld frames. */
const RETAKE_HEAD_OVERLAP = 0.2;

export const isSameHead = (first: Box, second: Box): boolean => overlap(first, second) > SAME_HEAD_OVERLAP;

export function listBodySubjects({ people, faces, bodies }: Shot): BodySubject[] {
  const subjects = people.subjects.map(({ person, face }) => ({
    head: face.box,
    person,
    face,
    skeleton: bodies.skeletons.find(({ head }) => isSameHead(head, face.box)),
  }));
  const visibleFaces = faces.filter(
    (face) =>
      face.confidence >= MIN_VISIBLE_FACE_CONFIDENCE || subjects.some((subject) => subject.face === face),
  );
  const faceless = bodies.skeletons.filter(
    ({ head }) => !visibleFaces.some(({ box }) => isSameHead(head, box)),
  );
  const maxHeadWidth = Math.max(...[...subjects, ...faceless].map(({ head }) => head.width));
  const isWithGroup = (head: Box) =>
    subjects.length === 0 ||
    subjects.some(
      (subject) => distance(centre(subject.head), centre(head)) <= MAX_GROUP_DISTANCE * maxHeadWidth,
    );
  const facelessSubjects = faceless.filter(
    ({ head }) => head.width >= MIN_HEAD_RATIO * maxHeadWidth && isWithGroup(head),
  );
  const person = facelessSubjects.length === 1 && people.missing.length === 1 ? people.missing[0] : undefined;
  return [...subjects, ...facelessSubjects.map((skeleton) => ({ head: skeleton.head, person, skeleton }))];
}

/** The same person in `frame`: by identity where both have one, otherwise by position. */
export const findSameSubject = (subject: BodySubject, frame: Shot): BodySubject | undefined =>
  listBodySubjects(frame).find(({ person, head }) =>
    person !== undefined && subject.person !== undefined
      ? person === subject.person
      : overlap(head, subject.head) > RETAKE_HEAD_OVERLAP,
  );
