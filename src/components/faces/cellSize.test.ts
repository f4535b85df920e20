import { expect, test } from '@jest/globals';

import { computeCellSide } from './cellSize';

test.each([
  { photoCount: 2, personCount: 4, layout: 'two columns', expectedSide: 162 },
  { photoCount: 5, personCount: 4, layout: 'five columns', expectedSide: 62 },
  { photoCount: 9, personCount: 12, layout: 'four columns and part of a fifth', expectedSide: 74 },
  { photoCount: 4, personCount: 1, layout: 'a 2 × 2 grid', expectedSide: 162 },
  { photoCount: 9, personCount: 1, layout: 'a 3 × 3 grid', expectedSide: 106 },
])(
  'a 360-point screen shows $photoCount photos of $personCount as $layout',
  ({ photoCount, personCount, expectedSide }) => {
    expect(computeCellSide(360, photoCount, personCount)).toBe(expectedSide);
  },
);
