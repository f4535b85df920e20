import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { rankPhotos } from './rank';

const sameFrame = (a, b) => a.frame === b.frame;
const photo = (frame, score, ...flaws) => ({ frame, score, flaws });
const standings = (...photos) =>
  rankPhotos(photos, sameFrame).map(({ frame, score, duplicateOfRank }) => [frame, score, duplicateOfRank]);

const anySet = fc.uniqueArray(
  fc.record({
    frame: fc.nat(3),
    score: fc.nat(4000).map((value) => 60 + value / 100),
    flaws: fc.subarray(['eyes_closed', 'stranger']),
  }),
  { minLength: 2, maxLength: 9, selector: ({ score }) => score },
);
const forAnySet = (check) => fc.assert(fc.property(anySet, check), { seed: 1, numRuns: 1000 });

test('ranks run from 1, the best photo wins, and scores never rise as rank falls', () =>
  forAnySet((photos) => {
    const ranking = rankPhotos(
      photos.map((one) => ({ ...one, earned: one.score })),
      sameFrame,
    );
    assert.deepEqual(
      ranking.map(({ rank }) => rank),
      photos.map((_, index) => index + 1),
    );
    assert.equal(ranking[0].earned, Math.max(...photos.map(({ score }) => score)));
    assert.ok(ranking.slice(1).every(({ score }, above) => score <= ranking[above].score));
    assert.ok(
      ranking.every(({ score, earned }) => score >= Math.round(earned)),
      'a duplicate pays no penalty',
    );
  }));

test('the order given changes nothing', () =>
  forAnySet((photos) => assert.deepEqual(standings(...photos.toReversed()), standings(...photos))));

test('a duplicate names a look-alike above it, and is within 3 points of it where their flaws are the same', () =>
  forAnySet((photos) => {
    const ranking = rankPhotos(photos, sameFrame);
    for (const one of ranking.filter(({ duplicateOfRank }) => duplicateOfRank)) {
      const twin = ranking[one.duplicateOfRank - 1];
      assert.ok(twin.rank < one.rank && sameFrame(twin, one));
      assert.ok(String(twin.flaws) !== String(one.flaws) || twin.score - one.score <= 3);
    }
  }));

test('a blink is a duplicate of its open-eyed twin, and a much softer copy is not', () => {
  assert.deepEqual(standings(photo('a', 58, 'eyes_closed'), photo('a', 84))[1], ['a', 58, 1]);
  assert.deepEqual(standings(photo('a', 58), photo('a', 84))[1], ['a', 58, null]);
});
