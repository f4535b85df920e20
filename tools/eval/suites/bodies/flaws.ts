import type { FlawCode } from '@winnow/contract';

import type { Data } from '../../data';
import { flawRows } from '../../figures';
import { listPeoplePhotos } from '../../selection';
import type { Row, Suite } from '../../suite';
import { createClutterSamples, createHeadObjectSamples, createStrangerSamples } from './composites';
import { createCropSamples } from './crops';
import labels from './labels.json';
import { selectPhotos, type FlawSample } from './photos';

interface Evaluation {
  flaw: FlawCode;
  source: string;
  loadSamples(data: Data): FlawSample[] | Promise<FlawSample[]>;
  floors: { precision: number; recall: number };
}

function listModelLabelledSamples(data: Data, flaw: keyof typeof labels.flaws): FlawSample[] {
  const [positiveNames, ambiguousNames] = [labels.flaws[flaw].positive, labels.flaws[flaw].ambiguous].map(
    (fileNames) => selectPhotos(data, fileNames).map(({ name }) => name),
  );
  return [
    ...data.photos('limbs-coco'),
    ...listPeoplePhotos(data),
    ...selectPhotos(data, labels.additionalPhotos),
  ]
    .filter(({ name }) => !ambiguousNames.includes(name))
    .map(({ name, jpeg }) => ({ caption: name, jpeg, hasFlaw: positiveNames.includes(name) }));
}

const listLimbSamples = (data: Data): FlawSample[] =>
  data.photos('limbs-coco').map(({ name, jpeg, label }) => ({
    caption: name,
    jpeg,
    hasFlaw: label.model_labelled_framing.endsWith('_cut'),
  }));

const createListEvaluation = (flaw: keyof typeof labels.flaws, floors: Evaluation['floors']): Evaluation => ({
  flaw,
  source: 'model-labelled photos',
  loadSamples: (data) => listModelLabelledSamples(data, flaw),
  floors,
});

const createSuite = (name: string, evaluations: Evaluation[]): Suite => ({
  name,
  async run(context) {
    const rows: Row[] = [];
    for (const evaluation of evaluations) {
      const samples = await evaluation.loadSamples(context.data);
      const cases = await Promise.all(
        samples.map(async (sample) => ({ ...sample, result: await context.engine.judgeAlone(sample.jpeg) })),
      );
      rows.push(...(await flawRows(context, evaluation, cases)));
    }
    return rows;
  },
});

export const POSE_SUITE = createSuite('pose-flaws', [
  createListEvaluation('posture', { precision: 0.82, recall: 0.55 }),
  createListEvaluation('awkward_hands', { precision: 0.9, recall: 0.58 }),
  {
    flaw: 'cropped_limbs',
    source: 'limbs-coco',
    loadSamples: listLimbSamples,
    floors: { precision: 0.85, recall: 0.6 },
  },
  {
    flaw: 'cropped_limbs',
    source: 'crops',
    loadSamples: createCropSamples,
    floors: { precision: 0.92, recall: 0.8 },
  },
]);

export const BACKGROUND_SUITE = createSuite('background-flaws', [
  createListEvaluation('cluttered_bg', { precision: 0.85, recall: 0.6 }),
  {
    flaw: 'cluttered_bg',
    source: 'composites',
    loadSamples: createClutterSamples,
    floors: { precision: 0.9, recall: 0.6 },
  },
  createListEvaluation('object_from_head', { precision: 0.5, recall: 0.2 }),
  {
    flaw: 'object_from_head',
    source: 'composites',
    loadSamples: createHeadObjectSamples,
    floors: { precision: 0.9, recall: 0.62 },
  },
  createListEvaluation('stranger', { precision: 0.8, recall: 0.6 }),
  {
    flaw: 'stranger',
    source: 'composites',
    loadSamples: createStrangerSamples,
    floors: { precision: 0.9, recall: 0.7 },
  },
]);
