import type { Size } from '../../geometry';
import { degrees } from '../../numbers';
import type { Pixels } from '../image';

/** A straight edge that runs roughly along one of the photo's axes. */
export interface Line {
  /** Degrees clockwise from that axis. */
  lean: number;
  /** In pixels of the preview. */
  length: number;
  /** Where it lies across the axis, from −1 to 1. */
  offset: number;
}

/** Summed over three pixels: a step of four levels, which a hazy horizon still has. */
const MIN_STEP = 12;
const MIN_LENGTH = 10;
/** How many pixels an edge may stray from straight before it counts as two. */
const MAX_BOW = 1.2;

/** Follows edges along one axis. Each is its first place along the axis, and its places across from there. */
function traceEdges(rgb: Uint8Array, length: number, breadth: number, along: number, across: number) {
  const edges: { start: number; places: number[] }[] = [];
  // The exact place of each edge point, negative where the edge darkens.
  const points = new Float32Array((length + 1) * breadth);
  const steps = new Int16Array(breadth);
  for (let u = 1; u < length - 1; u++) {
    for (let v = 1, at = u * along + across + 1; v < breadth - 1; v++, at += across) {
      const after = at + across;
      const before = at - across;
      steps[v] =
        rgb[after - along] +
        rgb[after] +
        rgb[after + along] -
        rgb[before - along] -
        rgb[before] -
        rgb[before + along];
    }
    for (let v = 2; v < breadth - 2; v++) {
      const step = steps[v];
      const rise = step - steps[v - 1];
      const fall = step - steps[v + 1];
      if (step >= MIN_STEP ? rise > 0 && fall >= 0 : step <= -MIN_STEP && rise < 0 && fall <= 0) {
        points[u * breadth + v] = Math.sign(step) * (v + (rise - fall) / (2 * (rise + fall)));
      }
    }
  }
  const trail = new Float32Array(length);
  for (let first = 0; first < points.length; first++) {
    if (points[first] === 0) continue;
    let count = 0;
    for (let at = first, last = points[at]; points[at] * last > 0; count++) {
      last = points[at];
      trail[count] = Math.abs(last);
      points[at] = 0;
      at += breadth;
      if (points[at] * last <= 0) at += points[at - 1] * last > 0 ? -1 : 1;
    }
    if (count >= MIN_LENGTH)
      edges.push({ start: Math.floor(first / breadth), places: Array.from(trail.subarray(0, count)) });
  }
  return edges;
}

/** Splits an edge at its sharpest bends until each part is straight. */
function straightParts(places: number[]): number[][] {
  if (places.length < MIN_LENGTH) return [];
  const slope = (places[places.length - 1] - places[0]) / (places.length - 1);
  let bow = MAX_BOW;
  let bend = 0;
  for (let i = 1; i < places.length; i++) {
    const stray = Math.abs(places[i] - places[0] - slope * i);
    if (stray > bow) [bow, bend] = [stray, i];
  }
  return bend ? [places.slice(0, bend), places.slice(bend + 1)].flatMap(straightParts) : [places];
}

/** By least squares. */
function slopeOf(places: number[]): number {
  const count = places.length;
  return (
    (12 * places.reduce((total, place, i) => total + place * (i - (count - 1) / 2), 0)) / (count ** 3 - count)
  );
}

export function findLines({ width, height, rgb }: Pixels, photo: Size): Record<'level' | 'upright', Line[]> {
  const stretch = photo.height / height / (photo.width / width);
  const linesOf = (edges: { places: number[] }[], breadth: number, scale: number) =>
    edges
      .flatMap(({ places }) => straightParts(places))
      .map((places) => ({
        lean: degrees(Math.atan(slopeOf(places) * scale)),
        length: places.length,
        offset: (2 * places[places.length >> 1]) / breadth - 1,
      }));
  return {
    level: linesOf(traceEdges(rgb, width, height, 3, 3 * width), height, stretch),
    upright: linesOf(traceEdges(rgb, height, width, 3 * width, 3), width, -1 / stretch),
  };
}
