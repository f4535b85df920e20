import type { Image } from '../image';
import { measureColour, type Colour } from './colour';
import { measureDetailEnergy, type DetailEnergy } from './detailEnergy';
import { measureWhiteSky, type Exposure } from './exposure';
import { measureFeatures } from './features';
import { computeFingerprint, type Fingerprint } from './fingerprint';
import { computeFocusFeatures } from './focus';
import { predictLinear } from './linearModel';
import type { DetectedObject } from './objects';
import { computeOrientationHistogram } from './orientation';
import { downsampleGrid, type SquareGrid } from './squareGrid';
import { createThumbnail } from './thumbnail';
import blurModel from './weights/blur.json';
import contentModels from './weights/content.json';
import qualityModel from './weights/quality.json';

export type { ObjectKind } from './objectKinds';
export type { DetectedObject } from './objects';

/** Measurements of a photo as a whole. */
export interface SceneMeasurements {
  objects: DetectedObject[];
  /** About 1 for the matching type and 0 for the others. Meaningful only for a photo without people. */
  contentScores: Record<'landscape' | 'pet' | 'object', number>;
  exposure: Exposure;
  /** The fraction of the upper half that is washed out to white. */
  whiteSkyFraction: number;
  colour: Colour;
  /** Per tile: the natural logarithm of the blur radius in pixels, and the 0–1 confidence in it. */
  focus: Record<'logBlurRadii' | 'confidences', SquareGrid>;
  detailEnergy: DetailEnergy;
  /** The predicted mean opinion score for technical quality: about 25 is poor and 75 is good. */
  opinionScore: number;
  fingerprint: Fingerprint;
  /** Mean red, green and blue levels at 32 cells per side. */
  colourGrids: SquareGrid[];
  orientationHistogram: Float32Array;
}

export async function measureScene(image: Image): Promise<SceneMeasurements> {
  const { preview, samples, objects, exposure, tiles, pixelFeatures, textureFeatures, contentFeatures } =
    await measureFeatures(image);
  const { tileFeatures, confidences } = computeFocusFeatures(tiles, exposure.whiteLevel);
  const logBlurRadii = Float32Array.from(tileFeatures, (features) => predictLinear(blurModel, features));
  const thumbnail = createThumbnail(preview);
  return {
    objects,
    contentScores: {
      landscape: predictLinear(contentModels.landscape, contentFeatures),
      pet: predictLinear(contentModels.pet, contentFeatures),
      object: predictLinear(contentModels.object, contentFeatures),
    },
    exposure,
    whiteSkyFraction: measureWhiteSky(thumbnail, exposure.whiteLevel),
    colour: measureColour(samples),
    focus: { logBlurRadii, confidences },
    detailEnergy: measureDetailEnergy(tiles),
    opinionScore: predictLinear(qualityModel, [...pixelFeatures, ...textureFeatures]),
    fingerprint: computeFingerprint(thumbnail.luma),
    colourGrids: [thumbnail.red, thumbnail.green, thumbnail.blue].map(downsampleGrid),
    orientationHistogram: computeOrientationHistogram(preview, image),
  };
}
