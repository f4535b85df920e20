import sharp, { type Sharp } from 'sharp';

import { boxAround, centre, distance, type Box, type Size } from '../server/geometry';
import type { Face } from '../server/vision/faces';
import { decodePhoto } from '../server/vision/image';
import { resampleWindow } from '../server/vision/window';
import { asCopy } from './photos';

/** Draws the ellipse inside `box` from `overlay` on `photo`, with a feathered edge. Both images have `size`. */
async function blendEllipse(photo: Uint8Array, overlay: Sharp, size: Size, box: Box): Promise<Buffer> {
  const mask = `<svg width="${size.width}" height="${size.height}">
    <radialGradient id="feather"><stop offset=".7"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" fill="url(#feather)"/>
  </svg>`;
  const input = await overlay
    .ensureAlpha()
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
  return asCopy(sharp(photo).composite([{ input }]));
}

/** Returns `photo` with `face` taken from `editedCopy`, so that an edit affects only that face. */
export async function createFaceComposite(
  photo: Uint8Array,
  editedCopy: Uint8Array,
  { box }: Face,
): Promise<Buffer> {
  const headBox = boxAround(centre(box), 1.4 * box.width, 1.7 * box.height);
  return blendEllipse(photo, sharp(editedCopy), await sharp(photo).metadata(), headBox);
}

export interface FaceInPhoto {
  jpeg: Uint8Array;
  face: Face;
}

/** Returns `target` with the mouth of `source`, aligned at the nose. The eyes and cheeks stay as they are. */
export async function createMouthComposite(target: FaceInPhoto, source: FaceInPhoto): Promise<Buffer> {
  const { width, height } = await sharp(target.jpeg).metadata();
  const { eyes, nose, mouth } = target.face.points;
  const scale = distance(...source.face.points.eyes) / distance(...eyes);
  const angle = ((source.face.head.roll - target.face.head.roll) * Math.PI) / 180;
  const offset = { x: scale * (width / 2 - nose.x), y: scale * (height / 2 - nose.y) };
  const window = {
    centre: {
      x: source.face.points.nose.x + offset.x * Math.cos(angle) - offset.y * Math.sin(angle),
      y: source.face.points.nose.y + offset.x * Math.sin(angle) + offset.y * Math.cos(angle),
    },
    width: scale * width,
    height: scale * height,
    angle,
  };
  const { rgb } = resampleWindow(await decodePhoto(source.jpeg), window, { width, height });
  const alignedSource = sharp(rgb, { raw: { width, height, channels: 3 } });
  const mouthBox = boxAround(mouth, 1.8 * distance(...eyes), 1.1 * distance(...eyes));
  return blendEllipse(target.jpeg, alignedSource, { width, height }, mouthBox);
}
