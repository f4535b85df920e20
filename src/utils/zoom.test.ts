import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import {
  confined,
  MAX_SCALE,
  photoPointAt,
  photoRect,
  pinned,
  projectBox,
  WHOLE_PHOTO,
  zoomedTo,
} from './zoom';

/** The unzoomed photo is 400 × 300 points, with 50 points of stage above and below it. */
const frame = { photo: { width: 4000, height: 3000 }, stage: { width: 400, height: 400 } };
const EPSILON = 1e-6;

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

test('an unzoomed photo is fitted and centered', () => {
  expect(photoRect(WHOLE_PHOTO, frame)).toEqual({ x: 0, y: 50, width: 400, height: 300 });
});

test.each([
  [0.2, 1],
  [100, MAX_SCALE],
])('a scale of %d is clamped to %d', (scale, expected) => {
  expect(confined({ ...WHOLE_PHOTO, scale }, frame).scale).toBe(expected);
});

test('a photo that is larger than the stage covers it at any position', () => {
  const zooms = fc.record({
    scale: createRange(1.5, MAX_SCALE),
    x: createRange(-1, 2),
    y: createRange(-1, 2),
  });
  fc.assert(
    fc.property(zooms, (zoom) => {
      const { x, y, width, height } = photoRect(zoom, frame);
      expect(Math.max(x, y)).toBeLessThan(EPSILON);
      expect(Math.min(x + width, y + height)).toBeGreaterThan(400 - EPSILON);
    }),
    { seed: 1 },
  );
});

test('a pinch keeps the anchor under the focal point', () => {
  const focalPoint = { x: 120, y: 230 };
  const anchor = photoPointAt(focalPoint, WHOLE_PHOTO, frame);
  const zoom = pinned(anchor, focalPoint, 4, frame);
  expect(photoPointAt(focalPoint, zoom, frame)).toEqual({ x: expect.closeTo(0.3), y: expect.closeTo(0.6) });
});

test('the same zoom shows the same region at another resolution', () => {
  const zoom = { scale: 3, x: 0.3, y: 0.6 };
  expect(photoRect(zoom, { ...frame, photo: { width: 1000, height: 750 } })).toEqual(photoRect(zoom, frame));
});

describe('zoomedTo', () => {
  test('keeps any box entirely on the stage', () => {
    const halfRange = createRange(0, 0.5);
    fc.assert(
      fc.property(fc.record({ x: halfRange, y: halfRange, width: halfRange, height: halfRange }), (box) => {
        const { x, y, width, height } = projectBox(box, 0, zoomedTo(box, frame), frame);
        expect(Math.min(x, y)).toBeGreaterThan(-EPSILON);
        expect(Math.max(x + width, y + height)).toBeLessThan(400 + EPSILON);
      }),
      { seed: 1 },
    );
  });

  test('uses the maximum scale for an empty box', () => {
    expect(zoomedTo({ x: 0.5, y: 0.5, width: 0, height: 0 }, frame).scale).toBe(MAX_SCALE);
  });
});

describe('projectBox', () => {
  test('adds the padding on each side', () => {
    const box = { x: 0.25, y: 0.5, width: 0.5, height: 0.25 };
    expect(projectBox(box, 8, WHOLE_PHOTO, frame)).toEqual({ x: 92, y: 192, width: 216, height: 91 });
  });

  test("clips the padding at the photo's edges", () => {
    const box = { x: 0, y: 0, width: 1, height: 1 };
    expect(projectBox(box, 8, WHOLE_PHOTO, frame)).toEqual({ x: 0, y: 50, width: 400, height: 300 });
  });
});
