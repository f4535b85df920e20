import {
  boundsOf,
  centre,
  contains,
  corners,
  frameOf,
  intersection,
  padded,
  type Point,
  type Size,
} from '../../geometry';
import { PERSON_MASK } from '../../models/specs/bodies';
import type { Pixels } from '../image';
import { loadModel } from '../model';
import { resampleWindow } from '../window';
import type { Sitter } from './front';

const model = await loadModel(PERSON_MASK);
const [SIZE] = PERSON_MASK.sizes;

/** The model was made for selfies, so it is shown the people with only this much around them. */
const MARGIN_SHARE = 0.15;

/** Each edge is tried at this many points, just inside, where the mask has not begun to fade. */
const EDGE_POINTS = 64;
const EDGE_INSET = 0.005;

/** How likely a point of the photo is to lie on one of the people in front, 0–1. */
export type Silhouette = (x: number, y: number) => number;

export async function findSilhouette(photo: Pixels, sitters: Sitter[]): Promise<Silhouette> {
  const everyone = boundsOf(sitters.flatMap(({ space }) => corners(space)));
  const margin = MARGIN_SHARE * Math.max(everyone.width, everyone.height);
  const region = intersection(padded(everyone, margin), frameOf(photo));
  const { mask } = await model.run(resampleWindow(photo, { ...region, centre: centre(region) }, SIZE));
  const masked: Silhouette = (x, y) => {
    const column = Math.floor(((x - region.x) / region.width) * SIZE.width);
    const row = Math.floor(((y - region.y) / region.height) * SIZE.height);
    return column < 0 || row < 0 || column >= SIZE.width || row >= SIZE.height
      ? 0
      : mask[row * SIZE.width + column];
  };
  // The model finds no one in a crowd. Whoever it misses takes up their whole box.
  const missed = sitters.filter(({ face }) => face && masked(face.points.nose.x, face.points.nose.y) < 0.5);
  return missed.length === 0
    ? masked
    : (x, y) => (missed.some(({ space }) => contains(space, { x, y })) ? 1 : masked(x, y));
}

export function findExits({ width, height }: Size, silhouette: Silhouette): Point[] {
  const inset = EDGE_INSET * Math.max(width, height);
  return Array.from({ length: EDGE_POINTS }, (_, i) => (i + 0.5) / EDGE_POINTS)
    .flatMap((along) => [
      { x: along * width, y: inset },
      { x: along * width, y: height - inset },
      { x: inset, y: along * height },
      { x: width - inset, y: along * height },
    ])
    .filter(({ x, y }) => silhouette(x, y) >= 0.5);
}
