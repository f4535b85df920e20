import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { AppState, PixelRatio, Platform } from 'react-native';

import { phoneServices } from '@/services/phone';

import { launchApp, returnToApp, server, until } from '../../test/phone/app';
import { addToLibrary, device } from '../../test/phone/device';
import { appFiles } from '../../test/phone/disk';
import { createGlState, glState } from '../../test/phone/gl';
import { addressOf } from '../../test/phone/library';
import { createEnhancement } from './enhancementStore';

jest.mock('expo-gl', () => jest.requireActual('../../test/phone/gl').expoGl);

const GL_OUT_OF_MEMORY = 0x505;

beforeEach(() => {
  Object.assign(glState, createGlState());
  AppState.currentState = 'active';
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
});

afterEach(() => {
  expect(glState.contextCount).toBe(0);
  expect(device.bitmapsHeld).toBe(0);
});

function createSession(photo = {}, services = phoneServices) {
  const session = createEnhancement(services, 'photo-1', addressOf(addToLibrary(photo)[0]));
  return { ...session, getState: session.store.getState };
}

async function runSession(photo = {}, services = phoneServices) {
  const session = createSession(photo, services);
  await session.request();
  return session;
}

/** Returns the phone's services, with `onRender` called just before the full-size render. */
function interceptRender(onRender) {
  async function renderToJpeg(...args) {
    await onRender();
    return phoneServices.gpu.renderToJpeg(...args);
  }
  return { ...phoneServices, gpu: { ...phoneServices.gpu, renderToJpeg } };
}

describe('request', () => {
  test('starts in the requested state', () => {
    expect(createSession().getState()).toMatchObject({ photoId: 'photo-1', state: 'requested' });
  });

  test('uploads only a 768 px copy', async () => {
    await runSession({ width: 4000, height: 3000 });
    expect(JSON.parse(String(server.requests[0].photos))).toMatchObject({ width: 768, quality: 0.7 });
  });

  test('leaves the result as the only temporary file', async () => {
    const { getState } = await runSession({ width: 4000, height: 2999 });
    expect(appFiles().map((path) => `file:///mock/${path}`)).toEqual([getState().tempPath]);
  });

  test('frees the decoded original before rendering', async () => {
    let bitmapCount;
    await runSession(
      {},
      interceptRender(() => (bitmapCount = device.bitmapsHeld)),
    );
    expect(bitmapCount).toBe(0);
  });

  test('reduces a panorama to the texture limit', async () => {
    glState.maxTextureSize = 4096;
    const { getState } = await runSession({ width: 3000, height: 12000 });
    const expectedHeight = Platform.OS === 'ios' ? 4095 : 4096;
    expect(getState().result).toMatchObject({ width: 1024, height: expectedHeight, isReduced: true });
  });

  test.each([
    { megapixels: 24, width: 5712, height: 4284, expected: { ios: 24, android: 24 } },
    { megapixels: 49, width: 8064, height: 6048, expected: { ios: 49, android: 25 } },
    { megapixels: 200, width: 16320, height: 12240, expected: { ios: 50, android: 25 } },
  ])('fits $megapixels megapixels to the memory limit', async ({ width, height, expected }) => {
    const { result } = (await runSession({ width, height })).getState();
    expect(Math.round((result.width * result.height) / 1e6)).toBe(expected[Platform.OS]);
  });

  test('defers rendering while the app is in the background', async () => {
    function decode(uri) {
      AppState.currentState = 'background';
      return phoneServices.imaging.decode(uri);
    }
    const { request, getState } = createSession({}, { ...phoneServices, imaging: { decode } });
    const pendingRequest = request();
    await until(() => expect(AppState.addEventListener).toHaveBeenCalled());

    AppState.currentState = 'active';
    await returnToApp();
    await pendingRequest;
    expect(getState().state).toBe('ready');
  });
});

describe('keep', () => {
  test.each([
    { width: 4032, height: 3024 },
    { width: 4000, height: 2999 },
    { width: 1, height: 1 },
  ])('saves a $width×$height photo at that size', async (size) => {
    await (await runSession(size)).keep();
    expect(device.library[1]).toMatchObject({ name: 'enhanced', ...size, quality: 0.95 });
  });

  test('records the saved asset', async () => {
    const { keep, getState } = await runSession();
    await keep();
    expect(getState()).toMatchObject({ state: 'kept', savedAssetUri: addressOf(device.library[1]) });
  });

  test('adds one gallery item however often it is called', async () => {
    const { keep } = await runSession();
    await Promise.all([keep(), keep()]);
    await keep();
    expect(device.library).toHaveLength(2);
  });

  describe.each([
    ['denied', async () => ({ status: 'denied' })],
    ['failed', () => Promise.reject(new Error('ENOSPC'))],
  ])('after a %s save', (status, rejectSave) => {
    async function runRejectedSave() {
      const save = jest.fn(phoneServices.gallery.save).mockImplementationOnce(rejectSave);
      const session = await runSession({}, { ...phoneServices, gallery: { ...phoneServices.gallery, save } });
      await session.keep();
      return session;
    }

    test('the result is still ready', async () => {
      expect((await runRejectedSave()).getState()).toMatchObject({ state: 'ready', save: status });
    });

    test('a second call saves the result', async () => {
      await (await runRejectedSave()).keep();
      expect(device.library).toHaveLength(2);
    });
  });
});

describe('leave', () => {
  test('marks an unsaved result as discarded', async () => {
    const { leave, getState } = await runSession();
    await leave();
    expect(getState().state).toBe('discarded');
  });

  test('deletes the result', async () => {
    await (await runSession()).leave();
    expect(appFiles()).toEqual([]);
  });

  test('makes a later keep a no-op', async () => {
    const { leave, keep } = await runSession();
    await leave();
    await keep();
    expect(device.library).toHaveLength(1);
  });

  test('aborts a pending request without leaving a file', async () => {
    server.behave('slow');
    const { request, leave } = createSession();
    const pendingRequest = request();
    await until(() => expect(server.requests).toHaveLength(1));
    await Promise.all([leave(), pendingRequest]);
    expect(appFiles()).toEqual([]);
  });

  test('deletes a result that finishes rendering afterwards', async () => {
    const session = createSession(
      {},
      interceptRender(() => session.leave()),
    );
    await session.request();
    expect(appFiles()).toEqual([]);
  });

  test('lets a pending save finish', async () => {
    const { keep, leave } = await runSession();
    await Promise.all([keep(), leave()]);
    expect(device.library).toHaveLength(2);
  });
});

// On iOS, a width of 4000 is padded, so the manipulator writes the result instead of expo-gl.
test.each([4032, 4000])(
  'the next launch deletes a result %d px wide that was never released',
  async (width) => {
    await runSession({ width });
    await launchApp();
    expect(appFiles()).toEqual([]);
  },
);

describe.each([
  ['no connection', 'offline', () => (device.isOnline = false)],
  ['a server error', 'server', () => server.behave('error')],
  ['a rejected request', 'server', () => server.behave('refusal')],
  ['a response that is not an image', 'server', () => server.behave({ isUnreadable: true })],
  ['a response of another size', 'server', () => server.behave({ width: 576, height: 768 })],
  ['a GPU out of memory', 'device', () => (glState.error = GL_OUT_OF_MEMORY)],
  ['an unwritten snapshot', 'device', () => (glState.isDiskFull = true)],
])('with %s', (_name, expectedFailure, injectFault) => {
  beforeEach(() => void injectFault());

  test(`the failure is "${expectedFailure}"`, async () => {
    expect((await runSession()).getState()).toMatchObject({ state: 'failed', failure: expectedFailure });
  });

  test('no temporary file remains', async () => {
    await runSession();
    expect(appFiles()).toEqual([]);
  });

  test('a retry succeeds once the fault is gone', async () => {
    const { request, getState } = await runSession();
    device.isOnline = true;
    Object.assign(glState, createGlState());
    server.behave('valid');
    await request();
    expect(getState()).toMatchObject({ state: 'ready', failure: null });
  });
});
