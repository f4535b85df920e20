import { CAST_UNIT, extractCastFeatures } from '../../../server/enhance/castFeatures';
import { extractExposureFeatures } from '../../../server/enhance/exposureFeatures';
import { createThumbnail, FEATURE_THUMBNAIL_SIDE } from '../../../server/enhance/thumbnail';
import { mean } from '../../../server/numbers';
import { CHANNELS, convertTintToGains, type Tint } from '../../../server/vision/colourSpace';
import type { Image, Pixels } from '../../../server/vision/image';
import { resampleWindow } from '../../../server/vision/window';
import type { Random } from '../../../test/scenes/drawing';
import type { Example } from './train';

export interface TrainingPhoto {
  name: string;
  image: Image;
}

/** Nearly all training photos with a lower mean luma are night scenes. */
export const MAX_NIGHT_LUMA = 62;
/** Model-labelled: sunsets and dusk, which are not underexposed however dark they are. */
const DUSK_SCENES = /^live-in-the-wild\/(0096|0221|0284|0593|0635|0934|0994|1015|1105)\.jpg$/;

/** Crops at twice the thumbnail size, so that a degradation clips before downsampling, as in a real photo. */
function cropRandomly(image: Image, random: Random): Pixels {
  const width = image.width * Math.min(1, random(0.55, 1.2));
  const height = image.height * Math.min(1, random(0.55, 1.2));
  const centre = {
    x: random(width / 2, image.width - width / 2),
    y: random(height / 2, image.height - height / 2),
  };
  const side = 2 * FEATURE_THUMBNAIL_SIDE;
  return resampleWindow(
    image,
    { centre, width, height, mirrored: random() < 0.5 },
    { width: side, height: side },
  );
}

function createDegradedThumbnail(crop: Pixels, degrade: (level: number, channel: number) => number): Pixels {
  const rgb = new Uint8Array(crop.rgb.length);
  for (const channel of CHANNELS) {
    const lookupTable = Uint8ClampedArray.from({ length: 256 }, (_, level) => degrade(level, channel));
    for (let offset = channel; offset < rgb.length; offset += 3) rgb[offset] = lookupTable[crop.rgb[offset]];
  }
  return createThumbnail({ ...crop, rgb }, FEATURE_THUMBNAIL_SIDE);
}

function sampleCast(random: Random): Tint {
  const angle = random(0, 2 * Math.PI);
  const magnitude = random(0.05, 0.2);
  return [magnitude * Math.cos(angle), 0.6 * magnitude * Math.sin(angle)];
}

/** One crop without a cast and with a random one. Some crops are also dim or flat. The target is the cast. */
export function createCastExamples({ image }: TrainingPhoto, random: Random): Example[] {
  const crop = cropRandomly(image, random);
  const contrast = random() < 0.25 ? random(0.65, 1) : 1;
  const blackLevel = random(0, 160) * (1 - contrast);
  const casts: Tint[] = [[0, 0], sampleCast(random)];
  return casts.map((cast) => {
    const gains = convertTintToGains(cast);
    const thumbnail = createDegradedThumbnail(
      crop,
      (level, channel) => (blackLevel + level * contrast) * gains[channel],
    );
    return {
      features: extractCastFeatures(thumbnail),
      targets: cast.map((component) => component / CAST_UNIT),
    };
  });
}

/** One crop as it is and darkened. The targets are the logarithm of the gamma, and 1 for underexposure. */
export function createExposureExamples({ name, image }: TrainingPhoto, random: Random): Example[] {
  const crop = cropRandomly(image, random);

  function createExample(gain: number, gamma: number, targets: number[]): Example {
    const thumbnail = createDegradedThumbnail(crop, (level) => gain * 255 * (level / 255) ** gamma);
    return { features: extractExposureFeatures(thumbnail), targets };
  }

  if (mean(image.luma) < MAX_NIGHT_LUMA || DUSK_SCENES.test(name)) {
    // A night scene needs no correction however dark it is. These are oversampled, because they are rare.
    const gains = [1, 1, 1, 1, random(0.7, 1), random(0.45, 0.7)];
    return gains.map((gain) => createExample(gain, random(0.9, 1.4), [0, 0]));
  }
  const gamma = random(1.5, 2.6);
  return [
    createExample(random() < 0.2 ? random(0.6, 1) : 1, 1, [0, 0]),
    createExample(1, gamma, [Math.log(gamma), 0]),
    // A camera's tone curve has a toe, so real underexposure also raises the gamma.
    createExample(2 ** random(-4, -1.2), random(1, 2), [0, 1]),
  ];
}
