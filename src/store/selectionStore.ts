import { MAX_PHOTOS } from '@winnow/contract';
import { create } from 'zustand';

import { discardAll } from '@/services/discardAll';
import type { Files } from '@/services/types';
import type { PickedPhoto } from '@/types';

/** The photos chosen for the next comparison, in the user's order and each only once. */
export const useSelectionStore = create<{ photos: PickedPhoto[] }>(() => ({ photos: [] }));

const selected = () => useSelectionStore.getState().photos;

/** Selects `photos`, and deletes the picker's copies of the other candidates. */
function select(files: Files, photos: PickedPhoto[], candidates = selected()) {
  useSelectionStore.setState({ photos });
  const unused = candidates.map(({ uri }) => uri).filter((uri) => !photos.some((photo) => photo.uri === uri));
  discardAll(files, unused);
}

/** Counts of photos: `leftOut` did not fit in the largest set. */
export interface PickOutcome {
  added: number;
  duplicates: number;
  leftOut: number;
}

export function addPhotos(files: Files, picked: PickedPhoto[]): PickOutcome {
  const before = selected();
  const all = [...before, ...picked];
  const distinct = all.filter((photo, index) => all.findIndex(({ id }) => id === photo.id) === index);
  const photos = distinct.slice(0, MAX_PHOTOS);
  select(files, photos, all);
  return {
    added: photos.length - before.length,
    duplicates: all.length - distinct.length,
    leftOut: distinct.length - photos.length,
  };
}

export function removePhoto(files: Files, id: string): void {
  const others = selected().filter((photo) => photo.id !== id);
  select(files, others);
}

export const keepFirstPhotos = (files: Files, count: number): void =>
  select(files, selected().slice(0, count));

export function movePhoto(from: number, to: number): void {
  const photos = [...selected()];
  photos.splice(to, 0, ...photos.splice(from, 1));
  useSelectionStore.setState({ photos });
}
