import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareReplySchema, FACE_FLAWS, LANGUAGES } from '@winnow/contract';

import { blurred, darkened, groupPhoto, portrait, samplePart } from '../test/photos';
import { compare } from './compare';
import { measurePhoto } from './vision/measure';

const measured = new Map();
function measureOnce(jpeg) {
  if (!measured.has(jpeg)) measured.set(jpeg, measurePhoto(jpeg));
  return measured.get(jpeg);
}

async function judge(photos, request) {
  const reply = await compare({ photos, purpose: 'social', language: 'en', ...request }, measureOnce);
  assert.deepEqual(compareReplySchema(photos.length).parse(reply), reply);
  return reply.photos;
}

const withSpoiledCopies = async (clean) => [clean, await blurred(clean), await darkened(clean)];
const portraits = await withSpoiledCopies(await portrait());

for (const number of [1, 2, 3, 4, 5, 6]) {
  test(`sample ${number} beats its blurred and darkened copies in any order, each for its own fault`, async () => {
    const photos = await withSpoiledCopies(await groupPhoto(number));
    const results = await judge(photos);
    assert.equal(results[0].rank, 1);
    assert.match(results[1].reason, /blur/);
    assert.match(results[2].reason, /dark/);
    assert.deepEqual(
      results.map(({ contentType }) => contentType),
      ['group', 'group', 'group'],
    );
    for (const order of [
      [0, 2, 1],
      [1, 0, 2],
      [1, 2, 0],
      [2, 0, 1],
      [2, 1, 0],
    ]) {
      assert.deepEqual(
        await judge(order.map((i) => photos[i])),
        order.map((i) => results[i]),
      );
    }
  });
}

test('the best of a bad set is not Great or Shareable', async () => {
  for (const { verdict } of await judge(portraits.slice(1))) assert.match(verdict, /Weak|Skip/);
});

test('of two near-identical frames the lower is the duplicate, within 3 points', async () => {
  const frames = await Promise.all(
    [0, 12].map((left) => samplePart(3, { left, top: 0, width: 1900, height: 1340 })),
  );
  const [first, second] = (await judge(frames)).sort((a, b) => a.rank - b.rank);
  assert.deepEqual([first.duplicateOfRank, second.duplicateOfRank], [null, 1]);
  assert.deepEqual(second.flaws, [...first.flaws, 'near_duplicate']);
  assert.ok(first.score - second.score <= 3);
});

test('the purpose chooses between a portrait and the group', async () => {
  const photos = [portraits[0], await groupPhoto(3)];
  const ranks = async (purpose) => (await judge(photos, { purpose })).map(({ rank }) => rank);
  assert.deepEqual(await ranks('profile'), [1, 2]);
  assert.deepEqual(await ranks('dating'), [1, 2]);
  assert.deepEqual(await ranks('friends'), [2, 1]);
});

test('a hinted face count of 0 removes face flaws and leaves the scores', async () => {
  const faceFlaws = (results) =>
    results.flatMap(({ flaws }) => flaws.filter((flaw) => FACE_FLAWS.includes(flaw)));
  const plain = await judge(portraits);
  const hinted = await judge(portraits, { hints: portraits.map(() => ({ faceCount: 0 })) });
  assert.notDeepEqual(faceFlaws(plain), []);
  assert.deepEqual(faceFlaws(hinted), []);
  assert.deepEqual(
    hinted.map(({ score }) => score),
    plain.map(({ score }) => score),
  );
});

test('each of the 19 languages answers in its own words', async () => {
  const replies = await Promise.all(LANGUAGES.map((language) => judge(portraits, { language })));
  for (const index of portraits.keys()) {
    assert.equal(new Set(replies.map((results) => results[index].reason)).size, 19);
  }
});
