import { maxBy } from '../../numbers';
import type { Measurements } from '../../vision/measure';
import { alignPhotos } from './alignment';

/** Bursts, brackets and blurred retakes correlate above 0.6, and over 99% of unrelated holiday scenes below this. */
const MIN_SCENE_CORRELATION = 0.5;
/** The same bound for frames that match best in fine detail, because part of one is covered or clipped. */
const MIN_SCENE_FINE_CORRELATION = 0.35;
/** Copies and still bursts correlate above this. Different people on one studio backdrop reach 0.71. */
const MIN_FRAME_CORRELATION = 0.76;
/** Parallax lowers the fine correlation to less than this fraction of the medium one. An obstruction does not. */
const MIN_VIEWPOINT_RATIO = 0.9;

/** Whether two photos show the same view, at any exposure or sharpness. It does not compare identities. */
export function isSameScene(photo: Measurements, other: Measurements): boolean {
  const { correlation, fineCorrelation } = alignPhotos(photo, other);
  return (
    correlation >= MIN_SCENE_CORRELATION ||
    fineCorrelation >= Math.max(correlation, MIN_SCENE_FINE_CORRELATION)
  );
}

/** Whether two photos also match in fine detail, so that nothing large has moved between them. */
export function isSameFrame(photo: Measurements, other: Measurements): boolean {
  return alignPhotos(photo, other).fineCorrelation >= MIN_FRAME_CORRELATION;
}

/** Whether the viewpoint is the same, so that a region that differs has really changed. */
export function isSameViewpoint(photo: Measurements, other: Measurements): boolean {
  const { correlation, fineCorrelation } = alignPhotos(photo, other);
  return isSameScene(photo, other) && fineCorrelation >= MIN_VIEWPOINT_RATIO * correlation;
}

/** The photos of `set` that show the scene of `photo`, including `photo`. */
export const listSceneFrames = <T extends Measurements>(photo: T, set: T[]): T[] =>
  set.filter((other) => isSameScene(photo, other));

/** The copy of `photo` in `set` with the best opinion score. Its detections are the most reliable. */
export const findClearestCopy = <T extends Measurements>(photo: T, set: T[]): T =>
  maxBy(
    set.filter((other) => isSameFrame(photo, other)),
    ({ scene }) => scene.opinionScore,
  ) ?? photo;

/** The photos of `set` that a chain of same-scene pairs connects to `photo`, including `photo`. */
export function listSeriesFrames<T extends Measurements>(photo: T, set: T[]): T[] {
  const series = new Set([photo]);
  for (const member of series) for (const frame of listSceneFrames(member, set)) series.add(frame);
  return [...series];
}
