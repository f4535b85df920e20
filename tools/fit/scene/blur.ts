import { decodePhoto } from '../../../server/vision/image';
import { measureExposure } from '../../../server/vision/scene/exposure';
import { computeFocusFeatures } from '../../../server/vision/scene/focus';
import { measureTiles } from '../../../server/vision/scene/tiles';
import { blurred, darkened } from '../../../test/photos';
import { createMotionBlurredCopy, createNoisyCopy } from '../../../test/sceneVariants';
import type { Fit } from '../fit';
import { fitRidgeRegression, type Example } from '../regression';

/** The blur radius, in pixels, assigned to a photo that is in focus. */
const SHARP_RADIUS = 0.5;
/** Photos rated at least this well are in focus. */
const MIN_OPINION_SCORE = 77;
const DEFOCUS_SIGMAS = [0.8, 1.2, 1.8, 2.5, 3.5];
const MOTION_LENGTHS = [5, 9, 13, 17];
/** Motion over this many pixels looks about as blurred as a Gaussian of one pixel. */
const MOTION_LENGTH_PER_SIGMA = 5;
const RIDGE_PENALTY = 10;

async function createTileExamples(jpeg: Uint8Array, addedSigma: number): Promise<Example[]> {
  const image = await decodePhoto(jpeg);
  const { whiteLevel } = measureExposure(image);
  const { tileFeatures, confidences } = computeFocusFeatures(measureTiles(image), whiteLevel);
  const target = Math.log(Math.hypot(SHARP_RADIUS, addedSigma));
  return tileFeatures.map((features, index) => ({ features, target, weight: confidences[index] }));
}

/** Regresses a tile's log blur radius. Darkened and noisy copies make it independent of exposure and noise. */
export const BLUR_FIT: Fit = {
  name: 'scene-blur',
  outputPath: 'server/vision/scene/weights/blur.json',
  async computeWeights(data) {
    const sharpPhotos = [
      ...data.photos('live-in-the-wild').filter(({ label }) => Number(label.mos) >= MIN_OPINION_SCORE),
      ...data.photos('blur-triplets').filter(({ label }) => label.winner === '1'),
      ...data.photos('portraits-london').filter((_, index) => index % 16 === 0),
    ];
    const examples: Example[] = [];
    for (const [index, { jpeg }] of sharpPhotos.entries()) {
      const sigma = DEFOCUS_SIGMAS[index % DEFOCUS_SIGMAS.length];
      const length = MOTION_LENGTHS[index % MOTION_LENGTHS.length];
      const variants = [
        { copy: jpeg, addedSigma: 0 },
        { copy: await darkened(jpeg, 0.4), addedSigma: 0 },
        { copy: await createNoisyCopy(jpeg, 4 + (index % 22)), addedSigma: 0 },
        { copy: await blurred(jpeg, sigma), addedSigma: sigma },
        { copy: await createNoisyCopy(await blurred(jpeg, sigma), 4), addedSigma: sigma },
        { copy: await createMotionBlurredCopy(jpeg, length), addedSigma: length / MOTION_LENGTH_PER_SIGMA },
      ];
      for (const { copy, addedSigma } of variants)
        examples.push(...(await createTileExamples(copy, addedSigma)));
    }
    return fitRidgeRegression(examples, RIDGE_PENALTY);
  },
};
