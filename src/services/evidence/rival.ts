import { SUB_SCORES, type SubScore } from '@winnow/contract';

import type { ComparedPhoto } from '@/types';

/** The photo that this one is held against: the winner or, for the winner itself, the runner-up. */
export const rivalOf = (photo: ComparedPhoto, ranked: ComparedPhoto[]): ComparedPhoto =>
  ranked[photo.rank === 1 ? 1 : 0];

interface SubScorePair {
  name: SubScore;
  value: number;
  /** Null where the rival has no such sub-score. */
  rivalValue: number | null;
}

/** The sub-scores that the photo has, each beside its rival's. */
export const subScorePairs = (photo: ComparedPhoto, rival: ComparedPhoto): SubScorePair[] =>
  SUB_SCORES.flatMap((name) => {
    const value = photo[name];
    return value === null ? [] : { name, value, rivalValue: rival[name] };
  });
