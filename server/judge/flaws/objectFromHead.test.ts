import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createShot, FACE_WIDTH, listCauses, toPoint } from '../../../test/bodies/fixtures';
import { POSES } from '../../../test/bodies/poses';
import { boxAround } from '../../geometry';
import { checkObjectFromHead } from './objectFromHead';

function createShotWithPole(strength, poses = [POSES.relaxed]) {
  const head = boxAround(toPoint([0, 0]), FACE_WIDTH);
  const box = boxAround(toPoint([0, -2]), 8, 2 * FACE_WIDTH);
  return createShot({ poses, bodies: { protrusions: [{ kind: 'tallPole', head, box, strength }] } });
}

const createShotWithPlant = (offset) =>
  createShot({
    objects: [{ kind: 'potted plant', confidence: 0.6, box: boxAround(toPoint(offset), 1.5 * FACE_WIDTH) }],
  });

test('a high-contrast pole above the head is reported', () => {
  assert.deepEqual(listCauses(checkObjectFromHead, createShotWithPole(80)), ['object_from_head']);
});

test('a low-contrast line above the head is not reported', () => {
  assert.deepEqual(listCauses(checkObjectFromHead, createShotWithPole(30)), []);
});

test('a pole needs more contrast in a group of four', () => {
  assert.deepEqual(listCauses(checkObjectFromHead, createShotWithPole(80, Array(4).fill(POSES.relaxed))), []);
});

test('an arm above the head is not a pole', () => {
  assert.deepEqual(listCauses(checkObjectFromHead, createShotWithPole(80, [POSES.armRaised])), []);
});

test('a pole just above the threshold is not reported when its retakes are just below it', () => {
  assert.deepEqual(
    listCauses(checkObjectFromHead, createShotWithPole(50), [createShotWithPole(44), createShotWithPole(45)]),
    [],
  );
});

test('a potted plant directly behind the head is reported', () => {
  assert.deepEqual(listCauses(checkObjectFromHead, createShotWithPlant([0, -1.5])), ['object_from_head']);
});

test('a potted plant beside the head is not reported', () => {
  assert.deepEqual(listCauses(checkObjectFromHead, createShotWithPlant([1.5, -1.5])), []);
});
