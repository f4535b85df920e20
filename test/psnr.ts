import sharp from 'sharp';

/** Identical pictures count as this many decibels, about what saving a JPEG again leaves. */
const IDENTICAL = 50;

/** How near a picture is to a reference, in decibels over RGB, once scaled to the reference's size. */
export async function psnr(picture: Uint8Array, reference: Uint8Array): Promise<number> {
  const { data, info } = await sharp(reference).raw().toBuffer({ resolveWithObject: true });
  const levels = await sharp(picture).resize(info.width, info.height, { fit: 'fill' }).raw().toBuffer();
  let squares = 0;
  for (let at = 0; at < data.length; at++) squares += (levels[at] - data[at]) ** 2;
  return Math.min(IDENTICAL, 10 * Math.log10((255 ** 2 * data.length) / squares));
}
