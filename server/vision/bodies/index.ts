import { brighten } from '../brighten';
import type { Face } from '../faces';
import type { Image } from '../image';
import type { DetectedObject } from '../scene';
import { measureBackdrop } from './backdrop';
import type { BodyMeasurements } from './body';
import { findFigures } from './figures';
import { findSitters } from './front';
import { findHands } from './hands';
import { readPatches } from './patches';
import { detectProtrusions } from './protrusions';
import { findExits, findSilhouette } from './silhouette';
import { findSkeletons } from './skeletons';

export type * from './body';

/** In a larger group, no single head draws enough attention for an object behind it to matter. */
const MAX_PROTRUSION_HEAD_COUNT = 5;

/** Runs no model on a photo without people in the foreground. */
export async function measureBodies(
  image: Image,
  faces: Face[],
  objects: DetectedObject[],
): Promise<BodyMeasurements> {
  const people = objects.filter(({ kind }) => kind === 'person');
  const foreground = findSitters(image, faces, people);
  if (foreground.length === 0)
    return { skeletons: [], hands: [], protrusions: [], figures: [], exits: [], backdrop: null };

  // Normalising the exposure keeps a dark frame from hiding its poses and its background.
  const photo = brighten(image);
  const foregroundFaces = foreground.flatMap(({ face }) => face ?? []);
  const skeletons = await findSkeletons(photo, foreground);
  const silhouette = await findSilhouette(photo, foreground);
  const patches = readPatches(photo);
  const heads =
    foregroundFaces.length > MAX_PROTRUSION_HEAD_COUNT ? [] : foregroundFaces.map(({ box }) => box);
  return {
    skeletons,
    hands: await findHands(photo, skeletons, foregroundFaces),
    protrusions: heads.flatMap((head) => detectProtrusions(photo, head, silhouette)),
    figures: await findFigures(photo, foreground, people, patches.flat()),
    backdrop: measureBackdrop(patches, silhouette, objects),
    exits: findExits(photo, silhouette),
  };
}
