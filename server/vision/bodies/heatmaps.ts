import { boundsOf, boxAround, distance, midpoint, type Box, type Point } from '../../geometry';
import { mean } from '../../numbers';
import type { Face } from '../faces';
import type { Joint, Side, Skeleton } from './body';

/** The pose model's answer: grids of cells, row by row, with pairs in the order y, x. */
export interface Heatmaps {
  columns: number;
  /** How likely each cell is to be the middle of a person. */
  centres: Float32Array;
  /** For the person centred there, the rough step in cells to each joint. */
  steps: Float32Array;
  /** How likely each cell is to hold each joint, of anyone. */
  joints: Float32Array;
  /** Where in the cell that joint lies. */
  offsets: Float32Array;
  toPhoto(column: number, row: number): Point;
}

const JOINTS = 17;
/** MoveNet's own constant: it divides a cell's likelihood by this plus its distance from the rough guess. */
const NEARNESS_CELLS = 1.8;
/** Further than this from the rough guess, a joint is somebody else's. */
const SEARCH_CELLS = 7;
/** MoveNet's advised cut-off for drawing a joint. */
const SEEN = 0.3;
/** Below this, peaks of the centre grid are mostly chairs and coats. */
const MIN_CENTRE = 0.2;

function roughPlace({ columns, steps }: Heatmaps, centre: number, joint: number): [number, number] {
  const at = 2 * (centre * JOINTS + joint);
  return [(centre % columns) + steps[at + 1], Math.floor(centre / columns) + steps[at]];
}

function readJoint(maps: Heatmaps, centre: number, joint: number): Joint {
  const { columns, centres, joints, offsets } = maps;
  const [guessX, guessY] = roughPlace(maps, centre, joint);
  const lastRow = Math.min(centres.length / columns - 1, guessY + SEARCH_CELLS);
  const lastColumn = Math.min(columns - 1, guessX + SEARCH_CELLS);
  let best = { x: guessX, y: guessY, confidence: 0, fit: 0 };
  for (let y = Math.max(0, Math.ceil(guessY - SEARCH_CELLS)); y <= lastRow; y++) {
    for (let x = Math.max(0, Math.ceil(guessX - SEARCH_CELLS)); x <= lastColumn; x++) {
      const at = (y * columns + x) * JOINTS + joint;
      const fit = joints[at] / (Math.sqrt((x - guessX) ** 2 + (y - guessY) ** 2) + NEARNESS_CELLS);
      if (fit > best.fit)
        best = { x: x + offsets[2 * at + 1], y: y + offsets[2 * at], confidence: joints[at], fit };
    }
  }
  return { ...maps.toPhoto(best.x, best.y), confidence: best.confidence };
}

/** A face is about as wide as from ear to ear, 1.4 times from nose to ear, and a third of the trunk. */
function estimateHead(nose: Joint, [left, right]: [Side, Side]): Box {
  const trunk = distance(midpoint(left.shoulder, right.shoulder), midpoint(left.hip, right.hip));
  const toEar = Math.max(distance(nose, left.ear), distance(nose, right.ear));
  const middle = midpoint(nose, midpoint(nose, midpoint(left.ear, right.ear)));
  return boxAround(middle, Math.max(1, distance(left.ear, right.ear), 1.4 * toEar, trunk / 3));
}

function readSkeleton(maps: Heatmaps, centre: number, face?: Box): Skeleton {
  const joints = Array.from({ length: JOINTS }, (_, joint) => readJoint(maps, centre, joint));
  const [nose, ...paired] = joints;
  const side = (which: number): Side => {
    const [eye, ear, shoulder, elbow, wrist, hip, knee, ankle] = paired.filter((_, i) => i % 2 === which);
    return { eye, ear, shoulder, elbow, wrist, hip, knee, ankle };
  };
  const sides: [Side, Side] = [side(0), side(1)];
  const head = face ?? estimateHead(nose, sides);
  const chin = { x: head.x + head.width, y: head.y + head.height };
  const box = boundsOf([head, chin, ...joints.filter(({ confidence }) => confidence >= SEEN)]);
  const headAndShoulders = joints.slice(0, 7).map(({ confidence }) => confidence);
  return { confidence: mean(headAndShoulders), head, box, nose, sides };
}

function likelyCentres({ centres }: Heatmaps, least: number): number[] {
  const cells = [];
  for (let cell = 0; cell < centres.length; cell++) if (centres[cell] >= least) cells.push(cell);
  return cells;
}

/** Starting from the face keeps people apart who stand too close for a peak each. */
export function skeletonOfFace(maps: Heatmaps, face: Face): Skeleton | undefined {
  let best = { centre: -1, fit: MIN_CENTRE / 10 };
  for (const centre of likelyCentres(maps, best.fit)) {
    const miss = distance(maps.toPhoto(...roughPlace(maps, centre, 0)), face.points.nose) / face.box.width;
    const fit = maps.centres[centre] * Math.exp(-4 * miss ** 2);
    if (fit > best.fit) best = { centre, fit };
  }
  return best.centre < 0 ? undefined : readSkeleton(maps, best.centre, face.box);
}

/** One for each peak of the centre grid, the likeliest first. */
export function everySkeleton(maps: Heatmaps): Skeleton[] {
  const { centres, columns } = maps;
  const around = [1, columns - 1, columns, columns + 1].flatMap((step) => [step, -step]);
  return likelyCentres(maps, MIN_CENTRE)
    .filter((cell) => !around.some((step) => centres[cell + step] > centres[cell]))
    .sort((a, b) => centres[b] - centres[a])
    .map((centre) => readSkeleton(maps, centre));
}
