import { SUB_SCORES, type SubScore } from '@winnow/contract';

import type { ComparedPhoto } from '@/types';

/** The photo that `photo` is compared with: the winner or, for the winner itself, the runner-up. */
export const getBaseline = (photo: ComparedPhoto, rankedPhotos: ComparedPhoto[]): ComparedPhoto =>
  rankedPhotos[photo.rank === 1 ? 1 : 0];

interface SubScoreComparison {
  name: SubScore;
  value: number;
  /** Null if the baseline lacks this sub-score. */
  baselineValue: number | null;
}

/** Pairs each non-null sub-score of `photo` with that of `baseline`. */
export const compareSubScores = (photo: ComparedPhoto, baseline: ComparedPhoto): SubScoreComparison[] =>
  SUB_SCORES.flatMap((name) => {
    const value = photo[name];
    return value === null ? [] : { name, value, baselineValue: baseline[name] };
  });
