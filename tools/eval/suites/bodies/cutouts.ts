import sharp from 'sharp';

import { frameOf, intersection, type Size } from '../../../../server/geometry';
import { decodePhoto } from '../../../../server/vision/image';
import type { LabelledPhoto } from '../../data';
import { KEYPOINT_INDICES, parseAnnotation } from './coco';

/** The London backdrop varies by less than this many levels along a row. */
const BACKDROP_TOLERANCE = 28;
/** The white T-shirts match the backdrop, so a fixed shape covers the shoulders of the aligned portraits. */
const SHOULDERS_PATH = 'M290 580Q230 650 60 700L30 768H738L708 700Q538 650 478 580Z';

export const createSvg = ({ width, height }: Size, shapes: string): Buffer =>
  Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`);

function applyMask(jpeg: Buffer, size: Size, shapes: string): Promise<Buffer> {
  return sharp(jpeg)
    .ensureAlpha()
    .composite([{ input: createSvg(size, shapes), blend: 'dest-in' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** The head and shoulders of a `portraits-london` photo, as a PNG with a transparent backdrop. */
export async function extractPortrait({ jpeg }: LabelledPhoto): Promise<Buffer> {
  const image = await decodePhoto(jpeg);
  const rows = Array.from({ length: image.height }, (_, y) => {
    const row = image.rgb.subarray(3 * y * image.width, 3 * (y + 1) * image.width);
    const isForeground = (level: number, index: number) =>
      Math.abs(level - row[index % 3]) > BACKDROP_TOLERANCE;
    const left = row.findIndex(isForeground) / 3;
    const right = row.findLastIndex(isForeground) / 3;
    return `<rect x="${left}" y="${y}" width="${right - left}" height="1"/>`;
  });
  return applyMask(jpeg, image, `${rows.join('')}<path d="${SHOULDERS_PATH}"/>`);
}

/** The person of a whole-body `limbs-coco` photo, as a PNG masked by strokes along the annotated limbs. */
export async function extractPerson(photo: LabelledPhoto): Promise<Buffer> {
  const annotation = parseAnnotation(photo);
  const { head, shoulders, elbows, wrists, hips, knees, ankles } = KEYPOINT_INDICES;
  const drawStroke = (indices: number[], widthRatio: number) => {
    const points = annotation.getKeypoints(indices).map(({ x, y }) => `${x},${y}`);
    return `<polyline points="${points.join(' ')}" stroke-width="${widthRatio * annotation.box.height}"/>`;
  };
  const strokes = [
    drawStroke(head, 0.15),
    drawStroke([...shoulders, ...hips, shoulders[0]], 0.12),
    ...[0, 1].flatMap((side) => [
      drawStroke([shoulders[side], elbows[side], wrists[side]], 0.09),
      drawStroke([shoulders[side], hips[side], knees[side], ankles[side]], 0.13),
    ]),
  ];
  const style = 'fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round"';
  const masked = await applyMask(photo.jpeg, annotation, `<g ${style}>${strokes.join('')}</g>`);
  const [left, top, width, height] = Object.values(intersection(annotation.box, frameOf(annotation))).map(
    Math.floor,
  );
  return sharp(masked).extract({ left, top, width, height }).toBuffer();
}
