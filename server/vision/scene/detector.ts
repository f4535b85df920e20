import type { Size } from '../../geometry';
import { OBJECTS } from '../../models/specs/scene';
import type { Pixels } from '../image';
import { loadModel } from '../model';
import { decodeObjects, type DetectedObject } from './objects';

interface Detection {
  objects: DetectedObject[];
  /** The mean and the deviation of each channel of the network's inner layers. */
  features: Float32Array;
}

const model = await loadModel(OBJECTS);

export async function detect(preview: Pixels, photo: Size): Promise<Detection> {
  const output = await model.run(preview);
  const levels = [
    { stride: 8, classes: output.classes8, edges: output.edges8 },
    { stride: 16, classes: output.classes16, edges: output.edges16 },
    { stride: 32, classes: output.classes32, edges: output.edges32 },
  ];
  return { objects: decodeObjects(levels, preview, photo), features: output.features };
}
