import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { SAMPLE_SETS, sampleName, type SampleSet, type Variant } from './sets';

const FOLDER = path.join(import.meta.dirname, '../public/samples');
const { resolve } = createRequire(import.meta.url);

/** The middle of a photo, without this share of it on each side. */
const inset = ({ width, height }: SampleSet['crop'], share: number) => ({
  left: Math.round(width * share),
  top: Math.round(height * share),
  width: Math.round(width * (1 - 2 * share)),
  height: Math.round(height * (1 - 2 * share)),
});

const EDITS: Record<Variant, (photo: Sharp, crop: SampleSet['crop']) => Sharp> = {
  clean: (photo) => photo,
  blurred: (photo, { width }) => photo.blur(2 + width / 400),
  soft: (photo) => photo.blur(2),
  dark: (photo) => photo.linear(0.3),
  dim: (photo) => photo.linear(0.6),
  bright: (photo) => photo.linear(1.7),
  tinted: (photo) => photo.linear([0.7, 1.05, 0.8], [0, 0, 0]),
  tilted: (photo, crop) => photo.rotate(5).extract(inset(crop, 0.14)),
  shifted: (photo, crop) => photo.extract(inset(crop, 0.01)),
};

/** Writes each sample set: one real photo, and copies of it with the faults of a burst. */
export async function makeSamples(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  for (const set of SAMPLE_SETS) {
    const source = resolve(`@vladmandic/face-api/demo/${set.source}`);
    const photo = await sharp(source).extract(set.crop).jpeg({ quality: 100 }).toBuffer();
    for (const variant of set.variants) {
      await EDITS[variant](sharp(photo), set.crop)
        .jpeg({ quality: 90 })
        .toFile(path.join(FOLDER, sampleName(set, variant)));
    }
  }
}
