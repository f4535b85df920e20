import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resampleWindow, toPhoto } from './window';

function painted(side, colourAt) {
  const pixels = Array.from({ length: side * side }, (_, i) => colourAt(i % side, Math.floor(i / side)));
  return { width: side, height: side, rgb: Uint8Array.from(pixels.flat()) };
}
const SIZE = { width: 20, height: 10 };

test('each pixel of a turned, mirrored or shrunken window comes from where toPhoto says', () => {
  const photo = painted(256, (x, y) => [x, y, 0]);
  for (const shape of [
    { width: 10, height: 5, angle: 0.6 },
    { width: 30, height: 15, mirrored: true },
    { width: 180, height: 90, angle: -2 },
  ]) {
    const window = { centre: { x: 120, y: 130 }, ...shape };
    const { rgb } = resampleWindow(photo, window, SIZE);
    for (let i = 0; i < 200; i++) {
      const { x, y } = toPhoto(window, SIZE)((i % 20) + 0.5, Math.floor(i / 20) + 0.5);
      assert.ok(Math.abs(rgb[3 * i] - x) <= 1 && Math.abs(rgb[3 * i + 1] - y) <= 1);
    }
  }
});

test('fine texture shrinks to its average, and what lies outside the photo is black', () => {
  const stripes = painted(200, (x) => Array(3).fill(x % 2 ? 200 : 0));
  const { rgb } = resampleWindow(stripes, { centre: { x: 0, y: 100 }, width: 140, height: 70 }, SIZE);
  assert.deepEqual(new Set(rgb.subarray(0, 27)), new Set([0]));
  assert.deepEqual(new Set(rgb.subarray(30, 60)), new Set([100]));
});
