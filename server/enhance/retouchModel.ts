import { RETOUCH } from '../models/specs/retouch';
import type { Pixels } from '../vision/image';
import { loadModel } from '../vision/model';

const model = await loadModel(RETOUCH);

/** The thumbnail as the model would retouch it, from 0 to 255. */
export async function retouch(thumbnail: Pixels): Promise<Float32Array> {
  const { retouched } = await model.run(thumbnail);
  return retouched.map((value) => value * 255);
}
