import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createShot, listCauses, toPoint } from '../../../test/bodies/fixtures';
import { POSES } from '../../../test/bodies/poses';
import { boxAround } from '../../geometry';
import { checkSlouch, checkStiffness } from './posture';

const { relaxed, slouched, stiff } = POSES;

test('a head at the height of the shoulders is a slouch', () => {
  assert.deepEqual(listCauses(checkSlouch, createShot({ poses: [slouched] })), ['slouch']);
});

test('an upright subject has no slouch', () => {
  assert.deepEqual(listCauses(checkSlouch, createShot()), []);
});

test('a slouch is attributed to the subject who slouches', () => {
  const shot = createShot({ poses: [relaxed, slouched] });
  assert.equal(checkSlouch(shot, [shot])[0].person, 2);
});

test('a crouch on a skateboard is not a slouch', () => {
  const objects = [{ kind: 'skateboard', confidence: 0.6, box: boxAround(toPoint([0, 8]), 100, 20) }];
  assert.deepEqual(listCauses(checkSlouch, createShot({ poses: [slouched], objects })), []);
});

test('a crouch in a group of four is not a slouch', () => {
  assert.deepEqual(listCauses(checkSlouch, createShot({ poses: [slouched, relaxed, relaxed, relaxed] })), []);
});

test('standing square to the lens with straight arms is stiff', () => {
  assert.deepEqual(listCauses(checkStiffness, createShot({ poses: [stiff] })), ['stiff']);
});

test('a subject with one bent arm is not stiff', () => {
  assert.deepEqual(listCauses(checkStiffness, createShot()), []);
});

test('one subject with straight arms does not make a relaxed group stiff', () => {
  assert.deepEqual(listCauses(checkStiffness, createShot({ poses: [stiff, relaxed, relaxed] })), []);
});
