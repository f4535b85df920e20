import { beforeEach, expect, test } from '@jest/globals';
import { File } from 'expo-file-system';

import { appFiles, wipeDisk, writeToCache } from '../../../test/phone/disk';
import { files } from './files';

beforeEach(wipeDisk);

test('discard deletes a temporary file', async () => {
  await files.discard(writeToCache('ImagePicker', 'jpg', ''));
  expect(appFiles()).toEqual([]);
});

test('discard never deletes an original behind a content URI', async () => {
  const original = new File('content://com.example.documents/document/42');
  original.create({ intermediates: true });

  await files.discard(original.uri);

  expect(original.exists).toBe(true);
});

test.each(['Temporary', 'ImagePicker', 'ImageManipulator', 'GLView'])(
  'sweep empties the cache directory %s',
  async (directoryName) => {
    writeToCache(directoryName, 'jpg', '');
    await files.sweep();
    expect(appFiles()).toEqual([]);
  },
);

test.each(['thumbnails/id/1.jpg', 'originals/id/photo-1.jpg'])('sweep preserves %s', async (relativePath) => {
  await files.keep(writeToCache('ImagePicker', 'jpg', ''), relativePath);
  await files.sweep();
  expect(await files.locate(relativePath)).not.toBeNull();
});
