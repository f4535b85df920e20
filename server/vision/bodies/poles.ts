import { clamp, dot, mean, median } from '../../numbers';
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
/** Only the strongest bands are compared with the background. One pole yields several, at adjacent slants. */
const MAX_BAND_COUNT = 4;

type Colour = number[];
/** For each slice, the mean red, green and blue of each column. */
type Profile = Float32Array[];

interface Edge {
  column: number;
  /** The colour change across the edge, as a unit vector. */
  direction: Colour;
  /** The size of that change in the slices where it is smallest, in levels. */
  strength: number;
}

interface Band {
  left: number;
  right: number;
  /** The strength of its weaker edge. */
  strength: number;
}

interface PoleSearch {
  slants: number[];
  /** A pole's base must be centred within `maxOffset` columns of `centreColumn`. */
  centreColumn: number;
  maxOffset: number;
  maxWidth: number;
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
  const red = first[0] - second[0];
  const green = first[1] - second[1];
  const blue = first[2] - second[2];
  const luminance = (red + green + blue) / 3;
  const chromaSquared = (red * red + green * green + blue * blue) / 3 - luminance * luminance;
  return Math.sqrt(luminance * luminance + CHROMA_WEIGHT * CHROMA_WEIGHT * chromaSquared);
}

/** Averages along lines of the given `slant`, which preserves poles of that slant and smooths texture. */
function computeProfile({ rgb, width, height }: Pixels, slant: number): Profile {
  const rowCount = height / SLICE_COUNT;
  const profile = Array.from({ length: SLICE_COUNT }, () => new Float32Array(3 * width));
  for (let row = 0; row < height; row++) {
    const slice = profile[Math.floor(row / rowCount)];
    const shift = Math.round((height - 1 - row) * slant);
    for (let column = 0; column < width; column++) {
      const offset = 3 * (row * width + clamp(column + shift, 0, width - 1));
      for (let channel = 0; channel < 3; channel++)
        slice[3 * column + channel] += rgb[offset + channel] / rowCount;
    }
  }
  return profile;
}

const getColour = (slice: Float32Array, column: number): Colour => [
  slice[3 * column],
  slice[3 * column + 1],
  slice[3 * column + 2],
];

function measureEdge(profile: Profile, column: number): Edge {
  const [before, after] = [3 * (column - 1), 3 * (column + 1)];
  const direction = [0, 0, 0];
  for (const slice of profile) {
    for (let channel = 0; channel < 3; channel++)
      direction[channel] += slice[after + channel] - slice[before + channel];
  }
  const norm = Math.sqrt(dot(direction, direction)) || 1;
  for (let channel = 0; channel < 3; channel++) direction[channel] /= norm;

  const changes = profile.map((slice) => {
    let change = 0;
    for (let channel = 0; channel < 3; channel++)
      change += (slice[after + channel] - slice[before + channel]) * direction[channel];
    return Math.abs(change);
  });
  // Two slices are averaged because the background can match the pole's colour in one.
  const [weakest, secondWeakest] = changes.sort((first, second) => first - second);
  return { column, direction, strength: (weakest + secondWeakest) / 2 / Math.sqrt(3) };
}

/** Pairs of edges in which the second reverses the colour change of the first. */
function findBands(profile: Profile, { centreColumn, maxOffset, maxWidth }: PoleSearch): Band[] {
  const radius = maxOffset + maxWidth / 2 + 1;
  const lastColumn = Math.min(profile[0].length / 3 - 1 - EDGE_MARGIN, centreColumn + radius);
  const candidates: Edge[] = [];
  for (let column = Math.max(EDGE_MARGIN, Math.ceil(centreColumn - radius)); column <= lastColumn; column++) {
    candidates.push(measureEdge(profile, column));
  }
  const edges = candidates.filter(
    ({ strength }, index) =>
      strength >= MIN_EDGE_STRENGTH &&
      strength > candidates[index - 1]?.strength &&
      strength >= candidates[index + 1]?.strength,
  );
  return edges
    .flatMap((left, index) =>
      edges.slice(index + 1).map((right) => ({
        left: left.column,
        right: right.column,
        strength: Math.min(left.strength, right.strength) * -dot(left.direction, right.direction),
      })),
    )
    .filter(
      ({ left, right }) =>
        right - left <= maxWidth && Math.abs((left + right + 1) / 2 - centreColumn) <= maxOffset,
    )
    .filter(({ strength }) => strength >= MIN_EDGE_STRENGTH);
}

/** The distance from `colour` to its `MIN_BACKGROUND_COLUMNS`-th nearest neighbour in `background`. */
function computeNeighbourDistance(colour: Colour, background: Colour[]): number {
  const smallestDistances: number[] = new Array(MIN_BACKGROUND_COLUMNS).fill(Infinity);
  for (const other of background) {
    let distance = computeColourDistance(colour, other);
    for (let index = 0; index < MIN_BACKGROUND_COLUMNS; index++) {
      const storedDistance = smallestDistances[index];
      if (distance >= storedDistance) continue;
      smallestDistances[index] = distance;
      distance = storedDistance;
    }
  }
  return smallestDistances[MIN_BACKGROUND_COLUMNS - 1];
}

/** Compares a band's columns with the other columns of `slice`. */
function compareWithBackground(slice: Float32Array, { left, right }: Band) {
  const colours = Array.from({ length: slice.length / 3 }, (_, column) => getColour(slice, column));
  const background = colours.filter(
    (_, column) => column <= left - EDGE_MARGIN || column >= right + EDGE_MARGIN,
  );
  const medianColour = [0, 1, 2].map((channel) => median(background.map((colour) => colour[channel])));
  const distinctness = colours
    .slice(left, right + 1)
    .map((colour) => computeNeighbourDistance(colour, background));
  return {
    distinctness: Math.max(...distinctness),
    variation: mean(background.map((colour) => computeColourDistance(medianColour, colour))),
    sideDifference: computeColourDistance(colours[left - EDGE_MARGIN - 1], colours[right + EDGE_MARGIN + 1]),
  };
}

/** Finds straight bands that span `strip`, whose height must be a multiple of `SLICE_COUNT`. */
export function findPoles(strip: Pixels, search: PoleSearch): Pole[] {
  const candidates = search.slants.flatMap((slant) => {
    const profile = computeProfile(strip, slant);
    return findBands(profile, search).map((band) => ({ band, slant, profile }));
  });
  candidates.sort((first, second) => second.band.strength - first.band.strength);
  return candidates.slice(0, MAX_BAND_COUNT).map(({ band, slant, profile }) => {
    const slices = profile.map((slice) => compareWithBackground(slice, band));
    return {
      left: band.left,
      right: band.right,
      slant,
      contrast: Math.sqrt(band.strength * median(slices.map(({ distinctness }) => distinctness))),
      backgroundVariation: median(slices.map(({ variation }) => variation)),
      sideDifference: median(slices.map(({ sideDifference }) => sideDifference)),
    };
  });
}
