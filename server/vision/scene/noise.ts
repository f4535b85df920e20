import { mean, ramp } from '../../numbers';
import { NOISE_GAIN, type Tile } from './tiles';

/** Noise is read between these quantiles of the tiles, smoothest first. The very smoothest are often clipped. */
const SMOOTH_QUANTILES = [0.07, 0.4];
/** Fine over coarse energy. It is below the first for nine in ten natural textures, and 1 for white noise. */
const TEXTURE_FLATNESS = 0.42;
const NOISE_FLATNESS = 0.75;

/** The standard deviation of luma noise, in levels. */
export function measureNoise(tiles: Tile[]): number {
  const smoothTiles = tiles
    .map(({ fine, coarse }) => ({ fine: mean(fine), coarse: mean(coarse) }))
    .sort((a, b) => a.coarse - b.coarse)
    .slice(...SMOOTH_QUANTILES.map((fraction) => fraction * tiles.length));
  const fineEnergy = mean(smoothTiles.map(({ fine }) => fine));
  const spectralFlatness = fineEnergy / (mean(smoothTiles.map(({ coarse }) => coarse)) + 1);
  return Math.sqrt(fineEnergy / NOISE_GAIN) * ramp(spectralFlatness, TEXTURE_FLATNESS, NOISE_FLATNESS);
}
