import type { Image } from '../image';
import { measureColour, type Colour } from './colour';
import type { Exposure } from './exposure';
import { measureFeatures, type Features } from './features';
import { computeFingerprint, type Fingerprint } from './fingerprint';
import type { Focus } from './focus';
import type { DetectedObject } from './objects';
import { createThumbnail } from './thumbnail';

export type { ObjectKind } from './objectKinds';
export type { DetectedObject } from './objects';

/** Measurements of a photo as a whole. */
export interface SceneMeasurements {
  objects: DetectedObject[];
  exposure: Exposure;
  focus: Focus;
  colour: Colour;
  fingerprint: Fingerprint;
  features: Features;
}

export async function measureScene(image: Image): Promise<SceneMeasurements> {
  const { objects, exposure, focus, samples, preview, features } = await measureFeatures(image);
  const fingerprint = computeFingerprint(createThumbnail(preview).luma);
  return { objects, exposure, focus, colour: measureColour(samples), fingerprint, features };
}
