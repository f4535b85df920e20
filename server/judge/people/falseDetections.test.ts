import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace, createPhoto } from '../../../test/people/fixtures';
import { isUnconfirmedDetection } from './falseDetections';

const createWeakFace = () => createFace({ confidence: 0.62, presenceLogit: 4 });

function isUnconfirmedBeside(face, otherPhoto) {
  const photo = createPhoto([face]);
  return isUnconfirmedDetection([{ face, photo }], [photo, otherPhoto]);
}

test('a weak face that another frame of its scene lacks is unconfirmed', () => {
  assert.equal(isUnconfirmedBeside(createWeakFace(), createPhoto([])), true);
});

test('a clear face needs no confirmation', () => {
  assert.equal(isUnconfirmedBeside(createFace({}), createPhoto([])), false);
});

test('a photo of another scene is no evidence against a weak face', () => {
  assert.equal(isUnconfirmedBeside(createWeakFace(), createPhoto([], { sceneIndex: 1 })), false);
});
