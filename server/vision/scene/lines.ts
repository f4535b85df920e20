import type { Size } from '../../geometry';
import { degrees } from '../../numbers';
import type { Pixels } from '../image';

/** A straight edge that runs roughly along one of the photo's axes. */
interface Line {
  /** Degrees clockwise from that axis. */
  angle: number;
  /** In pixels of the preview. */
  length: number;
  /** Its position across the axis, from −1 to 1. */
  offset: number;
}

/** The sub-pixel position across an axis, for each consecutive pixel along it. */
type Edge = number[];

/** Summed over three pixels: a step of four levels, which a hazy horizon still has. */
const MIN_GRADIENT = 12;
const MIN_LENGTH = 10;
/** In pixels. An edge that deviates more from a straight line is split. */
const MAX_DEVIATION = 1.2;

/** Returns the sub-pixel position of each peak of the green gradient, with the gradient's sign, and 0 elsewhere. */
function findEdgePoints(
  rgb: Uint8Array,
  length: number,
  breadth: number,
  alongStride: number,
  acrossStride: number,
) {
  const points = new Float32Array((length + 1) * breadth);
  const gradients = new Int16Array(breadth);
  for (let u = 1; u < length - 1; u++) {
    for (let v = 1; v < breadth - 1; v++) {
      const before = u * alongStride + (v - 1) * acrossStride + 1;
      const after = before + 2 * acrossStride;
      gradients[v] =
        rgb[after - alongStride] +
        rgb[after] +
        rgb[after + alongStride] -
        rgb[before - alongStride] -
        rgb[before] -
        rgb[before + alongStride];
    }
    for (let v = 2; v < breadth - 2; v++) {
      const gradient = gradients[v];
      const rise = gradient - gradients[v - 1];
      const fall = gradient - gradients[v + 1];
      const isMaximum = gradient >= MIN_GRADIENT && rise > 0 && fall >= 0;
      const isMinimum = gradient <= -MIN_GRADIENT && rise < 0 && fall <= 0;
      if (isMaximum || isMinimum) {
        points[u * breadth + v] = Math.sign(gradient) * (v + (rise - fall) / (2 * (rise + fall)));
      }
    }
  }
  return points;
}

/** Links neighbouring `points` of the same sign into edges, and zeroes each point that it visits. */
function traceEdges(points: Float32Array, breadth: number): Edge[] {
  const edges: Edge[] = [];
  const positions = new Float32Array(points.length / breadth);
  for (let startIndex = 0; startIndex < points.length; startIndex++) {
    if (points[startIndex] === 0) continue;
    const sign = Math.sign(points[startIndex]);
    let pointCount = 0;
    for (let index = startIndex; points[index] * sign > 0; pointCount++) {
      positions[pointCount] = Math.abs(points[index]);
      points[index] = 0;
      index += breadth;
      if (points[index] * sign <= 0) index += points[index - 1] * sign > 0 ? -1 : 1;
    }
    if (pointCount >= MIN_LENGTH) edges.push(Array.from(positions.subarray(0, pointCount)));
  }
  return edges;
}

/** Splits `edge` at its largest deviations until each segment is straight. */
function splitIntoSegments(edge: Edge): Edge[] {
  if (edge.length < MIN_LENGTH) return [];
  const slope = (edge[edge.length - 1] - edge[0]) / (edge.length - 1);
  let largestDeviation = MAX_DEVIATION;
  let splitIndex = 0;
  for (let index = 1; index < edge.length; index++) {
    const deviation = Math.abs(edge[index] - edge[0] - slope * index);
    if (deviation > largestDeviation) [largestDeviation, splitIndex] = [deviation, index];
  }
  if (splitIndex === 0) return [edge];
  return [edge.slice(0, splitIndex), edge.slice(splitIndex + 1)].flatMap(splitIntoSegments);
}

/** By least squares. */
function fitSlope(edge: Edge): number {
  const middleIndex = (edge.length - 1) / 2;
  const moment = edge.reduce((total, position, index) => total + position * (index - middleIndex), 0);
  return (12 * moment) / (edge.length ** 3 - edge.length);
}

/** `slopeScale` converts a slope in the preview to a clockwise slope in the photo. */
const fitLines = (points: Float32Array, breadth: number, slopeScale: number): Line[] =>
  traceEdges(points, breadth)
    .flatMap(splitIntoSegments)
    .map((segment) => ({
      angle: degrees(Math.atan(fitSlope(segment) * slopeScale)),
      length: segment.length,
      offset: (2 * segment[segment.length >> 1]) / breadth - 1,
    }));

export function findLines(
  { width, height, rgb }: Pixels,
  photo: Size,
): Record<'horizontals' | 'verticals', Line[]> {
  const stretch = photo.height / height / (photo.width / width);
  return {
    horizontals: fitLines(findEdgePoints(rgb, width, height, 3, 3 * width), height, stretch),
    verticals: fitLines(findEdgePoints(rgb, height, width, 3 * width, 3), width, -1 / stretch),
  };
}
