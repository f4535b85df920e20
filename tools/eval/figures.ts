import type { FlawCode, JudgedPhoto } from '@winnow/contract';

import { dot, mean } from '../../server/numbers';
import { decodePhoto } from '../../server/vision/image';
import type { LabelledPhoto } from './data';
import type { Tile } from './sheet';
import type { Context, Row } from './suite';

/** A row's value and counts, from one outcome a case. */
export function shareOf(outcomes: boolean[]): Pick<Row, 'value' | 'detail'> {
  const hits = outcomes.filter(Boolean).length;
  return { value: hits && hits / outcomes.length, detail: `${hits} of ${outcomes.length}` };
}

/** The baseline's whole judgement: the variance of the photo's Laplacian. */
export async function plainSharpness(jpeg: Uint8Array): Promise<number> {
  const { luma, width } = await decodePhoto(jpeg);
  const edges = new Float32Array(luma.length);
  for (let i = width; i < luma.length - width; i++) {
    if ((i + 1) % width > 1)
      edges[i] = luma[i - 1] + luma[i + 1] + luma[i - width] + luma[i + width] - 4 * luma[i];
  }
  return dot(edges, edges) / edges.length - mean(edges) ** 2;
}

/** How often a photo labelled `winner` 1 wins its series, beside the baseline. Misses go on the sheet `name`. */
export async function rightWinners({ engine, sheet }: Context, name: string, allSeries: LabelledPhoto[][]) {
  const runs = await Promise.all(
    allSeries.map(async (series) => {
      const photos = series.map(({ jpeg }) => jpeg);
      const results = await engine.judge(photos);
      const sharpness = await Promise.all(photos.map(plainSharpness));
      const wins = (index: number) => series[index].label.winner === '1';
      return {
        right: wins(results.findIndex(({ rank }) => rank === 1)),
        baselineRight: wins(sharpness.indexOf(Math.max(...sharpness))),
        tiles: series.map((photo, i) => ({
          ...photo,
          caption: `${wins(i) ? 'SHOULD WIN ' : ''}${photo.name}`,
          result: results[i],
        })),
      };
    }),
  );
  await sheet(
    name,
    runs.flatMap(({ right, tiles }) => (right ? [] : tiles)),
  );
  return {
    ...shareOf(runs.map(({ right }) => right)),
    baseline: shareOf(runs.map(({ baselineRight }) => baselineRight)).value,
  };
}

/** A judged photo that is known to have a flaw, or not to. */
export interface FlawCase extends Tile {
  result: JudgedPhoto;
  hasFlaw: boolean;
}

/** A flaw's precision and recall on the cases from `source`. False flags and misses go on a sheet. */
export async function flawRows(
  { sheet }: Context,
  {
    flaw,
    source,
    floors,
  }: { flaw: FlawCode; source: string; floors?: { precision: number; recall: number } },
  cases: FlawCase[],
): Promise<Row[]> {
  const flagged = ({ result }: FlawCase) => result.flaws.includes(flaw);
  const wrong = cases.filter((one) => flagged(one) !== one.hasFlaw);
  await sheet(
    `${flaw} ${source}`,
    wrong.map((one) => ({ ...one, caption: `${one.hasFlaw ? 'MISSED' : 'FALSE'} ${one.caption}` })),
  );
  const precision = shareOf(cases.filter(flagged).map(({ hasFlaw }) => hasFlaw));
  const recall = shareOf(cases.filter(({ hasFlaw }) => hasFlaw).map(flagged));
  return [
    {
      measure: `${flaw} precision, ${source}`,
      ...precision,
      detail: `${precision.detail}, in ${cases.length} photos`,
      target: 0.8,
      floor: floors?.precision,
    },
    { measure: `${flaw} recall, ${source}`, ...recall, target: 0.6, floor: floors?.recall },
  ];
}
