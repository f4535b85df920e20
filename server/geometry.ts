/** In pixels of the upright photo, from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In pixels of the upright photo. It may reach past the photo's edges. */
export interface Box extends Point, Size {}

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const midpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

export const area = ({ width, height }: Size): number => width * height;

export const centre = (box: Box): Point => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

export const boxAround = ({ x, y }: Point, width: number, height = width): Box => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

export const contains = (box: Box, { x, y }: Point): boolean =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

/** Empty, with no area, where the boxes do not meet. */
export function intersection(a: Box, b: Box): Box {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x),
    height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y),
  };
}

/** Intersection over union, 0–1. */
export function overlap(a: Box, b: Box): number {
  const shared = area(intersection(a, b));
  return shared && shared / (area(a) + area(b) - shared);
}

/** Of detections that overlap by more than `maxOverlap`, keeps the most confident. Best first. */
export function suppressOverlaps<T extends { box: Box; confidence: number }>(
  found: T[],
  maxOverlap: number,
): T[] {
  const kept: T[] = [];
  for (const one of found.toSorted((a, b) => b.confidence - a.confidence)) {
    if (kept.every(({ box }) => overlap(box, one.box) <= maxOverlap)) kept.push(one);
  }
  return kept;
}

/** The smallest box that holds the points. */
export function boundsOf(points: Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Top left and bottom right. */
export const corners = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y: y + height },
];

/** The whole photo. */
export const frameOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, width, height });

/** Wider by `margin` pixels on every side. */
export const padded = (box: Box, margin: number): Box =>
  boxAround(centre(box), box.width + 2 * margin, box.height + 2 * margin);

/** How much of `inner` lies in `outer`, 0–1. */
export const shareInside = (inner: Box, outer: Box): number =>
  area(inner) && area(intersection(inner, outer)) / area(inner);
