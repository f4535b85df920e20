import type { Point } from '../../geometry';

/** A point with depth, which grows away from the lens. */
export interface Vector extends Point {
  z: number;
}

export const minus = (a: Vector, b: Vector): Vector => ({ x: a.x - b.x, y: a.y - b.y, z: a.z - b.z });

export const times = ({ x, y, z }: Vector, factor: number): Vector => ({
  x: x * factor,
  y: y * factor,
  z: z * factor,
});

export const along = (a: Vector, axis: Vector): number => a.x * axis.x + a.y * axis.y + a.z * axis.z;

export const length = (a: Vector): number => Math.sqrt(along(a, a));

export const unit = (a: Vector): Vector => times(a, 1 / length(a));

export const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const middle = (points: Vector[]): Vector =>
  times(
    points.reduce((a, b) => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z })),
    1 / points.length,
  );
