import type { JudgedPhoto } from '@winnow/contract';

import type { LabelledPhoto } from '../../data';
import { plainSharpness, shareOf } from '../../figures';
import type { Context, Suite } from '../../suite';

const DATA_SET = 'portrait-rankings';
/** Each request holds two blocks, so that every pair of photos meets in a set of at most eight. */
const BLOCK_SIZE = 4;
/** Three of the four raters. */
const MIN_AGREEMENT = 0.75;

/** Returns the results of each request, by file name. */
function judgeBlockPairs({ engine }: Context, photos: LabelledPhoto[]): Promise<Map<string, JudgedPhoto>[]> {
  const blocks = Array.from({ length: Math.ceil(photos.length / BLOCK_SIZE) }, (_, index) =>
    photos.slice(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE),
  );
  const sets = blocks.flatMap((block, index) => blocks.slice(index + 1).map((other) => [...block, ...other]));
  return Promise.all(
    sets.map(async (set) => {
      const results = await engine.judge(set.map(({ jpeg }) => jpeg));
      return new Map(set.map(({ label }, index) => [label.file, results[index]]));
    }),
  );
}

function listAgreedPairs({ data }: Context): { better: string; worse: string }[] {
  return data.table(DATA_SET, 'pairs.csv').flatMap((row) => {
    const preferenceForA = Number(row.share_preferring_a);
    if (preferenceForA >= MIN_AGREEMENT) return { better: row.file_a, worse: row.file_b };
    return 1 - preferenceForA >= MIN_AGREEMENT ? { better: row.file_b, worse: row.file_a } : [];
  });
}

/** Uses the first request that holds both files. */
function isRankedAbove(replies: Map<string, JudgedPhoto>[], file: string, otherFile: string): boolean {
  for (const reply of replies) {
    const [result, otherResult] = [reply.get(file), reply.get(otherFile)];
    if (result && otherResult) return result.rank < otherResult.rank;
  }
  throw new Error(`No request contains both ${file} and ${otherFile}.`);
}

export const RANKINGS_SUITE: Suite = {
  name: DATA_SET,
  async run(context) {
    const allSeries = context.data.series(DATA_SET);
    const replies = (await Promise.all(allSeries.map((series) => judgeBlockPairs(context, series)))).flat();
    const photos = allSeries.flatMap((series) =>
      series.toSorted((a, b) => Number(a.label.rank) - Number(b.label.rank)),
    );
    const sharpnessByFile: Record<string, number> = {};
    for (const { jpeg, label } of photos) sharpnessByFile[label.file] = await plainSharpness(jpeg);

    const pairs = listAgreedPairs(context);
    const misses = pairs.filter(({ better, worse }) => !isRankedAbove(replies, better, worse));
    const countMisses = (file: string, side: 'better' | 'worse') =>
      misses.filter((pair) => pair[side] === file).length;
    await context.sheet(
      'in rater order',
      photos.map(({ jpeg, label: { file } }) => ({
        jpeg,
        caption: `${file}: too low in ${countMisses(file, 'better')} pairs, too high in ${countMisses(file, 'worse')}`,
        result: replies.find((reply) => reply.has(file))?.get(file),
      })),
    );
    return [
      {
        measure: 'Portrait pairs ranked as at least 3 of 4 raters did',
        ...shareOf(pairs.map((pair) => !misses.includes(pair))),
        baseline: shareOf(pairs.map(({ better, worse }) => sharpnessByFile[better] > sharpnessByFile[worse]))
          .value,
        target: 0.82,
        floor: 0.8,
      },
    ];
  },
};
