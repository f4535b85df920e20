import { createHash } from 'node:crypto';

import sharp, { type Region } from 'sharp';

import { mapLevels } from './mapLevels';
import { asCopy } from './photos';

async function toPixelRegion(photo: Uint8Array, fractions: Region): Promise<Region> {
  const { width, height } = await sharp(photo).metadata();
  return {
    left: Math.floor(fractions.left * width),
    top: Math.floor(fractions.top * height),
    width: Math.floor(fractions.width * width),
    height: Math.floor(fractions.height * height),
  };
}

/** `fractions` is the region to keep, in fractions of the photo's size. */
const createCroppedCopy = async (photo: Uint8Array, fractions: Region): Promise<Buffer> =>
  asCopy(sharp(photo).extract(await toPixelRegion(photo, fractions)));

/** Two crops of equal size, `shiftFraction` of the photo apart, like consecutive handheld frames. */
export function createShiftedPair(photo: Uint8Array, shiftFraction = 0.02): Promise<Buffer[]> {
  const size = { width: 1 - shiftFraction, height: 1 - shiftFraction };
  return Promise.all(
    [0, shiftFraction].map((offset) => createCroppedCopy(photo, { ...size, left: offset, top: offset / 2 })),
  );
}

/** Rotated clockwise, cropped to exclude the empty corners and restored to the original size. */
export async function createTiltedCopy(photo: Uint8Array, angleDegrees: number): Promise<Buffer> {
  const { width, height } = await sharp(photo).metadata();
  const { data, info } = await sharp(photo).rotate(angleDegrees).raw().toBuffer({ resolveWithObject: true });
  const angle = (Math.abs(angleDegrees) * Math.PI) / 180;
  const zoom = Math.cos(angle) + Math.sin(angle) * Math.max(width / height, height / width);
  const crop = { width: Math.floor(width / zoom) - 2, height: Math.floor(height / zoom) - 2 };
  const corner = { left: (info.width - crop.width) >> 1, top: (info.height - crop.height) >> 1 };
  return asCopy(
    sharp(data, { raw: info })
      .extract({ ...corner, ...crop })
      .resize(width, height),
  );
}

/** The top 30% is amplified until it clips, and the gain fades out by half the height. */
export async function createBlownSkyCopy(photo: Uint8Array): Promise<Buffer> {
  const { height } = await sharp(photo).metadata();
  return mapLevels(photo, (level, _x, y) => {
    const strength = Math.min(1, Math.max(0, (0.5 - y / height) / 0.2));
    return level + strength * (level + 70);
  });
}

/** SVG shapes in a 100×100 view box. */
const OBSTRUCTIONS = {
  finger: { shape: '<ellipse cx="4" cy="88" rx="30" ry="38" fill="#b9705a"/>', blurFraction: 0.015 },
  post: { shape: '<rect x="58" width="11" height="100" fill="#35322f"/>', blurFraction: 0.002 },
  passerBy: {
    shape:
      '<g fill="#23262e"><ellipse cx="70" cy="58" rx="10" ry="15"/><ellipse cx="70" cy="100" rx="24" ry="30"/></g>',
    blurFraction: 0.006,
  },
};
export type Obstruction = keyof typeof OBSTRUCTIONS;

export async function createObstructedCopy(photo: Uint8Array, obstruction: Obstruction): Promise<Buffer> {
  const { width, height } = await sharp(photo).metadata();
  const { shape, blurFraction } = OBSTRUCTIONS[obstruction];
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">${shape}</svg>`;
  const overlay = await sharp(Buffer.from(svg))
    .blur(blurFraction * width)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return asCopy(sharp(photo).composite([{ input: overlay }]));
}

/** Adds deterministic luminance noise with a triangular distribution. */
export async function createNoisyCopy(photo: Uint8Array, standardDeviation = 14): Promise<Buffer> {
  const { width, height } = await sharp(photo).metadata();
  const randomBytes = createHash('shake256', { outputLength: 2 * width * height }).digest();
  const scale = (standardDeviation * Math.sqrt(6)) / 256;
  return mapLevels(photo, (level, x, y) => {
    const offset = 2 * (y * width + x);
    return level + scale * (randomBytes[offset] - randomBytes[offset + 1]);
  });
}

export const createWashedOutCopy = (photo: Uint8Array): Promise<Buffer> =>
  asCopy(sharp(photo).linear(0.6, 102));

export const createOverexposedCopy = (photo: Uint8Array): Promise<Buffer> =>
  asCopy(sharp(photo).linear(2, 20));

export const createDesaturatedCopy = (photo: Uint8Array): Promise<Buffer> =>
  asCopy(sharp(photo).modulate({ saturation: 0.35 }));

/** Horizontal motion over `length` pixels, which must be odd. */
export function createMotionBlurredCopy(photo: Uint8Array, length = 11): Promise<Buffer> {
  const kernel = [0, 1, 0].flatMap((weight) => new Array<number>(length).fill(weight));
  return asCopy(sharp(photo).convolve({ width: length, height: 3, kernel }));
}

/** `background` with one region taken from `foreground`, which has the same size. */
export async function createComposite(
  background: Uint8Array,
  foreground: Uint8Array,
  fractions: Region,
): Promise<Buffer> {
  const region = await toPixelRegion(foreground, fractions);
  const input = await sharp(foreground).extract(region).png().toBuffer();
  return asCopy(sharp(background).composite([{ input, left: region.left, top: region.top }]));
}
