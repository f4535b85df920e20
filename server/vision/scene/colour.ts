import type { Pixels } from '../image';
import { dot, mean, quantile } from '../../numbers';

/** None of these changes with exposure. */
export interface Colour {
  /** How far the colours spread, over the mean level: 0 for grey or one tint, about 0.5 for a flower bed. */
  variety: number;
  /** How far the light is from white, as a log ratio of channels: about 0.3 under an uncorrected lamp. */
  cast: number;
}

/** An even spread of a photo's pixels, a channel an array. */
export type Samples = Record<'red' | 'green' | 'blue', Float32Array>;

/** A prime, so that the samples form no columns. */
const SAMPLE_STEP = 37;
/** Added to levels before dividing by them, since the darkest have no reliable colour. */
const DARK_FLOOR = 4;

export function samplesOf({ rgb }: Pixels): Samples {
  const count = Math.floor(rgb.length / 3 / SAMPLE_STEP);
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    new Float32Array(count).map((_, i) => rgb[3 * i * SAMPLE_STEP + channel]),
  );
  return { red, green, blue };
}

export const deviation = (values: Float32Array): number =>
  Math.sqrt(Math.max(0, dot(values, values) / values.length - mean(values) ** 2));

/** Red against green, and yellow against blue. */
export const opponents = ({ red, green, blue }: Samples): Float32Array[] => [
  red.map((level, i) => level - green[i]),
  blue.map((level, i) => (red[i] + green[i]) / 2 - level),
];

/** A colour's distance from grey along the warm and the green axis. */
function tintOf(levels: number[]): number[] {
  const [red, green, blue] = levels.map((level) => Math.log(level + DARK_FLOOR));
  return [(red - blue) / Math.SQRT2, (2 * green - red - blue) / Math.sqrt(6)];
}

/** A red wall tints the average but not the highlights. Only what both share is the light's. */
function castOf({ red, green, blue }: Samples): number {
  const overall = tintOf([red, green, blue].map(mean));
  const highlights = tintOf([red, green, blue].map((levels) => quantile(levels, 0.97)));
  const longer = Math.max(Math.hypot(...overall), Math.hypot(...highlights));
  return longer && Math.max(0, dot(overall, highlights) / longer);
}

export function measureColour(samples: Samples): Colour {
  const level = mean(Object.values(samples).map(mean)) + DARK_FLOOR;
  return { variety: Math.hypot(...opponents(samples).map(deviation)) / level, cast: castOf(samples) };
}
