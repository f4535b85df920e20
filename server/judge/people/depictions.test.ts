import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace, createPhoto } from '../../../test/people/fixtures';
import { isRealPerson } from './depictions';

const createObject = (kind, x, y, width, height) => ({ kind, confidence: 0.7, box: { x, y, width, height } });
const MAIN_BODY = createObject('person', 100, 130, 200, 446);
const BUST = createObject('person', 520, 150, 160, 170);

const createSecondFace = (options) => createFace({ identity: 1, x: 600, width: 80, ...options });

function createGreyFace() {
  const face = createSecondFace();
  return { ...face, appearance: { ...face.appearance, skinRedness: 0, skinColour: [0.5, 0.5, 0.5] } };
}

function isRealBesideSubject(face, objects) {
  const faces = [createFace({ x: 200, width: 90 }), face];
  return isRealPerson([{ face, photo: createPhoto(faces, { objects: [MAIN_BODY, ...objects] }) }]);
}

const isRealAlone = (face, options) => isRealPerson([{ face, photo: createPhoto([face], options) }]);

test('a bust that ends in mid-air is a poster', () => {
  assert.equal(isRealBesideSubject(createSecondFace(), [BUST]), false);
});

test('a bust behind a table is a person', () => {
  assert.equal(
    isRealBesideSubject(createSecondFace(), [BUST, createObject('dining table', 400, 320, 368, 200)]),
    true,
  );
});

test('a face on a screen is not a person', () => {
  assert.equal(isRealBesideSubject(createSecondFace(), [createObject('tv', 450, 100, 300, 200)]), false);
});

test('a face whose body was not detected is a person', () => {
  assert.equal(isRealBesideSubject(createSecondFace(), []), true);
});

test('a grey face beside a real person is a statue', () => {
  assert.equal(isRealBesideSubject(createGreyFace(), []), false);
});

test('a lone grey face in a colourful scene is a statue', () => {
  assert.equal(isRealAlone(createGreyFace()), false);
});

test('a grey face in a monochrome photo is a person', () => {
  assert.equal(isRealAlone(createGreyFace(), { colourVariety: 0 }), true);
});

test('an overexposed face beside a real person is a person', () => {
  assert.equal(isRealBesideSubject({ ...createGreyFace(), light: { highlightLuma: 250 } }, []), true);
});

test('a face under green light is a person', () => {
  const face = createGreyFace();
  assert.equal(isRealAlone({ ...face, appearance: { ...face.appearance, skinRedness: -0.2 } }), true);
});

test('a weak detection in a single frame is not a person', () => {
  assert.equal(isRealBesideSubject(createSecondFace({ confidence: 0.45, presenceLogit: 5 }), []), false);
});

test('a weak detection that the mesh confirms is a person', () => {
  assert.equal(isRealBesideSubject(createSecondFace({ confidence: 0.45, presenceLogit: 25 }), []), true);
});
