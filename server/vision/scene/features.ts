import type { Image } from '../image';
import { measureBends } from './bends';
import { samplesOf } from './colour';
import { describeColour, describeDetail, describeLight } from './descriptors';
import { detect } from './detector';
import { measureExposure } from './exposure';
import { measureFocus } from './focus';
import { previewOf } from './preview';

/** The numbers that the fitted models read. */
export type Features = Record<'pixels' | 'textures' | 'things', Float32Array>;

/** The features, and what was measured on the way to them. It needs no fitted weights. */
export async function measureFeatures(image: Image) {
  const preview = previewOf(image);
  const { objects, textures, things } = await detect(preview, image);
  const exposure = measureExposure(preview);
  const samples = samplesOf(preview);
  const bends = measureBends(image);
  const focus = measureFocus(bends, exposure.white);
  const pixels = Float32Array.of(
    ...describeDetail(bends, focus),
    ...describeLight(exposure),
    ...describeColour(samples),
  );
  const features: Features = { pixels, textures, things };
  return { features, preview, samples, objects, exposure, focus };
}
