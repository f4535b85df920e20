import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { phoneServices } from '@/services/phone';

import { compare, launchApp, renderWithServices, until } from '../../test/phone/app';
import { device } from '../../test/phone/device';
import { appFiles } from '../../test/phone/disk';
import { useFaceCrops } from './useFaceCrops';

const subjects = [1, 2, 3].map((person) => ({
  person,
  box: { x: person / 5, y: 0.3, width: 0.1, height: 0.1 },
  eyes: 'open',
}));

let photos;

beforeEach(async () => {
  const comparison = await compare(await launchApp());
  photos = comparison.photos.map((photo) => ({ ...photo, subjects }));
});

async function renderCrops(services = phoneServices) {
  const crops = renderWithServices(() => useFaceCrops(photos, 200), services);
  await until(() => expect(Object.keys(crops.current)).toHaveLength(photos.length));
  return photos.map(({ id }) => crops.current[id]);
}

test('crops each subject of each photo', async () => {
  expect((await renderCrops()).map(({ size }) => size)).toEqual([3, 3]);
});

test('releases all bitmaps of one original before it decodes the next', async () => {
  const bitmapCounts = [];
  const decode = (uri) => {
    bitmapCounts.push(device.bitmapsHeld);
    return phoneServices.imaging.decode(uri);
  };
  await renderCrops({ ...phoneServices, imaging: { decode } });
  expect(bitmapCounts).toEqual([0, 0]);
});

test('reports null for a deleted original and continues with the next photo', async () => {
  device.library.pop();
  expect(await renderCrops()).toEqual([null, expect.any(Map)]);
});

test('deletes its files on unmount', async () => {
  const initialFiles = appFiles();
  await renderCrops();
  expect(appFiles()).toHaveLength(initialFiles.length + 6);
  screen.unmount();
  await until(() => expect(appFiles()).toEqual(initialFiles));
});
