import { COPY_SIDE } from '@winnow/contract';
import sharp from 'sharp';

import type { Size } from '../geometry';

// Each worker has one core, and nothing of a photo may outlive its request.
sharp.concurrency(1);
sharp.cache(false);

/** An upright sRGB photo, row by row. */
export interface Image extends Size {
  /** Three bytes a pixel. */
  rgb: Uint8Array;
  /** One byte a pixel, Rec. 601. */
  luma: Uint8Array;
}

export async function decodePhoto(jpeg: Uint8Array): Promise<Image> {
  const { data: rgb, info } = await sharp(jpeg, { autoOrient: true })
    .resize(COPY_SIDE, COPY_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const luma = new Uint8Array(info.width * info.height);
  for (let i = 0; i < luma.length; i++) {
    luma[i] = (77 * rgb[3 * i] + 150 * rgb[3 * i + 1] + 29 * rgb[3 * i + 2] + 128) >> 8;
  }
  return { width: info.width, height: info.height, rgb, luma };
}
