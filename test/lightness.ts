import sharp from 'sharp';

import type { Box } from '../server/geometry';

/** The mean CIE L*, from 0 to 100, of a picture or of a box in it. */
export async function lightness(picture: Uint8Array, box?: Box): Promise<number> {
  const image = sharp(picture);
  if (box) {
    const [left, top, width, height] = [box.x, box.y, box.width, box.height].map(Math.round);
    image.extract({ left, top, width, height });
  }
  const bytes = await image.toColourspace('lab').raw({ depth: 'float' }).toBuffer();
  const lab = new Float32Array(new Uint8Array(bytes).buffer);
  let total = 0;
  for (let at = 0; at < lab.length; at += 3) total += lab[at];
  return (3 * total) / lab.length;
}
