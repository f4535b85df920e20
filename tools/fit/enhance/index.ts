import { mean } from '../../../server/numbers';
import { decodePhoto } from '../../../server/vision/image';
import { seeded, type Random } from '../../../test/scenes/drawing';
import type { Data } from '../../eval/data';
import { selectGoodPhotos, selectNightScenes } from '../../eval/suites/enhance/photos';
import type { Fit } from '../fit';
import { createCastExamples, createExposureExamples, MAX_NIGHT_LUMA, type TrainingPhoto } from './examples';
import { trainNetwork, type Example } from './train';

/** Four times the thumbnail's side, so that even the smallest crop is downsampled. */
const DECODE_SIDE = 384;
/** Enough close-ups to teach that a frame filled with skin of any tone is neither tinted nor dark. */
const CLOSE_UP_COUNT = 150;

/** Leaves out the photos that the eval suites measure. */
async function loadTrainingPhotos(data: Data): Promise<TrainingPhoto[]> {
  const evalNames = new Set([...selectGoodPhotos(data), ...selectNightScenes(data)].map(({ name }) => name));
  const photos: TrainingPhoto[] = [];
  for (const { name, jpeg } of data.photos('live-in-the-wild')) {
    if (!evalNames.has(name)) photos.push({ name, image: await decodePhoto(jpeg, DECODE_SIDE) });
  }
  for (const { name, jpeg } of data.photos('fairness-fairface').slice(0, CLOSE_UP_COUNT)) {
    const image = await decodePhoto(jpeg, DECODE_SIDE);
    // A dark close-up would be labelled as a night scene.
    if (mean(image.luma) >= MAX_NIGHT_LUMA) photos.push({ name, image });
  }
  return photos;
}

function defineFit(
  name: string,
  cropsPerPhoto: number,
  createExamples: (photo: TrainingPhoto, random: Random) => Example[],
): Fit {
  return {
    name: `enhance-${name}`,
    outputPath: `server/enhance/weights/${name}.json`,
    async computeWeights(data) {
      const random = seeded(1);
      const examples: Example[] = [];
      for (const photo of await loadTrainingPhotos(data)) {
        for (let crop = 0; crop < cropsPerPhoto; crop++) examples.push(...createExamples(photo, random));
      }
      return trainNetwork(examples, random);
    },
  };
}

export const ENHANCE_FITS = [
  defineFit('cast', 8, createCastExamples),
  defineFit('exposure', 4, createExposureExamples),
];
