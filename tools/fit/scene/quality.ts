import { decodePhoto } from '../../../server/vision/image';
import { measureFeatures } from '../../../server/vision/scene/features';
import type { Data } from '../../eval/data';
import type { Fit } from '../fit';
import { fitRidgeRegression, type Example } from '../regression';

/** Chosen by cross-validation. The many detector channels need more shrinkage than the few pixel statistics. */
const PIXEL_PENALTY = 60;
const TEXTURE_PENALTY = 700;
/** Studio portraits are equally well made. One assumed score for all keeps skin colour out of the prediction. */
const STUDIO_OPINION_SCORE = 77;

interface QualityExample extends Example {
  penalties: number[];
}

async function createExample(jpeg: Uint8Array, opinionScore: number): Promise<QualityExample> {
  const { pixelFeatures, textureFeatures } = await measureFeatures(await decodePhoto(jpeg));
  return {
    features: Float64Array.of(...pixelFeatures, ...textureFeatures),
    penalties: [...pixelFeatures.map(() => PIXEL_PENALTY), ...textureFeatures.map(() => TEXTURE_PENALTY)],
    target: opinionScore,
  };
}

/** `ratedExamples` are in the order of the `live-in-the-wild` labels. */
export async function createQualityExamples(data: Data) {
  const ratedExamples: QualityExample[] = [];
  for (const { jpeg, label } of data.photos('live-in-the-wild')) {
    ratedExamples.push(await createExample(jpeg, Number(label.mos)));
  }
  const studioExamples: QualityExample[] = [];
  for (const { jpeg, label } of data.photos('portraits-london')) {
    if (label.view === 'front' && label.expression === 'smiling') {
      studioExamples.push(await createExample(jpeg, STUDIO_OPINION_SCORE));
    }
  }
  return { ratedExamples, studioExamples };
}

export const fitQualityModel = (examples: QualityExample[]) =>
  fitRidgeRegression(examples, examples[0].penalties);

export const QUALITY_FIT: Fit = {
  name: 'scene-quality',
  outputPath: 'server/vision/scene/weights/quality.json',
  async computeWeights(data) {
    const { ratedExamples, studioExamples } = await createQualityExamples(data);
    return fitQualityModel([...ratedExamples, ...studioExamples]);
  },
};
