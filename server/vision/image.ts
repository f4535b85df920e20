import { COPY_SIDE } from '@winnow/contract';
import sharp from 'sharp';

import type { Size } from '../geometry';
import { readLumaLevel } from './colourSpace';

// Each worker has one core, and nothing of a photo may outlive its request.
sharp.concurrency(1);
sharp.cache(false);

export interface Pixels extends Size {
  /** sRGB, three bytes a pixel, row by row. */
  rgb: Uint8Array;
}

/** An upright photo. */
export interface Image extends Pixels {
  /** One byte a pixel, Rec. 601. */
  luma: Uint8Array;
}

/** A failure carries a `code`, the one thing of an error that crosses from a worker to the server. */
export async function decodePhoto(jpeg: Uint8Array, maxSide = COPY_SIDE): Promise<Image> {
  const { data: rgb, info } = await sharp(jpeg, { autoOrient: true, failOn: 'truncated' })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((cause: unknown) => {
      throw Object.assign(new Error('The photo could not be decoded.', { cause }), {
        code: 'unreadable_photo',
      });
    });
  const luma = new Uint8Array(info.width * info.height);
  for (let index = 0; index < luma.length; index++) luma[index] = readLumaLevel(rgb, 3 * index);
  return { width: info.width, height: info.height, rgb, luma };
}
