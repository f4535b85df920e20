import { describe, expect, test } from '@jest/globals';

import { createRankedPhotos } from '../../../test/comparedPhotos';
import { computeCoverRegion } from './regions';

function createPortrait(faceY, faceHeight) {
  const box = { x: 0.4, y: faceY, width: 0.2, height: faceHeight };
  return createRankedPhotos({ width: 1000, height: 2000, subjects: [{ person: 1, box, eyes: 'open' }] })[0];
}

describe('computeCoverRegion', () => {
  test('centers the crop of a photo without subjects', () => {
    const [photo] = createRankedPhotos({ width: 1000, height: 2000 });
    expect(computeCoverRegion(photo, 1)).toEqual({ x: 0, y: 0.25, width: 1, height: 0.5 });
  });

  test('leaves a third of the spare height above the face', () => {
    expect(computeCoverRegion(createPortrait(0.4, 0.2), 1).y).toBeCloseTo(0.3);
  });

  test.each([
    ['top', 0, 0],
    ['bottom', 0.9, 0.5],
  ])('stays inside the photo for a face at its %s edge', (_edge, faceY, expectedY) => {
    expect(computeCoverRegion(createPortrait(faceY, 0.1), 1).y).toBe(expectedY);
  });
});
