import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PURPOSES } from '@winnow/contract';
import fc from 'fast-check';

import { formOf } from '../../test/backend/client.mjs';
import { encode } from '../../test/backend/rawHttp.mjs';
import { BLUE, GREEN, RED, startStubbedApp } from '../../test/backend/stubbedApp.mjs';

const base64 = (...photos) => photos.map((jpeg) => jpeg.toString('base64'));

async function received(reply) {
  const response = await reply;
  const body = await response.json();
  assert.equal(response.status, 200, JSON.stringify(body));
  return body;
}

test('fields may come in any order, and photos keep theirs', async (t) => {
  const server = await startStubbedApp(t);
  const hints = [{ faceCount: 0 }, { faceCount: null }, { faceCount: 2, leftEyeOpen: 0.1 }];
  const fields = [
    ...[RED, GREEN, BLUE].map((jpeg) => ['photos', jpeg]),
    ['purpose', 'pet'],
    ['language', 'ja'],
    ['hints', JSON.stringify(hints)],
  ];
  const property = fc.asyncProperty(
    fc.shuffledSubarray(fields, { minLength: fields.length }),
    async (shuffled) => {
      const form = new FormData();
      for (const [name, value] of shuffled) form.append(name, name === 'photos' ? new Blob([value]) : value);
      const photos = base64(...shuffled.map(([, value]) => value).filter(Buffer.isBuffer));
      assert.deepEqual(await received(server.post('/compare', form)), {
        photos,
        purpose: 'pet',
        language: 'ja',
        hints,
      });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('file names and declared types mean nothing', async (t) => {
  const server = await startStubbedApp(t);
  const files = [
    ['same.jpg', 'image/jpeg'],
    ['same.jpg', 'image/jpg'],
    ['', ''],
    ['../../up.png', 'image/png'],
    ['C:\\Users\\Zoë\\', 'text/plain'],
    ['صورة 📷.HEIC', 'application/json'],
    ['a "quoted"; name=purpose\r\nline', 'application/octet-stream'],
    ['100%.jpg', 'nonsense'],
    ['long'.repeat(500), 'image/heic'],
  ];
  const form = formOf({ purpose: 'social' });
  for (const [name, type] of files) form.append('photos', new Blob([RED], { type }), name);
  assert.deepEqual((await received(server.post('/compare', form))).photos, base64(...files.map(() => RED)));
});

test('a language tag finds its nearest language, else English', async (t) => {
  const server = await startStubbedApp(t);
  const nearest = {
    pt: 'pt-BR',
    'de-AT': 'de',
    'zh-CN': 'zh-Hans',
    AR_eg: 'ar',
    sw: 'en',
    '': 'en',
    constructor: 'en',
  };
  for (const [language, expected] of [...Object.entries(nearest), [undefined, 'en']]) {
    assert.equal((await received(server.compare([RED, BLUE], { language }))).language, expected, language);
  }
});

test('every purpose is taken, however it is capitalised or padded', async (t) => {
  const server = await startStubbedApp(t);
  for (const purpose of PURPOSES) {
    const reply = server.compare([RED, BLUE], { purpose: ` ${purpose.toUpperCase()}\n` });
    assert.equal((await received(reply)).purpose, purpose);
  }
});

test('hints may be missing, empty or a JSON file, and unknown fields are ignored', async (t) => {
  const server = await startStubbedApp(t);
  assert.equal((await received(server.compare([RED, BLUE], { mood: 'sunny' }))).hints, undefined);
  assert.equal((await received(server.compare([RED, BLUE], { hints: '' }))).hints, undefined);

  const form = formOf({ photos: [RED, BLUE], purpose: 'social' });
  form.append(
    'hints',
    new Blob(['\uFEFF[{"faceCount": 1, "smiling": 1}, {}]'], { type: 'application/json' }),
  );
  assert.deepEqual((await received(server.post('/compare', form))).hints, [
    { faceCount: 1 },
    { faceCount: null },
  ]);
});

test('a body may arrive in small pieces, with no declared length', async (t) => {
  const server = await startStubbedApp(t);
  const { headers, body } = await encode(formOf({ photos: [RED, BLUE], purpose: 'social' }));
  async function* pieces() {
    for (let start = 0; start < body.length; start += 7) yield body.subarray(start, start + 7);
  }
  const { photos } = await received(server.post('/compare', pieces(), { headers, duplex: 'half' }));
  assert.deepEqual(photos, base64(RED, BLUE));
});

test('/enhance replies with the bytes of a JPEG that no cache may keep', async (t) => {
  const server = await startStubbedApp(t);
  server.enhancers.work = async () => new Uint8Array([0, ...GREEN]).subarray(1);
  const response = await server.enhance(RED);
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
  assert.equal(response.headers.get('cache-control'), 'no-store');
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), GREEN);
});
