import { area, boxAround, centre, type Box, type Size } from '../../geometry';
import { getGridSide, type SquareGrid } from '../../vision/scene/squareGrid';

/** A similarity transform between normalised coordinates: the origin is the photo's centre and its area is 1. */
export interface Transform {
  scale: number;
  /** Clockwise, in radians. */
  angle: number;
  x: number;
  y: number;
}

export const IDENTITY_TRANSFORM: Transform = { scale: 1, angle: 0, x: 0, y: 0 };

export const normaliseSize = ({ width, height }: Size): Size => ({
  width: Math.sqrt(width / height),
  height: Math.sqrt(height / width),
});

/** Applies `inner` first. */
export const composeTransforms = (outer: Transform, inner: Transform): Transform => ({
  scale: outer.scale * inner.scale,
  angle: outer.angle + inner.angle,
  x: outer.x + outer.scale * (Math.cos(outer.angle) * inner.x - Math.sin(outer.angle) * inner.y),
  y: outer.y + outer.scale * (Math.sin(outer.angle) * inner.x + Math.cos(outer.angle) * inner.y),
});

export const invertTransform = ({ scale, angle, x, y }: Transform): Transform =>
  composeTransforms({ scale: 1 / scale, angle: -angle, x: 0, y: 0 }, { ...IDENTITY_TRANSFORM, x: -x, y: -y });

/** `transform` maps points of a photo of `size` to points of a photo of `otherSize`. */
export interface Mapping {
  transform: Transform;
  size: Size;
  otherSize: Size;
}

/** Resamples a grid of the other photo bilinearly at the cells of the first. Cells outside it are NaN. */
export function warpGrid(otherGrid: SquareGrid, { transform, size, otherSize }: Mapping): SquareGrid {
  const side = getGridSide(otherGrid);
  const frame = normaliseSize(size);
  const otherFrame = normaliseSize(otherSize);
  const cosine = transform.scale * Math.cos(transform.angle);
  const sine = transform.scale * Math.sin(transform.angle);
  const middle = (side - 1) / 2;
  const warped = new Float32Array(otherGrid.length).fill(NaN);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const x = (column - middle) * frame.width;
      const y = (row - middle) * frame.height;
      const otherColumn = (cosine * x - sine * y + transform.x * side) / otherFrame.width + middle;
      const otherRow = (sine * x + cosine * y + transform.y * side) / otherFrame.height + middle;
      if (Math.abs(otherColumn - middle) > side / 2 || Math.abs(otherRow - middle) > side / 2) continue;
      const left = Math.min(side - 2, otherColumn | 0);
      const top = Math.min(side - 2, otherRow | 0);
      const upper = top * side + left;
      const lower = upper + side;
      const columnFraction = Math.min(1, Math.max(0, otherColumn - left));
      const rowFraction = Math.min(1, Math.max(0, otherRow - top));
      const upperValue = otherGrid[upper] + (otherGrid[upper + 1] - otherGrid[upper]) * columnFraction;
      const lowerValue = otherGrid[lower] + (otherGrid[lower + 1] - otherGrid[lower]) * columnFraction;
      warped[row * side + column] = upperValue + (lowerValue - upperValue) * rowFraction;
    }
  }
  return warped;
}

/** Maps a box in the first photo's pixels to the other photo's. The box stays axis-aligned. */
export function mapBox(box: Box, { transform, size, otherSize }: Mapping): Box {
  const [unitLength, otherUnitLength] = [size, otherSize].map((photoSize) => Math.sqrt(area(photoSize)));
  const { x, y } = composeTransforms(transform, {
    ...IDENTITY_TRANSFORM,
    x: (centre(box).x - size.width / 2) / unitLength,
    y: (centre(box).y - size.height / 2) / unitLength,
  });
  const scale = (transform.scale * otherUnitLength) / unitLength;
  const mappedCentre = {
    x: x * otherUnitLength + otherSize.width / 2,
    y: y * otherUnitLength + otherSize.height / 2,
  };
  return boxAround(mappedCentre, box.width * scale, box.height * scale);
}
