import { FACE_MESH } from '../../models/specs/faces';
import type { Pixels } from '../image';
import { loadModel } from '../model';
import { resampleWindow, toPhoto, type Window } from '../window';
import { brighten } from '../brighten';
import { mapPlaces, MIDLINE, SIDES, type Landmarks } from './landmarks';

const model = await loadModel(FACE_MESH);
const [SIZE] = FACE_MESH.sizes;

/** The mesh points that the first points of each finer output replace, as in MediaPipe's own graph. */
// prettier-ignore
const REFINED = [
  ['lips', [
    61, 146, 91, 181, 84, 17, 314, 405, 321, 375, 291, 185, 40, 39, 37, 0, 267, 269, 270, 409,
    78, 95, 88, 178, 87, 14, 317, 402, 318, 324, 308, 191, 80, 81, 82, 13,
  ]],
  ['leftEye', [33, 7, 163, 144, 145, 153, 154, 155, 133, 246, 161, 160, 159, 158]],
  ['rightEye', [263, 249, 390, 373, 374, 380, 381, 382, 362, 466, 388, 387, 386, 385]],
  ['leftIris', [468]],
  ['rightIris', [469]],
] as const;

/** The face fills the middle of its window, and a bright sky beside it must not set the exposure. */
const BACKGROUND_MARGIN = 0.3;

export interface Mesh {
  /** The log odds that the window holds a face. */
  presence: number;
  landmarks: Landmarks;
}

export async function fitMesh(image: Pixels, window: Window): Promise<Mesh> {
  const outputs = await model.run(brighten(resampleWindow(image, window, SIZE), BACKGROUND_MARGIN));
  const points = new Float32Array(470 * 3);
  points.set(outputs.mesh);
  for (const [name, indices] of REFINED) {
    indices.forEach((index, i) => points.set(outputs[name].subarray(2 * i, 2 * i + 2), 3 * index));
  }

  const place = toPhoto(window, SIZE);
  const at = (index: number) => ({
    ...place(points[3 * index], points[3 * index + 1]),
    z: (points[3 * index + 2] * window.width) / SIZE.width,
  });
  const side = (which: number) => mapPlaces(SIDES, (pair) => at(pair[window.mirrored ? 1 - which : which]));
  return {
    presence: outputs.presenceLogit[0],
    landmarks: { midline: mapPlaces(MIDLINE, at), sides: [side(0), side(1)] },
  };
}
