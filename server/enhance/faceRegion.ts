import { boxAround, centre, frameOf, intersection, type Size } from '../geometry';
import type { Face } from '../vision/faces';

/** The semi-axes of a face's ellipse, as fractions of the width of its box. */
const SEMI_AXES = { x: 0.5, y: 0.68 };
const MAX_RADIUS = 2;

/** Visits the pixels within twice the face's ellipse. `radius` is 0 at its centre and 1 on its outline. */
export function visitFaceRegion(
  { width, height }: Size,
  { box, head }: Face,
  visit: (pixelIndex: number, radius: number) => void,
): void {
  const origin = centre(box);
  const enclosingBox = boxAround(origin, 2 * MAX_RADIUS * SEMI_AXES.y * box.width);
  const region = intersection(enclosingBox, frameOf({ width, height }));
  const cos = Math.cos((head.roll * Math.PI) / 180);
  const sin = Math.sin((head.roll * Math.PI) / 180);
  for (let y = Math.ceil(region.y); y < Math.floor(region.y + region.height); y++) {
    for (let x = Math.ceil(region.x); x < Math.floor(region.x + region.width); x++) {
      const faceX = ((x - origin.x) * cos + (y - origin.y) * sin) / (SEMI_AXES.x * box.width);
      const faceY = ((y - origin.y) * cos - (x - origin.x) * sin) / (SEMI_AXES.y * box.width);
      const radius = Math.sqrt(faceX * faceX + faceY * faceY);
      if (radius < MAX_RADIUS) visit(y * width + x, radius);
    }
  }
}
