import { decodedImage } from '@/services/decodedImage';
import type { Imaging } from '@/services/types';

import { readBlob } from './blobs';

async function saveJpeg(bitmap: ImageBitmap, quality: number): Promise<string> {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

/** The manipulator's web build resizes in a JavaScript loop, which freezes the page for each large photo. */
export const imaging: Imaging = {
  async decode(uri) {
    return decodedImage(await createImageBitmap(await readBlob(uri)), {
      crop: (bitmap, box) => createImageBitmap(bitmap, box.originX, box.originY, box.width, box.height),
      resize: (bitmap, { width, height }) =>
        createImageBitmap(bitmap, { resizeWidth: width, resizeHeight: height }),
      saveJpeg,
      release: (bitmap) => bitmap.close(),
    });
  },
};
