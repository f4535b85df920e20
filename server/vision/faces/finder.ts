import { boxAround, suppressOverlaps, type Box } from '../../geometry';
import { FACE_FINDER } from '../../models/specs/faces';
import { sigmoid } from '../../numbers';
import type { Pixels } from '../image';
import { loadModel } from '../model';
import { resampleWindow, toPhoto, type Window } from '../window';
import { brighten } from '../brighten';

const model = await loadModel(FACE_FINDER);

const CELL = 4;
const OFFSETS_PER_CELL = 16;
const SIDE_MULTIPLE = 32;
/** Below MediaPipe's 0.6, for blurred and turned faces. The mesh then confirms each one. */
const MIN_CONFIDENCE = 0.4;
const MIN_LOGIT = Math.log(MIN_CONFIDENCE / (1 - MIN_CONFIDENCE));
/** Cheek to cheek, two faces overlap less than this. */
export const MAX_FACE_OVERLAP = 0.25;

/** Something that may be a face. */
export interface Sighting {
  box: Box;
  confidence: number;
  /** Its tilt, clockwise in radians. */
  angle: number;
}

/** Looks at a region at `scale` times its size. It finds faces that are then 10 to 130 px wide. */
export async function findFaces(image: Pixels, region: Window, scale: number): Promise<Sighting[]> {
  const fit = (side: number) =>
    SIDE_MULTIPLE * Math.max(1, Math.ceil(Math.round(side * scale) / SIDE_MULTIPLE));
  const size = { width: fit(region.width), height: fit(region.height) };
  const window = { ...region, width: size.width / scale, height: size.height / scale };
  const { logits, offsets } = await model.run(brighten(resampleWindow(image, window, size)));

  const place = toPhoto(window, size);
  const columns = size.width / CELL;
  const found: Sighting[] = [];
  for (let cell = 0; cell < logits.length; cell++) {
    if (logits[cell] < MIN_LOGIT) continue;
    const x = ((cell % columns) + 0.5) * CELL;
    const y = (Math.floor(cell / columns) + 0.5) * CELL;
    const [boxX, boxY, width, , leftX, leftY, rightX, rightY, , , mouthX, mouthY] = offsets.subarray(
      cell * OFFSETS_PER_CELL,
    );
    // In profile the eyes coincide, so the line from them down to the mouth counts as well.
    const across = rightX - leftX + (mouthY - (leftY + rightY) / 2);
    const down = rightY - leftY - (mouthX - (leftX + rightX) / 2);
    found.push({
      box: boxAround(place(x + boxX, y + boxY), width / scale),
      confidence: sigmoid(logits[cell]),
      angle: Math.atan2(down, across),
    });
  }
  return suppressOverlaps(found, MAX_FACE_OVERLAP);
}
