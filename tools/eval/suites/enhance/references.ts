import type { LabelledPhoto } from '../../data';
import type { Context, Suite } from '../../suite';
import { besideBaselines, evenly, nearness, runTrials } from './trials';

async function againstReferences(context: Context, set: string, count: number) {
  const byWinner = (a: LabelledPhoto, b: LabelledPhoto) => Number(a.label.winner) - Number(b.label.winner);
  const cases = evenly(context.data.series(set), count).map((pair) => {
    const [input, reference] = pair.toSorted(byWinner);
    return { name: input.name, input: input.jpeg, reference: reference.jpeg };
  });
  const trials = await runTrials(context, set, cases);
  return { measure: `Enhance, PSNR on ${set}`, unit: 'dB', ...(await besideBaselines(trials, nearness)) };
}

export const references: Suite = {
  name: 'enhance-references',
  run: async (context) => [
    { ...(await againstReferences(context, 'fivek-retouch', 18)), target: 23 },
    { ...(await againstReferences(context, 'lol-low-light', 38)), target: 18 },
  ],
};
