import { boxAround, centre, intersection, type Size } from '../geometry';
import type { Face } from '../vision/faces';

/** Half the width and height of a face's oval, in sides of its box. */
const OVAL = { across: 0.5, down: 0.68 };
const REACH = 2;

/** Visits the pixels out to twice the face's oval. `radius` is 0 at its middle and 1 on its outline. */
export function forEachNearFace(
  { width, height }: Size,
  { box, head }: Face,
  visit: (pixel: number, radius: number) => void,
): void {
  const middle = centre(box);
  const near = intersection(boxAround(middle, 2 * REACH * OVAL.down * box.width), {
    x: 0,
    y: 0,
    width,
    height,
  });
  const cos = Math.cos((head.roll * Math.PI) / 180) / box.width;
  const sin = Math.sin((head.roll * Math.PI) / 180) / box.width;
  for (let y = Math.ceil(near.y); y < Math.floor(near.y + near.height); y++) {
    for (let x = Math.ceil(near.x); x < Math.floor(near.x + near.width); x++) {
      const across = ((x - middle.x) * cos + (y - middle.y) * sin) / OVAL.across;
      const down = ((y - middle.y) * cos - (x - middle.x) * sin) / OVAL.down;
      const radius = Math.sqrt(across * across + down * down);
      if (radius < REACH) visit(y * width + x, radius);
    }
  }
}
