import { expect, test } from '@jest/globals';
import { applyCurves } from '@winnow/contract';

import { estimateChange } from './change';

function picture(width, height, colourAt) {
  const rgba = new Uint8ClampedArray(width * height * 4);
  for (let pixel = 0; pixel < width * height; pixel++) {
    rgba.set([...colourAt(pixel % width, Math.floor(pixel / width)), 255], pixel * 4);
  }
  return { width, height, rgba: new Uint8Array(rgba) };
}

const varied = (x, y) => [x, y, (x * 7 + y * 13) % 240];
const changeOf = (colourAt, edit) =>
  estimateChange(
    picture(240, 240, colourAt),
    picture(240, 240, (x, y) => edit(colourAt(x, y), x, y)),
  );

test.each([
  ['a steep lift', (colour) => colour.map((level) => (8 * level) / (1 + (7 * level) / 255))],
  ['a cast', ([red, green, blue]) => [red * 0.9, green, blue * 1.05]],
  [
    'less saturation',
    (colour) => colour.map((level) => 0.7 * level + 0.1 * (colour[0] + colour[1] + colour[2])),
  ],
])('curves alone repeat %s', (_name, edit) => {
  const { curves, grid, isSlight } = changeOf(varied, edit);
  for (const colour of [
    [12, 30, 9],
    [200, 120, 90],
    [60, 140, 220],
  ]) {
    const misses = applyCurves(curves, Uint8Array.from(colour)).map((level, at) =>
      Math.abs(level - edit(colour)[at]),
    );
    expect(Math.max(...misses)).toBeLessThan(1.5);
  }
  expect(Math.max(...grid.offsets.map(Math.abs))).toBeLessThan(1.5);
  expect(isSlight).toBe(false);
});

test('a lifted face is lifted up to its edge, and neither the sky beside it nor its like elsewhere is', () => {
  const [skin, sky] = [
    [80, 60, 50],
    [210, 225, 235],
  ];
  const scene = (x) => (x < 67 || x > 180 ? skin : sky);
  const { curves, grid } = changeOf(scene, (colour, x) =>
    colour.map((level) => (x < 67 ? level * 1.5 : level)),
  );

  function redAt(column, colour) {
    const layer = Math.round(((colour[0] + colour[1] + colour[2]) / 765) * (grid.depth - 1));
    const offset = grid.offsets[(layer * grid.width * grid.height + column) * 3];
    return applyCurves(curves, Uint8Array.from(colour))[0] + offset;
  }
  const acrossTheEdge = Math.floor((67 / 240) * grid.width);
  expect(redAt(acrossTheEdge, skin)).toBeCloseTo(120, 0);
  expect(redAt(acrossTheEdge, sky)).toBeCloseTo(210, 0);
  expect(redAt(grid.width - 1, skin)).toBeCloseTo(80, 0);
});

test('a change of a level or two is slight', () => {
  expect(changeOf(varied, (colour) => colour.map((level) => level + 2)).isSlight).toBe(true);
});

test('a strong change of a small region is not slight', () => {
  const brightenCorner = (colour, x, y) => colour.map((level) => (x < 21 && y < 21 ? level + 25 : level));
  expect(changeOf(varied, brightenCorner).isSlight).toBe(false);
});

test.each([
  [1, 1],
  [768, 2],
  [40, 40],
])('an unchanged black photo of %d×%d changes no colour', (width, height) => {
  const black = picture(width, height, () => [0, 0, 0]);
  const { curves, grid } = estimateChange(black, black);
  expect([...applyCurves(curves, Uint8Array.of(0, 100, 255))]).toEqual([0, 100, 255]);
  expect(grid.offsets.every((offset) => offset === 0)).toBe(true);
});
