import type { UnitBox } from '@winnow/contract';

import type { Size } from '@/types';

import type { DecodedImage } from './types';

interface PixelBox extends Size {
  originX: number;
  originY: number;
}

function toPixels(region: UnitBox, { width, height }: Size): PixelBox {
  const between = (least: number, value: number, most: number) =>
    Math.min(most, Math.max(least, Math.round(value)));
  const originX = between(0, region.x * width, width - 1);
  const originY = between(0, region.y * height, height - 1);
  return {
    originX,
    originY,
    width: between(1, region.width * width, width - originX),
    height: between(1, region.height * height, height - originY),
  };
}

const longestSide = ({ width, height }: Size) => Math.max(width, height);

function scaleTo(size: Size, side: number): Size {
  const scaled = (length: number) => Math.max(1, Math.round((length * side) / longestSide(size)));
  return { width: scaled(size.width), height: scaled(size.height) };
}

/** What a platform can do with its own kind of bitmap. */
export interface BitmapTools<Bitmap extends Size> {
  crop(bitmap: Bitmap, box: PixelBox): Promise<Bitmap>;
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
      longestSide(other) >= side && longestSide(other) <= longestSide(best) ? other : best,
    );
    // Even a full-size copy is redrawn, so that all copies of a photo share one colour space.
    while (longestSide(bitmap) > side || bitmap === original) {
      const nextSide = Math.max(side, Math.ceil(longestSide(bitmap) / 2));
      bitmap = await tools.resize(bitmap, scaleTo(original, nextSide));
      bitmaps.push(bitmap);
    }
    return bitmap;
  }

  return {
    width: original.width,
    height: original.height,
    async saveCopy({ side, quality, region }) {
      if (region) {
        const part = decodedImage(await tools.crop(original, toPixels(region, original)), tools);
        return part.saveCopy({ side, quality }).finally(part.release);
      }
      const bitmap = await shrinkTo(Math.min(side, longestSide(original)));
      return { uri: await tools.saveJpeg(bitmap, quality), width: bitmap.width, height: bitmap.height };
    },
    release: () => bitmaps.forEach((bitmap) => tools.release(bitmap)),
  };
}
