import { mean } from '../../numbers';
import type { Tile } from './tiles';

/** Mean second-difference energies of the smoothest and of the most textured tiles. */
export type DetailEnergy = Record<'smooth' | 'textured', Record<'fine' | 'coarse', number>>;

/** Quantiles of the tiles by coarse energy. The very smoothest are often clipped, and so free of noise. */
const SMOOTH_QUANTILES = [0.07, 0.4];
const TEXTURED_QUANTILES = [0.5, 0.9];

export function measureDetailEnergy(tiles: Tile[]): DetailEnergy {
  const energies = tiles
    .map(({ fine, coarse }) => ({ fine: mean(fine), coarse: mean(coarse) }))
    .sort((a, b) => a.coarse - b.coarse);
  function averageBetween(quantiles: number[]) {
    const selected = energies.slice(...quantiles.map((fraction) => fraction * energies.length));
    return {
      fine: mean(selected.map(({ fine }) => fine)),
      coarse: mean(selected.map(({ coarse }) => coarse)),
    };
  }
  return { smooth: averageBetween(SMOOTH_QUANTILES), textured: averageBetween(TEXTURED_QUANTILES) };
}
