import { describe, expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { compare, launchApp, pick, renderWithServices, returnToApp, until } from '../../../test/phone/app';
import { addToLibrary, device } from '../../../test/phone/device';
import { appFiles, wipeDisk, writeToCache } from '../../../test/phone/disk';
import { addressOf } from '../../../test/phone/library';
import { usePhotoSource } from '../../../test/phone/photoSource';
import { gallery } from './gallery';

const TAKEN = { exifTime: '2026:05:04 18:30:07' };

async function assetIdsOf(photos) {
  device.choice = photos;
  return (await gallery.pick()).map(({ assetId }) => assetId);
}

async function winnerOf({ photos }) {
  const source = renderWithServices(() => usePhotoSource(photos[0]));
  await until(() => expect(source.current.original.state).not.toBe('checking'));
  return source;
}

describe('picking', () => {
  test('opens the system picker for nine untouched originals, in order', async () => {
    expect(await gallery.pick()).toEqual([]);
    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      selectionLimit: 9,
      orderedSelection: true,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  test.each([
    ['all', 'granted'],
    ['limited', 'limited'],
    ['none', 'denied'],
  ])('asks for photos once, and works when the answer is %s', async (answer, access) => {
    Object.assign(device, { access: 'undetermined', answer });
    const app = await launchApp();
    await pick(app);
    await pick(app);
    expect(requestPermissionsAsync.mock.calls).toEqual([[false, ['photo']]]);
    expect(app.current.access).toBe(access);
    expect(app.current.selection.photos).toHaveLength(4);
  });

  test.each([[[]], [['id']]])(
    'drops repeats and the excess when the picker hides %j',
    async (pickerHides) => {
      Object.assign(device, { pickerHides, access: 'none' });
      const photos = addToLibrary(...Array(11).fill({}));
      const app = await launchApp();
      await pick(app, photos.slice(0, 4));
      expect(await pick(app, photos.slice(3))).toEqual({ added: 5, duplicates: 1, leftOut: 2 });
      expect(appFiles()).toHaveLength(9);
    },
  );

  test('detects access that was granted in the system settings', async () => {
    device.access = 'none';
    const app = await launchApp();
    await pick(app);

    device.access = 'all';
    await returnToApp();

    expect(app.current.access).toBe('granted');
  });

  test('deletes the copy of each photo that leaves the selection', async () => {
    const app = await launchApp();
    await pick(app, addToLibrary({ name: 'a.jpg' }, { name: 'b.jpg' }, { name: 'c.jpg' }, { name: 'd.jpg' }));
    act(() => {
      const { move, remove, keepFirst, photos } = app.current.selection;
      move(3, 0);
      remove(photos[0].id);
      keepFirst(2);
    });
    expect(app.current.selection.photos.map(({ fileName }) => fileName)).toEqual(['d.jpg', 'b.jpg']);
    expect(appFiles()).toHaveLength(2);
  });
});

describe('a null asset id', () => {
  test.each([[['id']], [['id', 'name']]])('is looked up when the picker hides %j', async (pickerHides) => {
    device.pickerHides = pickerHides;
    const burst = addToLibrary(TAKEN, TAKEN, {});
    expect(await assetIdsOf(burst)).toEqual(burst.map(addressOf));
  });

  test('is told from a namesake by its size and time, and stays null between twins', async () => {
    device.pickerHides = ['id'];
    const namesake = { name: 'IMG_1.jpg', ...TAKEN };
    const [photo] = addToLibrary(
      namesake,
      { ...namesake, width: 800 },
      { ...namesake, exifTime: '2020:01:01 10:00:00' },
    );
    expect(await assetIdsOf([photo])).toEqual([addressOf(photo)]);
    addToLibrary(namesake);
    expect(await assetIdsOf([photo])).toEqual([null]);
  });

  test('is given to a photo outside limited access', async () => {
    device.access = 'limited';
    const photos = addToLibrary({ isShared: true }, {});
    expect(await assetIdsOf(photos)).toEqual([addressOf(photos[0]), null]);
  });
});

describe('an original', () => {
  test.each([[[]], [['id']]])(
    'that is deleted turns missing, when the picker hid %j',
    async (pickerHides) => {
      device.pickerHides = pickerHides;
      const source = await winnerOf(await compare(await launchApp()));
      expect(source.current.uri).toBe(addressOf(device.library.pop()));
      await returnToApp();
      expect(source.current).toMatchObject({
        original: { state: 'missing' },
        uri: expect.stringContaining('thumbnails'),
      });
    },
  );

  test('is missing after it moves to the trash', async () => {
    const [photo] = addToLibrary({ isTrashed: true });
    expect(await gallery.locate(addressOf(photo))).toEqual({ state: 'missing' });
  });

  test.each(['limited', 'none'])('is unknown, not missing, once access is %s', async (access) => {
    const comparison = await compare(await launchApp());
    device.access = access;
    expect((await winnerOf(comparison)).current.original).toEqual({ state: 'unknown' });
  });

  test('picked without access lives on as a copy, until the system clears the cache', async () => {
    device.access = 'none';
    const comparison = await compare(
      await launchApp(),
      addToLibrary({}, { name: 'a.jpeg', mimeType: 'image/heic' }),
    );
    await launchApp();
    expect((await winnerOf(comparison)).current.uri).toMatch(/cache\/originals\/.+\.heic$/);
    wipeDisk();
    expect((await winnerOf(comparison)).current).toMatchObject({ uri: null, original: { state: 'unknown' } });
  });

  test('leaves a thumbnail where no backup reaches', async () => {
    await compare(await launchApp());
    expect(appFiles()[0]).toMatch(Platform.OS === 'ios' ? /^cache\/thumbnails/ : /^document\/thumbnails/);
  });
});

test.each([
  ['all', 'saved', 1],
  ['none', 'denied', 0],
])('saving asks for add-only access, and with %s is %s', async (answer, status, count) => {
  Object.assign(device, { access: 'none', answer });
  expect(await gallery.save(writeToCache('Temporary', 'jpg', '{}'))).toMatchObject({ status });
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, ['photo']);
  expect(device.library).toHaveLength(count);
});
