import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createShot, FACE_WIDTH, listCauses, toPoint } from '../../../test/bodies/fixtures';
import { POSES } from '../../../test/bodies/poses';
import { boxAround } from '../../geometry';
import { checkClenchedHands, checkHandOverFace, checkSplayedHands } from './awkwardHands';

const FIST = { reach: Array(4).fill(0.8), spread: 15 };
const OPEN = { reach: Array(4).fill(1.7), spread: 15 };
const SPLAYED = { reach: Array(4).fill(1.9), spread: 60 };

/** A subject in `pose` whose left hand has the properties in `hand`, and `fingertips` as further landmarks. */
function createShotWithHand(pose, hand, { fingertips = [], objects = [] } = {}) {
  const wrist = toPoint(pose[0].wrist);
  const points = [
    ...Array(21 - fingertips.length).fill(wrist),
    ...fingertips.map((offset) => toPoint(offset)),
  ];
  const hands = [{ box: boxAround(wrist, FACE_WIDTH), confidence: 0.98, points, ...hand }];
  return createShot({ poses: [pose], objects, bodies: { hands } });
}

const ON_MOUTH = [-0.1, 0, 0.1].map((x) => [x, 0.25]);

test('fingers on the mouth are a hand over the face', () => {
  const shot = createShotWithHand(POSES.handUnderChin, OPEN, { fingertips: ON_MOUTH });
  assert.deepEqual(listCauses(checkHandOverFace, shot), ['hand_over_face']);
});

test('a low-confidence hand on the mouth is ignored', () => {
  const shot = createShotWithHand(
    POSES.handUnderChin,
    { ...OPEN, confidence: 0.75 },
    { fingertips: ON_MOUTH },
  );
  assert.deepEqual(listCauses(checkHandOverFace, shot), []);
});

test('one fingertip beside an eye is not a hand over the face', () => {
  const shot = createShotWithHand(POSES.handUnderChin, OPEN, { fingertips: [[0.25, 0]] });
  assert.deepEqual(listCauses(checkHandOverFace, shot), []);
});

test('a forearm that ends at the nose is a hand over the face without hand landmarks', () => {
  assert.deepEqual(listCauses(checkHandOverFace, createShot({ poses: [POSES.handOverFace] })), [
    'hand_over_face',
  ]);
});

test('a hand behind the head is not a hand over the face', () => {
  const [left, right] = POSES.relaxed;
  const pose = [{ ...left, elbow: [1.9, 0.1], wrist: [0.5, -0.1] }, right];
  assert.deepEqual(listCauses(checkHandOverFace, createShot({ poses: [pose] })), []);
});

test('a hand over the face in one frame of nine is reported', () => {
  const retakes = Array.from({ length: 8 }, () => createShot());
  assert.deepEqual(listCauses(checkHandOverFace, createShot({ poses: [POSES.handOverFace] }), retakes), [
    'hand_over_face',
  ]);
});

test('a fist on a hanging arm is clenched', () => {
  assert.deepEqual(listCauses(checkClenchedHands, createShotWithHand(POSES.relaxed, FIST)), [
    'hand_clenched',
  ]);
});

test('an open hand on a hanging arm is not clenched', () => {
  assert.deepEqual(listCauses(checkClenchedHands, createShotWithHand(POSES.relaxed, OPEN)), []);
});

test('a raised fist is not reported', () => {
  assert.deepEqual(listCauses(checkClenchedHands, createShotWithHand(POSES.waving, FIST)), []);
});

test('a fist that holds a bag is not reported', () => {
  const objects = [{ kind: 'handbag', confidence: 0.6, box: boxAround(toPoint([1.25, 5]), 2 * FACE_WIDTH) }];
  assert.deepEqual(listCauses(checkClenchedHands, createShotWithHand(POSES.relaxed, FIST, { objects })), []);
});

test('spread fingers on an outstretched arm are splayed', () => {
  assert.deepEqual(listCauses(checkSplayedHands, createShotWithHand(POSES.armOutstretched, SPLAYED)), [
    'hand_splayed',
  ]);
});

test('spread fingers in a wave are not reported', () => {
  assert.deepEqual(listCauses(checkSplayedHands, createShotWithHand(POSES.waving, SPLAYED)), []);
});

test('spread fingers that rest at the hip are not reported', () => {
  assert.deepEqual(listCauses(checkSplayedHands, createShotWithHand(POSES.relaxed, SPLAYED)), []);
});
