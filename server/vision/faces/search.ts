import {
  area,
  boundsOf,
  centre,
  contains,
  corners,
  distance,
  suppressOverlaps,
  type Box,
} from '../../geometry';
import { maxBy } from '../../numbers';
import type { Pixels } from '../image';
import { findFaces, MAX_FACE_OVERLAP, type Sighting } from './finder';

/** The finder's own input side. A whole photo at this size shows faces down to a nineteenth of it. */
const GLANCE_SIDE = 192;
/** The finder is dependable on faces from this many input pixels, and at its best on the second. */
const EASY_FACE = 17;
const IDEAL_FACE = 22;
/** The closer look costs about 12 ms at this many input pixels. */
const MAX_CLOSER_PIXELS = 448 * 224;
/** Faces narrower than this, in photo pixels, show too little to be worth a closer look. */
const SMALLEST_FACE = 14;
/** A face that fills the frame is too large for the finder until the photo is this small, with a border. */
const STEP_BACK_SIDE = 72;
const STEP_BACK_CANVAS = 128;
/** Clear faces score above this, and most things that only resemble one below it. */
const CLEAR_CONFIDENCE = 0.7;

/** A standing adult is about ten faces tall and three wide. */
const likelyFaceWidth = (person: Box): number => Math.sqrt(area(person) / 30);

/** Where in a person's box their face can be. */
const headRoom = (person: Box): Box => ({
  ...person,
  height: Math.min(person.height, 3 * likelyFaceWidth(person)),
});

/** In a tight group a face lies in several people's boxes, and belongs to the one whose top is nearest. */
const ownerOf = (face: Box, people: Box[]): Box | undefined =>
  maxBy(
    people.filter((person) => contains(person, centre(face))),
    (person) => -distance(centre(face), { x: centre(person).x, y: person.y }),
  );

/** One glance at the whole photo, then a closer look only at the heads of people too small for it. */
export async function searchForFaces(image: Pixels, people: Box[]): Promise<Sighting[]> {
  const { width, height } = image;
  const whole = { centre: { x: width / 2, y: height / 2 }, width, height };
  const longSide = Math.max(width, height);
  const glance = GLANCE_SIDE / longSide;
  const found = await findFaces(image, whole, glance);
  const clear = () => found.filter(({ confidence }) => confidence >= CLEAR_CONFIDENCE).map(({ box }) => box);

  if (clear().length === 0) {
    const scale = STEP_BACK_SIDE / longSide;
    const side = STEP_BACK_CANVAS / scale;
    found.push(...(await findFaces(image, { ...whole, width: side, height: side }, scale)));
  }

  const isEasy = (face: Box) => face.width * glance >= EASY_FACE;
  const resolved = clear()
    .filter(isEasy)
    .map((face) => ownerOf(face, people));
  const unresolved = people.filter(
    (person) => likelyFaceWidth(person) >= SMALLEST_FACE && !resolved.includes(person),
  );
  if (unresolved.length > 0) {
    const small = clear().filter((face) => !isEasy(face));
    const heads = boundsOf([...unresolved.map(headRoom), ...small].flatMap(corners));
    const smallest = Math.min(...unresolved.map(likelyFaceWidth), ...small.map((face) => face.width));
    const scale = Math.min(IDEAL_FACE / smallest, Math.sqrt(MAX_CLOSER_PIXELS / area(heads)));
    found.push(...(await findFaces(image, { ...heads, centre: centre(heads) }, scale)));
  }
  return suppressOverlaps(found, MAX_FACE_OVERLAP);
}
