import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { lightness } from '../../test/lightness';
import { asCopy, darkened, groupPhoto, portrait, tinted } from '../../test/photos';
import { psnr } from '../../test/psnr';
import { flattened, withGamma, withShadedFace } from '../../test/spoiled';
import { boxAround, centre } from '../geometry';
import { measureFaces } from '../vision/faces';
import { decodePhoto } from '../vision/image';
import { enhancePhoto } from '.';

const drawn = (shapes) => asCopy(sharp(Buffer.from(`<svg width="768" height="512">${shapes}</svg>`)));
const faceIn = async (photo) => (await measureFaces(await decodePhoto(photo), []))[0];
const cheeksOf = ({ box }) => boxAround(centre(box), 0.6 * box.width, 0.2 * box.height);

function assertBetween(value, low, high) {
  assert.ok(value >= low && value <= high, `${value} is not between ${low} and ${high}`);
}

const repairs = [
  ['a colour cast', 2, (photo) => tinted(photo, [0.92, 1, 1.08])],
  ['flat contrast', 2, flattened],
  ['sunken midtones', 5, withGamma],
  ['too little light', 8, (photo) => darkened(photo, 0.15)],
];
for (const [fault, least, spoil] of repairs) {
  test(`repairs ${fault} by at least ${least} dB`, async () => {
    const original = await groupPhoto(5);
    const spoiled = await spoil(original);
    assertBetween(
      (await psnr(await enhancePhoto(spoiled), original)) - (await psnr(spoiled, original)),
      least,
      50,
    );
  });
}

test('a good portrait changes a little, and its skin keeps its lightness and texture', async () => {
  const original = await portrait();
  const enhanced = await enhancePhoto(original);
  const [before, after] = [await faceIn(original), await faceIn(enhanced)];
  assertBetween(await psnr(enhanced, original), 28, 45);
  assertBetween(
    (await lightness(enhanced, cheeksOf(before))) - (await lightness(original, cheeksOf(before))),
    -2,
    2,
  );
  assertBetween(after.sharpness - before.sharpness, -0.05, 0.05);
});

test('a shaded face is lifted, and the far background is not', async () => {
  const face = await faceIn(await portrait());
  const shaded = await withShadedFace(await portrait(), face.box, 0.45);
  const enhanced = await enhancePhoto(shaded);
  const lift = async (box) => (await lightness(enhanced, box)) - (await lightness(shaded, box));
  assertBetween(await lift(cheeksOf(face)), 8, 35);
  assertBetween(await lift({ x: 0, y: 580, width: 480, height: 60 }), -3, 3);
});

test('a night sky with a few lights stays dark', async () => {
  const windows = [90, 230, 400, 610].map(
    (x) => `<rect x="${x}" y="400" width="9" height="9" fill="#ffd98a"/>`,
  );
  const night = await drawn(
    `<rect width="768" height="512" fill="#0b1024"/><rect y="370" width="768" height="142" fill="#050507"/>${windows.join('')}`,
  );
  assertBetween((await lightness(await enhancePhoto(night))) - (await lightness(night)), -2, 4);
});

test('a smooth sky gets no bands, and no halo beside a dark tower', async () => {
  const sky =
    await drawn(`<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5b8fd6"/><stop offset="1" stop-color="#c9def2"/></linearGradient>
    <rect width="768" height="512" fill="url(#sky)"/><rect x="384" width="96" height="512" fill="#20242a"/>`);
  const { luma, width, height } = await decodePhoto(await enhancePhoto(sky));
  for (let y = 1; y < height; y++) {
    assertBetween(luma[y * width + 100] - luma[(y - 1) * width + 100], -2, 3);
    assertBetween(luma[y * width + 380] - luma[y * width + 100], -2, 2);
  }
});

for (const [width, height, background, orientation] of [
  [1, 1, 'white', 1],
  [768, 20, 'black', 1],
  [1600, 1200, 'grey', 6],
]) {
  test(`a plain ${background} photo of ${width}×${height} comes back plain, upright and as large`, async () => {
    const photo = await sharp({ create: { width, height, channels: 3, background } })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const enhanced = await enhancePhoto(photo);
    const reply = await sharp(enhanced).metadata();
    assert.deepEqual(
      { width: reply.width, height: reply.height },
      (await sharp(photo).metadata()).autoOrient,
    );
    assertBetween((await lightness(enhanced)) - (await lightness(photo)), -4, 4);
  });
}

test('a black-and-white photo gains no colour', async () => {
  const grey = await asCopy(sharp(await darkened(await groupPhoto(5), 0.6)).toColourspace('b-w'));
  const { rgb, luma } = await decodePhoto(await enhancePhoto(grey));
  assert.ok(rgb.every((level, at) => Math.abs(level - luma[Math.floor(at / 3)]) <= 2));
});
