import { centre, distance, overlap, type Box } from '../../geometry';
import { memoizeByIdentity } from '../../memoize';
import { median } from '../../numbers';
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

/** A skeleton without a face is a subject when its head is at least this fraction of the subjects' heads. */
const MIN_HEAD_RATIO = 0.6;
/** In head widths. Further than this from every subject with a face, it is a passer-by or a picture. */
const MAX_GROUP_DISTANCE = 5;
/** A covered face scores below this. It cannot be identified, so its owner is treated as faceless. */
const MIN_VISIBLE_FACE_CONFIDENCE = 0.65;
/** A skeleton that was decoded from a face has that face's box as its head. */
const SAME_HEAD_OVERLAP = 0.5;
/** A head moves by up to about half of its width between handheld frames. */
const RETAKE_HEAD_OVERLAP = 0.2;

export const isSameHead = (first: Box, second: Box): boolean => overlap(first, second) > SAME_HEAD_OVERLAP;

/** The clearly visible faces that are not subjects: bystanders, posters and statues. */
export const listNonSubjectFaces = ({ faces, people }: Shot): Face[] =>
  faces.filter(
    (face) =>
      face.confidence >= MIN_VISIBLE_FACE_CONFIDENCE &&
      !people.subjects.some((subject) => subject.face === face),
  );

/** The skeletons of subjects whose faces are hidden: as large as the other subjects, and near them. */
function listFacelessSkeletons(shot: Shot): Skeleton[] {
  const { skeletons } = shot.bodies;
  const subjectHeads = shot.people.subjects.map(({ face }) => face.box);
  if (subjectHeads.length === 0) {
    const maxHeadWidth = Math.max(...skeletons.map(({ head }) => head.width));
    return skeletons.filter(({ head }) => head.width >= MIN_HEAD_RATIO * maxHeadWidth);
  }
  const headWidth = median(subjectHeads.map(({ width }) => width));
  const knownHeads = [...subjectHeads, ...listNonSubjectFaces(shot).map(({ box }) => box)];
  return skeletons.filter(
    ({ head }) =>
      head.width >= MIN_HEAD_RATIO * headWidth &&
      !knownHeads.some((knownHead) => isSameHead(head, knownHead)) &&
      subjectHeads.some(
        (subjectHead) => distance(centre(subjectHead), centre(head)) <= MAX_GROUP_DISTANCE * headWidth,
      ),
  );
}

export const listBodySubjects = memoizeByIdentity((shot: Shot): readonly BodySubject[] => {
  const { subjects, missing } = shot.people;
  const facelessSkeletons = listFacelessSkeletons(shot);
  const facelessPerson = facelessSkeletons.length === 1 && missing.length === 1 ? missing[0] : undefined;
  return [
    ...subjects.map(({ person, face }) => ({
      head: face.box,
      person,
      face,
      skeleton: shot.bodies.skeletons.find(({ head }) => isSameHead(head, face.box)),
    })),
    ...facelessSkeletons.map((skeleton) => ({ head: skeleton.head, person: facelessPerson, skeleton })),
  ];
});

/** The same person in `frame`: by identity where both have one, otherwise by position. */
export const findSameSubject = (subject: BodySubject, frame: Shot): BodySubject | undefined =>
  listBodySubjects(frame).find(({ person, head }) =>
    person !== undefined && subject.person !== undefined
      ? person === subject.person
      : overlap(head, subject.head) > RETAKE_HEAD_OVERLAP,
  );
