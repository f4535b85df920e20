import { isSameScene } from '../scene/sameScene';
import type { HintedPhoto, Track } from './types';

export const isInPhoto = (track: Track, photo: HintedPhoto): boolean =>
  track.some((observation) => observation.photo === photo);

/** The other frames of `photo`'s scene. A byte-identical copy is no second observation, and is excluded. */
export const listOtherFrames = (photo: HintedPhoto, photos: HintedPhoto[]): HintedPhoto[] =>
  photos.filter((other) => other.hash !== photo.hash && isSameScene(photo, other));
