import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClosedEyesCopy, createGroupComposite, createPortrait } from '../../../test/people/composites';
import { blurred, darkened, groupPhoto, samplePart, tinted } from '../../../test/photos';
import { compare } from '../../compare';
import { measurePhoto } from '../../vision/measure';
import { identifyPeople } from '.';

async function judgePhotos(...photos) {
  return (await compare({ photos, purpose: 'social', language: 'en' }, measurePhoto)).photos;
}

async function closeEyes(photo) {
  return createClosedEyesCopy(photo, (await measurePhoto(photo)).faces[0]);
}

const createPortraits = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => createPortrait(index)));
const hasClosedEyes = ({ flaws }) => flaws.includes('eyes_closed');
const listClosedIndexes = ({ subjects }) =>
  subjects.flatMap(({ eyes }, index) => (eyes === 'closed' ? index : []));
const listPersonNumbers = ({ subjects }) => subjects.map(({ person }) => person);

test('only the copy of a portrait with closed eyes gets eyes_closed', async () => {
  const photo = await createPortrait(1);
  assert.deepEqual((await judgePhotos(photo, await closeEyes(photo))).map(hasClosedEyes), [false, true]);
});

test('real closed eyes are found without an open frame to compare with', async () => {
  const photo = await groupPhoto(1);
  const [result] = await judgePhotos(photo, photo);
  assert.deepEqual(listClosedIndexes(result), [1]);
});

test('a blink among ten people is found on the right face', async () => {
  const portraits = await createPortraits(10);
  const blinkFrame = await createGroupComposite(portraits.with(6, await closeEyes(portraits[6])));
  const results = await judgePhotos(await createGroupComposite(portraits), blinkFrame);
  assert.deepEqual(results.map(listClosedIndexes), [[], [6]]);
});

for (const [degradation, degrade] of [
  ['blurred', blurred],
  ['heavily blurred', (photo) => blurred(photo, 12)],
  ['darkened', darkened],
]) {
  test(`open eyes in a ${degradation} copy do not get eyes_closed`, async () => {
    const photo = await groupPhoto(6);
    assert.deepEqual((await judgePhotos(photo, await degrade(photo))).map(hasClosedEyes), [false, false]);
  });

  test(`a photo with closed eyes beats its ${degradation} copy`, async () => {
    const photo = await groupPhoto(1);
    const [result] = await judgePhotos(photo, await degrade(photo));
    assert.equal(result.rank, 1);
  });
}

test('real people keep their numbers when they swap positions', async () => {
  const portraits = await createPortraits(4);
  const results = await judgePhotos(
    await createGroupComposite(portraits),
    await createGroupComposite(portraits.toReversed()),
  );
  assert.deepEqual(listPersonNumbers(results[1]), listPersonNumbers(results[0]).toReversed());
});

test('different real people in the same position get different numbers', async () => {
  const results = await judgePhotos(...(await createPortraits(5)));
  assert.equal(new Set(results.flatMap(listPersonNumbers)).size, 5);
});

test('a real person keeps their number in different light and framing', async () => {
  const widerView = await samplePart(3, { left: 900, top: 0, width: 500, height: 520 });
  const results = await judgePhotos(await createPortrait(1), await tinted(widerView, [0.8, 0.7, 0.5]));
  assert.deepEqual(results.map(listPersonNumbers), [[1], [1]]);
});

test('nobody is missing between photos that show one person on different days', async () => {
  const photos = await Promise.all([await groupPhoto(1), await createPortrait(1)].map(measurePhoto));
  const people = identifyPeople(photos.map((photo) => ({ ...photo, hint: { faceCount: null } })));
  assert.deepEqual(
    people.flatMap(({ missing }) => missing),
    [],
  );
});
