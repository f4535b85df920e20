import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace, createPhoto, createRow, EYES } from '../../../test/people/fixtures';
import { identifyPeople } from '.';

const CLOSED = { leftEyeOpen: 0.05, rightEyeOpen: 0.05 };

function createLocatedHint(faces, index) {
  const { x, y, width, height } = faces[index].box;
  const box = { x: x / 768, y: y / 576, width: width / 768, height: height / 576 };
  return { faceCount: faces.length, ...CLOSED, faces: [{ ...CLOSED, box }] };
}

/** Judges `faces` beside a frame in which everyone's eyes are open. */
function listClosedIndexes(faces, hint) {
  const openFrame = createPhoto(createRow(faces.length, {}, faces[0].box.width));
  const [{ subjects }] = identifyPeople([createPhoto(faces, { hint }), openFrame]);
  return subjects.flatMap(({ eyes }, index) => (eyes === 'closed' ? index : []));
}

test('an ambiguous blink among ten people is not flagged without a hint', () => {
  assert.deepEqual(listClosedIndexes(createRow(10, { 6: EYES.narrow })), []);
});

test('a hint with a box confirms an ambiguous blink on that face only', () => {
  const faces = createRow(10, { 2: EYES.narrow, 6: EYES.narrow });
  assert.deepEqual(listClosedIndexes(faces, createLocatedHint(faces, 6)), [6]);
});

test('a hint without a box applies to the least open eyes', () => {
  assert.deepEqual(listClosedIndexes(createRow(10, { 6: EYES.narrow }), { faceCount: 10, ...CLOSED }), [6]);
});

test('a hint does not close plainly open eyes', () => {
  const faces = createRow(10);
  assert.deepEqual(listClosedIndexes(faces, createLocatedHint(faces, 6)), []);
});

test('a hint confirms a blink on a face that is too small to read alone', () => {
  const faces = createRow(10, { 6: EYES.shut }, 22);
  assert.deepEqual(listClosedIndexes(faces, createLocatedHint(faces, 6)), [6]);
});

test('a hint does not close eyes behind sunglasses', () => {
  const faces = createRow(10, { 6: EYES.sunglasses });
  assert.deepEqual(listClosedIndexes(faces, createLocatedHint(faces, 6)), []);
});

test('narrow eyes that are hinted in every frame stay open', () => {
  const photos = [0, 1].map(() =>
    createPhoto([createFace({ eyes: EYES.narrow })], { hint: { faceCount: 1, ...CLOSED } }),
  );
  assert.deepEqual(
    identifyPeople(photos).map(({ subjects }) => subjects[0].eyes),
    ['open', 'open'],
  );
});
