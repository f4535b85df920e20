import { FACE_FLAWS } from '@winnow/contract';
import sharp from 'sharp';

import { asCopy } from '../../../../test/photos';
import type { LabelledPhoto } from '../../data';
import { shareOf } from '../../figures';
import type { Context, Suite } from '../../suite';

/** Every landscape in the set is this size. */
const LANDSCAPE_SIDE = 256;

async function classifyPhotos({ engine, sheet }: Context, sheetName: string, photos: LabelledPhoto[]) {
  const cases = await Promise.all(
    photos.map(async ({ name, jpeg, label }) => {
      const expected = label.content_type;
      const result = await engine.judgeAlone(jpeg);
      return {
        jpeg,
        caption: `${name} is ${expected}`,
        expected,
        result,
        isCorrect: result.contentType === expected,
      };
    }),
  );
  await sheet(
    sheetName,
    cases.filter(({ isCorrect }) => !isCorrect),
  );
  return cases;
}

/** Enlarges a landscape to a 4:3 phone copy and shrinks any other photo, which reverses the set's size cue. */
async function swapSize(photo: LabelledPhoto): Promise<LabelledPhoto> {
  const resized =
    photo.label.content_type === 'landscape'
      ? sharp(photo.jpeg).resize(768, 576)
      : sharp(photo.jpeg).resize(LANDSCAPE_SIDE, LANDSCAPE_SIDE, { fit: 'outside' });
  return { ...photo, jpeg: await asCopy(sharp(await resized.png().toBuffer())) };
}

async function measureConsistency({ data, engine, sheet }: Context) {
  const allSeries = ['phone-series', 'group-bursts', 'blink-bursts', 'blur-triplets'].flatMap(data.series);
  const runs = await Promise.all(
    allSeries.map(async (series) => {
      const photos = series.slice(0, 9);
      const results = await engine.judge(photos.map(({ jpeg }) => jpeg));
      return {
        isConsistent: new Set(results.map(({ contentType }) => contentType)).size === 1,
        tiles: photos.map(({ name, jpeg }, index) => ({ jpeg, caption: name, result: results[index] })),
      };
    }),
  );
  await sheet(
    'mixed series',
    runs.flatMap(({ isConsistent, tiles }) => (isConsistent ? [] : tiles)),
  );
  return shareOf(runs.map(({ isConsistent }) => isConsistent));
}

export const CONTENT_TYPE_SUITE: Suite = {
  name: 'content-type',
  async run(context) {
    const photos = context.data.photos('content-type');
    const cases = await classifyPhotos(context, 'wrong type', photos);
    const withoutPeople = photos.filter(({ label }) => !['single', 'group'].includes(label.content_type));
    const resizedCases = await classifyPhotos(
      context,
      'wrong type resized',
      await Promise.all(withoutPeople.map(swapSize)),
    );
    const faceFlags = cases
      .filter(({ expected }) => expected === 'landscape' || expected === 'object')
      .map(({ result }) => result.flaws.some((flaw) => FACE_FLAWS.includes(flaw)));
    return [
      {
        measure: 'Content type',
        ...shareOf(cases.map(({ isCorrect }) => isCorrect)),
        baseline: 'chance 20%',
        target: 0.93,
        floor: 0.93,
      },
      {
        measure: 'Content type without people, sizes swapped',
        ...shareOf(resizedCases.map(({ isCorrect }) => isCorrect)),
        target: 0.93,
        floor: 0.93,
      },
      {
        measure: 'Series of retakes with one content type',
        ...(await measureConsistency(context)),
        floor: 0.93,
      },
      {
        measure: 'Face flaws on landscapes and objects',
        ...shareOf(faceFlags),
        target: 0,
        floor: 0,
        lowerIsBetter: true,
      },
    ];
  },
};
