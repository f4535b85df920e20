import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createShot, listCauses } from '../../../test/bodies/fixtures';
import { POSES } from '../../../test/bodies/poses';
import { checkCutFeet, checkCutHands } from './croppedLimbs';

const CROP_OFFSETS = { elbows: 3, wrists: 4.35, thighs: 5.5, knees: 6.8, ankles: 8.9 };
const GROUP_POSES = Array(4).fill(POSES.relaxed);

test('a frame that ends at the ankles cuts the feet', () => {
  assert.deepEqual(listCauses(checkCutFeet, createShot({ cropOffset: CROP_OFFSETS.ankles })), ['foot_cut']);
});

test('a frame that ends at mid-thigh does not cut the feet', () => {
  assert.deepEqual(listCauses(checkCutFeet, createShot({ cropOffset: CROP_OFFSETS.thighs })), []);
});

test('a group that is framed at the knees has no cut feet', () => {
  assert.deepEqual(
    listCauses(checkCutFeet, createShot({ poses: GROUP_POSES, cropOffset: CROP_OFFSETS.knees })),
    [],
  );
});

test('a group that is framed at the ankles has cut feet', () => {
  const shot = createShot({ poses: GROUP_POSES, cropOffset: CROP_OFFSETS.ankles });
  assert.deepEqual(listCauses(checkCutFeet, shot), ['foot_cut']);
});

test('a retake with the same framing has cut feet even when its legs are not detected', () => {
  const cropOffset = CROP_OFFSETS.ankles;
  const shot = createShot({ cropOffset, bodies: { skeletons: [] } });
  assert.deepEqual(listCauses(checkCutFeet, shot, [createShot({ cropOffset }), createShot({ cropOffset })]), [
    'foot_cut',
  ]);
});

test('a full-length photo has no cut feet among retakes that do', () => {
  const cropOffset = CROP_OFFSETS.ankles;
  assert.deepEqual(
    listCauses(checkCutFeet, createShot(), [createShot({ cropOffset }), createShot({ cropOffset })]),
    [],
  );
});

test('a frame that ends at the wrist cuts the hand', () => {
  assert.deepEqual(listCauses(checkCutHands, createShot({ cropOffset: CROP_OFFSETS.wrists })), ['hand_cut']);
});

test('a portrait that ends at the elbows has no cut hand', () => {
  assert.deepEqual(listCauses(checkCutHands, createShot({ cropOffset: CROP_OFFSETS.elbows })), []);
});
