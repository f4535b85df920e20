import { boxAround, frameOf, intersection, padded } from '../../geometry';
import { mean, ramp } from '../../numbers';
import type { Image } from '../image';
import type { Head } from './head';
import { visibleSides } from './patches';

/** Horizontal, vertical and both diagonals. Motion blurs only one of them. */
const DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];
const WORST_DIRECTION_WEIGHT = 0.7;

/** In pixels. At a step of 1, noise and JPEG artefacts dominate a blurred face. */
const FINE_STEP = 2;
const COARSE_STEP = 6;
/** Above this eye span in pixels the steps grow with its square root, since a pixel of blur shows less. */
const REFERENCE_SPAN = 30;
/** The median slope of the London set's studio portraits, and with a 2 px Gaussian blur at `REFERENCE_SPAN`. */
const SHARP_SLOPE = 0.35;
const BLURRED_SLOPE = 1.25;

/** Returns pixel indices on the eyes and the mouth, at least `margin` pixels from the photo's edges. */
function sampleFeaturePixels(image: Image, head: Head, margin: number): number[] {
  const eyeBoxes = visibleSides(head).map((side) =>
    boxAround(head.place(side ? 0.45 : -0.45, -0.08, -0.1), 0.6 * head.span),
  );
  const mouthBox = boxAround(head.place(0, 0.85, -0.35), 0.8 * head.span);
  const stride = Math.ceil(head.span / (2 * REFERENCE_SPAN));
  const pixels: number[] = [];
  for (const featureBox of [...eyeBoxes, mouthBox]) {
    const box = intersection(featureBox, padded(frameOf(image), -margin));
    for (let y = Math.ceil(box.y); y < box.y + box.height; y++) {
      for (let x = Math.ceil(box.x) + (y % stride); x < box.x + box.width; x += stride) {
        pixels.push(y * image.width + x);
      }
    }
  }
  return pixels;
}

/** The log 4-norm of the second differences: smooth shading cancels out, and edges outweigh noise. */
function computeEdgeResponse(luma: Uint8Array, pixels: number[], indexOffset: number): number {
  let total = 1;
  for (const index of pixels) {
    const difference = luma[index - indexOffset] - 2 * luma[index] + luma[index + indexOffset];
    const square = difference * difference;
    total += square * square;
  }
  return Math.log(total) / 4;
}

/**
 * Across a sharp edge, near pixels differ as much as distant ones; across a blurred edge the difference grows
 * with the step. The log-log slope of that growth depends on neither exposure nor skin colour.
 */
export function measureSharpness(image: Image, head: Head): number {
  const scale = Math.max(1, Math.sqrt(head.span / REFERENCE_SPAN));
  const pixels = sampleFeaturePixels(image, head, Math.floor(COARSE_STEP * scale) + 1);
  const slopes = DIRECTIONS.map(({ x, y }) => {
    const unitOffset = y * image.width + x;
    const interpolateResponse = (step: number) => {
      const lower = computeEdgeResponse(image.luma, pixels, Math.floor(step) * unitOffset);
      const upper = computeEdgeResponse(image.luma, pixels, Math.ceil(step) * unitOffset);
      return lower + (upper - lower) * (step % 1);
    };
    const growth = interpolateResponse(COARSE_STEP * scale) - interpolateResponse(FINE_STEP * scale);
    return growth / Math.log(COARSE_STEP / FINE_STEP);
  });
  const slope = WORST_DIRECTION_WEIGHT * Math.max(...slopes) + (1 - WORST_DIRECTION_WEIGHT) * mean(slopes);
  return ramp(slope, BLURRED_SLOPE, SHARP_SLOPE);
}
