import type { Size } from '../../geometry';
import { OBJECTS } from '../../models/specs/scene';
import { brighten } from '../brighten';
import type { Pixels } from '../image';
import { loadModel } from '../model';
import { decodeObjects, type DetectedObject } from './objects';

interface Detection {
  objects: DetectedObject[];
  /** The mean and the deviation of each channel of early layers, which answer to edges and surfaces. */
  textures: Float32Array;
  /** The same of late layers, which answer to what is in the photo. */
  things: Float32Array;
}

const model = await loadModel(OBJECTS);

export async function detect(preview: Pixels, photo: Size): Promise<Detection> {
  const { textures, things, ...output } = await model.run(brighten(preview));
  const levels = [
    { stride: 8, classes: output.classes8, edges: output.edges8 },
    { stride: 16, classes: output.classes16, edges: output.edges16 },
    { stride: 32, classes: output.classes32, edges: output.edges32 },
  ];
  return { objects: decodeObjects(levels, preview, photo), textures, things };
}
