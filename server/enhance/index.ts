import { decodePhoto } from '../vision/image';
import { analysePhoto } from './analysis';
import { createEdit } from './edit';
import { renderJpeg } from './render';

const MAX_JPEG_SIDE = 65_535;

/** Returns a JPEG of the same upright size. Only tone, colour and local contrast change; no pixel moves. */
export async function enhancePhoto(jpeg: Uint8Array): Promise<Uint8Array> {
  const copy = await decodePhoto(jpeg);
  const edit = await createEdit(copy, await analysePhoto(copy));
  return renderJpeg(await decodePhoto(jpeg, MAX_JPEG_SIDE), edit);
}
