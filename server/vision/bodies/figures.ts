import { area, centre, contains, padded, shareInside, type Box } from '../../geometry';
import { maxBy } from '../../numbers';
import type { Pixels } from '../image';
import type { DetectedObject } from '../scene';
import type { Figure } from './body';
import { carries, type Sitter } from './front';
import { everySkeleton } from './heatmaps';
import type { Patch } from './patches';
import { readPoses } from './poses';

/** Anyone under this share of the photo's height is part of the scenery. */
const MIN_HEIGHT_SHARE = 0.1;
/** Below this the detector is wrong more often than a second opinion can mend. */
const MIN_CONFIDENCE = 0.33;
/** One stranger is enough to flag, so only the likeliest are checked. */
const MAX_CHECKED = 2;
/** Enough pixels to tell a body from a coat on a chair, in half the usual time. */
const FIGURE_SIDE = 72;

async function skeletonIn(photo: Pixels, box: Box, sitters: Sitter[]) {
  const side = Math.sqrt(area(box));
  const maps = await readPoses(photo, padded(box, side / 6), FIGURE_SIDE / side);
  const own = everySkeleton(maps).filter(
    ({ nose }) => contains(box, nose) && !sitters.some(({ face }) => face && contains(face.box, nose)),
  );
  return maxBy(own, ({ confidence }) => confidence);
}

/** The people who own none of the faces in front. The detector also fires on coats, so the pose model checks it. */
export async function findFigures(
  photo: Pixels,
  sitters: Sitter[],
  people: DetectedObject[],
  patches: Patch[],
): Promise<Figure[]> {
  const faces = sitters.flatMap(({ face }) => face ?? []);
  if (faces.length === 0) return [];
  const others = people
    .filter(
      ({ box, confidence }) => confidence >= MIN_CONFIDENCE && box.height >= MIN_HEIGHT_SHARE * photo.height,
    )
    .filter(({ box }) => area(box) > 0 && !faces.some((face) => carries(box, face.box)))
    .filter(({ box }, i, all) => !all.slice(0, i).some((surer) => contains(surer.box, centre(box))));

  const figures: Figure[] = [];
  for (const { box, confidence } of others) {
    const skeleton = figures.length < MAX_CHECKED ? await skeletonIn(photo, box, sitters) : undefined;
    const outline = maxBy(patches, (patch) => shareInside(patch.box, box) * patch.edges);
    figures.push({ box, confidence, skeleton, crispness: outline?.crispness ?? 0 });
  }
  return figures;
}
