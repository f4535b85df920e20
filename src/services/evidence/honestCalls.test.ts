import { describe, expect, test } from '@jest/globals';
import { NOISE_POINTS } from '@winnow/contract';

import { createRankedPhotos } from '../../../test/comparedPhotos';
import { isCloseCall, retakeTopic } from './honestCalls';

describe('isCloseCall', () => {
  test.each([
    [0, true],
    [NOISE_POINTS, true],
    [NOISE_POINTS + 1, false],
  ])('for a margin of %i points is %s', (margin, expected) => {
    expect(isCloseCall(createRankedPhotos({ score: 80 }, { score: 80 - margin }))).toBe(expected);
  });

  test('is false if only the runner-up has a blink', () => {
    expect(isCloseCall(createRankedPhotos({}, { flaws: ['eyes_closed'] }))).toBe(false);
  });

  test('is true if both photos have a blink', () => {
    expect(isCloseCall(createRankedPhotos({ flaws: ['eyes_closed'] }, { flaws: ['eyes_closed'] }))).toBe(
      true,
    );
  });
});

describe('retakeTopic', () => {
  const createWeakPhotos = (...flawsByRank) =>
    createRankedPhotos(...flawsByRank.map((flaws) => ({ score: 64, technical: 30, flaws })));

  test('is undefined once a photo reaches Shareable', () => {
    expect(retakeTopic(createRankedPhotos({ score: 65, flaws: ['posture'] }, { score: 20 }))).toBeUndefined();
  });

  test('is the most frequent flaw', () => {
    expect(retakeTopic(createWeakPhotos(['posture', 'face_dark'], ['face_dark']))).toBe('face_dark');
  });

  test("prefers the better photo's flaw in a tie", () => {
    expect(retakeTopic(createWeakPhotos(['stranger'], ['eyes_closed']))).toBe('stranger');
  });

  test('ignores a flaw that only one of several losers has', () => {
    expect(retakeTopic(createWeakPhotos([], [], ['stranger']))).toBe('technical');
  });

  test('ignores near-duplicates, which a retake does not fix', () => {
    expect(retakeTopic(createWeakPhotos([], ['near_duplicate']))).toBe('technical');
  });

  test('ignores null sub-scores', () => {
    const landscape = { score: 50, face: null, pose: null, impact: 20 };
    expect(retakeTopic(createRankedPhotos(landscape, landscape))).toBe('impact');
  });
});
