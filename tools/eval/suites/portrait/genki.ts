import path from 'node:path';

import type { LabelledPhoto } from '../../data';
import { flawRows, shareOf } from '../../figures';
import type { Context, Row, Suite } from '../../suite';
import LABELS from './genkiLabels.json';
import { computeFlagRate, judgeEachPhoto } from './judgedPhotos';

/** `genkiLabels.json` is model-labelled, and lists the numbers of the files with and without each flaw. */
type LabelledFlaw = keyof typeof LABELS;

const FLOORS: Record<LabelledFlaw, { precision: number; recall: number } | undefined> = {
  // A single flag is too few to hold as a floor.
  forced_smile: undefined,
  looking_away: { precision: 0.87, recall: 0.54 },
  face_blur: { precision: 0.85, recall: 0.45 },
  face_dark: { precision: 0.8, recall: 0.15 },
  skin_tone: { precision: 0.9, recall: 0.58 },
};
const SMILE_SAMPLE_SIZE = 170;

const getFileNumber = ({ name }: LabelledPhoto) => Number(path.parse(name).name);

async function evaluateFlaw(context: Context, photos: LabelledPhoto[], flaw: LabelledFlaw): Promise<Row[]> {
  const { positive, negative } = LABELS[flaw];
  const listedPhotos = photos.filter((photo) => [...positive, ...negative].includes(getFileNumber(photo)));
  const judgedPhotos = await judgeEachPhoto(context, listedPhotos);
  return flawRows(
    context,
    { flaw, source: 'model-labelled GENKI', floors: FLOORS[flaw] },
    judgedPhotos.map((photo) => ({ ...photo, hasFlaw: positive.includes(getFileNumber(photo)) })),
  );
}

async function evaluateSmiles(context: Context, photos: LabelledPhoto[]): Promise<Row[]> {
  const sample = photos.filter(({ label }) => label.sample === 'random').slice(0, SMILE_SAMPLE_SIZE);
  const isSmiling = ({ label }: LabelledPhoto) => label.smile === '1';
  const outcomes = await Promise.all(
    sample.map(async (photo) => {
      const face = (await context.engine.measure(photo.jpeg)).faces.at(0);
      const isSmileDetected = face !== undefined && face.expression.smile >= 0.5;
      return isSmileDetected === isSmiling(photo);
    }),
  );
  const smilingPhotos = await judgeEachPhoto(context, sample.filter(isSmiling));
  return [
    { measure: 'Smile or no smile, as GENKI’s coders labelled it', ...shareOf(outcomes), floor: 0.92 },
    {
      measure: 'GENKI smiles flagged forced_smile',
      ...computeFlagRate(smilingPhotos, ['forced_smile']),
      floor: 0.04,
    },
  ];
}

export const GENKI_SUITE: Suite = {
  name: 'portrait-genki',
  async run(context) {
    const photos = context.data.photos('smile-genki4k');
    const rows = await evaluateSmiles(context, photos);
    for (const flaw of Object.keys(FLOORS) as LabelledFlaw[])
      rows.push(...(await evaluateFlaw(context, photos, flaw)));
    return rows;
  },
};
