import sharp from 'sharp';

import { mean } from '../../../../server/numbers';
import { computePsnr } from '../../../../test/imageMetrics';
import type { LabelledPhoto } from '../../data';
import type { Context, Row } from '../../suite';

/** An input JPEG and the expected result. */
export interface Case {
  name: string;
  input: Uint8Array;
  reference: Uint8Array;
}

interface Trial extends Case {
  enhanced: Uint8Array;
  normalised: Uint8Array;
}

/** Scores one output for a case. */
export type Metric = (output: Uint8Array, testCase: Case) => Promise<number>;

export const createIdentityCase = ({ name, jpeg }: LabelledPhoto): Case => ({
  name,
  input: jpeg,
  reference: jpeg,
});

const normaliseJpeg = (jpeg: Uint8Array) =>
  sharp(jpeg).normalise().jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();

/** Enhances each case, and writes the inputs and outputs to the contact sheet `title`. */
export async function runTrials({ engine, sheet }: Context, title: string, cases: Case[]): Promise<Trial[]> {
  const trials = await Promise.all(
    cases.map(async (testCase) => ({
      ...testCase,
      enhanced: await engine.enhance(testCase.input),
      normalised: await normaliseJpeg(testCase.input),
    })),
  );
  const tiles = trials.flatMap(({ name, input, enhanced }) => [
    { jpeg: input, caption: name },
    { jpeg: enhanced, caption: 'enhanced' },
  ]);
  await sheet(title, tiles);
  return trials;
}

/** Aggregates `metric` for Enhance and for two baselines: the unchanged input, and sharp's `normalise`. */
export async function scoreTrials(
  trials: Trial[],
  metric: Metric,
  aggregate: (scores: number[]) => number = mean,
): Promise<Pick<Row, 'value' | 'detail' | 'baseline'>> {
  const scoreOutputs = async (output: 'input' | 'normalised' | 'enhanced') =>
    aggregate(await Promise.all(trials.map((trial) => metric(trial[output], trial))));
  const unchanged = await scoreOutputs('input');
  const normalised = await scoreOutputs('normalised');
  return {
    value: await scoreOutputs('enhanced'),
    detail: `${trials.length} photos`,
    baseline: `unchanged ${unchanged.toFixed(1)}, normalise ${normalised.toFixed(1)}`,
  };
}

export const measurePsnr: Metric = (output, { reference }) => computePsnr(output, reference);

export const measurePsnrGain: Metric = async (output, { input, reference }) =>
  (await computePsnr(output, reference)) - (await computePsnr(input, reference));
