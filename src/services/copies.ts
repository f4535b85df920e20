import { COPY_SIDE } from '@winnow/contract';

import type { ImageFile, Size } from '@/types';

import type { CopySpec, DecodedImage, Imaging } from './types';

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

const longestSide = ({ width, height }: Size) => Math.max(width, height);

function scaleTo(size: Size, side: number): Size {
  const scaled = (length: number) => Math.max(1, Math.round((length * side) / longestSide(size)));
  return { width: scaled(size.width), height: scaled(size.height) };
}

/** What a platform can do with its own kind of bitmap. */
export interface BitmapTools<Bitmap extends Size> {
  resize(bitmap: Bitmap, size: Size): Promise<Bitmap>;
  saveJpeg(bitmap: Bitmap, quality: number): Promise<string>;
  release(bitmap: Bitmap): void;
}

/**
 * The sizing rules of every platform. A copy comes from the smallest bitmap so far that is large enough,
 * and shrinks by at most half at a time: a bilinear filter skips pixels beyond that, which reads as noise.
 */
export function decodedImage<Bitmap extends Size>(
  original: Bitmap,
  tools: BitmapTools<Bitmap>,
): DecodedImage {
  const bitmaps = [original];

  async function shrinkTo(side: number): Promise<Bitmap> {
    let bitmap = bitmaps.reduce((best, other) =>
      longestSide(other) >= side && longestSide(other) < longestSide(best) ? other : best,
    );
    while (longestSide(bitmap) > side) {
      const nextSide = Math.max(side, Math.ceil(longestSide(bitmap) / 2));
      bitmap = await tools.resize(bitmap, scaleTo(original, nextSide));
      bitmaps.push(bitmap);
    }
    return bitmap;
  }

  return {
    width: original.width,
    height: original.height,
    async saveCopy({ side, quality }) {
      const bitmap = await shrinkTo(side);
      return { uri: await tools.saveJpeg(bitmap, quality), width: bitmap.width, height: bitmap.height };
    },
    release: () => bitmaps.forEach((bitmap) => tools.release(bitmap)),
  };
}
