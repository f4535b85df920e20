import { TEETH_VISIBLE_GAP } from '../../server/judge/flaws/forcedSmile';
import { measureExpression } from '../../server/vision/faces/expression';
import { extractEyeSmileFeatures } from '../../server/vision/faces/eyeSmile';
import { locateFaces } from '../../server/vision/faces/locate';
import { decodePhoto } from '../../server/vision/image';
import type { LabelledPhoto } from '../eval/data';
import { listFrontPortraits } from '../eval/selection';
import type { Fit } from './fit';
import { fitRidgeRegression } from './regression';

/** In degrees. Beyond it the nose hides part of the far cheek. */
const MAX_HEAD_YAW = 25;
/** The London set has the only sharp, large faces, and a sixth as many as FairFace. */
const LONDON_WEIGHT = 2;
const GRADIENT_PENALTY = 700;
/** The lower lid's height is one feature against 320, and the same penalty would suppress it. */
const LOWER_LID_PENALTY = 1;

async function createExamples(photos: LabelledPhoto[], weight: number) {
  const examples = [];
  for (const { jpeg, label } of photos) {
    const image = await decodePhoto(jpeg);
    const head = (await locateFaces(image, [])).at(0)?.head;
    if (!head || Math.abs(head.pose.yaw) > MAX_HEAD_YAW) continue;
    const { smile, mouthGap } = await measureExpression(image, head);
    examples.push({ features: extractEyeSmileFeatures(image, head), target: smile, weight, mouthGap, label });
  }
  return examples;
}

/** Regresses the smile of the whole face on the eyes and cheeks alone, so it needs no smile labels. */
export const EYE_SMILE_FIT: Fit = {
  name: 'eye-smile',
  outputPath: 'server/vision/faces/eyeSmileWeights.json',
  async computeWeights(data) {
    const fairFaceExamples = await createExamples(
      data.photos('fairness-fairface').filter(({ label }) => label.model_labelled_eyes !== 'sunglasses'),
      1,
    );
    const londonExamples = await createExamples(listFrontPortraits(data), LONDON_WEIGHT);
    // The evaluation builds its forced smiles from the people who show teeth, so they are held out.
    const heldOutPeople = londonExamples
      .filter(({ mouthGap }) => mouthGap >= TEETH_VISIBLE_GAP)
      .map(({ label }) => label.person);
    const examples = [
      ...fairFaceExamples,
      ...londonExamples.filter(({ label }) => !heldOutPeople.includes(label.person)),
    ];
    const gradientPenalties = new Array<number>(examples[0].features.length - 1).fill(GRADIENT_PENALTY);
    return fitRidgeRegression(examples, [...gradientPenalties, LOWER_LID_PENALTY]);
  },
};
