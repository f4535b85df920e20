import { mean } from '../../numbers';
import { computeDeviation, computeOpponentChannels, type ColourSamples } from './colour';
import type { Exposure } from './exposure';
import { TILES_PER_SIDE, type Tile } from './tiles';

const QUANTILES = [0.1, 0.3, 0.5, 0.7, 0.9, 0.98];
const SCALES = ['fine', 'medium', 'coarse'] as const;

function computeQuantiles(values: Float32Array): number[] {
  const sorted = values.toSorted();
  return QUANTILES.map((fraction) => sorted[Math.floor(fraction * sorted.length)]);
}

const isCentralTile = (_tile: Tile, index: number) =>
  [index % TILES_PER_SIDE, Math.floor(index / TILES_PER_SIDE)].every(
    (coordinate) => Math.abs(coordinate + 0.5 - TILES_PER_SIDE / 2) < TILES_PER_SIDE / 4,
  );

/** The offsets make a uniform tile read as soft instead of as a ratio of two noise terms. */
const computeLogRatios = (finer: Float32Array, coarser: Float32Array) =>
  finer.map((energy, index) => Math.log((energy + 0.5) / (coarser[index] + 30)));

function describeScales(tiles: Tile[]): number[] {
  const [fine, medium, coarse] = SCALES.map((scale) => Float32Array.from(tiles, (tile) => mean(tile[scale])));
  return [
    ...[fine, medium, coarse].flatMap(computeQuantiles).map(Math.log1p),
    ...computeQuantiles(computeLogRatios(fine, medium)),
    ...computeQuantiles(computeLogRatios(medium, coarse)),
    ...computeQuantiles(computeLogRatios(fine, coarse)),
  ];
}

/** Motion blur shows as a gap between the weakest and the strongest direction. */
function describeDirections(tiles: Tile[]): number[] {
  const logEnergies = SCALES.map((scale) =>
    tiles[0][scale].map((_, direction) => Math.log(mean(tiles.map((tile) => tile[scale][direction])) + 0.1)),
  );
  const slopes = [0, 1].map((scaleIndex) =>
    logEnergies[scaleIndex].map((energy, direction) => energy - logEnergies[scaleIndex + 1][direction]),
  );
  return [...logEnergies, ...slopes].flatMap((values) => [
    Math.min(...values),
    mean(values),
    Math.max(...values),
  ]);
}

export const describeDetail = (tiles: Tile[]): number[] => [
  ...describeScales(tiles),
  ...describeScales(tiles.filter(isCentralTile)),
  ...describeDirections(tiles),
];

export function describeExposure(exposure: Exposure): number[] {
  const { meanLuma, lumaDeviation, lumaPercentiles, whiteLevel, clippedFraction, shadowDepth } = exposure;
  return [
    ...[...Object.values(lumaPercentiles), whiteLevel, clippedFraction].map(Math.sqrt),
    meanLuma,
    lumaDeviation,
    shadowDepth ** 2,
    (meanLuma - 115) ** 2,
  ];
}

export function describeColour(samples: ColourSamples): number[] {
  const { red, green, blue } = samples;
  const minChannel = red.map((level, index) => Math.min(level, green[index], blue[index]));
  const chroma = red.map((level, index) => Math.max(level, green[index], blue[index]) - minChannel[index]);
  const saturation = chroma.map((value, index) => value / (value + minChannel[index] + 10));
  return [
    ...computeOpponentChannels(samples).flatMap((values) => [
      mean(values),
      Math.sqrt(computeDeviation(values)),
    ]),
    ...computeQuantiles(chroma).map(Math.sqrt),
    ...computeQuantiles(saturation),
    ...computeQuantiles(minChannel).slice(0, 2),
  ];
}
