import sharp from 'sharp';

import type { Box } from '../server/geometry';
import { ramp } from '../server/numbers';
import { mapLevels } from './mapLevels';
import { asCopy } from './photos';

/** Darkens the midtones with a gamma of 2.2. */
export const darkenMidtones = (jpeg: Uint8Array): Promise<Buffer> =>
  mapLevels(jpeg, (level) => 255 * (level / 255) ** 2.2);

/** Scales the contrast by 0.75 about mid-grey. */
export const reduceContrast = (jpeg: Uint8Array): Promise<Buffer> => asCopy(sharp(jpeg).linear(0.75, 32));

/** Multiplies the levels by 0.55 in a soft-edged ellipse over the box `face`. */
export const shadeFace = (jpeg: Uint8Array, face: Box): Promise<Buffer> =>
  mapLevels(jpeg, (level, x, y) => {
    const radius = Math.hypot((x - face.x) / face.width - 0.5, ((y - face.y) / face.height - 0.5) / 1.3);
    return level * (0.55 + 0.45 * ramp(radius, 0.45, 0.7));
  });
