import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import sharp from 'sharp';

import { darkenMidtones, reduceContrast, shadeFace } from '../../test/degradations';
import { computePsnr, measureLightness } from '../../test/imageMetrics';
import { asCopy, darkened, groupPhoto, portrait, tinted } from '../../test/photos';
import { boxAround, centre } from '../geometry';
import { measureFaces } from '../vision/faces';
import { decodePhoto } from '../vision/image';
import { enhancePhoto } from '.';

const renderSvg = (shapes) => asCopy(sharp(Buffer.from(`<svg width="768" height="512">${shapes}</svg>`)));
const createUniformImage = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });
const detectFace = async (jpeg) => (await measureFaces(await decodePhoto(jpeg), []))[0];
const getCheekRegion = ({ box }) => boxAround(centre(box), 0.6 * box.width, 0.2 * box.height);

const measureLightnessChange = async (before, after, region?) =>
  (await measureLightness(after, region)) - (await measureLightness(before, region));

function assertBetween(actual, min, max) {
  assert.ok(actual >= min && actual <= max, `Expected a value from ${min} to ${max}, got ${actual}.`);
}

const DEGRADATIONS = [
  { name: 'a blue cast', minGain: 2, degrade: (jpeg) => tinted(jpeg, [0.92, 1, 1.08]) },
  { name: 'low contrast', minGain: 2, degrade: reduceContrast },
  { name: 'dark midtones', minGain: 5, degrade: darkenMidtones },
  { name: 'underexposure', minGain: 8, degrade: (jpeg) => darkened(jpeg, 0.15) },
];
for (const { name, minGain, degrade } of DEGRADATIONS) {
  test(`gains at least ${minGain} dB on ${name}`, async () => {
    const original = await groupPhoto(5);
    const degraded = await degrade(original);
    const enhanced = await enhancePhoto(degraded);
    const gain = (await computePsnr(enhanced, original)) - (await computePsnr(degraded, original));
    assertBetween(gain, minGain, Infinity);
  });
}

describe('a well-lit portrait', async () => {
  const original = await portrait();
  const face = await detectFace(original);
  const enhanced = await enhancePhoto(original);

  test('changes only a little', async () => {
    assertBetween(await computePsnr(enhanced, original), 26, 45);
  });

  test('keeps its skin lightness', async () => {
    assertBetween(await measureLightnessChange(original, enhanced, getCheekRegion(face)), -2, 2);
  });

  test('keeps its facial texture', async () => {
    assertBetween((await detectFace(enhanced)).sharpness - face.sharpness, -0.05, 0.05);
  });
});

describe('a portrait with a shaded face', async () => {
  const face = await detectFace(await portrait());
  const shaded = await shadeFace(await portrait(), face.box);
  const enhanced = await enhancePhoto(shaded);

  test('gets a brighter face', async () => {
    assertBetween(await measureLightnessChange(shaded, enhanced, getCheekRegion(face)), 6, 30);
  });

  test('keeps its brightness far from the face', async () => {
    const bottomStrip = { x: 0, y: 580, width: 480, height: 60 };
    assertBetween(await measureLightnessChange(shaded, enhanced, bottomStrip), -3, 3);
  });
});

describe('a sky gradient behind a dark tower', async () => {
  const sky = await renderSvg(`
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5b8fd6"/><stop offset="1" stop-color="#c9def2"/></linearGradient>
    <rect width="768" height="512" fill="url(#sky)"/><rect x="384" width="96" height="512" fill="#20242a"/>`);
  const { luma, width } = await decodePhoto(await enhancePhoto(sky));
  const getColumn = (x) => [...luma.filter((_, index) => index % width === x)];
  const openSky = getColumn(100);

  test('has no banding', () => {
    const steps = openSky.slice(1).map((level, y) => Math.abs(level - openSky[y]));
    assertBetween(Math.max(...steps), 0, 3);
  });

  test('has no halo', () => {
    const differences = getColumn(380).map((level, y) => Math.abs(level - openSky[y]));
    assertBetween(Math.max(...differences), 0, 2);
  });
});

const NIGHT_SCENES = {
  'lit windows': `<rect width="768" height="370" fill="#0b1024"/><rect y="370" width="768" height="142" fill="#050507"/>
    <path d="M90 400h600" stroke="#ffd98a" stroke-width="9" stroke-dasharray="9 160"/>`,
  'an afterglow': `<radialGradient id="glow" cy="0.7"><stop stop-color="#7a3c14"/><stop offset="1" stop-color="#08080a"/></radialGradient>
    <rect width="768" height="512" fill="url(#glow)"/><rect y="370" width="768" height="142" fill="#030303"/>`,
};
for (const [name, shapes] of Object.entries(NIGHT_SCENES)) {
  test(`a night scene with ${name} stays dark`, async () => {
    const night = await renderSvg(shapes);
    assertBetween(await measureLightnessChange(night, await enhancePhoto(night)), -2, 4);
  });
}

for (const [width, height, colour] of [
  [1, 1, 'white'],
  [1, 1, 'red'],
  [768, 512, 'black'],
  [768, 512, 'grey'],
  [768, 512, '#1c1c1c'],
  [6000, 3, 'skyblue'],
  [1, 768, 'tan'],
]) {
  test(`a uniform ${colour} image of ${width}×${height} keeps its colour`, async () => {
    const jpeg = await createUniformImage(width, height, colour).jpeg().toBuffer();
    assertBetween(await computePsnr(await enhancePhoto(jpeg), jpeg), 30, Infinity);
  });
}

test('a large photo with an EXIF rotation is returned upright at full size', async () => {
  const jpeg = await createUniformImage(1600, 1200, 'grey')
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { width, height } = await sharp(await enhancePhoto(jpeg)).metadata();
  assert.deepEqual({ width, height }, { width: 1200, height: 1600 });
});

test('a black-and-white photo gains no colour', async () => {
  const grey = await asCopy(sharp(await darkened(await groupPhoto(5), 0.6)).toColourspace('b-w'));
  const { rgb, luma } = await decodePhoto(await enhancePhoto(grey));
  assert.ok(rgb.every((level, offset) => level === luma[Math.floor(offset / 3)]));
});
