import { darkenMidtones, reduceContrast, shadeFace } from '../../../../test/degradations';
import { tinted } from '../../../../test/photos';
import type { Data, LabelledPhoto } from '../../data';
import { listFrontPortraits } from '../../selection';
import type { Context, Suite } from '../../suite';
import { sampleEvenly, selectGoodPhotos } from './photos';
import { measurePsnrGain, runTrials, scoreTrials } from './trials';

/** RGB gains for a warm, a cool, a green and a magenta cast. */
const CAST_GAINS: [number, number, number][] = [
  [1.08, 1, 0.9],
  [0.92, 1, 1.08],
  [0.96, 1.05, 0.96],
  [1.04, 0.95, 1.04],
];

const addCast = (jpeg: Uint8Array, index: number) => tinted(jpeg, CAST_GAINS[index % CAST_GAINS.length]);

function selectPortraits(data: Data): LabelledPhoto[] {
  const frontViews = listFrontPortraits(data);
  return [
    ...sampleEvenly(frontViews, 16),
    ...sampleEvenly(data.photos('portrait-rankings'), 4),
    ...sampleEvenly(data.photos('blink-bursts'), 4),
  ];
}

async function scoreRecovery(
  context: Context,
  title: string,
  photos: LabelledPhoto[],
  degrade: (jpeg: Uint8Array, index: number) => Promise<Uint8Array>,
) {
  const cases = await Promise.all(
    photos.map(async ({ name, jpeg }, index) => ({
      name,
      input: await degrade(jpeg, index),
      reference: jpeg,
    })),
  );
  const scores = await scoreTrials(await runTrials(context, title, cases), measurePsnrGain);
  return { measure: `Enhance, PSNR gained on ${title}`, unit: 'dB', ...scores };
}

export const DEGRADATION_SUITE: Suite = {
  name: 'enhance-degradations',
  async run(context) {
    const goodPhotos = selectGoodPhotos(context.data);
    const portraits = selectPortraits(context.data);
    const shadeLargestFace = async (jpeg: Uint8Array) =>
      shadeFace(jpeg, (await context.engine.measure(jpeg)).faces[0].box);
    return [
      { ...(await scoreRecovery(context, 'gamma 2.2', goodPhotos, darkenMidtones)), target: 5, floor: 5.8 },
      { ...(await scoreRecovery(context, 'a mild cast', goodPhotos, addCast)), target: 2, floor: 2.2 },
      { ...(await scoreRecovery(context, 'low contrast', goodPhotos, reduceContrast)), target: 2, floor: 6 },
      {
        ...(await scoreRecovery(context, 'a shaded face', portraits, shadeLargestFace)),
        target: 2,
        floor: 4,
      },
    ];
  },
};
