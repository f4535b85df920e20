import type { Image } from '../image';
import { detect } from './detector';
import { measureExposure, type Exposure } from './exposure';
import type { DetectedObject } from './objects';
import { brightened, previewOf } from './preview';

export type { ObjectKind } from './objectKinds';
export type { DetectedObject } from './objects';

/** What is known of a photo as a whole. */
export interface SceneMeasurements {
  objects: DetectedObject[];
  exposure: Exposure;
  features: Float32Array;
}

export async function measureScene(image: Image): Promise<SceneMeasurements> {
  const preview = previewOf(image);
  const exposure = measureExposure(preview);
  return { exposure, ...(await detect(brightened(preview, exposure.white), image)) };
}
