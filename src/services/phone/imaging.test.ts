import { Buffer } from 'node:buffer';

import { expect, test } from '@jest/globals';
import { File } from 'expo-file-system';
import UPNG from 'upng-js';

import { device } from '../../../test/phone/device';
import { appFiles, wipeDisk, writeToCache } from '../../../test/phone/disk';
import { makeCopy, UPLOAD_COPY } from '../copies';
import { imaging } from './imaging';
import { onWhite } from './onWhite';

const picture = (extension, traits) =>
  writeToCache(
    'ImagePicker',
    extension,
    JSON.stringify({ name: 'as it was', width: 4000, height: 3000, ...traits }),
  );

test.each([
  [true, 'on white'],
  [false, 'as it was'],
])('a PNG with transparency %s is copied %s, leaving nothing else', async (isTransparent, name) => {
  wipeDisk();
  const { uri } = await makeCopy(imaging, picture('png', { isTransparent }), UPLOAD_COPY);
  expect(JSON.parse(new File(uri).textSync())).toMatchObject({ name, quality: 0.7 });
  expect(appFiles()).toHaveLength(2);
  expect(device.bitmapsHeld).toBe(0);
});

test('transparency is blended with white, into a well-formed BMP', () => {
  const [width, height, rowBytes] = [15, 16, 48];
  const rgba = new Uint8Array(width * height * 4);
  rgba.set([255, 0, 0, 255, 0, 0, 0, 51]);
  const bmp = Buffer.from(onWhite(UPNG.encode([rgba.buffer], width, height, 0)));

  expect(bmp.toString('latin1', 0, 2)).toBe('BM');
  expect([2, 10, 18, 22].map((offset) => bmp.readUInt32LE(offset))).toEqual([bmp.length, 54, width, height]);
  const topRow = bmp.subarray(54 + (height - 1) * rowBytes);
  expect([...topRow.subarray(0, 9)]).toEqual([0, 0, 255, 204, 204, 204, 255, 255, 255]);
});

test.each([
  [
    { x: 0.5, y: 0.5, width: 0.1, height: 0.2 },
    { width: 200, height: 300 },
  ],
  [
    { x: 0.99, y: 0, width: 0.5, height: 0.01 },
    { width: 40, height: 30 },
  ],
  [
    { x: 1, y: 1, width: 0, height: 0 },
    { width: 1, height: 1 },
  ],
])('the region %j is cut inside the photo, and never enlarged', async (region, size) => {
  expect(await makeCopy(imaging, picture('jpg'), { side: 300, quality: 0.8, region })).toMatchObject(size);
  expect(device.bitmapsHeld).toBe(0);
});
