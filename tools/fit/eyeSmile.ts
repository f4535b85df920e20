import { measureExpression } from '../../server/vision/faces/expression';
import { extractEyeSmileFeatures } from '../../server/vision/faces/eyeSmile';
import { locateFaces } from '../../server/vision/faces/locate';
import { decodePhoto } from '../../server/vision/image';
import type { Fit } from './fit';
import { fitRidgeRegression, type Example } from './regression';

/** In degrees. Beyond it the nose hides part of the far cheek. */
const MAX_HEAD_YAW = 25;
const GRADIENT_PENALTY = 1000;
/** The lower lid's height is one feature against 320, and the same penalty would suppress it. */
const LOWER_LID_PENALTY = 10;

/** Regresses the smile of the whole face on the eyes and cheeks alone, so it needs no smile labels. */
export const EYE_SMILE_FIT: Fit = {
  name: 'eye-smile',
  outputPath: 'server/vision/faces/eyeSmileWeights.json',
  async computeWeights(data) {
    const examples: Example[] = [];
    for (const { jpeg, label } of data.photos('fairness-fairface')) {
      if (label.model_labelled_eyes === 'sunglasses') continue;
      const image = await decodePhoto(jpeg);
      const head = (await locateFaces(image, [])).at(0)?.head;
      if (!head || Math.abs(head.pose.yaw) > MAX_HEAD_YAW) continue;
      const { smile } = await measureExpression(image, head);
      examples.push({ features: extractEyeSmileFeatures(image, head), target: smile });
    }
    const gradientPenalties = new Array<number>(examples[0].features.length - 1).fill(GRADIENT_PENALTY);
    return fitRidgeRegression(examples, [...gradientPenalties, LOWER_LID_PENALTY]);
  },
};
