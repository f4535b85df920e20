import { boxAround, intersection, type Box } from '../../geometry';
import { mean, ramp } from '../../numbers';
import type { Image } from '../image';
import type { Head } from './head';
import { visibleSides } from './patches';

/** Across, down and the two diagonals. Motion blurs only one of them. */
const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [-1, 1],
];

/** Faces with a wider eye span than this are read at wider gaps, since a pixel of blur shows less on them. */
const SPAN_AT_ONE_PIXEL = 30;
const FAR_GAP = 3;
/** The slopes of nine in ten studio portraits are under the first; a 4 px blur takes them to the second. */
const CRISP_SLOPE = 0.45;
const SMEARED_SLOPE = 0.95;

/** The logarithm of the typical step between pixels this far apart. Fourth powers let edges outweigh noise. */
function stepSize({ luma, width }: Image, boxes: Box[], x: number, y: number): number {
  const ahead = y * width + x;
  let total = 1;
  for (const box of boxes) {
    const left = Math.ceil(box.x) - (x >> 1);
    const top = Math.ceil(box.y) - (y >> 1);
    for (let row = top; row < top + box.height; row++) {
      for (let at = row * width + left, end = at + box.width; at < end; at++) {
        const step = luma[at + ahead] - luma[at];
        total += step * step * (step * step);
      }
    }
  }
  return Math.log(total) / 4;
}

/**
 * Across a crisp edge, neighbouring pixels differ as much as distant ones; across a blurred edge the difference
 * grows with the gap. The slope of that growth, on the eyes and mouth, depends on neither exposure nor skin colour.
 */
export function measureSharpness(image: Image, head: Head): number {
  const near = Math.max(1, Math.sqrt(head.span / SPAN_AT_ONE_PIXEL));
  const margin = Math.ceil(FAR_GAP * near);
  const inside = { x: margin, y: margin, width: image.width - 2 * margin, height: image.height - 2 * margin };
  const eyes = visibleSides(head).map((side) =>
    boxAround(head.place(side ? 0.45 : -0.45, -0.08, -0.1), 0.6 * head.span),
  );
  const mouth = boxAround(head.place(0, 0.85, -0.35), 0.8 * head.span);
  const boxes = [...eyes, mouth].map((box) => intersection(box, inside));

  const slopes = DIRECTIONS.map(([x, y]) => {
    const stepAt = (gap: number) => {
      const whole = Math.floor(gap);
      const low = stepSize(image, boxes, x * whole, y * whole);
      if (gap === whole) return low;
      const high = stepSize(image, boxes, x * (whole + 1), y * (whole + 1));
      return low + ((high - low) * Math.log(gap / whole)) / Math.log((whole + 1) / whole);
    };
    return (stepAt(FAR_GAP * near) - stepAt(near)) / Math.log(FAR_GAP);
  });
  return ramp((Math.max(...slopes) + mean(slopes)) / 2, SMEARED_SLOPE, CRISP_SLOPE);
}
