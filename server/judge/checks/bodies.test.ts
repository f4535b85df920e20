import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFigure, createShot, listCauses } from '../../../test/bodies/fixtures';
import { POSES } from '../../../test/bodies/poses';
import { BODY_CHECKS } from './bodies';

const checkBodies = (shot, set) => BODY_CHECKS.flatMap((check) => check(shot, set));

const listPoints = (cause, set) =>
  set.map((shot) => checkBodies(shot, set).find((finding) => finding.cause === cause)?.points ?? 0);

const BOX = { x: 500, y: 130, width: 100, height: 200 };
const createBusyShot = (busyness, options = {}) =>
  createShot({ ...options, bodies: { backdrop: { busyness, things: 0, box: BOX } } });
const createShotWithStranger = () => createShot({ bodies: { figures: [createFigure(BOX, 16)] } });

test('a landscape gets no pose or background findings', () => {
  assert.deepEqual(listCauses(checkBodies, { ...createBusyShot(0.5), contentType: 'landscape' }), []);
});

test('a plain background costs nothing', () => {
  assert.deepEqual(listPoints('busy_background', [createBusyShot(0)]), [0]);
});

test('a much busier background costs more than its retake', () => {
  const [calmPoints, busyPoints] = listPoints('busy_background', [
    createBusyShot(0.05),
    createBusyShot(0.25),
  ]);
  assert.ok(busyPoints > calmPoints + 10);
});

test('retakes whose backgrounds differ by noise cost the same', () => {
  const [firstPoints, secondPoints] = listPoints('busy_background', [
    createBusyShot(0.1),
    createBusyShot(0.14),
  ]);
  assert.equal(firstPoints, secondPoints);
});

test('a very busy background is cluttered', () => {
  assert.ok(listCauses(checkBodies, createBusyShot(0.45)).includes('cluttered'));
});

test('the background of an ordinary room is not cluttered', () => {
  assert.ok(!listCauses(checkBodies, createBusyShot(0.15)).includes('cluttered'));
});

test('retakes on either side of the clutter threshold get the same result', () => {
  const [firstPoints, secondPoints] = listPoints('cluttered', [createBusyShot(0.27), createBusyShot(0.32)]);
  assert.equal(firstPoints, secondPoints);
});

test('a blurred copy costs as much as the busy background that it hides', () => {
  const [sharpPoints, blurredPoints] = listPoints('busy_background', [
    createBusyShot(0.25),
    createBusyShot(0.02, { sharpness: 0.2 }),
  ]);
  assert.equal(blurredPoints, sharpPoints);
});

test('a blurred copy inherits the stranger of its sharp original', () => {
  assert.ok(
    listCauses(checkBodies, createShot({ sharpness: 0.2 }), [createShotWithStranger()]).includes('stranger'),
  );
});

test('a blurred photo of another scene inherits no stranger', () => {
  const shot = createShot({ sharpness: 0.2, sceneIndex: 1 });
  assert.ok(!listCauses(checkBodies, shot, [createShotWithStranger()]).includes('stranger'));
});

test('a hunched pose costs more than an upright retake', () => {
  const [uprightPoints, hunchedPoints] = listPoints('uneasy_pose', [
    createShot(),
    createShot({ poses: [POSES.slouched] }),
  ]);
  assert.ok(hunchedPoints > uprightPoints);
});

test('an undetected pose costs as much as the pose in its retake', () => {
  const [detectedPoints, undetectedPoints] = listPoints('uneasy_pose', [
    createShot({ poses: [POSES.stiff] }),
    createShot({ bodies: { skeletons: [] } }),
  ]);
  assert.equal(undetectedPoints, detectedPoints);
});

test('a full-length photo has no body_partial points', () => {
  assert.deepEqual(listPoints('body_partial', [createShot()]), [0]);
});

test('a tighter crop has more body_partial points', () => {
  const [thighPoints, chestPoints] = listPoints('body_partial', [
    createShot({ cropOffset: 5.5 }),
    createShot({ cropOffset: 2 }),
  ]);
  assert.ok(chestPoints > thighPoints);
});
