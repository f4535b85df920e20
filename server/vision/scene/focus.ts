import { byTile, DIRECTIONS, TILES, type Bends } from './bends';

/** How sharp each part of the photo is, tile by tile and row by row. */
export interface Focus {
  tilesASide: number;
  /**
   * Fine detail over coarse detail in the tile's worst direction, so that motion counts and exposure does not.
   * A crisp edge has about 0.4, one blurred by a pixel 0.2, and by three pixels 0.1.
   */
  sharpness: Float32Array;
  /** From 0 for a plain tile, which says nothing of focus, to 1 for one with strong edges. */
  evidence: Float32Array;
}

/** What rounding and JPEG blocks leave in a smooth area, in squared levels. */
const JPEG_NOISE = 2;
/** Edges of this share of the photo's white are half as telling as the strongest. */
const TELLING_CONTRAST = 0.08;
/** Along a straight edge there is nothing to blur, so each direction borrows this much from the others. */
const BORROWED = 0.04;

export function measureFocus(bends: Bends, white: number): Focus {
  const means = { fine: byTile(bends.fine), middle: byTile(bends.middle), coarse: byTile(bends.coarse) };
  const sharpness = means.coarse.map((_, tile) => {
    let worst = 1;
    for (let at = tile * DIRECTIONS; at < (tile + 1) * DIRECTIONS; at++) {
      const energy = (scale: keyof Bends) =>
        Math.max(0, bends[scale][at] - JPEG_NOISE) + BORROWED * (means[scale][tile] + Number.EPSILON);
      const coarse = energy('coarse');
      worst = Math.min(worst, Math.sqrt((Math.sqrt(energy('fine') / coarse) * energy('middle')) / coarse));
    }
    return worst;
  });
  const telling = (TELLING_CONTRAST * white) ** 2 + 10 * JPEG_NOISE;
  const evidence = means.coarse.map((energy) => energy ** 2 / (energy ** 2 + telling ** 2));
  return { tilesASide: TILES, sharpness, evidence };
}
