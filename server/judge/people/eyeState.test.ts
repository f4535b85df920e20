import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace, createPhoto, EYES } from '../../../test/people/fixtures';
import { assessEyes } from './eyeState';

/** Takes the options of one person's face in each frame. */
function listEyeStates(...frames) {
  const track = frames.map(createFace).map((face) => ({ face, photo: createPhoto([face]) }));
  return assessEyes(track).map(({ eyes }) => eyes);
}

for (const width of [34, 150]) {
  test(`a blink is closed at ${width} px`, () => {
    assert.deepEqual(listEyeStates({ width }, { width, eyes: EYES.shut }), ['open', 'closed']);
  });

  test(`eyes that are shut in every frame are closed at ${width} px`, () => {
    assert.deepEqual(listEyeStates({ width, eyes: EYES.shut }, { width, eyes: EYES.shut }), [
      'closed',
      'closed',
    ]);
  });

  test(`eyes that are narrow in every frame are open at ${width} px`, () => {
    assert.deepEqual(listEyeStates({ width, eyes: EYES.narrow }, { width, eyes: EYES.narrow }), [
      'open',
      'open',
    ]);
  });
}

test("eyes much narrower than in the person's best frame are closed", () => {
  assert.deepEqual(listEyeStates({}, { eyes: EYES.narrow }), ['open', 'closed']);
});

test('eyes narrowed by laughter are open', () => {
  assert.deepEqual(listEyeStates({}, { eyes: EYES.narrow, smile: 1 }), ['open', 'open']);
});

test('eyes shut in laughter are closed', () => {
  assert.deepEqual(listEyeStates({}, { eyes: EYES.shut, smile: 1 }), ['open', 'closed']);
});

test('eyes on a face much more blurred than in another frame are unknown', () => {
  assert.deepEqual(listEyeStates({ width: 50 }, { width: 50, eyes: EYES.shut, sharpness: 0.4 }), [
    'open',
    'unknown',
  ]);
});

test('near-identical frames on either side of the threshold get the same state', () => {
  const frames = [0.07, 0.085].map((opening) => ({ width: 40, eyes: { ...EYES.shut, opening } }));
  assert.equal(new Set(listEyeStates(...frames)).size, 1);
});

test('one wide-eyed frame does not make ordinary eyes closed', () => {
  assert.deepEqual(listEyeStates({ eyes: EYES.wide }, {}), ['open', 'open']);
});

for (const [condition, options] of [
  ['behind sunglasses', { eyes: EYES.sunglasses }],
  ['in profile', { yaw: 60 }],
  ['on a tiny face', { width: 20 }],
  ['on a small, blurred face', { width: 40, sharpness: 0.1 }],
  ['outside the photo', { y: -10 }],
]) {
  test(`eyes ${condition} are unknown`, () => {
    assert.deepEqual(listEyeStates({ eyes: EYES.shut, ...options }), ['unknown']);
  });
}
