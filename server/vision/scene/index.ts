import type { Image } from '../image';
import { measureFeatures, type Features } from './features';
import { type Exposure } from './exposure';
import type { DetectedObject } from './objects';

export type { ObjectKind } from './objectKinds';
export type { DetectedObject } from './objects';

/** What is known of a photo as a whole. */
export interface SceneMeasurements {
  objects: DetectedObject[];
  exposure: Exposure;
  features: Features;
}

export async function measureScene(image: Image): Promise<SceneMeasurements> {
  const { objects, exposure, features } = await measureFeatures(image);
  return { objects, exposure, features };
}
