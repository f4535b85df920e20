import { decodedImage } from '@/services/decodedImage';
import type { Imaging } from '@/services/types';

import { readBlob } from './blobs';

function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a 2D canvas context of ${width}×${height} px.`);
  return context;
}

async function saveJpeg(bitmap: ImageBitmap, quality: number): Promise<string> {
  const context = createContext(bitmap.width, bitmap.height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);
  // Chromium runs `toBlob` only in idle periods, which a page that is decoding photos seldom has.
  return URL.createObjectURL(await readBlob(context.canvas.toDataURL('image/jpeg', quality)));
}

/** The manipulator's web build resizes in a JavaScript loop, which freezes the page for each large photo. */
export const imaging: Imaging = {
  async decode(uri) {
    return decodedImage(await createImageBitmap(await readBlob(uri)), {
      // Chromium's `createImageBitmap` crops the wrong region of an image with an EXIF rotation.
      async crop(bitmap, box) {
        const context = createContext(box.width, box.height);
        context.drawImage(bitmap, -box.originX, -box.originY);
        return createImageBitmap(context.canvas);
      },
      resize: (bitmap, { width, height }) =>
        createImageBitmap(bitmap, { resizeWidth: width, resizeHeight: height }),
      saveJpeg,
      release: (bitmap) => bitmap.close(),
    });
  },
};
