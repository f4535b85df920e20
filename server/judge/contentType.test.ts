import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDetection, createPeople, createShot } from '../../test/sceneFixtures.mjs';
import { classifyContentTypes } from './contentType';

const OBJECT_SCORES = { landscape: 0, pet: 0, object: 1 };
const DOG = createDetection('dog', [0.1, 0.1, 0.8, 0.8], 0.35);
const PET_SCENE = { contentScores: { landscape: 0, pet: 1, object: 0.1 }, objects: [DOG] };

const CASES = [
  ['one subject', { people: createPeople([1]) }, 'single'],
  ['two subjects', { people: createPeople([1, 2]) }, 'group'],
  ['one subject whose companion is hidden', { people: { ...createPeople([1]), missing: [2] } }, 'group'],
  [
    'a large person without a visible face',
    { objects: [createDetection('person', [0.3, 0.2, 0.3, 0.8])] },
    'single',
  ],
  [
    'distant tourists',
    { objects: [0.2, 0.5].map((x) => createDetection('person', [x, 0.6, 0.04, 0.15])) },
    'landscape',
  ],
  ['one tiny face in scenery', { people: createPeople([1], 16) }, 'landscape'],
  [
    'a plate in front of a headless diner',
    { contentScores: OBJECT_SCORES, objects: [createDetection('person', [0, 0, 0.5, 0.3])] },
    'object',
  ],
  [
    'something detected as both a dog and a person',
    { ...PET_SCENE, objects: [DOG, { ...DOG, kind: 'person' }] },
    'object',
  ],
  [
    'an object held in a hand',
    { contentScores: OBJECT_SCORES, objects: [createDetection('person', [0, 0.3, 0.7, 0.7])] },
    'object',
  ],
  ['an animal', PET_SCENE, 'pet'],
];

for (const [description, options, expected] of CASES) {
  test(`a photo of ${description} is classified as ${expected}`, () => {
    assert.deepEqual(classifyContentTypes([createShot(options)]), [expected]);
  });
}

test('a degraded copy without detections takes the type of its clearest copy', () => {
  const photos = [createShot({ people: createPeople([1, 2]) }), createShot({ opinionScore: 20 })];
  assert.deepEqual(classifyContentTypes(photos), ['group', 'group']);
});

test('an ambiguous photo follows the rest of the set', () => {
  const ambiguous = createShot({
    view: { seed: 1 },
    objects: [DOG],
    contentScores: { landscape: 0, pet: 0.45, object: 0.55 },
  });
  assert.deepEqual(classifyContentTypes([createShot(PET_SCENE), ambiguous]), ['pet', 'pet']);
});

test('unrelated photos keep their own types', () => {
  const photos = [createShot(PET_SCENE), createShot({ view: { seed: 1 } })];
  assert.deepEqual(classifyContentTypes(photos), ['pet', 'landscape']);
});
