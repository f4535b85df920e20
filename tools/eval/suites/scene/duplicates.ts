import { NOISE_POINTS } from '@winnow/contract';
import sharp from 'sharp';

import { isSameFrame } from '../../../../server/judge/scene/sameScene';
import { darkened } from '../../../../test/photos';
import { createShiftedPair } from '../../../../test/sceneVariants';
import type { LabelledPhoto } from '../../data';
import { shareOf } from '../../figures';
import { listFrontPortraits } from '../../selection';
import type { Context, Suite } from '../../suite';
import { listMixedPhotos } from './photos';

async function judgePair({ engine }: Context, pair: Uint8Array[], caption: string) {
  const results = await engine.judge(pair);
  return {
    isDuplicate: results.some(({ flaws }) => flaws.includes('near_duplicate')),
    technicalGap: Math.abs(results[0].technical - results[1].technical),
    tiles: pair.map((jpeg, index) => ({ jpeg, caption, result: results[index] })),
  };
}

type JudgedPair = Awaited<ReturnType<typeof judgePair>>;

const judgePairs = (context: Context, pairs: Uint8Array[][], caption: string) =>
  Promise.all(pairs.map((pair) => judgePair(context, pair, caption)));

/** Counts `near_duplicate` flags over every pair of photos that differ in the label `groupColumn`. */
async function countFalseDuplicates(
  context: Context,
  source: string,
  photos: LabelledPhoto[],
  groupColumn: string,
) {
  const measurements = await Promise.all(photos.map(({ jpeg }) => context.engine.measure(jpeg)));
  const falseDuplicates = [];
  let pairCount = 0;
  for (const [index, photo] of photos.entries()) {
    for (const [otherIndex, other] of photos.slice(0, index).entries()) {
      if (photo.label[groupColumn] === other.label[groupColumn]) continue;
      pairCount++;
      // The flag requires `isSameFrame`, so the other pairs need no full comparison.
      if (!isSameFrame(measurements[index], measurements[otherIndex])) continue;
      const run = await judgePair(context, [photo.jpeg, other.jpeg], photo.name);
      if (run.isDuplicate) falseDuplicates.push(run);
    }
  }
  await context.sheet(
    source,
    falseDuplicates.flatMap(({ tiles }) => tiles),
  );
  return {
    measure: `near_duplicate across ${source}`,
    value: falseDuplicates.length,
    unit: '',
    detail: `in ${pairCount} pairs`,
    target: 0,
    floor: 0,
    lowerIsBetter: true,
  };
}

async function measureRecall(context: Context, source: string, runs: JudgedPair[], floor: number) {
  await context.sheet(
    source,
    runs.flatMap(({ isDuplicate, tiles }) => (isDuplicate ? [] : tiles)),
  );
  return {
    measure: `near_duplicate recall, ${source}`,
    ...shareOf(runs.map(({ isDuplicate }) => isDuplicate)),
    target: 0.6,
    floor,
  };
}

async function measureStability(context: Context, runs: JudgedPair[]) {
  await context.sheet(
    'unstable',
    runs.flatMap(({ technicalGap, tiles }) => (technicalGap > NOISE_POINTS ? tiles : [])),
  );
  return {
    measure: `Equal frames with technical within ${NOISE_POINTS} points`,
    ...shareOf(runs.map(({ technicalGap }) => technicalGap <= NOISE_POINTS)),
    floor: 0.8,
  };
}

export const DUPLICATES_SUITE: Suite = {
  name: 'duplicates',
  async run(context) {
    const { data } = context;
    const darkScenes = await Promise.all(
      data
        .series('holidays-scenes')
        .map(async ([photo]) => ({ ...photo, jpeg: await darkened(photo.jpeg, 0.08) })),
    );
    const studioPortraits = listFrontPortraits(data);
    const originals = listMixedPhotos(data).map(({ jpeg }) => jpeg);
    const shiftedPairs = await Promise.all(originals.map((jpeg) => createShiftedPair(jpeg)));
    const recompressedPairs = await Promise.all(
      originals.map(async (jpeg) => [jpeg, await sharp(jpeg).jpeg({ quality: 55 }).toBuffer()]),
    );
    const burstPairs = ['blink-bursts', 'group-bursts']
      .flatMap(data.series)
      .flatMap((series) => series.slice(1).map(({ jpeg }, index) => [series[index].jpeg, jpeg]));
    const shiftedRuns = await judgePairs(context, shiftedPairs, 'shifted');
    const recompressedRuns = await judgePairs(context, recompressedPairs, 'recompressed');
    const burstRuns = await judgePairs(context, burstPairs, 'burst');
    return [
      await countFalseDuplicates(
        context,
        'different holidays-scenes',
        data.photos('holidays-scenes'),
        'series',
      ),
      await countFalseDuplicates(context, 'different scenes, nearly black', darkScenes, 'series'),
      await countFalseDuplicates(context, 'different people on one backdrop', studioPortraits, 'person'),
      await measureRecall(context, 'copies shifted by 2%', shiftedRuns, 0.9),
      await measureRecall(context, 'recompressed copies', recompressedRuns, 0.9),
      await measureRecall(context, 'consecutive burst frames', burstRuns, 0.6),
      await measureStability(context, [...shiftedRuns, ...recompressedRuns]),
    ];
  },
};
