import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace, createPhoto, createRow } from '../../../test/people/fixtures';
import { identifyPeople } from '.';

const listMissing = (photos) => identifyPeople(photos).map(({ missing }) => missing);

test('a subject whom one frame of a scene lacks is missing from it', () => {
  assert.deepEqual(listMissing([createPhoto(createRow(3)), createPhoto(createRow(3).slice(0, 2))]), [
    [],
    [3],
  ]);
});

test('everyone is missing from a frame that lost all its faces', () => {
  assert.deepEqual(listMissing([createPhoto(createRow(2)), createPhoto([])]), [[], [1, 2]]);
});

test('nobody is missing from a photo of another scene', () => {
  const otherScene = createPhoto(createRow(3).slice(0, 2), { sceneIndex: 1 });
  assert.deepEqual(listMissing([createPhoto(createRow(3)), otherScene]), [[], []]);
});

test('someone who joins one frame of three is not missing from the others', () => {
  const photos = [3, 2, 2].map((count) => createPhoto(createRow(3).slice(0, count)));
  assert.deepEqual(listMissing(photos), [[], [], []]);
});

test('people who take turns in front of one backdrop are not missing', () => {
  assert.deepEqual(listMissing([createPhoto(createRow(2)), createPhoto([createFace({ identity: 2 })])]), [
    [],
    [],
  ]);
});

test('a bystander who left the frame is not missing', () => {
  const withBystander = createPhoto([createFace(), createFace({ identity: 1, x: 650, width: 30 })]);
  assert.deepEqual(listMissing([withBystander, createPhoto([createFace()])]), [[], []]);
});

test('an unrecognisable face where the missing subject stood is not a bystander', () => {
  const obscuredFace = createFace({ identity: 7, x: 454, width: 28, sharpness: 0.3 });
  const photos = [createPhoto([...createRow(3).slice(0, 2), obscuredFace]), createPhoto(createRow(3))];
  const [{ bystanders, missing }] = identifyPeople(photos);
  assert.deepEqual({ bystanders, missing }, { bystanders: [], missing: [3] });
});

test('a doubtful face is not missing from the frame that lacks it', () => {
  assert.deepEqual(listMissing([createPhoto([createFace({ presenceLogit: 5 })]), createPhoto([])]), [[], []]);
});
