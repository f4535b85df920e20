import { area, centre, contains, intersection } from '../../geometry';
import { mean } from '../../numbers';
import type { Pixels } from '../image';
import type { DetectedObject } from '../scene';
import type { Figure } from './body';
import { carries, padded, type Sitter } from './front';
import { everySkeleton } from './heatmaps';
import { readPoses } from './poses';

/** Anyone under this share of the photo's height is part of the scenery. */
const MIN_HEIGHT_SHARE = 0.1;
/** One stranger is enough to flag, so only the likeliest few are checked. */
const MAX_CHECKED = 3;
/** Enough pixels to tell a body from a coat on a chair, for a quarter of the time. */
const FIGURE_SIDE = 72;

/** Everyone else whom the detector saw. It also fires on coats and shadows, so the pose model gives a second opinion. */
export async function findFigures(
  photo: Pixels,
  sitters: Sitter[],
  people: DetectedObject[],
): Promise<Figure[]> {
  const others = people
    .filter(({ box }) => box.height >= MIN_HEIGHT_SHARE * photo.height && area(box) > 0)
    .filter(({ box }) => !sitters.some(({ face }) => face && carries(box, face.box)))
    .toSorted((a, b) => b.confidence - a.confidence);
  const figures = [];
  for (const { box, confidence } of others.slice(0, MAX_CHECKED)) {
    const side = Math.sqrt(area(box));
    const maps = await readPoses(photo, padded(box, side / 6), FIGURE_SIDE / side);
    const inside = everySkeleton(maps).filter(({ nose }) => contains(box, nose));
    figures.push({
      box,
      confidence,
      likeness: Math.max(0, ...inside.map((skeleton) => skeleton.confidence)),
    });
  }
  return figures;
}
