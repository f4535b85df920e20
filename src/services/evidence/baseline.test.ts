import { expect, test } from '@jest/globals';

import { createRankedPhotos } from '../../../test/comparedPhotos';
import { compareSubScores, getBaseline } from './baseline';

test.each([
  [1, 2],
  [2, 1],
  [3, 1],
])('the baseline of #%i is #%i', (rank, expectedRank) => {
  const photos = createRankedPhotos({}, {}, {});
  expect(getBaseline(photos[rank - 1], photos).rank).toBe(expectedRank);
});

test('compareSubScores omits the sub-scores that the photo lacks', () => {
  const [portrait, landscape] = createRankedPhotos({}, { face: null, pose: null });
  const names = compareSubScores(landscape, portrait).map(({ name }) => name);
  expect(names).toEqual(['background', 'technical', 'impact']);
});

test('compareSubScores keeps a sub-score that only the baseline lacks', () => {
  const [landscape, portrait] = createRankedPhotos({ face: null, pose: null }, { face: 61 });
  expect(compareSubScores(portrait, landscape)[0]).toEqual({ name: 'face', value: 61, baselineValue: null });
});
