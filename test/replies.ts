import { verdictFor } from '@winnow/contract';

/** A plain reply, without the optional evidence, in which the last photo sent wins and the first comes last. */
export function validReply(photoCount: number) {
  const photos = Array.from({ length: photoCount }, (_, index) => {
    const rank = photoCount - index;
    const score = 97 - rank * 9;
    return {
      rank,
      score,
      verdict: verdictFor(score),
      contentType: 'single',
      face: score,
      pose: 74,
      background: 80,
      technical: 81,
      impact: 56,
      flaws: rank === 1 ? [] : ['face_blur'],
      reason: rank === 1 ? 'The sharpest face of the set.' : 'The face is softer than in #1.',
      notes: rank === 2 ? ['Almost identical to #1.'] : [],
      duplicateOfRank: rank === 2 ? 1 : null,
    };
  });
  return { modelVersion: 'fake-1', photos };
}
