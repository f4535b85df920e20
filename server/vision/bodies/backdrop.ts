import { boundsOf, centre, corners, distance, type Box, type Point } from '../../geometry';
import { mean, computeQuantile, ramp, sum } from '../../numbers';
import type { DetectedObject } from '../scene';
import type { Backdrop } from './body';
import type { Patch } from './patches';
import type { Silhouette } from './silhouette';

/** Tables and chairs beside people get half marks from the mask, and are background. */
const ON_PERSON = 0.7;
/** A background that fills less of the photo than this distracts in proportion. */
const FULL_SHARE = 0.4;
/** Across, down and the two diagonals. */
const DIRECTIONS = [
  [0, 1],
  [1, 0],
  [1, 1],
  [1, -1],
];
/** Added to levels before dividing by them, so that the noise of shadows has no hue. */
const SHADOW = 20;

/** The centre, the corners and the middles of the sides. */
function touchesPerson({ x, y, width, height }: Box, silhouette: Silhouette): boolean {
  const places = [0, 0.5, 1];
  return places.some((across) =>
    places.some((down) => silhouette(x + across * width, y + down * height) > ON_PERSON),
  );
}

function hueOf({ colour: [red, green, blue] }: Patch): Point {
  const total = red + green + blue + 3 * SHADOW;
  return { x: (red - green) / total, y: (green - blue) / total };
}

/** Each is 0 within JPEG noise, and 1 between two different things. */
const toneGap = (a: Patch, b: Patch) => ramp(Math.abs(sum(a.colour) - sum(b.colour)) / 3, 3, 20);
const hueGap = (a: Patch, b: Patch) => ramp(distance(hueOf(a), hueOf(b)), 0.003, 0.025);

const greenness = ({ colour: [red, green, blue] }: Patch) =>
  ramp((green - blue) / (green + SHADOW), 0.03, 0.12) * ramp((green - red) / (green + SHADOW), -0.08, 0);

/**
 * A patch is busy when it has crisp outlines and is unlike its neighbours in every direction.
 * So a horizon, a fence and a brick wall are calm. People also forgive leaves, however tangled.
 */
function busynessOf(patch: Patch, neighboursByDirection: Patch[][]): number {
  const novelty = (gap: typeof toneGap) =>
    Math.min(
      1,
      ...neighboursByDirection.map((neighbours) => mean(neighbours.map((other) => gap(patch, other)))),
    );
  const detail = ramp(patch.edges, 0.05, 0.4) * ramp(patch.crispness, 0.25, 0.5);
  return detail && ((detail * (novelty(toneGap) + novelty(hueGap))) / 2) * (1 - 0.8 * greenness(patch));
}

export function measureBackdrop(
  patches: Patch[][],
  silhouette: Silhouette,
  objects: DetectedObject[],
): Backdrop | null {
  const grid = patches.map((row) =>
    row.map((patch) => (touchesPerson(patch.box, silhouette) ? undefined : patch)),
  );
  const rated = grid.flatMap((row, y) =>
    row.flatMap((patch, x) => {
      if (!patch) return [];
      const neighbours = DIRECTIONS.map(([down, across]) =>
        [grid[y + down]?.[x + across], grid[y - down]?.[x - across]].filter((other) => other !== undefined),
      );
      return {
        box: patch.box,
        busyness: busynessOf(
          patch,
          neighbours.filter(({ length }) => length > 0),
        ),
      };
    }),
  );
  if (rated.length === 0) return null;

  const values = rated.map(({ busyness }) => busyness);
  const busy = computeQuantile(values, 0.9);
  const busiest = rated.filter(({ busyness }) => busyness >= busy);
  const things = objects.filter(
    ({ kind, box }) => kind !== 'person' && silhouette(centre(box).x, centre(box).y) <= ON_PERSON,
  );
  return {
    busyness: sum(values) / Math.max(values.length, FULL_SHARE * grid.length * grid[0].length),
    things: things.length,
    box: boundsOf(busiest.flatMap(({ box }) => corners(box))),
  };
}
