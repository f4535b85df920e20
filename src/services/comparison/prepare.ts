import type { ImageFile, PickedPhoto, Size } from '@/types';

import { THUMBNAIL_COPY, UPLOAD_COPY } from '../copies';
import type { CopySpec, DeviceServices } from '../types';
import { PreparationError } from './failure';

export interface PreparedPhoto extends PickedPhoto, Size {
  pickNumber: number;
  faceCheck: ImageFile;
  upload: ImageFile;
  thumbnail: ImageFile;
}

/** Image types other than those that every platform reads. */
const LESS_COMMON_TYPE = /^image\/(?!(jpeg|png|gif|webp)$)/;

/** Decodes the original once and writes its three copies, adding each to `temporaryUris`. */
export async function preparePhoto(
  { imaging, faces }: Pick<DeviceServices, 'imaging' | 'faces'>,
  photo: PickedPhoto & { pickNumber: number },
  temporaryUris: Set<string>,
): Promise<PreparedPhoto> {
  const image = await imaging.decode(photo.uri).catch((cause: unknown) => {
    const errorCode = LESS_COMMON_TYPE.test(photo.mimeType) ? 'unsupported_photo' : 'damaged_photo';
    throw new PreparationError({ errorCode, photo }, cause);
  });

  async function saveTemporaryCopy(spec: CopySpec) {
    const copy = await image.saveCopy(spec);
    temporaryUris.add(copy.uri);
    return copy;
  }

  try {
    return {
      ...photo,
      width: image.width,
      height: image.height,
      faceCheck: await saveTemporaryCopy(faces.inputSpec),
      upload: await saveTemporaryCopy(UPLOAD_COPY),
      thumbnail: await saveTemporaryCopy(THUMBNAIL_COPY),
    };
  } catch (cause) {
    throw new PreparationError({ errorCode: 'no_space' }, cause);
  } finally {
    image.release();
  }
}
