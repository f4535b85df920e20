import { intersection, suppressOverlaps, type Box, type Size } from '../../geometry';
import { OBJECT_KINDS, type ObjectKind } from './objectKinds';

export interface DetectedObject {
  kind: ObjectKind;
  /** Cut to the photo's edges. */
  box: Box;
  /** From 0.25. About two in three people are real at 0.3, and nearly all at 0.5. */
  confidence: number;
}

/** The detector's planes at one stride: class probabilities, and logits of the distance to each edge. */
export interface DetectorLevel {
  stride: number;
  classes: Float32Array;
  edges: Float32Array;
}

/** Low enough that each user can set its own bar. */
const MIN_CONFIDENCE = 0.25;
/** NanoDet's own setting for suppression is 0.6; 0.5 leaves fewer double boxes on one person. */
const MAX_OVERLAP = 0.5;
const MAX_OBJECTS = 60;
const EDGE_BINS = 11;

/** The expected distance, in cells, from a cell's centre to one side of its box. */
function edgeDistance(edges: Float32Array, cells: number, cell: number, side: number): number {
  let weighted = 0;
  let total = 0;
  for (let bin = 0; bin < EDGE_BINS; bin++) {
    const weight = Math.exp(edges[(side * EDGE_BINS + bin) * cells + cell]);
    weighted += weight * bin;
    total += weight;
  }
  return weighted / total;
}

function candidates({ stride, classes, edges }: DetectorLevel, input: Size, photo: Size): DetectedObject[] {
  const columns = input.width / stride;
  const rows = input.height / stride;
  const cells = columns * rows;
  const frame = { x: 0, y: 0, width: photo.width, height: photo.height };
  const found: DetectedObject[] = [];
  for (let at = 0; at < classes.length; at++) {
    if (classes[at] < MIN_CONFIDENCE) continue;
    const cell = at % cells;
    const [left, top, right, bottom] = [0, 1, 2, 3].map((side) => edgeDistance(edges, cells, cell, side));
    const box = {
      x: (((cell % columns) + 0.5 - left) * photo.width) / columns,
      y: ((Math.floor(cell / columns) + 0.5 - top) * photo.height) / rows,
      width: ((left + right) * photo.width) / columns,
      height: ((top + bottom) * photo.height) / rows,
    };
    const kind = OBJECT_KINDS[Math.floor(at / cells)];
    found.push({ kind, box: intersection(box, frame), confidence: classes[at] });
  }
  return found;
}

/** The objects in a photo that was stretched to `input` for the detector, most confident first. */
export function decodeObjects(levels: DetectorLevel[], input: Size, photo: Size): DetectedObject[] {
  const found = levels.flatMap((level) => candidates(level, input, photo));
  return [...new Set(found.map(({ kind }) => kind))]
    .flatMap((kind) =>
      suppressOverlaps(
        found.filter((one) => one.kind === kind),
        MAX_OVERLAP,
      ),
    )
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, MAX_OBJECTS);
}
