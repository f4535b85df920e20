import type { Measurements } from '../../vision/measure';
import { alignPhotos } from './alignment';

/** Unrelated holiday scenes correlate below this. */
const MIN_CORRELATION = 0.5;

/** Whether two photos show the same view, at any exposure or sharpness. It does not compare the people in them. */
export const isSameScene = (first: Measurements, second: Measurements): boolean =>
  first.hash === second.hash || alignPhotos(first, second).correlation >= MIN_CORRELATION;
