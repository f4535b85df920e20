import { describe, expect, jest, test } from '@jest/globals';
import FaceDetection from '@react-native-ml-kit/face-detection';
import { act } from '@testing-library/react-native';

import { phoneServices } from '@/services/phone';

import {
  compare,
  launchApp,
  OPEN_EYED_FACE,
  pick,
  runEnds,
  server,
  settle,
  until,
} from '../../test/phone/app';
import { addToLibrary, device } from '../../test/phone/device';
import { appFiles } from '../../test/phone/disk';
import { validReply } from '../../test/replies';
import { cancelRun, useRunStore } from './runStore';
import { useSettingsStore } from './settingsStore';

const copies = () => appFiles().filter((path) => path.includes('ImageManipulator'));
const sentHints = () => JSON.parse(server.requests[0].fields.hints);

function expectNothingSpent(app) {
  expect(app.current.quota.left).toBe(3);
  expect(app.current.history.ids).toEqual([]);
  expect(app.current.selection.photos).toHaveLength(2);
  expect(copies()).toEqual([]);
}

describe('a comparison', () => {
  test('goes through its four stages, ranks the photos and counts once', async () => {
    const app = await launchApp();
    const stages = new Set();
    const stop = useRunStore.subscribe(({ run }) => stages.add(run.stage ?? run.status));
    const comparison = await compare(app, addToLibrary({}, { exifTime: '2026:05:04 18:30:07' }, {}));
    stop();

    expect([...stages]).toEqual(['resizing', 'faces', 'sending', 'ranking', 'done']);
    expect(comparison).toMatchObject({
      purpose: 'selfie',
      photoCount: 3,
      status: 'done',
      modelVersion: 'fake-1',
    });
    expect(comparison.photos.map(({ rank, pickNumber }) => [rank, pickNumber].join())).toEqual([
      '1,3',
      '2,2',
      '3,1',
    ]);
    expect(comparison.winnerPhotoId).toBe(comparison.photos[0].id);
    expect(comparison.photos[1]).toMatchObject({
      takenAt: '2026-05-04T18:30:07.000Z',
      width: 4000,
      height: 3000,
    });
    expect(app.current.quota.left).toBe(2);
    expect(app.current.history.ids).toEqual([comparison.id]);
    expect(app.current.selection.photos).toEqual([]);
    expect(useSettingsStore.getState().lastPurpose).toBe('selfie');
  });

  test('sends only 768 px copies at quality 0.7, and enlarges none', async () => {
    const sizes = [
      {},
      { width: 3000, height: 4000 },
      { width: 640, height: 480 },
      { width: 20_000, height: 10 },
    ];
    await compare(await launchApp(), addToLibrary(...sizes));

    const [{ fields, photos }] = server.requests;
    expect(fields).toMatchObject({ purpose: 'selfie', language: 'en' });
    expect(photos.map((photo) => JSON.parse(String(photo)))).toMatchObject([
      { width: 768, height: 576, quality: 0.7 },
      { width: 576, height: 768, quality: 0.7 },
      { width: 640, height: 480, quality: 0.7 },
      { width: 768, height: 1, quality: 0.7 },
    ]);
  });

  test('decodes each original once, and leaves only thumbnails behind', async () => {
    await compare(await launchApp());
    expect(device).toMatchObject({ decodes: 2, bitmapsHeld: 0 });
    expect(appFiles()).toEqual([
      expect.stringContaining('/thumbnails/'),
      expect.stringContaining('/thumbnails/'),
    ]);
  });

  test.each([
    [2, { width: 4000, height: 3000 }],
    [1, { width: 8000, height: 6000 }],
  ])('decodes %i at a time when the largest photo is %j', async (expectedCount, largestSize) => {
    const decode = jest.fn(() => new Promise(() => {}));
    const app = await launchApp({ imaging: { decode } });
    await pick(app, addToLibrary({}, {}, largestSize));

    await act(async () => app.current.start('pet'));

    expect(decode).toHaveBeenCalledTimes(expectedCount);
  });

  test('starts once on a double tap', async () => {
    const app = await launchApp();
    await pick(app);
    const { start } = app.current;
    expect(await act(async () => [start('pet'), start('pet')])).toEqual(['started', 'already_running']);
    await runEnds(app);
    expect(server.requests).toHaveLength(1);
    expect(app.current.quota.left).toBe(2);
  });

  test.each([
    ['too_few', () => addToLibrary({}).flatMap((photo) => [photo, photo])],
    ['too_many', () => addToLibrary({}, {}, {}, {}, {})],
  ])('is blocked with %s photos', async (outcome, photos) => {
    const app = await launchApp();
    await pick(app, photos());
    expect(await act(async () => app.current.start('pet'))).toBe(outcome);
    expect(app.current.run.status).toBe('idle');
  });
});

describe('the face check', () => {
  test('hints at the count, and only at eyes below 0.4', async () => {
    const blink = { ...OPEN_EYED_FACE, leftEyeOpenProbability: 0.1, rightEyeOpenProbability: 0.4 };
    FaceDetection.detect.mockResolvedValueOnce([OPEN_EYED_FACE, blink, { frame: blink.frame }]);
    await compare(await launchApp());

    const box = { x: 0.25, y: 0.25, width: 0.125, height: 0.25 };
    expect(sentHints()).toEqual([
      { faceCount: 3, leftEyeOpen: 0.1, faces: [{ leftEyeOpen: 0.1, box }] },
      { faceCount: 1 },
    ]);
  });

  test('that fails gives an unknown count, and face flaws stand', async () => {
    FaceDetection.detect.mockRejectedValueOnce(new Error('Face detection failed'));
    const { photos } = await compare(await launchApp());
    expect(sentHints()[0]).toEqual({ faceCount: null });
    expect(photos[1].flaws).toEqual(['face_blur']);
  });

  test('that finds no face drops face flaws, and keeps the others', async () => {
    FaceDetection.detect.mockResolvedValueOnce([]);
    const reply = validReply(2);
    reply.photos[0].flaws = ['eyes_closed', 'cluttered_bg'];
    server.behave(reply);
    expect((await compare(await launchApp())).photos[1].flaws).toEqual(['cluttered_bg']);
  });
});

describe('a failure', () => {
  test('of form is retried once, unseen', async () => {
    server.behave('malformed', 'valid');
    const app = await launchApp();
    expect(await compare(app)).toMatchObject({ status: 'done' });
    expect(server.requests).toHaveLength(2);
    expect(app.current.quota.left).toBe(2);
  });

  test.each([
    ['malformed', 'malformed', 2],
    ['error', 'server', 1],
    ['refusal', 'refused', 1],
  ])('(%s) costs nothing', async (behaviour, errorCode, requestCount) => {
    server.behave(behaviour);
    const app = await launchApp();
    await compare(app);
    expect(app.current.run).toEqual({ status: 'failed', errorCode });
    expect(app.current.message.title).toBe("Couldn't analyze, try again");
    expect(server.requests).toHaveLength(requestCount);
    expectNothingSpent(app);
  });

  test('is a timeout when the request is still pending after 30 s', async () => {
    const timeoutController = new AbortController();
    const createTimeoutSignal = jest
      .spyOn(AbortSignal, 'timeout')
      .mockReturnValueOnce(timeoutController.signal);
    server.behave('slow');
    const app = await launchApp();
    await pick(app);
    act(() => void app.current.start('pet'));
    await until(() => expect(server.requests).toHaveLength(1));

    timeoutController.abort();

    expect(createTimeoutSignal).toHaveBeenCalledWith(30_000);
    expect(await runEnds(app)).toEqual({ status: 'failed', errorCode: 'timeout' });
    expectNothingSpent(app);
  });

  test('offline says so, and Retry compares the same photos', async () => {
    device.isOnline = false;
    const app = await launchApp();
    await compare(app);
    expect(app.current.message.title).toBe('No connection');
    expectNothingSpent(app);

    device.isOnline = true;
    act(() => void app.current.retry());
    expect(await runEnds(app)).toMatchObject({ status: 'done' });
    expect(server.requests[0].fields.purpose).toBe('selfie');
  });

  test.each([
    ['image/heic', /can't read this HEIC file/],
    ['image/jpeg', /damaged/],
  ])('to open a photo of type %s names it, and the rest go on', async (mimeType, cause) => {
    const app = await launchApp();
    await compare(app, addToLibrary({}, { isUnreadable: true, mimeType }, {}));
    expect(app.current.message).toEqual({
      title: "Photo 2 can't be opened",
      body: expect.stringMatching(cause),
    });
    expect(copies()).toEqual([]);

    act(() => void app.current.retryWithout(app.current.run.photo.id));
    expect(await runEnds(app)).toMatchObject({ status: 'done' });
    expect(server.requests[0].photos).toHaveLength(2);
  });

  test('to write a copy blames the storage, not the photo', async () => {
    const image = { saveCopy: () => Promise.reject(new Error('ENOSPC')), release: jest.fn() };
    const app = await launchApp({ imaging: { decode: async () => image } });
    await compare(app);
    expect(app.current.run).toEqual({ status: 'failed', errorCode: 'no_space' });
    expect(image.release).toHaveBeenCalled();
  });
});

describe('Cancel', () => {
  test.each(['resizing', 'faces', 'sending', 'ranking'])(
    'while %s counts and keeps nothing',
    async (stage) => {
      const app = await launchApp();
      await pick(app);
      const discard = jest.spyOn(phoneServices.files, 'discard');
      const stop = useRunStore.subscribe(({ run }) => run.stage === stage && cancelRun());
      act(() => void app.current.start('pet'));
      await until(() => expect(discard).toHaveBeenCalled());
      stop();
      await settle();

      expect(app.current.run.status).toBe('idle');
      expectNothingSpent(app);
    },
  );

  test('and a new start give one result', async () => {
    server.behave('slow', 'valid');
    const app = await launchApp();
    await pick(app);
    act(() => void app.current.start('pet'));
    await until(() => expect(server.requests).toHaveLength(1));
    act(() => app.current.cancel());
    act(() => void app.current.start('pet'));

    expect(await runEnds(app)).toMatchObject({ status: 'done' });
    expect(app.current.history.ids).toHaveLength(1);
    expect(app.current.quota.left).toBe(2);
  });

  test('while the result is being saved takes it back', async () => {
    const keep = jest.fn((uri, path) => {
      cancelRun();
      return phoneServices.files.keep(uri, path);
    });
    device.access = 'none';
    const app = await launchApp({ files: { ...phoneServices.files, keep } });
    await compare(app);
    await settle();

    expect(keep).toHaveBeenCalled();
    expectNothingSpent(app);
    expect(appFiles()).toEqual([
      expect.stringContaining('ImagePicker'),
      expect.stringContaining('ImagePicker'),
    ]);
  });
});
