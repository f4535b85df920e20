import sharp from 'sharp';

import { mean } from '../../../../server/numbers';
import { psnr } from '../../../../test/psnr';
import type { Data, LabelledPhoto } from '../../data';
import type { Context, Row } from '../../suite';

/** A photo to send, and what it should come back as. */
export interface Case {
  name: string;
  input: Uint8Array;
  reference: Uint8Array;
}

export interface Trial extends Case {
  enhanced: Uint8Array;
  normalised: Uint8Array;
}

/** A photo takes Enhance most of a second, so large sets are sampled. */
export const evenly = <T>(items: T[], count: number): T[] =>
  items.filter((_, index) => (index * count + (items.length >> 1)) % items.length < count);

/** Photos that people rated highly, holiday scenes, and friends' phone shots. */
export const goodPhotos = (data: Data): LabelledPhoto[] => [
  ...evenly(
    data.photos('live-in-the-wild').filter(({ label }) => Number(label.mos) >= 75),
    20,
  ),
  ...evenly(data.photos('holidays-scenes'), 6),
  ...evenly(data.photos('phone-series'), 6),
];

export const asItIs = ({ name, jpeg }: LabelledPhoto): Case => ({ name, input: jpeg, reference: jpeg });

/** Enhances each case, and writes them before and after on the sheet `title`. */
export async function runTrials<T extends Case>(
  { engine, sheet }: Context,
  title: string,
  cases: T[],
): Promise<(T & Trial)[]> {
  const trials = await Promise.all(
    cases.map(async (one) => ({
      ...one,
      enhanced: await engine.enhance(one.input),
      normalised: await sharp(one.input)
        .normalise()
        .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    })),
  );
  await sheet(
    title,
    trials.flatMap(({ name, input, enhanced }) => [
      { jpeg: input, caption: name },
      { jpeg: enhanced, caption: 'enhanced' },
    ]),
  );
  return trials;
}

/** A figure for Enhance, beside the same figure for doing nothing and for sharp's `normalise`. */
export async function besideBaselines<T extends Trial>(
  trials: T[],
  score: (picture: Uint8Array, trial: T) => Promise<number>,
  summarise: (scores: number[]) => number = mean,
): Promise<Pick<Row, 'value' | 'detail' | 'baseline'>> {
  const figure = async (kind: 'input' | 'normalised' | 'enhanced') =>
    summarise(await Promise.all(trials.map((trial) => score(trial[kind], trial))));
  const [unchanged, normalised] = [await figure('input'), await figure('normalised')];
  return {
    value: await figure('enhanced'),
    detail: `${trials.length} photos`,
    baseline: `unchanged ${unchanged.toFixed(1)}, normalise ${normalised.toFixed(1)}`,
  };
}

export const nearness = (picture: Uint8Array, { reference }: Case): Promise<number> =>
  psnr(picture, reference);

export const nearnessGained = async (picture: Uint8Array, one: Case): Promise<number> =>
  (await nearness(picture, one)) - (await nearness(one.input, one));
