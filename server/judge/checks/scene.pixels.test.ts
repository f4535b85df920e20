import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { NOISE_POINTS } from '@winnow/contract';
import sharp from 'sharp';

import { asCopy, blurred, darkened, groupPhoto, portrait, tinted } from '../../../test/photos';
import { scene } from '../../../test/scenes';
import {
  createBlownSkyCopy,
  createComposite,
  createDesaturatedCopy,
  createMotionBlurredCopy,
  createNoisyCopy,
  createObstructedCopy,
  createOverexposedCopy,
  createShiftedPair,
  createTiltedCopy,
  createWashedOutCopy,
} from '../../../test/sceneVariants';
import { compare } from '../../compare';
import { measurePhoto } from '../../vision/measure';

const judgePhotos = async (photos) =>
  (await compare({ photos, purpose: 'social', language: 'en' }, measurePhoto)).photos;

const hasDuplicate = (results) => results.some(({ flaws }) => flaws.includes('near_duplicate'));

const createUniformPhoto = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

const landscape = await asCopy(sharp(await scene('lake')));
const group = await groupPhoto(3);

const TECHNICAL_FAULTS = [
  ['blurred', blurred, /blurred/],
  ['motion-blurred', createMotionBlurredCopy, /blur/],
  ['darkened', darkened, /too dark/],
  ['overexposed', createOverexposedCopy, /too bright/],
  ['washed-out', createWashedOutCopy, /too bright/],
  ['noisy', createNoisyCopy, /cleaner/],
];

const LANDSCAPE_FAULTS = [
  ['tilted', (photo) => createTiltedCopy(photo, 5), /tilted/],
  ['blown-sky', createBlownSkyCopy, /sky is washed out|too bright/],
  ['finger-covered', (photo) => createObstructedCopy(photo, 'finger'), /blocks/],
  ['post-covered', (photo) => createObstructedCopy(photo, 'post'), /blocks/],
  ['desaturated', createDesaturatedCopy, /colors are richer/],
];

const COLOUR_CAST = ['green-tinted', (photo) => tinted(photo, [0.75, 1.1, 0.75]), /color cast/];

for (const [name, photo, faults] of [
  ['a landscape', landscape, [...TECHNICAL_FAULTS, ...LANDSCAPE_FAULTS]],
  ['a group photo', group, [...TECHNICAL_FAULTS, COLOUR_CAST]],
]) {
  describe(name, () => {
    for (const [fault, createCopy, expectedReason] of faults) {
      test(`its ${fault} copy loses for that fault`, async () => {
        const [, copy] = await judgePhotos([photo, await createCopy(photo)]);
        assert.equal(copy.rank, 2);
        assert.match(copy.reason, expectedReason);
      });
    }

    test('its blurred and darkened copies are Weak or Skip without the original', async () => {
      const results = await judgePhotos([await blurred(photo, 4), await darkened(photo, 0.2)]);
      for (const { verdict } of results) assert.match(verdict, /Weak|Skip/);
    });

    test('two slightly shifted frames are near-duplicates', async () => {
      assert.ok(hasDuplicate(await judgePhotos(await createShiftedPair(photo))));
    });

    test('two slightly shifted frames have nearly the same technical score', async () => {
      const [first, second] = await judgePhotos(await createShiftedPair(photo));
      assert.ok(Math.abs(first.technical - second.technical) <= NOISE_POINTS);
    });
  });
}

for (const name of ['lake', 'lighthouse', 'balloons']) {
  test(`the ${name} scene is classified as a landscape`, async () => {
    const [result] = await judgePhotos([await asCopy(sharp(await scene(name))), group]);
    assert.equal(result.contentType, 'landscape');
  });
}

test('blurring the surroundings of a face does not lower the technical score', async () => {
  const photo = await portrait();
  const head = { left: 0.08, top: 0, width: 0.84, height: 0.75 };
  const [original, softened] = await judgePhotos([
    photo,
    await createComposite(await blurred(photo, 6), photo, head),
  ]);
  assert.ok(original.technical - softened.technical <= NOISE_POINTS);
});

test('two unrelated, nearly black photos are not near-duplicates', async () => {
  assert.ok(!hasDuplicate(await judgePhotos([await darkened(landscape, 0.03), await darkened(group, 0.03)])));
});

test('two uniform photos are not near-duplicates', async () => {
  const photos = await Promise.all(
    ['#808080', '#848484'].map((colour) => createUniformPhoto(640, 480, colour)),
  );
  assert.ok(!hasDuplicate(await judgePhotos(photos)));
});

for (const [width, height, colour] of [
  [1, 1, 'grey'],
  [768, 1, 'grey'],
  [7, 768, 'grey'],
  [640, 480, 'black'],
  [640, 480, 'white'],
]) {
  test(`a ${colour} ${width}×${height} photo is Weak or Skip`, async () => {
    const [result] = await judgePhotos([await createUniformPhoto(width, height, colour), landscape]);
    assert.ok(result.score >= 0 && result.score < 65, `score is ${result.score}`);
  });
}

test('a 10:1 panorama beats its blurred copy', async () => {
  const panorama = await asCopy(sharp(await scene('lake', { width: 1400, height: 140 })));
  const [original, copy] = await judgePhotos([panorama, await blurred(panorama)]);
  assert.ok(original.score > copy.score);
});
