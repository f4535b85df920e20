import { dot, mean, computeQuantile } from '../../numbers';
import { CHANNELS, projectTint, type Tint } from '../colourSpace';
import type { Pixels } from '../image';

/** Both values are independent of the exposure gain. */
export interface Colour {
  /** The spread of chroma after grey-world balancing: 0 for grey or one tint, about 0.5 for a flower bed. */
  variety: number;
  /** The light's distance from white, as a log ratio of channels: about 0.3 under an uncorrected lamp. */
  cast: number;
}

/** Evenly spaced pixels, with one array per channel. */
export type ColourSamples = Record<'red' | 'green' | 'blue', Float32Array>;

/** A prime, so that the samples form no columns. */
const SAMPLE_STRIDE = 37;
/** Added to levels before dividing by them, since the darkest have no reliable colour. */
const LEVEL_OFFSET = 4;

export function sampleColours({ rgb }: Pixels): ColourSamples {
  const sampleCount = Math.floor(rgb.length / 3 / SAMPLE_STRIDE);
  const [red, green, blue] = CHANNELS.map((channel) =>
    new Float32Array(sampleCount).map((_, index) => rgb[3 * index * SAMPLE_STRIDE + channel]),
  );
  return { red, green, blue };
}

export const computeDeviation = (values: Float32Array): number =>
  Math.sqrt(Math.max(0, dot(values, values) / values.length - mean(values) ** 2));

/** Red minus green, and yellow minus blue. */
export const computeOpponentChannels = ({ red, green, blue }: ColourSamples): Float32Array[] => [
  red.map((level, index) => level - green[index]),
  blue.map((level, index) => (red[index] + green[index]) / 2 - level),
];

function computeTint(levels: number[]): Tint {
  const [red, green, blue] = levels.map((level) => Math.log(level + LEVEL_OFFSET));
  return projectTint(red, green, blue);
}

/** A red wall tints the mean but not the highlights, so only the tint that both share is attributed to the light. */
function computeCast({ red, green, blue }: ColourSamples): number {
  const meanTint = computeTint([red, green, blue].map(mean));
  const highlightTint = computeTint([red, green, blue].map((levels) => computeQuantile(levels, 0.97)));
  const maxLength = Math.max(Math.hypot(...meanTint), Math.hypot(...highlightTint));
  return maxLength && Math.max(0, dot(meanTint, highlightTint) / maxLength);
}

function computeVariety(samples: ColourSamples): number {
  const [red, green, blue] = [samples.red, samples.green, samples.blue].map((levels) => {
    const meanLevel = mean(levels) + LEVEL_OFFSET;
    return levels.map((level) => level / meanLevel);
  });
  return Math.hypot(...computeOpponentChannels({ red, green, blue }).map(computeDeviation));
}

export const measureColour = (samples: ColourSamples): Colour => ({
  variety: computeVariety(samples),
  cast: computeCast(samples),
});
