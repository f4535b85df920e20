import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findUnmetRequirement } from './contentRequirements';
import { EMPHASES } from './purposes';

const createShot = (contentType, subjectCount, missingCount = 0) => ({
  contentType,
  people: { subjects: Array(subjectCount), missing: Array(missingCount) },
});

const listUnmetRequirements = (purpose, set) =>
  set.map((shot) => findUnmetRequirement(shot, set, EMPHASES[purpose]));

for (const purpose of ['profile', 'dating']) {
  test(`${purpose} requires a single face`, () => {
    const set = [createShot('group', 3), createShot('single', 1)];
    assert.deepEqual(listUnmetRequirements(purpose, set), ['one_face', undefined]);
  });
}

test('a requirement that no photo meets is ignored', () => {
  const set = [createShot('group', 3), createShot('landscape', 0)];
  assert.deepEqual(listUnmetRequirements('profile', set), [undefined, undefined]);
});

test('couple rejects three people with one face occluded', () => {
  const set = [createShot('group', 2), createShot('group', 2, 1)];
  assert.deepEqual(listUnmetRequirements('couple', set), [undefined, 'two_people']);
});
