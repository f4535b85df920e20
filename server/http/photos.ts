import sharp from 'sharp';
import { z } from 'zod';

import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, MB } from './limits';
import { Refusal } from './refusal';

// Nothing of a photo may outlive its request.
sharp.cache(false);

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** A worker's error keeps its code on the way here, but not its class. */
const decodeFailure = z.object({ code: z.literal('unreadable_photo') });

const nameOf = (index: number) => `Photo ${index + 1}`;

const unreadable = (index: number, cause = 'is not a readable JPEG') =>
  new Refusal('unreadable_photo', `${nameOf(index)} ${cause}.`);

async function checkPhoto(jpeg: Buffer, index: number): Promise<void> {
  if (jpeg.length === 0) throw unreadable(index, 'is empty');
  if (jpeg.length > MAX_PHOTO_BYTES) {
    throw new Refusal('photo_too_large', `${nameOf(index)} is larger than ${MAX_PHOTO_BYTES / MB} MB.`);
  }
  // Checked first, so that no upload reaches sharp's readers of other formats.
  if (!JPEG_START.equals(jpeg.subarray(0, JPEG_START.length))) throw unreadable(index, 'is not a JPEG');

  const { width, height } = await sharp(jpeg, { failOn: 'none', limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(unreadable(index)));
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal(
      'too_many_pixels',
      `${nameOf(index)} has more than ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    );
  }
}

/** Refuses the first photo that its size or its header rules out. It decodes none. */
export async function checkPhotos(photos: Buffer[]): Promise<void> {
  for (const [index, jpeg] of photos.entries()) await checkPhoto(jpeg, index);
}

/** Turns a worker's failure to decode the photo at `index` into a refusal that names it. */
export const namingPhoto = <T>(index: number, work: Promise<T>): Promise<T> =>
  work.catch((error: unknown) => {
    throw decodeFailure.safeParse(error).success ? unreadable(index) : error;
  });
