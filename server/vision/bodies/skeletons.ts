import { area, boundsOf, centre, corners, distance, frameOf, intersection, padded } from '../../geometry';
import { median } from '../../numbers';
import type { Pixels } from '../image';
import type { Skeleton } from './body';
import type { Sitter } from './front';
import { everySkeleton, skeletonOfFace } from './heatmaps';
import { readPoses } from './poses';

/** Joints are placed best when a person covers about this many pixels squared; more only costs time. */
const PERSON_SIDE = 128;
/** A margin lets the model see that a limb runs out of the frame. */
const MARGIN_SHARE = 0.12;
/** With less than this much room below the chin, in faces, the shoulders are out of the frame. */
const SHOULDER_ROOM = 0.9;
/** A skeleton with no face to vouch for it needs this much from its head and shoulders. */
const SURE_SKELETON = 0.35;

export async function findSkeletons(photo: Pixels, sitters: Sitter[]): Promise<Skeleton[]> {
  const shown = sitters.filter(
    ({ face }) => !face || photo.height - face.points.chin.y >= SHOULDER_ROOM * face.box.height,
  );
  if (shown.length === 0) return [];

  const personSide = median(shown.map(({ space }) => Math.sqrt(area(space))));
  const margin = MARGIN_SHARE * personSide;
  const everyone = padded(boundsOf(shown.flatMap(({ space }) => corners(space))), margin);
  const region = intersection(everyone, padded(frameOf(photo), margin / 2));
  const maps = await readPoses(photo, region, PERSON_SIDE / personSide);

  const skeletons = shown.flatMap(({ face }) => (face && skeletonOfFace(maps, face)) ?? []);
  for (const skeleton of everySkeleton(maps)) {
    const isKnown = skeletons.some(({ head }) => distance(centre(head), skeleton.nose) < head.width);
    if (!isKnown && skeleton.confidence >= SURE_SKELETON) skeletons.push(skeleton);
  }
  return skeletons;
}
