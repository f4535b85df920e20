import type { Tint } from '../vision/colourSpace';
import { measureFaces } from '../vision/faces';
import type { Image, Pixels } from '../vision/image';
import { computeFlatness } from './contrast';
import { estimateExposureCorrection, type ExposureCorrection } from './exposure';
import { computeDullness } from './retouch';
import { estimateShadowStrength } from './shadows';
import { computeStatistics, type Statistics } from './statistics';
import { measureSubject, type Subject } from './subject';
import { createThumbnail, FEATURE_THUMBNAIL_SIDE } from './thumbnail';
import { estimateCast } from './whiteBalance';

/** What a photo needs. `flatness`, `dullness` and `shadowStrength` are from 0 to 1. */
export interface Analysis {
  statistics: Statistics;
  subjects: Subject[];
  isMonochrome: boolean;
  cast: Tint;
  exposure: ExposureCorrection;
  flatness: number;
  dullness: number;
  shadowStrength: number;
}

/** JPEG's rounding leaves up to this difference between the channels of a grey pixel. */
const MAX_GREY_DEVIATION = 1;

const isMonochromeImage = ({ rgb }: Pixels) =>
  rgb.every((level, offset) => Math.abs(level - rgb[offset - (offset % 3)]) <= MAX_GREY_DEVIATION);

export async function analysePhoto(photo: Image): Promise<Analysis> {
  const thumbnail = createThumbnail(photo, FEATURE_THUMBNAIL_SIDE);
  const statistics = computeStatistics(photo);
  const faces = await measureFaces(photo, []);
  const subjects = faces.map((face) => measureSubject(photo, face, statistics));
  const exposure = estimateExposureCorrection(thumbnail, statistics, subjects);
  const flatness = computeFlatness(statistics);
  // The retouch and the shadow lift also brighten, so each applies only where no earlier step has.
  const dullness = computeDullness(statistics) * (1 - exposure.confidence);
  const shadowStrength =
    estimateShadowStrength(thumbnail, statistics, subjects) *
    (1 - Math.max(exposure.confidence, dullness, flatness));
  return {
    statistics,
    subjects,
    isMonochrome: isMonochromeImage(thumbnail),
    cast: estimateCast(thumbnail, statistics),
    exposure,
    flatness,
    dullness,
    shadowStrength,
  };
}
