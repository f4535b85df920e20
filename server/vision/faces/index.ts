import type { Image } from '../image';
import type { DetectedObject } from '../scene';
import { describeFace } from './describe';
import type { Face } from './face';
import { locateFaces } from './locate';

export type { Face } from './face';

/** The photo's faces, largest first. Small ones are found only where `objects` has a person. */
export async function measureFaces(image: Image, objects: DetectedObject[]): Promise<Face[]> {
  const faces: Face[] = [];
  for (const locatedFace of await locateFaces(image, objects)) {
    faces.push(await describeFace(image, locatedFace));
  }
  return faces.sort((a, b) => b.box.width - a.box.width);
}
