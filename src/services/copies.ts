import { COPY_SIDE } from '@winnow/contract';

import type { ImageFile } from '@/types';

import type { CopySpec, Imaging } from './types';

/** The only copy that leaves the phone. */
export const UPLOAD_COPY: CopySpec = { side: COPY_SIDE, quality: 0.7 };
/** ML Kit wants about 100 px across a face to read its eyes, which a group at 768 px does not give. */
export const FACE_CHECK_COPY: CopySpec = { side: 1536, quality: 0.85 };
export const THUMBNAIL_COPY: CopySpec = { side: 256, quality: 0.8 };
export const FULL_SIZE_COPY: CopySpec = { side: Infinity, quality: 0.95 };

/** Writes one temporary copy of a photo. */
export async function makeCopy(imaging: Imaging, uri: string, spec: CopySpec): Promise<ImageFile> {
  const image = await imaging.decode(uri);
  try {
    return await image.saveCopy(spec);
  } finally {
    image.release();
  }
}
