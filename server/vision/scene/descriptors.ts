import { mean } from '../../numbers';
import { byTile, DIRECTIONS, TILES, type Bends } from './bends';
import { deviation, opponents, type Samples } from './colour';
import type { Exposure } from './exposure';
import type { Focus } from './focus';

const SHARES = [0.1, 0.3, 0.5, 0.7, 0.9, 0.98];

/** The shape of a distribution, in a few numbers. */
function spread(values: Float32Array): number[] {
  const sorted = values.toSorted();
  return SHARES.map((share) => sorted[Math.floor(share * sorted.length)]);
}

const isCentral = (_: number, tile: number) =>
  [tile % TILES, Math.floor(tile / TILES)].every((place) => Math.abs(place + 0.5 - TILES / 2) < TILES / 4);

/** Sharpness and noise: how much detail there is at each scale, where, and in which directions. */
export function describeDetail(bends: Bends, focus: Focus): number[] {
  const scales = [bends.fine, bends.middle, bends.coarse];
  const [fine, middle, coarse] = scales.map(byTile);
  // The constants make a plain tile read as soft, and not as a ratio of two noises.
  const ratios = (finer: Float32Array, coarser: Float32Array) =>
    finer.map((energy, i) => Math.log((energy + 0.5) / (coarser[i] + 30)));
  const directions = scales.map((values) =>
    Array.from({ length: DIRECTIONS }, (_, direction) =>
      Math.log(mean(values.filter((__, at) => at % DIRECTIONS === direction)) + 0.1),
    ),
  );
  const falls = [0, 1].map((scale) =>
    directions[scale].map((energy, i) => energy - directions[scale + 1][i]),
  );
  const proven = focus.sharpness.map((value, tile) => Math.sqrt(value * focus.evidence[tile]));
  return [
    ...[fine, middle, coarse, coarse.filter(isCentral)].flatMap(spread).map(Math.log1p),
    ...[ratios(fine, middle), ratios(middle, coarse), ratios(fine, coarse), proven].flatMap(spread),
    ...[ratios(fine, coarse), proven].flatMap((values) => spread(values.filter(isCentral))),
    ...[...directions, ...falls].flatMap((values) => [Math.min(...values), Math.max(...values)]),
    ...falls.flatMap((values) => [mean(values), mean(values.slice(0, 2))]),
  ];
}

export function describeLight(exposure: Exposure): number[] {
  const { black, shadows, median, lights, highlights, white, burnt } = exposure;
  return [
    ...[black, shadows, median, lights, highlights, white, burnt].map(Math.sqrt),
    exposure.mean,
    exposure.contrast,
    (exposure.mean - 115) ** 2,
  ];
}

export function describeColour(samples: Samples): number[] {
  const { red, green, blue } = samples;
  const lowest = red.map((level, i) => Math.min(level, green[i], blue[i]));
  const chroma = red.map((level, i) => Math.max(level, green[i], blue[i]) - lowest[i]);
  return [
    ...opponents(samples).flatMap((values) => [mean(values), Math.sqrt(deviation(values))]),
    ...spread(chroma).map(Math.sqrt),
    ...spread(chroma.map((value, i) => value / (value + lowest[i] + 10))),
    ...spread(lowest).slice(0, 2),
  ];
}
