import { clamp, dot, median, ramp } from '../numbers';
import type { Pixels } from '../vision/image';
import { LUMA } from './colour';
import { histogramOf, levelAt } from './histogram';

const CHANNELS = [0, 1, 2];

/** The two ways in which light is tinted, as unit vectors in log RGB, with the most that is taken out. */
const AXES = [
  { direction: [1, 0, -1].map((part) => part / Math.sqrt(2)), most: 0.12 },
  { direction: [-1, 2, -1].map((part) => part / Math.sqrt(6)), most: 0.08 },
];

/** How far a colour is from grey, along each of the axes. */
function tintOf(colour: number[]): number[] {
  const logs = colour.map((level) => Math.log(level + 1));
  return AXES.map(({ direction }) => dot(direction, logs));
}

/** The brightest things in a photo usually mirror the light itself. */
const tintOfHighlights = ({ rgb }: Pixels) =>
  tintOf(CHANNELS.map((channel) => levelAt(histogramOf(rgb, channel, 3), 0.999)));

/** Edges average to grey even where one colour fills the frame. */
function tintOfEdges({ rgb }: Pixels): number[] {
  const squares = [0, 0, 0];
  for (let at = 3; at < rgb.length; at++) squares[at % 3] += (rgb[at] - rgb[at - 3]) ** 2;
  return tintOf(squares.map(Math.sqrt));
}

/** Closes in on the cluster of bright colours nearest to grey: paper, clouds, a white shirt. */
function tintOfGreys({ rgb }: Pixels): number[] {
  const samples = Array.from({ length: Math.ceil(rgb.length / 9) }, (_, index) => {
    const colour = [...rgb.subarray(index * 9, index * 9 + 3)];
    const isClipped = Math.max(...colour) > 251;
    return { tint: tintOf(colour), trust: (dot(LUMA, colour) / 255) ** 6 * (isClipped ? 0.1 : 1) };
  });
  return [0.15, 0.08, 0.05].reduce(
    ([warm, green], reach) => {
      const sums = [0, 0, Number.EPSILON];
      for (const { tint, trust } of samples) {
        const weight = trust / (1 + ((tint[0] - warm) ** 2 + 2 * (tint[1] - green) ** 2) / reach ** 2) ** 2;
        [...tint, 1].forEach((value, index) => (sums[index] += weight * value));
      }
      return [sums[0] / sums[2], sums[1] / sums[2]];
    },
    [0, 0],
  );
}

/** A gain for each channel that takes out a mild cast and keeps the brightness. */
export function whiteBalance(photo: Pixels, preview: Pixels): number[] {
  const [highlights, edges, greys] = [tintOfHighlights(photo), tintOfEdges(preview), tintOfGreys(preview)];
  const cast = AXES.map(({ most }, axis) => {
    // The scene's own colours fool the edges and the greys, so they count only as far as the highlights agree.
    const agreed = median([0, 1.6 * highlights[axis], (edges[axis] + greys[axis]) / 2]);
    // Light far from white is the subject: a sunset, a candle, a stage.
    return clamp(agreed, -most, most) * ramp(Math.abs(agreed), 3.5 * most, 2 * most);
  });
  const gains = CHANNELS.map((channel) =>
    Math.exp(
      -dot(
        cast,
        AXES.map(({ direction }) => direction[channel]),
      ),
    ),
  );
  return gains.map((gain) => gain / dot(LUMA, gains));
}
