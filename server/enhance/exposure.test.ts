import assert from 'node:assert/strict';
import { test } from 'node:test';

import { darkenMidtones } from '../../test/degradations';
import { groupPhoto } from '../../test/photos';
import { decodePhoto } from '../vision/image';
import { estimateExposureCorrection } from './exposure';
import { computeStatistics } from './statistics';
import { createThumbnail, FEATURE_THUMBNAIL_SIDE } from './thumbnail';

const photo = await decodePhoto(await darkenMidtones(await groupPhoto(6)));

function correctWithoutFaces(level, meanLuma) {
  const thumbnail = createThumbnail(photo, FEATURE_THUMBNAIL_SIDE);
  return estimateExposureCorrection(thumbnail, { ...computeStatistics(photo), meanLuma }, []).curve(level);
}

test('dark midtones without a detected face are lifted in a dark photo', () => {
  assert.ok(correctWithoutFaces(100, 60) > 125);
});

test('dark midtones without a detected face are kept in a photo of ordinary brightness', () => {
  assert.equal(Math.round(correctWithoutFaces(100, 105)), 100);
});
