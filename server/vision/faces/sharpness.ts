import { boxAround, intersection, type Box } from '../../geometry';
import { sigmoid } from '../../numbers';
import type { Image } from '../image';
import type { Head } from './head';

/** Across, down and the two diagonals. Motion blurs only one of them. */
const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [-1, 1],
];

/** The logarithm of the typical step between pixels this far apart. Fourth powers let edges outweigh noise. */
function stepSize({ luma, width }: Image, box: Box, x: number, y: number): number {
  const ahead = y * width + x;
  const left = Math.ceil(box.x) - (x >> 1);
  const top = Math.ceil(box.y) - (y >> 1);
  let total = 1;
  for (let row = top; row < top + box.height; row++) {
    for (let at = row * width + left, end = at + box.width; at < end; at++) {
      const step = luma[at + ahead] - luma[at];
      total += step * step * (step * step);
    }
  }
  return Math.log(total) / 4;
}

export function slopes(image: Image, head: Head): number[] {
  const near = Math.max(1, Math.sqrt(head.span / 30));
  const margin = Math.ceil(2 * near) + 2;
  const inside = { x: margin, y: margin, width: image.width - 2 * margin, height: image.height - 2 * margin };
  const box = intersection(boxAround(head.place(0, 0.4, -0.1), 1.6 * head.span, 1.8 * head.span), inside);
  return DIRECTIONS.map(([x, y]) => {
    const at = (gap: number) => {
      const whole = Math.floor(gap);
      const low = stepSize(image, box, x * whole, y * whole);
      if (gap === whole) return low;
      const high = stepSize(image, box, x * (whole + 1), y * (whole + 1));
      return low + ((high - low) * Math.log(gap / whole)) / Math.log((whole + 1) / whole);
    };
    return (at(3 * near) - at(near)) / Math.log(3);
  });
}

export function measureSharpness(image: Image, head: Head): number {
  return sigmoid((0.82 - Math.max(...slopes(image, head))) * 15);
}
