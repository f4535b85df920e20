import { blurred, darkened } from '../../../../test/photos';
import { shareOf } from '../../figures';
import type { Tile } from '../../sheet';
import type { Context, Row, Suite } from '../../suite';
import { judgeEachPhoto, type JudgedTile } from '../portrait/judgedPhotos';

/** Strong enough that the detector loses some or all of a group's faces. */
const HEAVY_BLUR_SIGMA = 6;
const HEAVY_DARKENING_GAIN = 0.12;

const countSubjects = ({ result }: JudgedTile) => result.subjects?.length ?? 0;

async function measureSubjectCounts(
  context: Context,
  contentTypes: string[],
  isExpected: (count: number) => boolean,
) {
  const labelledPhotos = context.data
    .photos('content-type')
    .filter(({ label }) => contentTypes.includes(label.content_type));
  const photos = await judgeEachPhoto(context, labelledPhotos);
  await context.sheet(
    contentTypes.join(' '),
    photos.filter((photo) => !isExpected(countSubjects(photo))),
  );
  return shareOf(photos.map(countSubjects).map(isExpected));
}

async function measureCleanCopyWins({ data, engine, sheet }: Context) {
  const outcomes: boolean[] = [];
  const misses: Tile[] = [];
  for (const { jpeg, name } of data.series('group-bursts').flatMap((burst) => burst.slice(-1))) {
    const copies = [
      blurred(jpeg),
      blurred(jpeg, HEAVY_BLUR_SIGMA),
      darkened(jpeg),
      darkened(jpeg, HEAVY_DARKENING_GAIN),
    ];
    for (const copy of await Promise.all(copies)) {
      const [cleanResult, copyResult] = await engine.judge([jpeg, copy]);
      outcomes.push(cleanResult.rank === 1);
      if (copyResult.rank === 1)
        misses.push(
          { jpeg, caption: name, result: cleanResult },
          { jpeg: copy, caption: name, result: copyResult },
        );
    }
  }
  await sheet('degraded copies', misses);
  return shareOf(outcomes);
}

async function evaluateDetection(context: Context): Promise<Row[]> {
  const singles = await measureSubjectCounts(context, ['single'], (count) => count === 1);
  const groups = await measureSubjectCounts(context, ['group'], (count) => count >= 2);
  const others = await measureSubjectCounts(context, ['landscape', 'pet', 'object'], (count) => count === 0);
  const cleanWins = await measureCleanCopyWins(context);
  return [
    { measure: 'Subjects: exactly one in a photo of one person', ...singles, floor: 0.9 },
    { measure: 'Subjects: two or more in a photo of a group', ...groups, floor: 0.82 },
    { measure: 'Subjects: none on a landscape, pet or object', ...others, floor: 0.99 },
    { measure: 'A group photo beats its blurred and darkened copies', ...cleanWins, target: 1, floor: 0.98 },
  ];
}

export const DETECTION_SUITE: Suite = { name: 'face-detection', run: evaluateDetection };
