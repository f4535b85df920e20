import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createShot } from '../../../test/sceneFixtures.mjs';
import { alignPhotos } from './alignment';
import { isSameScene, listSeriesFrames } from './sameScene';
import { mapBox } from './transform';

const assertClose = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `expected ${expected} ± ${tolerance}, got ${actual}`);

for (const [parameter, expected] of Object.entries({ x: 0.15, angle: 0.1, scale: 1.12 })) {
  test(`alignPhotos recovers ${parameter}`, () => {
    const { transform } = alignPhotos(createShot(), createShot({ view: { [parameter]: expected } }));
    assertClose(transform[parameter], expected, 0.02);
  });
}

test('alignPhotos returns the inverse transform for swapped arguments', () => {
  const [level, rotated] = [createShot(), createShot({ view: { angle: 0.1 } })];
  assert.equal(alignPhotos(rotated, level).transform.angle, -alignPhotos(level, rotated).transform.angle);
});

test('mapBox moves a box with the scene', () => {
  const alignment = alignPhotos(createShot(), createShot({ view: { x: 0.1 } }));
  assertClose(mapBox({ x: 200, y: 200, width: 100, height: 100 }, alignment).x, 260, 3);
});

test('isSameScene accepts a much darker frame', () => {
  assert.ok(isSameScene(createShot(), createShot({ view: { gain: 0.1 } })));
});

test('isSameScene rejects an unrelated scene', () => {
  assert.ok(!isSameScene(createShot(), createShot({ view: { seed: 1 } })));
});

test('isSameScene rejects two black photos', () => {
  assert.ok(!isSameScene(createShot({ view: { gain: 0 } }), createShot({ view: { gain: 0 } })));
});

test('listSeriesFrames connects the ends of a pan through its middle frame', () => {
  const pan = [-0.22, 0, 0.22].map((x) => createShot({ view: { x } }));
  assert.equal(listSeriesFrames(pan[0], [...pan, createShot({ view: { seed: 1 } })]).length, 3);
});
