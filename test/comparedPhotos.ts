import type { ComparedPhoto } from '@/types';

/** A ranked set of flawless 12-megapixel photos, winner first, with the fields of `overridesByRank`. */
export const createRankedPhotos = (...overridesByRank: Partial<ComparedPhoto>[]) =>
  overridesByRank.map((overrides, index) => ({
    rank: index + 1,
    width: 4000,
    height: 3000,
    score: 80,
    face: 80,
    pose: 80,
    background: 80,
    technical: 80,
    impact: 80,
    flaws: [],
    ...overrides,
  }));
