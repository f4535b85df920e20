import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPeople, createShot } from '../../../test/sceneFixtures.mjs';
import { isNearDuplicate } from './nearDuplicate';

const CASES = [
  ['a small shift', { view: { x: 0.03 } }, true],
  ['one undetected face', { people: createPeople([1]) }, true],
  ['a different person', { people: createPeople([1, 3]) }, false],
  ['a 20% zoom', { view: { scale: 1.2 } }, false],
  ['a 6° roll', { view: { angle: 0.105 } }, false],
  ['another scene', { view: { seed: 1 } }, false],
];

for (const [difference, options, expected] of CASES) {
  test(`isNearDuplicate is ${expected} for ${difference}`, () => {
    const people = createPeople([1, 2]);
    assert.equal(isNearDuplicate(createShot({ people }), createShot({ people, ...options })), expected);
  });
}
