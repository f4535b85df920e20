import sharp from 'sharp';

import { decodePhoto } from '../../../server/vision/image';
import { measureFeatures } from '../../../server/vision/scene/features';
import { asCopy } from '../../../test/photos';
import type { Fit } from '../fit';
import { fitRidgeRegression } from '../regression';
// Model-labelled file numbers of `live-in-the-wild`, by content type.
import contentLabels from './contentLabels.json';

/** Every photo is also fitted mirrored at one of these sizes, so that size and aspect ratio are no cue. */
const VARIANT_SIZES = [
  { width: 256, height: 256 },
  { width: 500, height: 375 },
  { width: 300, height: 400 },
];
/** Accuracy is level from a third of this value to three times it. */
const RIDGE_PENALTY = 1500;

/** One-versus-rest ridge regression on the detector's last layers, with the types weighted equally. */
export const CONTENT_FIT: Fit = {
  name: 'scene-content',
  outputPath: 'server/vision/scene/weights/content.json',
  async computeWeights(data) {
    const contentTypes = Object.keys(contentLabels);
    const meanPhotoCount = Object.values(contentLabels).flat().length / contentTypes.length;
    const examples: { features: Float32Array; contentType: string; weight: number }[] = [];
    for (const [contentType, fileNumbers] of Object.entries(contentLabels)) {
      for (const [index, fileNumber] of fileNumbers.entries()) {
        const jpeg = data.read('live-in-the-wild', `images/${String(fileNumber).padStart(4, '0')}.jpg`);
        const resized = await sharp(jpeg)
          .flop()
          .resize(VARIANT_SIZES[index % VARIANT_SIZES.length])
          .toBuffer();
        for (const copy of [jpeg, await asCopy(sharp(resized))]) {
          const { contentFeatures } = await measureFeatures(await decodePhoto(copy));
          examples.push({
            features: contentFeatures,
            contentType,
            weight: meanPhotoCount / fileNumbers.length,
          });
        }
      }
    }
    const fitContentType = (contentType: string) =>
      fitRidgeRegression(
        examples.map((example) => ({ ...example, target: Number(example.contentType === contentType) })),
        RIDGE_PENALTY,
      );
    return Object.fromEntries(contentTypes.map((contentType) => [contentType, fitContentType(contentType)]));
  },
};
