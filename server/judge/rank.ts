import { isDeepStrictEqual } from 'node:util';

import { clampScore, NOISE_POINTS, type FlawCode } from '@winnow/contract';

interface Rankable {
  score: number;
  flaws: FlawCode[];
}

export interface Standing {
  rank: number;
  duplicateOfRank: number | null;
}

/** Look-alikes with the same flaws and a wider gap than this differ in something that shows: a smile, or blur. */
const SAME_FRAME_GAP = 2 * NOISE_POINTS;

/** Best first, with whole scores. Equal scores keep the order given. */
export function rankPhotos<T extends Rankable>(
  photos: T[],
  lookAlike: (a: T, b: T) => boolean,
): (T & Standing)[] {
  const placed: { photo: T; score: number; twin?: T }[] = [];
  for (const photo of photos.toSorted((a, b) => b.score - a.score)) {
    const score = clampScore(photo.score);
    const sameFlaws = (other: T) => isDeepStrictEqual(other.flaws, photo.flaws);
    const twin = placed.find(
      (other) =>
        (!sameFlaws(other.photo) || other.photo.score - photo.score <= SAME_FRAME_GAP) &&
        lookAlike(other.photo, photo),
    );
    // What is left between such twins is the models' noise, and should not read as a real difference.
    const floor = twin && sameFlaws(twin.photo) ? twin.score - NOISE_POINTS : 0;
    placed.push({ photo, score: Math.max(score, floor), twin: twin?.photo });
  }
  placed.sort((a, b) => b.score - a.score);
  return placed.map(({ photo, score, twin }, index) => ({
    ...photo,
    score,
    rank: index + 1,
    duplicateOfRank: twin ? placed.findIndex((other) => other.photo === twin) + 1 : null,
  }));
}
