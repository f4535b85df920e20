import sharp from 'sharp';

import { balloons } from './scenes/balloons';
import { SIDE } from './scenes/drawing';
import { lake } from './scenes/lake';
import { lighthouse } from './scenes/lighthouse';

const DRAWINGS = { lake, lighthouse, balloons };
export type SceneName = keyof typeof DRAWINGS;

export interface SceneOptions {
  fault?: 'tilted' | 'blurred' | 'dark';
  width?: number;
  height?: number;
}

const TILT_DEGREES = 6;
/** The middle of the drawing that a tilt leaves whole. Every variant shows this much, so they match. */
const FRAME = 1440;

const rendered: Partial<Record<SceneName, Promise<Buffer>>> = {};

const render = (name: SceneName): Promise<Buffer> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${DRAWINGS[name]()}</svg>`,
    ),
  )
    .removeAlpha()
    .png({ compressionLevel: 0 })
    .toBuffer();

/** A drawn landscape with no one in it, as a JPEG: clean, or with one fault. */
export async function scene(
  name: SceneName,
  { fault, width = 1440, height = 1080 }: SceneOptions = {},
): Promise<Buffer> {
  const { data, info } = await sharp(await (rendered[name] ??= render(name)))
    .rotate(fault === 'tilted' ? TILT_DEGREES : 0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const margin = Math.round((info.width - FRAME) / 2);
  const photo = sharp(data, { raw: info })
    .extract({ left: margin, top: margin, width: FRAME, height: FRAME })
    .resize(width, height);
  if (fault === 'blurred') photo.blur(Math.max(width, height) / 240);
  if (fault === 'dark') photo.linear(0.3, 0);
  return photo.jpeg({ quality: 90 }).toBuffer();
}
