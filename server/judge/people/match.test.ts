import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace, createPhoto } from '../../../test/people/fixtures';
import { identifyPeople } from '.';

const listPersonNumbers = (photos) =>
  identifyPeople(photos).map(({ subjects }) => subjects.map(({ person }) => person));

test('people keep their numbers when they swap positions', () => {
  const photo = createPhoto([
    createFace({ identity: 0, x: 300, width: 40 }),
    createFace({ identity: 1, x: 400, width: 40 }),
  ]);
  const swapped = createPhoto([
    createFace({ identity: 1, x: 300, width: 40 }),
    createFace({ identity: 0, x: 400, width: 40 }),
  ]);
  assert.deepEqual(listPersonNumbers([photo, swapped]), [
    [1, 2],
    [2, 1],
  ]);
});

for (const width of [34, 150]) {
  test(`different people in the same position do not match at ${width} px`, () => {
    const photos = [0, 1].map((identity) => createPhoto([createFace({ identity, width })]));
    assert.deepEqual(listPersonNumbers(photos), [[1], [2]]);
  });
}

test('different people in the same uniform do not match', () => {
  const photos = [0, 1].map((identity) => createPhoto([createFace({ identity, clothingLevel: 0.5 })]));
  assert.deepEqual(listPersonNumbers(photos), [[1], [2]]);
});

test('one person matches in another scene and other clothes', () => {
  const firstDay = createPhoto([createFace({ x: 200, clothingLevel: 0.1 })]);
  const secondDay = createPhoto([createFace({ x: 500, clothingLevel: 0.8 })], { sceneIndex: 1 });
  assert.deepEqual(listPersonNumbers([firstDay, secondDay]), [[1], [1]]);
});

test('an identical head matches although a tone curve has shifted its colours', () => {
  const darkenedFace = createFace({ clothingLevel: 0.8 });
  darkenedFace.appearance.skinColour = [0.45, 0.3, 0.25];
  darkenedFace.appearance.hairColours = [[0.05, 0.05, 0.05]];
  const photos = [createPhoto([createFace({ clothingLevel: 0.55 })]), createPhoto([darkenedFace])];
  assert.deepEqual(listPersonNumbers(photos), [[1], [1]]);
});

test('a profile matches the frontal face by hair, clothing and position', () => {
  const frontal = createFace({ identity: 0, clothingLevel: 0.5 });
  const profile = createFace({ identity: 1, clothingLevel: 0.5, yaw: 60 });
  assert.deepEqual(listPersonNumbers([createPhoto([frontal]), createPhoto([profile])]), [[1], [1]]);
});

test('look-alikes in one photo get different numbers', () => {
  const photos = [0, 1].map(() =>
    createPhoto([createFace({ x: 300, width: 40 }), createFace({ x: 400, width: 40 })]),
  );
  assert.deepEqual(listPersonNumbers(photos), [
    [1, 2],
    [1, 2],
  ]);
});
