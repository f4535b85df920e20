import type { Point } from '../../geometry';
import { dot, mean } from '../../numbers';
import type { Image } from '../image';
import { cutWindow } from '../window';
import type { Appearance } from './face';
import type { Head } from './head';
import { patchAt, toneOf } from './patches';

const CELLS = 6;
const CELL_SIDE = 5;
const DIRECTIONS = 8;
const SIDE = CELLS * CELL_SIDE + 2;

function patternOf(image: Image, head: Head): Float32Array {
  const window = {
    centre: head.place(0, 0),
    width: 2.6 * head.span,
    height: 3 * head.span,
    angle: head.angle,
  };
  const { rgb } = cutWindow(image, window, { width: SIDE, height: SIDE });
  const edges = new Float32Array(CELLS * CELLS * DIRECTIONS);
  for (let y = 0; y < SIDE - 2; y++) {
    for (let x = 0; x < SIDE - 2; x++) {
      const green = ((y + 1) * SIDE + x + 1) * 3 + 1;
      const across = rgb[green + 3] - rgb[green - 3];
      const down = rgb[green + 3 * SIDE] - rgb[green - 3 * SIDE];
      const direction = (Math.atan2(down, across) / (2 * Math.PI) + 1) * DIRECTIONS;
      const cell = (Math.floor(y / CELL_SIDE) * CELLS + Math.floor(x / CELL_SIDE)) * DIRECTIONS;
      const strength = Math.sqrt(across * across + down * down);
      edges[cell + (Math.floor(direction) % DIRECTIONS)] += strength * (1 - (direction % 1));
      edges[cell + (Math.floor(direction + 1) % DIRECTIONS)] += strength * (direction % 1);
    }
  }
  const softened = edges.map(Math.sqrt);
  const level = mean(softened);
  const centred = softened.map((value) => value - level);
  const size = Math.sqrt(dot(centred, centred)) || 1;
  return centred.map((value) => value / size);
}

export function measureAppearance(image: Image, head: Head, skin: number[][]): Appearance {
  const toneAround = (places: Point[], size: number) => {
    const pixels = places.flatMap((place) => patchAt(image, head, place, size));
    return pixels.length > 0 ? toneOf(image, pixels) : null;
  };
  // The body hangs from the neck, however the head is tilted.
  const neck = head.place(0, 1.4, 1);
  const chest = [-1, 0, 1].map((across) => ({ x: neck.x + across * head.span, y: neck.y + 2.4 * head.span }));
  const crown = [head.place(-0.7, -1.2, 0.5), head.place(0, -1.45, 0.3), head.place(0.7, -1.2, 0.5)];
  return {
    skin: toneOf(image, skin.flat()),
    hair: toneAround(crown, 0.3),
    clothes: toneAround(chest, 1),
    pattern: patternOf(image, head),
  };
}
