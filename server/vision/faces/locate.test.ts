import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { createGroupComposite, createPortrait } from '../../../test/people/composites';
import { asCopy, blurred, darkened, groupPhoto, samplePart } from '../../../test/photos';
import { scene } from '../../../test/scenes';
import { decodePhoto } from '../image';
import { measureScene } from '../scene';
import { locateFaces, MAX_FACE_COUNT } from './locate';

async function detectFaces(jpeg) {
  const image = await decodePhoto(jpeg);
  return locateFaces(image, (await measureScene(image)).objects);
}

const countFaces = async (jpeg) => (await detectFaces(jpeg)).length;

async function createCrowd(count) {
  const portraits = await Promise.all([0, 3, 4].map(createPortrait));
  return createGroupComposite(
    Array.from({ length: count }, (_, index) => portraits[index % portraits.length]),
    10,
  );
}

for (const [sample, expectedCount] of [
  [1, 3],
  [2, 3],
  [3, 3],
  [4, 4],
  [5, 5],
  [6, 4],
]) {
  test(`finds the ${expectedCount} faces of sample ${sample}`, async () => {
    assert.equal(await countFaces(await groupPhoto(sample)), expectedCount);
  });
}

test('finds every face in a blurred copy', async () => {
  assert.equal(await countFaces(await blurred(await groupPhoto(6))), 4);
});

test('finds every face in a dark copy', async () => {
  assert.equal(await countFaces(await darkened(await groupPhoto(6), 0.15)), 4);
});

test('finds every face in a crowd of 30', async () => {
  assert.equal(await countFaces(await createCrowd(30)), 30);
});

test('stops at MAX_FACE_COUNT faces', async () => {
  assert.equal(await countFaces(await createCrowd(50)), MAX_FACE_COUNT);
});

test('finds a face that fills the frame', async () => {
  const closeUp = await samplePart(3, { left: 1090, top: 240, width: 200, height: 240 });
  assert.equal(await countFaces(await sharp(closeUp).resize(640).toBuffer()), 1);
});

test('finds a clear face without a person box', async () => {
  const faces = await locateFaces(await decodePhoto(await createPortrait(1)), []);
  assert.equal(faces.length, 1);
});

for (const angle of [-45, 45]) {
  test(`measures the roll of a head tilted by ${angle} degrees`, async () => {
    const photo = await createPortrait(1);
    const [upright] = await detectFaces(photo);
    const [tilted] = await detectFaces(await asCopy(sharp(photo).rotate(angle)));
    assert.ok(Math.abs(tilted.head.pose.roll - upright.head.pose.roll - angle) < 5);
  });
}

for (const name of ['lake', 'lighthouse', 'balloons']) {
  test(`finds no face in the ${name} scene`, async () => {
    assert.equal(await countFaces(await scene(name)), 0);
  });
}
