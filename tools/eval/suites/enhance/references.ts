import { computePsnr } from '../../../../test/imageMetrics';
import type { Context, Suite } from '../../suite';
import { sampleEvenly } from './photos';
import { measurePsnr, runTrials, scoreTrials, type Case } from './trials';

/** One FiveK input is a copy of its reference, and would inflate the mean. No other pair is above 23 dB. */
const MAX_INPUT_PSNR = 45;

async function scoreAgainstReferences(context: Context, set: string, pairCount: number) {
  const cases: Case[] = [];
  for (const pair of sampleEvenly(context.data.series(set), pairCount)) {
    const [input, reference] = pair.toSorted((a, b) => Number(a.label.winner) - Number(b.label.winner));
    if ((await computePsnr(input.jpeg, reference.jpeg)) > MAX_INPUT_PSNR) continue;
    cases.push({ name: input.name, input: input.jpeg, reference: reference.jpeg });
  }
  const trials = await runTrials(context, set, cases);
  return { measure: `Enhance, PSNR on ${set}`, unit: 'dB', ...(await scoreTrials(trials, measurePsnr)) };
}

export const REFERENCE_SUITE: Suite = {
  name: 'enhance-references',
  run: async (context) => [
    { ...(await scoreAgainstReferences(context, 'fivek-retouch', 18)), target: 23, floor: 23.5 },
    { ...(await scoreAgainstReferences(context, 'lol-low-light', 112)), target: 18, floor: 17.8 },
  ],
};
