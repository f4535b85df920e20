import type { Image } from '../image';
import { sampleColours } from './colour';
import { describeColour, describeDetail, describeExposure } from './descriptors';
import { detect } from './detector';
import { measureExposure } from './exposure';
import { previewOf } from './preview';
import { measureTiles } from './tiles';

/** Runs the detector and computes the inputs of the fitted models. It reads no fitted weights. */
export async function measureFeatures(image: Image) {
  const preview = previewOf(image);
  const { objects, textures: textureFeatures, things: contentFeatures } = await detect(preview, image);
  const exposure = measureExposure(preview);
  const samples = sampleColours(preview);
  const tiles = measureTiles(image);
  const pixelFeatures = [...describeDetail(tiles), ...describeExposure(exposure), ...describeColour(samples)];
  return { preview, samples, objects, exposure, tiles, pixelFeatures, textureFeatures, contentFeatures };
}
