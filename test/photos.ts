import { createRequire } from 'node:module';
import path from 'node:path';

import sharp, { type Region, type Sharp } from 'sharp';

// Resolved from the working folder, since Playwright loads this file as CommonJS and Node's runner does not.
const { resolve } = createRequire(path.join(process.cwd(), 'package.json'));

/**
 * A real group photo, 1920 px wide, from a package that the project installs.
 * 1: three people in a dark room, the middle one's eyes shut. 2: three, all looking away.
 * 3: three, smiling at the camera. 4: four, standing. 5: five on stairs. 6: four, looking at the camera.
 */
export const samplePath = (number: number): string =>
  resolve(`@vladmandic/face-api/demo/sample${number}.jpg`);

/** The copy that the app would send. */
export const asCopy = (image: Sharp): Promise<Buffer> =>
  image.resize(768, 768, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 70 }).toBuffer();

export const groupPhoto = (number: number): Promise<Buffer> => asCopy(sharp(samplePath(number)));

/** A part of a sample, given in its own pixels. */
export const samplePart = (number: number, region: Region): Promise<Buffer> =>
  asCopy(sharp(samplePath(number)).extract(region));

/** One person, smiling at the camera. */
export const portrait = (): Promise<Buffer> => samplePart(3, { left: 960, top: 60, width: 480, height: 640 });

export const blurred = (photo: Uint8Array, sigma = 3): Promise<Buffer> => asCopy(sharp(photo).blur(sigma));

export const darkened = (photo: Uint8Array, gain = 0.3): Promise<Buffer> =>
  asCopy(sharp(photo).linear(gain, 0));

export const tinted = (
  photo: Uint8Array,
  gains: [red: number, green: number, blue: number],
): Promise<Buffer> => asCopy(sharp(photo).linear(gains, [0, 0, 0]));
