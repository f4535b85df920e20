import { clamp, dot, maxBy, mean, median } from '../../numbers';
import type { Pixels } from '../image';

/** The strip is averaged into this many horizontal slices, and a pole's edges must appear in each. */
const SLICE_COUNT = 4;
/** In levels. Weaker edges are noise. */
const MIN_EDGE_STRENGTH = 6;
/** Columns beside a pole that still contain some of its colour. */
const EDGE_MARGIN = 3;
/** A difference in hue is about twice as conspicuous as the same difference in luminance. */
const CHROMA_WEIGHT = 2;
/** A colour counts as part of the background when it occurs in at least this many columns. */
const MIN_BACKGROUND_COLUMNS = 3;

type Colour = number[];
/** For each slice, the mean colour of each column. */
type Profile = Colour[][];

interface Edge {
  column: number;
  /** The colour change across the edge, as a unit vector. */
  direction: Colour;
  /** The size of that change in the slice where it is smallest, in levels. */
  strength: number;
}

export interface Pole {
  /** The columns of its edges in the bottom row. */
  left: number;
  right: number;
  /** Columns to the right per row upwards. */
  slant: number;
  /** In levels: the geometric mean of its edge strength and its distance from the nearest background colour. */
  contrast: number;
  /** The mean distance of the background's colours from their median. */
  backgroundVariation: number;
  /** The colour distance between its two sides. A large one indicates a door frame or a corner. */
  sideDifference: number;
}

function computeColourDistance(first: Colour, second: Colour): number {
  const [red, green, blue] = [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
  const luminance = (red + green + blue) / 3;
  const chromaSquared = ((red - luminance) ** 2 + (green - luminance) ** 2 + (blue - luminance) ** 2) / 3;
  return Math.sqrt(luminance ** 2 + CHROMA_WEIGHT ** 2 * chromaSquared);
}

/** Averages along lines of the given `slant`, which preserves poles of that slant and smooths texture. */
function computeProfile({ rgb, width, height }: Pixels, slant: number): Profile {
  const rowCount = height / SLICE_COUNT;
  return Array.from({ length: SLICE_COUNT }, (_, slice) => {
    const colours: Colour[] = [];
    for (let column = 0; column < width; column++) {
      const colour = [0, 0, 0];
      for (let row = slice * rowCount; row < (slice + 1) * rowCount; row++) {
        const x = clamp(column + Math.round((height - 1 - row) * slant), 0, width - 1);
        for (let channel = 0; channel < 3; channel++)
          colour[channel] += rgb[3 * (row * width + x) + channel] / rowCount;
      }
      colours.push(colour);
    }
    return colours;
  });
}

function measureEdge(profile: Profile, column: number): Edge {
  const changes = profile.map((colours) =>
    colours[column + 1].map((level, channel) => level - colours[column - 1][channel]),
  );
  const meanChange = [0, 1, 2].map((channel) => mean(changes.map((change) => change[channel])));
  const direction = meanChange.map((change) => change / (Math.hypot(...meanChange) || 1));
  return {
    column,
    direction,
    strength: Math.min(...changes.map((change) => dot(change, direction))) / Math.sqrt(3),
  };
}

function findEdges(profile: Profile, firstColumn: number, lastColumn: number): Edge[] {
  const edges = [...profile[0].keys()]
    .slice(1, -1)
    .filter((column) => column >= firstColumn && column <= lastColumn)
    .map((column) => measureEdge(profile, column));
  return edges.filter(
    ({ strength }, index) =>
      strength >= MIN_EDGE_STRENGTH &&
      strength > edges[index - 1]?.strength &&
      strength >= edges[index + 1]?.strength,
  );
}

/** Compares the columns from `left` to `right` of one slice with its other columns. */
function compareWithBackground(colours: Colour[], left: number, right: number) {
  const background = colours.filter(
    (_, column) => column <= left - EDGE_MARGIN || column >= right + EDGE_MARGIN,
  );
  const computeDistances = (colour: Colour) =>
    Float32Array.from(background.map((other) => computeColourDistance(colour, other)));
  const medianColour = [0, 1, 2].map((channel) => median(background.map((colour) => colour[channel])));
  const distinctness = colours
    .slice(left, right + 1)
    .map((colour) => computeDistances(colour).sort()[MIN_BACKGROUND_COLUMNS - 1]);
  return {
    distinctness: Math.max(...distinctness),
    variation: mean(computeDistances(medianColour)),
    sideDifference: computeColourDistance(colours[left - EDGE_MARGIN - 1], colours[right + EDGE_MARGIN + 1]),
  };
}

interface PoleSearch {
  slant: number;
  /** A pole's base must be centred within `maxOffset` columns of `centreColumn`. */
  centreColumn: number;
  maxOffset: number;
  maxWidth: number;
}

/** Finds pairs of straight, opposite edges that span `strip`, whose height must be a multiple of `SLICE_COUNT`. */
export function findPoles(strip: Pixels, { slant, centreColumn, maxOffset, maxWidth }: PoleSearch): Pole[] {
  const profile = computeProfile(strip, slant);
  const radius = maxOffset + maxWidth / 2 + 1;
  const edges = findEdges(
    profile,
    Math.max(EDGE_MARGIN, centreColumn - radius),
    Math.min(strip.width - 1 - EDGE_MARGIN, centreColumn + radius),
  );
  return edges.flatMap((leftEdge, index) =>
    edges.slice(index + 1).flatMap((rightEdge) => {
      const [left, right] = [leftEdge.column, rightEdge.column];
      const edgeStrength =
        Math.min(leftEdge.strength, rightEdge.strength) * -dot(leftEdge.direction, rightEdge.direction);
      const offset = Math.abs((left + right + 1) / 2 - centreColumn);
      if (edgeStrength < MIN_EDGE_STRENGTH || right - left > maxWidth || offset > maxOffset) return [];
      const slices = profile.map((colours) => compareWithBackground(colours, left, right));
      return {
        left,
        right,
        slant,
        contrast: Math.sqrt(edgeStrength * median(slices.map(({ distinctness }) => distinctness))),
        backgroundVariation: mean(slices.map(({ variation }) => variation)),
        sideDifference: mean(slices.map(({ sideDifference }) => sideDifference)),
      };
    }),
  );
}
