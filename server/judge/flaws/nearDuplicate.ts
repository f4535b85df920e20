import { alignPhotos } from '../scene/alignment';
import type { Shot } from '../shot';

/** Frames of one burst correlate above this. */
const MIN_CORRELATION = 0.85;

const listPeople = ({ cast }: Shot) => cast.subjects.map(({ person }) => person).join();

export const areNearDuplicates = (first: Shot, second: Shot): boolean =>
  first.hash === second.hash ||
  (listPeople(first) === listPeople(second) && alignPhotos(first, second).correlation >= MIN_CORRELATION);
