import { boundsOf, centre, corners, intersection } from '../../geometry';
import { PERSON_MASK } from '../../models/specs/bodies';
import type { Pixels } from '../image';
import { loadModel } from '../model';
import { cutWindow } from '../window';
import { frameOf, padded, type Sitter } from './front';

const model = await loadModel(PERSON_MASK);
const [SIZE] = PERSON_MASK.sizes;

/** The model was made for selfies, so it is shown the people with only this much around them. */
const MARGIN_SHARE = 0.15;

/** How likely a point of the photo is to lie on one of the people in front, 0–1. */
export type Silhouette = (x: number, y: number) => number;

export async function findSilhouette(photo: Pixels, sitters: Sitter[]): Promise<Silhouette> {
  const everyone = boundsOf(sitters.flatMap(({ space }) => corners(space)));
  const margin = MARGIN_SHARE * Math.max(everyone.width, everyone.height);
  const region = intersection(padded(everyone, margin), frameOf(photo));
  const { mask } = await model.run(cutWindow(photo, { ...region, centre: centre(region) }, SIZE));
  return (x, y) => {
    const column = Math.floor(((x - region.x) / region.width) * SIZE.width);
    const row = Math.floor(((y - region.y) / region.height) * SIZE.height);
    return column < 0 || row < 0 || column >= SIZE.width || row >= SIZE.height
      ? 0
      : mask[row * SIZE.width + column];
  };
}
