import { beforeEach, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { compare, launchApp } from '../../../test/phone/app';
import { addToLibrary, device } from '../../../test/phone/device';
import { appFiles, writeToCache } from '../../../test/phone/disk';
import { sharing } from './sharing';

let shared;
beforeEach(() => {
  shared = [];
  shareAsync.mockImplementation(async (uri, { mimeType }) =>
    shared.push([JSON.parse(new File(uri).textSync()), mimeType]),
  );
});

async function withWinner() {
  const app = await launchApp();
  const { photos } = await compare(app, addToLibrary({}, { name: 'best.heic', mimeType: 'image/heic' }));
  jest.useFakeTimers();
  return { ...app.current, winner: photos[0], filesBefore: appFiles() };
}

test.each(['all', 'none'])('with access to %s, a double tap shares the original once', async (access) => {
  device.access = access;
  const { share, winner, filesBefore } = await withWinner();
  await act(() => Promise.all([share(winner), share(winner)]));
  expect(shared).toEqual([[device.library[1], 'image/heic']]);
  jest.runOnlyPendingTimers();
  expect(appFiles()).toEqual(filesBefore);
});

test('sharing without location sends a redrawn full-size JPEG, and then deletes it', async () => {
  const { shareWithoutLocation, winner, filesBefore } = await withWinner();
  await act(() => shareWithoutLocation(winner));
  expect(shared).toEqual([[{ name: 'best.heic', width: 4000, height: 3000, quality: 0.95 }, 'image/jpeg']]);
  jest.runOnlyPendingTimers();
  expect(appFiles()).toEqual(filesBefore);
});

test('a temporary file is shared as a copy, so that the caller can delete it', async () => {
  jest.useFakeTimers();
  const uri = writeToCache('GLView', 'jpg', '{"name":"enhanced"}');

  await sharing.share(uri, 'image/jpeg');

  expect(shared).toEqual([[{ name: 'enhanced' }, 'image/jpeg']]);
  expect(shareAsync.mock.lastCall[0]).not.toBe(uri);
});

test('a failed share leaves no copy, and the next one works', async () => {
  const { share, winner, filesBefore } = await withWinner();
  shareAsync.mockRejectedValueOnce(new Error('No app can receive this'));
  await act(() => expect(share(winner)).rejects.toThrow('No app'));
  jest.runOnlyPendingTimers();
  expect(appFiles()).toEqual(filesBefore);
  await act(() => share(winner));
  expect(shared).toHaveLength(1);
});

test('the thumbnail is never shared in place of a deleted original', async () => {
  const { share, winner } = await withWinner();
  device.library.pop();
  await act(() => expect(share(winner)).rejects.toThrow('missing'));
  expect(shared).toEqual([]);
});
