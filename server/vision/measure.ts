import { createHash } from 'node:crypto';

import type { Size } from '../geometry';
import { measureBodies, type BodyMeasurements } from './bodies';
import { measureFaces, type Face } from './faces';
import { decodePhoto } from './image';
import { measureScene, type SceneMeasurements } from './scene';

/** All that the judge knows of one photo: plain data, small enough to pass between processes. */
export interface Measurements extends Size {
  /** Of the uploaded bytes. It breaks ties, so that upload order never does. */
  hash: string;
  scene: SceneMeasurements;
  faces: Face[];
  bodies: BodyMeasurements;
}

export async function measurePhoto(jpeg: Uint8Array): Promise<Measurements> {
  const image = await decodePhoto(jpeg);
  const scene = await measureScene(image);
  const faces = await measureFaces(image, scene.objects);
  const bodies = await measureBodies(image, faces, scene.objects);
  const hash = createHash('sha256').update(jpeg).digest('hex');
  return { width: image.width, height: image.height, hash, scene, faces, bodies };
}
