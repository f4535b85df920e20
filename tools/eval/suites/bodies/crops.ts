import sharp from 'sharp';

import { mean } from '../../../../server/numbers';
import type { Data, LabelledPhoto } from '../../data';
import { KEYPOINT_INDICES, parseAnnotation } from './coco';
import { selectPhotos, type FlawSample } from './photos';

/** Whole-body photos of standing people. */
const STANDING =
  '0003 0011 0017 0020 0023 0024 0029 0034 0044 0052 0059 0061 0064 0065 0086 0089 0100 0109 0115';
/** Photos in which a forearm points downwards. */
const ARM_LOWERED = '0003 0014 0029 0041 0043 0053 0076 0083 0086 0089 0101 0115';
/** Photos in which both hands are above the hips. */
const HANDS_ABOVE_HIPS = '0016 0017 0026 0034 0052 0056 0065 0069 0100 0105 0109';

/** A copy whose bottom edge is at the mean height of the keypoints at `indices`. */
async function cropAtKeypoints(
  photo: LabelledPhoto,
  indices: number[],
  hasFlaw: boolean,
): Promise<FlawSample> {
  const { width, getKeypoints } = parseAnnotation(photo);
  const height = Math.round(mean(getKeypoints(indices).map(({ y }) => y)));
  const jpeg = await sharp(photo.jpeg).extract({ left: 0, top: 0, width, height }).jpeg().toBuffer();
  return { caption: photo.name, jpeg, hasFlaw };
}

/** Crops at the ankles and wrists, and ordinary crops at the chest and mid-thigh. */
export function createCropSamples(data: Data): Promise<FlawSample[]> {
  const { shoulders, elbows, wrists, hips, knees, ankles } = KEYPOINT_INDICES;
  const cropPhotos = (fileNames: string, indices: number[], hasFlaw: boolean) =>
    selectPhotos(data, { 'limbs-coco': fileNames }).map((photo) => cropAtKeypoints(photo, indices, hasFlaw));
  return Promise.all([
    ...cropPhotos(STANDING, ankles, true),
    ...cropPhotos(ARM_LOWERED, wrists, true),
    ...cropPhotos(ARM_LOWERED, [...shoulders, ...elbows, ...elbows], false),
    ...cropPhotos(HANDS_ABOVE_HIPS, [...hips, ...knees], false),
  ]);
}
