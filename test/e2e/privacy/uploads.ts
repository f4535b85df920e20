import sharp, { type Sharp } from 'sharp';

import type { Site } from '../frame/site';

/** Side, in pixels, of the grid on which two images are compared. It averages out JPEG artifacts. */
const GRID_SIZE = 8;

/** Returns the files in the last request to `/compare`, byte for byte. */
export async function getUploadedPhotos(site: Site): Promise<Buffer[]> {
  const forms = await site.uploads('/compare');
  const files = forms[forms.length - 1].getAll('photos') as File[];
  return Promise.all(files.map(async (file) => Buffer.from(await file.arrayBuffer())));
}

/** Returns the names of the metadata blocks in `image`. */
export async function listMetadataBlocks(image: Buffer): Promise<string[]> {
  const metadata = await sharp(image).metadata();
  return ['exif', 'xmp', 'iptc', 'comments'].filter((blockName) => blockName in metadata);
}

const sampleGrid = (image: Sharp) =>
  image
    .resize(GRID_SIZE, GRID_SIZE, { fit: 'fill', fastShrinkOnLoad: false })
    .toColourspace('srgb')
    .raw()
    .toBuffer();

/**
 * Returns the mean absolute channel difference (0–255) between `upload`, read without its orientation
 * tag and colour profile, and `original`, rendered upright, in sRGB and on white.
 */
export async function computePixelError(upload: Buffer, original: Buffer): Promise<number> {
  const rendered = await sharp(original)
    .autoOrient()
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const expected = await sampleGrid(sharp(rendered.data, { raw: rendered.info }));
  const actual = await sampleGrid(sharp(await sharp(upload, { ignoreIcc: true }).png().toBuffer()));
  return actual.reduce((total, value, index) => total + Math.abs(value - expected[index]), 0) / actual.length;
}
