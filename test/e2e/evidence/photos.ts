import sharp from 'sharp';

import { samplePath } from '../../photos';

/** The noses in `readGroupPhoto`, from left to right, as fractions of its size. Model-labelled. */
export const FACE_CENTERS = [
  { x: 0.354, y: 0.32 },
  { x: 0.615, y: 0.265 },
  { x: 0.825, y: 0.33 },
];

const LEFT_FACE_REGION = { left: 260, top: 130, width: 160, height: 170 };

/** A real photo of three people, 960 × 675 px. */
export const readGroupPhoto = () => sharp(samplePath(3)).resize(960).jpeg({ quality: 92 }).toBuffer();

/** Two shots that differ only in the left face, which is blurred in the first. */
export async function createPairWithBlurredFace(): Promise<Buffer[]> {
  const photo = await readGroupPhoto();
  const { left, top } = LEFT_FACE_REGION;
  const input = await sharp(photo).extract(LEFT_FACE_REGION).blur(4).toBuffer();
  return [await sharp(photo).composite([{ input, left, top }]).jpeg({ quality: 92 }).toBuffer(), photo];
}

/** The inverse of each EXIF orientation: an optional mirror, then a clockwise rotation in degrees. */
const SENSOR_TRANSFORMS = {
  1: { isMirrored: false, angle: 0 },
  2: { isMirrored: true, angle: 0 },
  3: { isMirrored: false, angle: 180 },
  4: { isMirrored: true, angle: 180 },
  5: { isMirrored: true, angle: 270 },
  6: { isMirrored: false, angle: 270 },
  7: { isMirrored: true, angle: 90 },
  8: { isMirrored: false, angle: 90 },
};

export const EXIF_ORIENTATIONS = Object.keys(SENSOR_TRANSFORMS).map(Number);

/** Encodes `photo` as a camera does: with transformed pixels, and the `orientation` tag that undoes it. */
export function encodeWithOrientation(photo: Buffer, orientation: number): Promise<Buffer> {
  const { isMirrored, angle } = SENSOR_TRANSFORMS[orientation];
  return sharp(photo)
    .flop(isMirrored)
    .rotate(angle)
    .withMetadata({ orientation })
    .jpeg({ quality: 92 })
    .toBuffer();
}
