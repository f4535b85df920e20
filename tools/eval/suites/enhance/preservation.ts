import { computePsnr, measureLightness } from '../../../../test/imageMetrics';
import { shareOf } from '../../figures';
import type { Context, Row, Suite } from '../../suite';
import { sampleEvenly, selectGoodPhotos, selectNightScenes } from './photos';
import { createIdentityCase, measurePsnr, runTrials, scoreTrials, type Metric } from './trials';

const MIN_GOOD_PHOTO_PSNR = 24;
const PORTRAITS_PER_GROUP = 10;
/** The London portraits are aligned, so this is skin in every view, including profiles that detection misses. */
const SKIN_REGION = { x: 330, y: 385, width: 108, height: 45 };

const findMax = (scores: number[]) => Math.max(...scores);

const measureSkinShift: Metric = async (output, { input }) =>
  Math.abs((await measureLightness(output, SKIN_REGION)) - (await measureLightness(input, SKIN_REGION)));

const measureBrightening: Metric = async (output, { input }) =>
  (await measureLightness(output)) - (await measureLightness(input));

async function scoreGoodPhotos(context: Context): Promise<Row[]> {
  const trials = await runTrials(
    context,
    'good photos',
    selectGoodPhotos(context.data).map(createIdentityCase),
  );
  const psnrs = await Promise.all(trials.map(({ enhanced, input }) => computePsnr(enhanced, input)));
  return [
    {
      measure: 'Enhance, PSNR of good photos to their input',
      unit: 'dB',
      ...(await scoreTrials(trials, measurePsnr)),
      target: MIN_GOOD_PHOTO_PSNR,
      floor: 32,
    },
    {
      measure: `Enhance, good photos that stay at ${MIN_GOOD_PHOTO_PSNR} dB or more`,
      ...shareOf(psnrs.map((psnr) => psnr >= MIN_GOOD_PHOTO_PSNR)),
      floor: 0.95,
    },
  ];
}

async function scoreSkinLightness(context: Context, group: string): Promise<Row> {
  const portraits = context.data.photos('portraits-london').filter(({ label }) => label.ethnicity === group);
  const cases = sampleEvenly(portraits, PORTRAITS_PER_GROUP).map(createIdentityCase);
  const trials = await runTrials(context, `skin ${group}`, cases);
  return {
    measure: `Enhance, largest change of skin lightness, ${group}`,
    unit: 'L*',
    ...(await scoreTrials(trials, measureSkinShift, findMax)),
    target: 3,
    floor: 2.5,
    lowerIsBetter: true,
  };
}

async function scoreNightScenes(context: Context): Promise<Row> {
  const trials = await runTrials(context, 'night', selectNightScenes(context.data).map(createIdentityCase));
  return {
    measure: 'Enhance, largest brightening of a night scene',
    unit: 'L*',
    ...(await scoreTrials(trials, measureBrightening, findMax)),
    floor: 2,
    lowerIsBetter: true,
  };
}

export const PRESERVATION_SUITE: Suite = {
  name: 'enhance-preservation',
  async run(context) {
    const groups = new Set(context.data.table('portraits-london').map(({ ethnicity }) => ethnicity));
    const rows = await scoreGoodPhotos(context);
    for (const group of groups) rows.push(await scoreSkinLightness(context, group));
    return [...rows, await scoreNightScenes(context)];
  },
};
