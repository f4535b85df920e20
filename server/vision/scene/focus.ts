import { mean, computeQuantile } from '../../numbers';
import { NOISE_GAIN, type Tile } from './tiles';

/** The input of the blur model, per tile. */
interface FocusFeatures {
  tileFeatures: number[][];
  /** From 0 for a uniform tile, whose blur cannot be measured, to 1 for a tile with strong contrast. */
  confidences: Float32Array;
}

/** Most photos are smooth in at least this fraction of their tiles. */
const SMOOTH_TILE_FRACTION = 0.15;
/** The second-difference energy that rounding and JPEG blocks leave in a smooth area. */
const QUANTISATION_ENERGY = 2;
/** A tile whose standard deviation is this fraction of the white level has a confidence of 0.5. */
const HALF_CONFIDENCE_CONTRAST = 0.05;

export function computeFocusFeatures(tiles: Tile[], whiteLevel: number): FocusFeatures {
  const noiseEnergy = computeQuantile(
    tiles.map(({ fine }) => Math.min(...fine)),
    SMOOTH_TILE_FRACTION,
  );
  const noiseVariance = noiseEnergy / NOISE_GAIN;
  const toLogEnergy = (energy: number) =>
    Math.log(Math.max(0, energy - noiseEnergy) + noiseVariance + QUANTISATION_ENERGY);
  const summariseDirections = (energies: number[]) => {
    const logEnergies = energies.map(toLogEnergy);
    return [Math.min(...logEnergies), mean(logEnergies), Math.max(...logEnergies)];
  };
  const signalVariances = tiles.map(({ lumaVariance }) => Math.max(0, lumaVariance - noiseVariance));
  const halfConfidenceVariance =
    (HALF_CONFIDENCE_CONTRAST * whiteLevel) ** 2 + noiseEnergy + QUANTISATION_ENERGY;
  return {
    tileFeatures: tiles.map(({ fine, medium, coarse }, index) => [
      ...summariseDirections(fine),
      ...summariseDirections(medium),
      ...summariseDirections(coarse),
      Math.log1p(signalVariances[index]),
      Math.log1p(noiseVariance),
    ]),
    confidences: Float32Array.from(
      signalVariances,
      (variance) => variance ** 2 / (variance ** 2 + halfConfidenceVariance ** 2),
    ),
  };
}
