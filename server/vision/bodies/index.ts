import type { Face } from '../faces';
import { brighten } from '../brighten';
import type { Image } from '../image';
import type { DetectedObject } from '../scene';
import { measureBackdrop } from './backdrop';
import type { BodyMeasurements } from './body';
import { findFigures } from './figures';
import { findSitters } from './front';
import { findHands } from './hands';
import { readPatches } from './patches';
import { findExits, findSilhouette } from './silhouette';
import { findSkeletons } from './skeletons';
import { findSprout } from './sprout';

export type * from './body';

export async function measureBodies(
  image: Image,
  faces: Face[],
  objects: DetectedObject[],
): Promise<BodyMeasurements> {
  const people = objects.filter(({ kind }) => kind === 'person');
  const sitters = findSitters(image, faces, people);
  if (sitters.length === 0)
    return { skeletons: [], hands: [], sprouts: [], figures: [], exits: [], backdrop: null };

  // With its exposure evened out, a dark frame hides neither its bodies nor its background.
  const photo = brighten(image);
  const frontFaces = sitters.flatMap(({ face }) => face ?? []);
  const skeletons = await findSkeletons(photo, sitters);
  const silhouette = await findSilhouette(photo, sitters);
  const patches = readPatches(photo);
  return {
    skeletons,
    hands: await findHands(photo, skeletons, frontFaces),
    sprouts: frontFaces.flatMap(({ box }) => findSprout(photo, box, silhouette) ?? []),
    figures: await findFigures(photo, sitters, people, patches.flat()),
    backdrop: measureBackdrop(patches, silhouette, objects),
    exits: findExits(photo, silhouette),
  };
}
