import { centre, contains, type Box } from '../../geometry';
import type { Image } from '../image';
import { locateHead, type Head } from './head';
import { averageLandmarks } from './landmarks';
import { fitMesh } from './mesh';
import { CLEAR_CONFIDENCE, headRoom, searchForFaces } from './search';

/** Each face costs about 10 ms. This serves a school class, and bounds the time that a stadium takes. */
const MAX_FACES = 40;
/** The mesh was trained on windows of this many face boxes. */
const WINDOW_SCALE = 1.5;

export async function locateFaces(
  image: Image,
  people: Box[],
): Promise<{ head: Head; confidence: number }[]> {
  const sightings = (await searchForFaces(image, people))
    .filter(
      ({ box, confidence }) =>
        confidence >= CLEAR_CONFIDENCE || people.some((person) => contains(headRoom(person), centre(box))),
    )
    .sort((a, b) => b.box.width - a.box.width)
    .slice(0, MAX_FACES);
  const located = [];
  for (const { box, angle, confidence } of sightings) {
    const side = box.width * WINDOW_SCALE;
    const first = await fitMesh(image, { centre: centre(box), width: side, height: side, angle });
    if (first.presence < 0.5) continue;
    let head = locateHead(first.landmarks);
    if (sightings.length <= 2) {
      const width = 3.75 * head.span;
      const second = await fitMesh(image, {
        centre: head.place(0, 0.45, 0.1),
        width,
        height: width,
        angle: head.angle,
        mirrored: true,
      });
      if (second.presence >= 0.5) head = locateHead(averageLandmarks(first.landmarks, second.landmarks));
    }
    located.push({ head, confidence });
  }
  return located;
}
