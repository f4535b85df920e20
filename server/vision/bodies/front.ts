import {
  area,
  boundsOf,
  centre,
  contains,
  corners,
  frameOf,
  intersection,
  padded,
  type Box,
  type Size,
} from '../../geometry';
import { maxBy } from '../../numbers';
import type { Face } from '../faces';
import type { DetectedObject } from '../scene';

/** One of the people nearest the camera, and the part of the photo that they may take up. */
export interface Sitter {
  face?: Face;
  space: Box;
}

/** A child in the back row has about this share of the largest face's width. */
const FRONT_FACE_SHARE = 0.45;
/** From the chin to the soles is at most this many faces, and an elbow reaches this many to the side. */
const BODY_FACES = 9;
const ELBOW_FACES = 2.2;
/** The detector is mostly right above this. */
const SURE_PERSON = 0.45;
/** With no face to go by, someone in front fills this much of the height, or of the tallest sitter's. */
const FRONT_HEIGHT_SHARE = 0.35;
const PEER_HEIGHT_SHARE = 0.75;

/** Whether a head sits where this person's own would: in the upper part, and not far too small or large. */
export const carries = (person: Box, head: Box): boolean =>
  contains(person, centre(head)) &&
  head.y - person.y < 0.4 * person.height &&
  person.height > head.height &&
  person.height < 16 * head.height;

function spaceOf({ box: head }: Face, people: DetectedObject[]): Box {
  const own = maxBy(
    people.filter(({ box }) => carries(box, head)),
    ({ confidence }) => confidence,
  );
  if (own) return boundsOf([own.box, padded(head, head.width / 2)].flatMap(corners));
  const { x } = centre(head);
  return boundsOf([
    { x: x - ELBOW_FACES * head.width, y: head.y - head.height },
    { x: x + ELBOW_FACES * head.width, y: head.y + BODY_FACES * head.height },
  ]);
}

/** Those with a large face, and those as large whose face is hidden or turned away. */
export function findSitters(photo: Size, faces: Face[], people: DetectedObject[]): Sitter[] {
  const inFrame = (box: Box) => intersection(box, frameOf(photo));
  const largest = Math.max(...faces.map(({ box }) => box.width));
  const withFace = faces
    .filter(({ box }) => box.width >= FRONT_FACE_SHARE * largest)
    .map((face) => ({ face, space: inFrame(spaceOf(face, people)) }));
  const minHeight = Math.max(
    FRONT_HEIGHT_SHARE * photo.height,
    ...withFace.map(({ space }) => PEER_HEIGHT_SHARE * space.height),
  );
  const faceless = people
    .filter(({ box, confidence }) => confidence >= SURE_PERSON && box.height >= minHeight)
    .filter(({ box }) => !withFace.some(({ face }) => carries(box, face.box)))
    .map(({ box }) => ({ space: inFrame(box) }));
  return [...withFace, ...faceless].filter(({ space }) => area(space) > 0);
}
