import { tinted } from '../../../../test/photos';
import { flattened, withGamma, withShadedFace } from '../../../../test/spoiled';
import type { LabelledPhoto } from '../../data';
import type { Suite } from '../../suite';
import { besideBaselines, evenly, goodPhotos, nearnessGained, runTrials } from './trials';

/** Warm, cool, green and magenta, in turn. */
const CASTS: [number, number, number][] = [
  [1.08, 1, 0.9],
  [0.92, 1, 1.08],
  [0.96, 1.05, 0.96],
  [1.04, 0.95, 1.04],
];

export const repairs: Suite = {
  name: 'enhance-repairs',
  async run(context) {
    const { data, engine } = context;
    const good = goodPhotos(data);
    const frontViews = data.photos('portraits-london').filter(({ label }) => label.view === 'front');
    const portraits = [
      ...evenly(frontViews, 16),
      ...evenly(data.photos('portrait-rankings'), 4),
      ...evenly(data.photos('blink-bursts'), 4),
    ];

    async function repair(
      fault: string,
      photos: LabelledPhoto[],
      spoil: (jpeg: Uint8Array, index: number) => Promise<Uint8Array>,
    ) {
      const cases = await Promise.all(
        photos.map(async ({ name, jpeg }, index) => ({
          name,
          input: await spoil(jpeg, index),
          reference: jpeg,
        })),
      );
      const figures = await besideBaselines(await runTrials(context, fault, cases), nearnessGained);
      return { measure: `Enhance, PSNR gained on ${fault}`, unit: 'dB', ...figures };
    }

    const cast = (jpeg: Uint8Array, index: number) => tinted(jpeg, CASTS[index % CASTS.length]);
    const shade = async (jpeg: Uint8Array) => withShadedFace(jpeg, (await engine.measure(jpeg)).faces[0].box);
    return [
      { ...(await repair('gamma 2.2', good, (jpeg) => withGamma(jpeg))), target: 5 },
      { ...(await repair('a mild cast', good, cast)), target: 2 },
      { ...(await repair('flat contrast', good, (jpeg) => flattened(jpeg))), target: 2 },
      { ...(await repair('a shaded face', portraits, shade)), target: 2 },
    ];
  },
};
