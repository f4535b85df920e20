import { area, centre, contains, suppressOverlaps, type Box } from '../../geometry';
import type { Pixels } from '../image';
import { findFaces, MAX_FACE_OVERLAP, type Sighting } from './finder';

/** The finder's own input side. A whole photo at this size shows faces down to a nineteenth of it. */
const GLANCE_SIDE = 192;
/** The finder is dependable on faces of this many input pixels. */
const EASY_FACE = 17;
/** The closer look costs about 10 ms at this many input pixels. */
const MAX_CLOSER_PIXELS = 384 * 224;
/** Faces narrower than this, in photo pixels, show too little to be worth a closer look. */
const SMALLEST_FACE = 14;
/** A face that fills the frame is too large for the finder until the photo is this small. */
const STEP_BACK_SIDE = 80;
/** Clear faces score above this, and most things that only resemble one below it. */
export const CLEAR_CONFIDENCE = 0.65;

/** A standing adult is about ten faces tall and three wide. */
const likelyFaceWidth = (person: Box): number => Math.sqrt(area(person) / 30);

/** Where in a person's box their face can be. */
export const headRoom = (person: Box): Box => ({
  ...person,
  height: Math.min(person.height, 3 * likelyFaceWidth(person)),
});

function surround(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** One glance at the whole photo, then a closer look only at the heads of people too small for it. */
export async function searchForFaces(image: Pixels, people: Box[]): Promise<Sighting[]> {
  const { width, height } = image;
  const whole = { centre: { x: width / 2, y: height / 2 }, width, height };
  const longSide = Math.max(width, height);
  const glance = GLANCE_SIDE / longSide;
  const found = await findFaces(image, whole, glance);
  const clear = found.filter(({ confidence }) => confidence >= CLEAR_CONFIDENCE);

  const easy = clear.filter(({ box }) => box.width * glance >= EASY_FACE);
  const unresolved = people.filter(
    (person) =>
      likelyFaceWidth(person) >= SMALLEST_FACE && !easy.some(({ box }) => contains(person, centre(box))),
  );
  if (unresolved.length > 0) {
    const small = clear.filter((one) => !easy.includes(one)).map(({ box }) => box);
    const heads = surround([...unresolved.map(headRoom), ...small]);
    const smallest = Math.min(...unresolved.map(likelyFaceWidth), ...small.map((box) => box.width));
    const scale = Math.min((1.25 * EASY_FACE) / smallest, Math.sqrt(MAX_CLOSER_PIXELS / area(heads)));
    found.push(...(await findFaces(image, { ...heads, centre: centre(heads) }, scale)));
  }
  if (clear.length === 0) {
    const padded = { ...whole, width: 1.6 * longSide, height: 1.6 * longSide };
    found.push(...(await findFaces(image, padded, STEP_BACK_SIDE / longSide)));
  }
  return suppressOverlaps(found, MAX_FACE_OVERLAP);
}
