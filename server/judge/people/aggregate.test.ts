import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace } from '../../../test/people/fixtures';
import { sum } from '../../numbers';
import { aggregateSubjectPenalties } from './aggregate';

function computeTotalPoints(pointsBySubject) {
  const subjects = pointsBySubject.map((points) => ({ face: createFace(), points }));
  const findings = aggregateSubjectPenalties(subjects, ({ points }) => ({ cause: 'eyes_shut', points }));
  return Math.round(sum(findings.map(({ points }) => points)));
}

test('a lone subject costs their full points', () => {
  assert.equal(computeTotalPoints([60]), 60);
});

test('one bad face among ten keeps most of its points', () => {
  assert.equal(computeTotalPoints([...Array(9).fill(0), 100]), 73);
});

test('a second bad face adds to the total', () => {
  assert.ok(computeTotalPoints([60, 30, 0]) > computeTotalPoints([60, 0, 0]));
});

test('a group of equal faces costs as much as one of them', () => {
  assert.equal(computeTotalPoints(Array(10).fill(20)), 20);
});
