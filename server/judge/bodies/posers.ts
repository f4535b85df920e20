import { overlap, type Box } from '../../geometry';
import type { Skeleton } from '../../vision/bodies';
import type { Face } from '../../vision/faces';
import type { Shot } from '../shot';

/** Someone whom the photo is of. The face may be hidden, or the body out of the frame. */
export interface Poser {
  head: Box;
  person?: number;
  face?: Face;
  skeleton?: Skeleton;
}

/** With no face, someone counts when their head is at least this share of the largest. */
const PEER_HEAD_SHARE = 0.65;

export function posersOf({ cast, faces, bodies }: Shot): Poser[] {
  const owns = (face: Face, { head }: Skeleton) => overlap(face.box, head) > 0.5;
  const subjects = cast.subjects.map(({ person, face }) => ({
    head: face.box,
    person,
    face,
    skeleton: bodies.skeletons.find((skeleton) => owns(face, skeleton)),
  }));
  const faceless = bodies.skeletons.filter((skeleton) => !faces.some((face) => owns(face, skeleton)));
  const largest = Math.max(...[...subjects, ...faceless].map(({ head }) => head.width));
  const peers = faceless.filter(({ head }) => head.width >= PEER_HEAD_SHARE * largest);
  const person = peers.length === 1 && cast.missing.length === 1 ? cast.missing[0] : undefined;
  return [...subjects, ...peers.map((skeleton) => ({ head: skeleton.head, person, skeleton }))];
}
