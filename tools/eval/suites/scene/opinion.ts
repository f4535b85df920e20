import { compare } from '../../../../server/compare';
import { dot, mean } from '../../../../server/numbers';
import { predictLinear } from '../../../../server/vision/scene/linearModel';
import { createQualityExamples, fitQualityModel } from '../../../fit/scene/quality';
import type { Data } from '../../data';
import { plainSharpness } from '../../figures';
import type { Context, Suite } from '../../suite';

const SET_NAME = 'live-in-the-wild';
const FOLD_COUNT = 5;
const SHEET_TILE_COUNT = 36;

/** Tied values share their mean rank. */
function computeCentredRanks(values: number[]): number[] {
  const sorted = values.toSorted((a, b) => a - b);
  const ranks = values.map((value) => (sorted.indexOf(value) + sorted.lastIndexOf(value)) / 2);
  const meanRank = mean(ranks);
  return ranks.map((rank) => rank - meanRank);
}

function computeSpearman(firstValues: number[], secondValues: number[]): number {
  const [first, second] = [firstValues, secondValues].map(computeCentredRanks);
  return dot(first, second) / Math.sqrt(dot(first, first) * dot(second, second));
}

/** Each photo's opinion score from a model fitted without it and without the rest of its series. */
async function predictOutOfFold(data: Data): Promise<number[]> {
  const seriesByFile = new Map(data.table(SET_NAME, 'series.csv').map(({ file, series }) => [file, series]));
  const groups = data.table(SET_NAME).map(({ file }) => seriesByFile.get(file) ?? file);
  const distinctGroups = [...new Set(groups)];
  const folds = groups.map((group) => distinctGroups.indexOf(group) % FOLD_COUNT);
  const { ratedExamples, studioExamples } = await createQualityExamples(data);
  const models = Array.from({ length: FOLD_COUNT }, (_, fold) =>
    fitQualityModel([...ratedExamples.filter((_example, index) => folds[index] !== fold), ...studioExamples]),
  );
  return ratedExamples.map(({ features }, index) => predictLinear(models[folds[index]], features));
}

/** Judges a photo by itself, with `opinionScore` in place of the shipped model's, which was fitted on it. */
async function judgeWithOpinionScore({ engine }: Context, jpeg: Uint8Array, opinionScore: number) {
  const measurements = await engine.measure(jpeg);
  const measure = async () => ({ ...measurements, scene: { ...measurements.scene, opinionScore } });
  const reply = await compare({ photos: [jpeg, jpeg], purpose: 'social', language: 'en' }, measure);
  return reply.photos[0];
}

export const OPINION_SUITE: Suite = {
  name: 'technical',
  async run(context) {
    const predictions = await predictOutOfFold(context.data);
    const cases = [];
    for (const [index, { name, jpeg, label }] of context.data.photos(SET_NAME).entries()) {
      const result = await judgeWithOpinionScore(context, jpeg, predictions[index]);
      const caption = `${name} rated ${label.mos}`;
      cases.push({ jpeg, caption, result, rating: Number(label.mos), sharpness: await plainSharpness(jpeg) });
    }
    const ratings = cases.map(({ rating }) => rating);
    const technicalScores = cases.map(({ result }) => result.technical);
    const baselineScores = cases.map(({ sharpness }) => sharpness);

    const [ratingRanks, technicalRanks] = [ratings, technicalScores].map(computeCentredRanks);
    const largestErrors = cases
      .map((tile, index) => ({ ...tile, error: Math.abs(ratingRanks[index] - technicalRanks[index]) }))
      .sort((a, b) => b.error - a.error);
    await context.sheet('largest rank errors', largestErrors.slice(0, SHEET_TILE_COUNT));
    return [
      {
        measure: `Spearman of technical, ${SET_NAME}, ${FOLD_COUNT}-fold`,
        value: computeSpearman(technicalScores, ratings),
        unit: '',
        detail: `${cases.length} photos`,
        baseline: computeSpearman(baselineScores, ratings),
        target: 0.8,
        floor: 0.73,
      },
    ];
  },
};
