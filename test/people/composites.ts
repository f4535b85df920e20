import sharp, { type Region } from 'sharp';

import { distance } from '../../server/geometry';
import type { Face } from '../../server/vision/faces';
import { asCopy, samplePart } from '../photos';

/** Head-and-shoulders regions of five different people with open eyes: the sample's number, and its pixels. */
const PORTRAIT_REGIONS: [number, Region][] = [
  [3, { left: 520, top: 230, width: 360, height: 600 }],
  [3, { left: 1020, top: 110, width: 360, height: 600 }],
  [3, { left: 1390, top: 200, width: 360, height: 600 }],
  [6, { left: 190, top: 350, width: 360, height: 600 }],
  [6, { left: 620, top: 190, width: 360, height: 600 }],
];

export const createPortrait = (personIndex: number): Promise<Buffer> =>
  samplePart(...PORTRAIT_REGIONS[personIndex % PORTRAIT_REGIONS.length]);

/** Lays out portraits of equal size in rows. */
export async function createGroupComposite(
  portraits: Buffer[],
  columnCount = portraits.length,
): Promise<Buffer> {
  return asCopy(
    sharp(
      await sharp(portraits, { join: { across: columnCount } })
        .jpeg({ quality: 95 })
        .toBuffer(),
    ),
  );
}

/** Paints an eyelid in the colour of the cheek, and a lash line, over each eye of `face`. */
export async function createClosedEyesCopy(photo: Buffer, { points, head }: Face): Promise<Buffer> {
  const { data, info } = await sharp(photo).blur(3).raw().toBuffer({ resolveWithObject: true });
  const eyeSpan = distance(...points.eyes);
  const eyelids = points.eyes.map(({ x, y }) => {
    const cheekOffset = 3 * (Math.round(y + 0.3 * eyeSpan) * info.width + Math.round(x));
    const cheekColour = `rgb(${data.subarray(cheekOffset, cheekOffset + 3).join()})`;
    return `<g transform="translate(${x} ${y}) rotate(${head.roll}) scale(${eyeSpan})">
      <ellipse cy="-.03" rx=".27" ry=".14" fill="${cheekColour}"/>
      <path d="M-.22 0Q0 .12 .22 0" fill="none" stroke="#321" stroke-width=".04"/>
    </g>`;
  });
  const overlay = Buffer.from(`<svg width="${info.width}" height="${info.height}">${eyelids.join('')}</svg>`);
  return asCopy(sharp(photo).composite([{ input: await sharp(overlay).blur(1).png().toBuffer() }]));
}
