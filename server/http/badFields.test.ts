import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../test/backend/assertions.mjs';
import { formOf } from '../../test/backend/client.mjs';
import { BLUE, RED, startStubbedApp, swatch } from '../../test/backend/stubbedApp.mjs';
import { MAX_PHOTO_BYTES, MAX_TEXT_BYTES } from './limits';

/** A small file whose header claims another size. */
function claiming(width, height) {
  const jpeg = Buffer.from(RED);
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

const paddedTo = (bytes) => Buffer.concat([RED], bytes);

const BAD_PHOTOS = {
  'an empty file': [Buffer.alloc(0), 422, 'unreadable_photo', 'is empty'],
  'a PNG declared as a JPEG': [
    await swatch('red').png().toBuffer(),
    422,
    'unreadable_photo',
    'is not a JPEG',
  ],
  'a text file': [Buffer.from('<svg/>'), 422, 'unreadable_photo', 'is not a JPEG'],
  'a JPEG cut in its header': [RED.subarray(0, 40), 422, 'unreadable_photo', 'is not a readable JPEG'],
  'one byte too many': [paddedTo(MAX_PHOTO_BYTES + 1), 413, 'photo_too_large', 'is larger than 8 MB'],
  'one row of pixels too many': [claiming(5000, 5001), 413, 'too_many_pixels', 'has more than 25 megapixels'],
  'billions of pixels': [claiming(65_000, 65_000), 413, 'too_many_pixels', 'has more than 25 megapixels'],
};

for (const [name, [photo, status, code, cause]] of Object.entries(BAD_PHOTOS)) {
  test(`${name} is refused by its number, and reaches no worker`, async (t) => {
    const server = await startStubbedApp(t);
    await assertRefusal(server.compare([RED, photo, BLUE]), status, code, RegExp(`^Photo 2 ${cause}.$`));
    await assertRefusal(server.enhance(photo), status, code, RegExp(`^Photo 1 ${cause}.$`));
    assert.deepEqual([server.judges.signals, server.enhancers.signals], [[], []]);
  });
}

test('photos exactly at the limits are admitted', async (t) => {
  const server = await startStubbedApp(t);
  server.judges.work = async () => RED;
  assert.equal((await server.compare([paddedTo(MAX_PHOTO_BYTES), claiming(5000, 5000)])).status, 200);
});

test('a photo that a worker cannot decode is named by its number', async (t) => {
  const server = await startStubbedApp(t);
  server.judges.work = async (jpeg) =>
    BLUE.equals(jpeg) ? Promise.reject({ code: 'unreadable_photo' }) : jpeg;
  await assertRefusal(
    server.compare([RED, RED, BLUE]),
    422,
    'unreadable_photo',
    /^Photo 3 is not a readable JPEG.$/,
  );
});

const BAD_FIELDS = {
  'no photos': [{ photos: [] }, 400, 'wrong_photo_count', /2 to 9 .* not 0/],
  'one photo': [{ photos: RED }, 400, 'wrong_photo_count', /not 1/],
  'ten photos': [{ photos: Array(10).fill(RED) }, 400, 'wrong_photo_count', /not 10/],
  'a whole album': [{ photos: Array(200).fill(RED) }, 413, 'too_many_parts', /more than 32/],
  'photos under another name': [
    { photos: [], 'photos[]': [RED, BLUE] },
    400,
    'wrong_photo_count',
    /"photos"/,
  ],
  'no purpose': [{ purpose: undefined }, 400, 'unknown_purpose', /social, profile/],
  'an unknown purpose': [{ purpose: 'wedding' }, 400, 'unknown_purpose', /landscape, pet/],
  'two purposes': [{ purpose: ['pet', 'story'] }, 400, 'repeated_field', /"purpose"/],
  'hints that are not JSON': [{ hints: '[{' }, 400, 'invalid_hints', /not valid JSON/],
  'hints that are not a list': [{ hints: '{"faceCount":1}' }, 400, 'invalid_hints', /array of 2/],
  'too few hints': [{ hints: '[{}]' }, 400, 'invalid_hints', /array of 2/],
  'a negative face count': [
    { hints: '[{},{"faceCount":-1}]' },
    400,
    'invalid_hints',
    /hints\[1\]\.faceCount/,
  ],
  'an eye value above 1': [
    { hints: '[{"faces":[{"leftEyeOpen":7}]},{}]' },
    400,
    'invalid_hints',
    /faces\[0\]\.leftEyeOpen/,
  ],
  'oversized hints': [{ hints: '['.repeat(MAX_TEXT_BYTES + 1) }, 413, 'field_too_large', /"hints" .* 256 KB/],
};

for (const [name, [fields, ...refusal]] of Object.entries(BAD_FIELDS)) {
  test(`a comparison with ${name} is refused with its cause`, async (t) => {
    const server = await startStubbedApp(t);
    await assertRefusal(server.compare([RED, BLUE], fields), ...refusal);
    assert.deepEqual(server.judges.signals, []);
  });
}

test('/enhance takes exactly one photo', async (t) => {
  const server = await startStubbedApp(t);
  await assertRefusal(
    server.post('/enhance', formOf({ photos: RED })),
    400,
    'wrong_photo_count',
    /"photo", not 0/,
  );
  await assertRefusal(
    server.post('/enhance', formOf({ photo: [RED, BLUE] })),
    400,
    'wrong_photo_count',
    /not 2/,
  );
});
