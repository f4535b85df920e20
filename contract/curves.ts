/** Colours as red, green and blue from 0 to 255, three values each. */
export type Colours = ArrayLike<number>;

/**
 * A change of tone and colour that is the same all over a photo. Entry `(from * 256 + level) * 3 + to`
 * is what channel `from` at that level adds to channel `to`. The server fits one to its model's
 * thumbnail and the app fits one to the server's reply, each to carry a change to a larger picture.
 */
export type Curves = Float32Array;

const KNOTS = 17;
const UNKNOWNS = 3 * KNOTS;
/** A row of the normal equations ends in three right-hand sides, one for each output channel. */
const ROW = UNKNOWNS + 3;
/** One channel's pull on another is saturation, which is nearly straight; bends there would follow the scene. */
const CROSS_STIFFNESS = 30;
/** Levels that the photo lacks keep the offset of the nearest that it has. Too weak to move the others. */
const FLATNESS = 1e-3;

// Knots crowd towards black, where a lifted photo's curve is steepest.
const knotLevel = (knot: number) => 255 * (knot / (KNOTS - 1)) ** 2;
const KNOT_BELOW = Uint8Array.from({ length: 256 }, (_, level) =>
  Math.min(KNOTS - 2, Math.floor(Math.sqrt(level / 255) * (KNOTS - 1))),
);
const SHARE_ABOVE = Float64Array.from(
  KNOT_BELOW,
  (knot, level) => (level - knotLevel(knot)) / (knotLevel(knot + 1) - knotLevel(knot)),
);

function normalEquations(before: Uint8Array, after: Colours): Float64Array {
  const sums = new Float64Array(UNKNOWNS * ROW);
  const knots = new Uint8Array(6);
  const weights = new Float64Array(6);
  for (let at = 0; at < before.length; at += 3) {
    for (let channel = 0; channel < 3; channel++) {
      const level = before[at + channel];
      knots[2 * channel] = channel * KNOTS + KNOT_BELOW[level];
      knots[2 * channel + 1] = knots[2 * channel] + 1;
      weights[2 * channel] = 1 - SHARE_ABOVE[level];
      weights[2 * channel + 1] = SHARE_ABOVE[level];
    }
    for (let a = 0; a < 6; a++) {
      const row = knots[a] * ROW;
      const weight = weights[a];
      for (let b = 0; b < 6; b++) sums[row + knots[b]] += weight * weights[b];
      for (let to = 0; to < 3; to++) sums[row + UNKNOWNS + to] += weight * (after[at + to] - before[at + to]);
    }
  }
  return sums;
}

/** Adds `cost` times the square of a weighted sum of neighbouring knots. */
function penalise(system: Float64Array, first: number, weights: number[], cost: number): void {
  weights.forEach((a, i) =>
    weights.forEach((b, j) => (system[(first + i) * ROW + first + j] += cost * a * b)),
  );
}

/** Gauss-Jordan. The system is positive definite, so it needs no pivoting. */
function solve(system: Float64Array, to: number): number[] {
  for (let pivot = 0; pivot < UNKNOWNS; pivot++) {
    for (let row = 0; row < UNKNOWNS; row++) {
      if (row === pivot) continue;
      const factor = system[row * ROW + pivot] / system[pivot * ROW + pivot];
      for (let column = pivot; column < ROW; column++) {
        system[row * ROW + column] -= factor * system[pivot * ROW + column];
      }
    }
  }
  return Array.from(
    { length: UNKNOWNS },
    (_, row) => system[row * ROW + UNKNOWNS + to] / system[row * ROW + row],
  );
}

/** The curves that best turn `before` into `after`. `stiffness` weighs a bend against the mean squared error. */
export function fitCurves(before: Uint8Array, after: Colours, stiffness: number): Curves {
  const equations = normalEquations(before, after);
  const bendCost = (stiffness * before.length) / 3;
  const curves = new Float32Array(3 * 256 * 3);
  for (let to = 0; to < 3; to++) {
    const system = equations.slice();
    for (let from = 0; from < 3; from++) {
      const first = from * KNOTS;
      const cost = from === to ? bendCost : bendCost * CROSS_STIFFNESS;
      // A constant could sit in any of the three curves. This leaves it to the channel's own.
      if (from !== to) penalise(system, first, [1], cost);
      for (let knot = 1; knot < KNOTS; knot++) {
        penalise(system, first + knot - 1, [1, -1], bendCost * FLATNESS);
        const along = (2 * knot - 1) / (4 * knot);
        if (knot < KNOTS - 1) penalise(system, first + knot - 1, [1 - along, -1, along], cost);
      }
    }
    const offsets = solve(system, to);
    for (let entry = 0; entry < 3 * 256; entry++) {
      const [from, level] = [entry >> 8, entry & 255];
      const knot = from * KNOTS + KNOT_BELOW[level];
      const offset = offsets[knot] + (offsets[knot + 1] - offsets[knot]) * SHARE_ABOVE[level];
      curves[entry * 3 + to] = offset + (from === to ? level : 0);
    }
  }
  return curves;
}

/** Neither rounded nor held within 0–255. */
export function applyCurves(curves: Curves, colours: Uint8Array): Float32Array {
  const changed = new Float32Array(colours.length);
  for (let at = 0; at < colours.length; at += 3) {
    const red = colours[at] * 3;
    const green = (256 + colours[at + 1]) * 3;
    const blue = (512 + colours[at + 2]) * 3;
    for (let to = 0; to < 3; to++)
      changed[at + to] = curves[red + to] + curves[green + to] + curves[blue + to];
  }
  return changed;
}
