import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { PixelRatio, Platform } from 'react-native';

import { phoneServices } from '@/services/phone';

import { launch, server, until } from '../../test/phone/app';
import { addToLibrary, device } from '../../test/phone/device';
import { appFiles } from '../../test/phone/disk';
import { freshGraphics, graphics } from '../../test/phone/gl';
import { addressOf } from '../../test/phone/library';
import { createEnhancement } from './enhancementStore';

jest.mock('expo-gl', () => jest.requireActual('../../test/phone/gl').expoGl);

beforeEach(() => {
  Object.assign(graphics, freshGraphics());
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
});

afterEach(() => {
  expect([graphics.contextsHeld, device.bitmapsHeld]).toEqual([0, 0]);
});

function open(traits = {}, services = phoneServices) {
  const visit = createEnhancement(services, 'photo-1', addressOf(addToLibrary(traits)[0]));
  return { ...visit, now: visit.store.getState };
}

async function ready(traits = {}, services = phoneServices) {
  const visit = open(traits, services);
  await visit.request();
  return visit;
}

const savingWith = (save) => ({ ...phoneServices, gallery: { ...phoneServices.gallery, save } });

test('sends only a small copy, and keeps one new photo of exactly the original size', async () => {
  const { request, keep, leave, now } = open({ width: 4000, height: 2999 });
  expect(now()).toMatchObject({ photoId: 'photo-1', state: 'requested', tempPath: null });
  await request();
  expect(JSON.parse(String(server.requests[0].photos))).toMatchObject({ width: 768, quality: 0.7 });
  expect(now()).toMatchObject({ state: 'ready', result: { width: 4000, height: 2999, isReduced: false } });
  expect(appFiles()).toHaveLength(1);

  await Promise.all([keep(), keep()]);
  await keep();
  await leave();
  expect(device.library).toHaveLength(2);
  expect(device.library[1]).toMatchObject({ name: 'enhanced', width: 4000, height: 2999, quality: 0.95 });
  expect(now()).toMatchObject({ state: 'kept', savedAssetUri: addressOf(device.library[1]) });
  expect(appFiles()).toEqual([]);
});

test('a photo past the texture limit is saved at that limit', async () => {
  graphics.textureLimit = 4096;
  const { keep, now } = await ready({ width: 3000, height: 12000 });
  await keep();
  expect(now().result).toMatchObject({ width: 1024, height: 4096, isReduced: true });
  expect(device.library[1]).toMatchObject({ width: 1024, height: 4096 });
});

test("a 50-megapixel photo is reduced only where Android's heap needs it", async () => {
  const { width, height } = (await ready({ width: 8160, height: 6120 })).now().result;
  expect(Math.round((width * height) / 1e6)).toBe(Platform.OS === 'android' ? 32 : 50);
});

test('leaving discards the result', async () => {
  const { leave, keep, now } = await ready();
  await leave();
  await keep();
  expect(now().state).toBe('discarded');
  expect(appFiles()).toEqual([]);
  expect(device.library).toHaveLength(1);
});

test('leaving while the server works stops the request', async () => {
  server.behave('slow');
  const { request, leave, now } = open();
  const requesting = request();
  await until(() => expect(server.requests).toHaveLength(1));
  await Promise.all([leave(), requesting]);
  expect(now().state).toBe('discarded');
  expect(appFiles()).toEqual([]);
});

test('a drawing that ends after the screen is left is deleted', async () => {
  const saveDrawing = (...values) => visit.leave().then(() => phoneServices.gpu.saveDrawing(...values));
  const visit = open({}, { ...phoneServices, gpu: { ...phoneServices.gpu, saveDrawing } });
  await visit.request();
  expect(visit.now().state).toBe('discarded');
  expect(appFiles()).toEqual([]);
});

test('leaving during a save lets it finish', async () => {
  const { keep, leave, now } = await ready();
  await Promise.all([keep(), leave()]);
  expect(now().state).toBe('kept');
  expect(device.library).toHaveLength(2);
  expect(appFiles()).toEqual([]);
});

test.each([4032, 4000])(
  'the next launch deletes what a killed app left of a photo %d wide',
  async (width) => {
    await ready({ width });
    expect(appFiles()).toHaveLength(1);
    await launch();
    expect(appFiles()).toEqual([]);
  },
);

test.each([
  ['denied', async () => ({ status: 'denied' })],
  ['failed', () => Promise.reject(new Error('The disk is full.'))],
])('a %s save keeps the result for another try', async (outcome, refuse) => {
  const { keep, now } = await ready(
    {},
    savingWith(jest.fn(phoneServices.gallery.save).mockImplementationOnce(refuse)),
  );
  await keep();
  expect(now()).toMatchObject({ state: 'ready', save: outcome });
  await keep();
  expect(now().state).toBe('kept');
  expect(device.library).toHaveLength(2);
});

test.each([
  ['no connection', 'offline', () => (device.isOnline = false)],
  ['a server error', 'server', () => server.behave('error')],
  ['a refusal', 'server', () => server.behave('refusal')],
  ['a reply that is no photo', 'server', () => server.behave({ isUnreadable: true })],
  ['a reply of another size', 'server', () => server.behave({ width: 576, height: 768 })],
  ['a GPU out of memory', 'device', () => (graphics.error = 0x505)],
])('%s fails with no file left, and a retry works', async (_name, failure, cause) => {
  cause();
  const { request, now } = await ready();
  expect(now()).toMatchObject({ state: 'failed', failure });
  expect(appFiles()).toEqual([]);

  device.isOnline = true;
  graphics.error = 'NO_ERROR';
  server.behave('valid');
  await request();
  expect(now()).toMatchObject({ state: 'ready', failure: null });
});
