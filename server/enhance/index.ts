import { COPY_SIDE } from '@winnow/contract';
import sharp from 'sharp';

import { decodePhoto } from '../vision/image';
import { analysePhoto } from './analysis';
import { createEdit } from './edit';
import { renderJpeg } from './render';

const MAX_JPEG_SIDE = 65_535;

/** Returns a JPEG of the same upright size. Only tone, colour and local contrast change; no pixel moves. */
export async function enhancePhoto(jpeg: Uint8Array): Promise<Uint8Array> {
  const copy = await decodePhoto(jpeg);
  const edit = await createEdit(copy, await analysePhoto(copy));
  const { width, height } = await sharp(jpeg).metadata();
  const isDownscaled = Math.max(width, height) > COPY_SIDE;
  return renderJpeg(isDownscaled ? await decodePhoto(jpeg, MAX_JPEG_SIDE) : copy, edit);
}
