import { boxAround, centre } from '../../../../server/geometry';
import { lightness } from '../../../../test/lightness';
import { shareOf } from '../../figures';
import type { Context, Row, Suite } from '../../suite';
import { asItIs, besideBaselines, evenly, goodPhotos, nearness, runTrials } from './trials';

/** Model-labelled: streets, skylines, fireworks, the moon and the last of a sunset. */
const NIGHT_SCENES =
  /\/(0049|0116|0141|0202|0263|0300|0401|0465|0598|0839|0926|1158|100700|125700|127401)\.jpg$/;

const worst = (scores: number[]) => Math.max(...scores);

async function goodPhotoRows(context: Context): Promise<Row[]> {
  const trials = await runTrials(context, 'good photos', goodPhotos(context.data).map(asItIs));
  const each = await Promise.all(trials.map((trial) => nearness(trial.enhanced, trial)));
  return [
    {
      measure: 'Enhance, PSNR of good photos to their input',
      unit: 'dB',
      ...(await besideBaselines(trials, nearness)),
      target: 24,
    },
    {
      measure: 'Enhance, good photos that stay at 24 dB or more',
      ...shareOf(each.map((decibels) => decibels >= 24)),
    },
  ];
}

async function skinRow(context: Context, group: string): Promise<Row> {
  const portraits = context.data.photos('portraits-london').filter(({ label }) => label.ethnicity === group);
  const trials = await runTrials(
    context,
    `skin ${group.replace('/', ' ')}`,
    evenly(portraits, 8).map(asItIs),
  );
  const figures = await besideBaselines(
    trials,
    async (picture, { input }) => {
      const [{ box }] = (await context.engine.measure(input)).faces;
      const cheeks = boxAround(centre(box), 0.6 * box.width, 0.2 * box.height);
      return Math.abs((await lightness(picture, cheeks)) - (await lightness(input, cheeks)));
    },
    worst,
  );
  return {
    measure: `Enhance, largest move of skin lightness, ${group}`,
    unit: 'L*',
    ...figures,
    target: 3,
    floor: 3,
    lowerIsBetter: true,
  };
}

async function nightRow(context: Context): Promise<Row> {
  const scenes = ['live-in-the-wild', 'holidays-scenes']
    .flatMap((set) => context.data.photos(set))
    .filter(({ name }) => NIGHT_SCENES.test(name));
  const trials = await runTrials(context, 'night', scenes.map(asItIs));
  const figures = await besideBaselines(
    trials,
    async (picture, { input }) => (await lightness(picture)) - (await lightness(input)),
    worst,
  );
  return { measure: 'Enhance, largest lift of a night scene', unit: 'L*', ...figures, lowerIsBetter: true };
}

export const restraint: Suite = {
  name: 'enhance-restraint',
  async run(context) {
    const groups = new Set(context.data.table('portraits-london').map(({ ethnicity }) => ethnicity));
    const rows = await goodPhotoRows(context);
    for (const group of groups) rows.push(await skinRow(context, group));
    return [...rows, await nightRow(context)];
  },
};
