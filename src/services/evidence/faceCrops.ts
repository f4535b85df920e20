import type { Subject, UnitBox } from '@winnow/contract';

import type { ComparedPhoto } from '@/types';
import { squareAround } from '@/utils/boxes';

import { discardAll } from '../discardAll';
import type { DeviceServices } from '../types';

/** A face's box runs from brow to chin; this much more takes in the hair. */
const HEAD_GROWTH = 1.5;

const CROP_QUALITY = 0.85;

export const headRegion = (photo: ComparedPhoto, { box }: Subject): UnitBox =>
  squareAround(box, photo, HEAD_GROWTH);

/** Temporary files, by the person's number. */
export type FaceCrops = Map<number, string>;

/** Cuts every subject's head out of an original, which is decoded once and released before this returns. */
export async function cropFaces(
  { imaging, files }: Pick<DeviceServices, 'imaging' | 'files'>,
  photo: ComparedPhoto,
  originalUri: string,
  side: number,
): Promise<FaceCrops> {
  const crops: FaceCrops = new Map();
  const image = await imaging.decode(originalUri);
  try {
    for (const subject of photo.subjects ?? []) {
      const crop = await image.saveCopy({ side, quality: CROP_QUALITY, region: headRegion(photo, subject) });
      crops.set(subject.person, crop.uri);
    }
    return crops;
  } catch (error) {
    discardAll(files, [...crops.values()]);
    throw error;
  } finally {
    image.release();
  }
}
