import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';

import { compareReplySchema, FACE_FLAWS, NOISE_POINTS, VERDICT_FLOORS } from '@winnow/contract';
import sharp from 'sharp';

import { assertRefusal } from '../test/backend/assertions.mjs';
import { startServer } from '../test/backend/serverProcess.mjs';
import { groupPhoto, samplePath } from '../test/photos';
import { scene } from '../test/scenes';
import { overlap } from './geometry';

const server = await startServer({ env: { WORKERS: '2' } });
after(server.stop);

const plain = await groupPhoto(6);
const saved = (image, options = {}) => image.jpeg({ quality: 97, ...options }).toBuffer();
const filled = (width, height, background) =>
  saved(sharp({ create: { width, height, channels: 3, background } }));

/** The entries of a reply that already is what the app's validation would make of it. */
async function judge(...photos) {
  const reply = await (await server.compare(photos)).json();
  assert.deepEqual(reply, compareReplySchema(photos.length).safeParse(reply).data);
  return reply.photos;
}

async function assertJudgedAlike(original, twin) {
  const [a, b] = await judge(original, twin);
  const findings = ({ contentType, flaws, subjects }) => ({
    contentType,
    flaws: flaws.filter((flaw) => flaw !== 'near_duplicate'),
    people: subjects.length,
  });
  assert.deepEqual(findings(b), { ...findings(a), people: 4 });
  assert.ok(Math.abs(a.score - b.score) <= NOISE_POINTS, `${a.score} against ${b.score}`);
  for (const { box } of a.subjects) assert.ok(b.subjects.some((other) => overlap(box, other.box) > 0.7));
}

/** For each EXIF orientation, what a camera does to the upright picture when it stores it. */
const STORED_AS = {
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flip().rotate(90),
  6: (image) => image.rotate(270),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(90),
};
const turned = (orientation) => saved(STORED_AS[orientation](sharp(plain)).withMetadata({ orientation }));

for (const orientation of Object.keys(STORED_AS).map(Number)) {
  test(`EXIF orientation ${orientation} judges like its plain twin`, async () => {
    await assertJudgedAlike(plain, await turned(orientation));
  });
}

const SCAN = plain.indexOf(Buffer.from([0xff, 0xda]));
const SCAN_DATA = SCAN + 2 + plain.readUInt16BE(SCAN + 2);

const TWINS = {
  'a progressive JPEG': () => saved(sharp(plain), { progressive: true }),
  'a CMYK JPEG without a profile': () => saved(sharp(plain).toColourspace('cmyk')),
  'a Display P3 JPEG': () => saved(sharp(plain).withIccProfile('p3')),
  'the full-size original': () => readFileSync(samplePath(6)),
  'a motion photo, with a video after the image': () =>
    Buffer.concat([plain, Buffer.alloc(50_000, 'ftypmp42')]),
  'a file with a second picture appended': async () => Buffer.concat([plain, await groupPhoto(1)]),
  'a file with stray bytes before a marker': () =>
    Buffer.concat([plain.subarray(0, SCAN), Buffer.from('pad'), plain.subarray(SCAN)]),
  'a file with zeroed scan parameters, as some phones write': () =>
    Buffer.from(plain).fill(0, SCAN_DATA - 3, SCAN_DATA),
};

for (const [name, make] of Object.entries(TWINS)) {
  test(`${name} judges like its plain twin`, async () => assertJudgedAlike(plain, await make()));
}

const createProfiledCmykJpeg = () => saved(sharp(plain).toColourspace('cmyk').withIccProfile('cmyk'));

// Converting to CMYK shifts the colours by about 7 levels, so the reference is the converted file and not `plain`.
test('a CMYK JPEG with a profile is judged like its sRGB conversion', async () => {
  const cmykJpeg = await createProfiledCmykJpeg();
  await assertJudgedAlike(await saved(sharp(cmykJpeg).toColourspace('srgb')), cmykJpeg);
});

test('a one-channel grey JPEG judges like the same greys in three channels', async () => {
  const grey = await saved(sharp(plain).toColourspace('b-w'));
  assert.equal((await sharp(grey).metadata()).channels, 1);
  await assertJudgedAlike(await saved(sharp(grey).toColourspace('srgb')), grey);
});

test('a JPEG cut in its pixels is refused by its number', async () => {
  const cut = plain.subarray(0, plain.length * 0.9);
  await assertRefusal(
    server.compare([plain, cut]),
    422,
    'unreadable_photo',
    /^Photo 2 is not a readable JPEG.$/,
  );
  await assertRefusal(server.enhance(cut), 422, 'unreadable_photo');
});

const EMPTY_PHOTOS = {
  '1×1': await filled(1, 1, 'teal'),
  'all-black': await filled(768, 576, 'black'),
  'all-white': await filled(576, 768, 'white'),
  '4000×1': await filled(4000, 1, 'grey'),
};

for (const [name, photo] of Object.entries(EMPTY_PHOTOS)) {
  test(`a photo that is ${name} loses, is not worth sharing, and has no face flaw`, async () => {
    const [{ rank, score, flaws, duplicateOfRank }] = await judge(photo, plain);
    assert.deepEqual([rank, duplicateOfRank], [2, null]);
    assert.ok(score < VERDICT_FLOORS.Shareable, `${score}`);
    assert.deepEqual(
      flaws.filter((flaw) => FACE_FLAWS.includes(flaw)),
      [],
    );
  });
}

const panorama = await scene('lake', { width: 4000, height: 800 });

test('a panorama is judged as a scene, and beats its darkened copy', async () => {
  const [dark, clean] = await judge(await saved(sharp(panorama).linear(0.25, 0)), panorama);
  assert.deepEqual([dark.rank, clean.rank, clean.face, clean.pose], [2, 1, null, null]);
});

test('/enhance returns any such file upright, in sRGB and at its own size', async () => {
  const grey = await saved(sharp(plain).toColourspace('b-w'));
  const cmyk = await createProfiledCmykJpeg();
  for (const photo of [await turned(6), grey, cmyk, panorama, ...Object.values(EMPTY_PHOTOS)]) {
    const response = await server.enhance(photo);
    assert.equal(response.status, 200);
    const { width, height, space, exif } = await sharp(await response.arrayBuffer()).metadata();
    const { autoOrient } = await sharp(photo).metadata();
    assert.deepEqual({ width, height, space, exif }, { ...autoOrient, space: 'srgb', exif: undefined });
  }
});

const EVAL_DATA = process.env.EVAL_DATA;

test(
  'every real JPEG is judged, and every other format is named',
  { skip: !EVAL_DATA && 'No EVAL_DATA.' },
  async () => {
    const folder = path.resolve(import.meta.dirname, '..', EVAL_DATA, 'formats/images');
    for (const name of readdirSync(folder)) {
      const file = readFileSync(path.join(folder, name));
      if (name.endsWith('.jpg')) await judge(plain, file);
      else
        await assertRefusal(
          server.compare([plain, file]),
          422,
          'unreadable_photo',
          /^Photo 2 is not a JPEG.$/,
        );
    }
  },
);
