import { describe, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { useComparison } from '@/hooks/useComparison';
import { phoneServices } from '@/services/phone';

import { compare, launchApp, renderWithServices, runEnds, until } from '../../test/phone/app';
import { device } from '../../test/phone/device';
import { appFiles, writeToCache } from '../../test/phone/disk';
import { usePhotoSource } from '../../test/phone/photoSource';
import format1 from '../../test/stored/format-1.json';
import { useEntitlementStore } from './entitlementStore';
import { pruneHistory, saveComparison, setMyPick } from './historyStore';
import { cancelRun } from './runStore';
import { changeSettings, useSettingsStore } from './settingsStore';
import { useUsageStore } from './usageStore';

const [PLAIN, WITH_EVIDENCE] = Object.values(format1).flatMap(({ comparison }) => comparison ?? []);
const DEFAULT_SETTINGS = { language: null, lastPurpose: 'social', historyLimit: 50, appearance: 'system' };

function store(entries) {
  for (const [key, value] of Object.entries(entries)) device.storage.set(key, JSON.stringify(value));
}

function storeRecords(count) {
  for (let id = 1; id <= count; id++) {
    store({ [`winnow/comparison/${id}/${id}`]: { format: 1, comparison: { ...PLAIN, id: String(id) } } });
  }
}

async function open(id) {
  const lookup = renderWithServices(() => useComparison(id));
  await until(() => expect(lookup.current.status).not.toBe('loading'));
  return lookup.current;
}

const filesOf = ({ id }) => appFiles().filter((path) => path.includes(id));

describe('what is stored', () => {
  test('is nothing on a fresh install', async () => {
    const app = await launchApp();
    expect(app.current).toMatchObject({
      history: { ids: [] },
      quota: { left: 3 },
      premium: { status: 'none' },
    });
    expect(useSettingsStore.getState()).toEqual(DEFAULT_SETTINGS);
  });

  test('in format 1 opens whole, with or without the evidence', async () => {
    store(format1);
    const app = await launchApp();
    expect(app.current.history.ids).toEqual([WITH_EVIDENCE.id, PLAIN.id]);
    expect((await open(PLAIN.id)).comparison).toEqual({ ...PLAIN, myPickPhotoId: null });
    expect((await open(WITH_EVIDENCE.id)).comparison).toEqual(WITH_EVIDENCE);
    expect(useSettingsStore.getState()).toEqual(format1['winnow/settings'].state);
    expect(useUsageStore.getState()).toEqual(format1['winnow/usage'].state);
    expect(useEntitlementStore.getState()).toEqual(format1['winnow/entitlement'].state);
  });

  test.each(['{"format":1,"compari', '{"format":1,"comparison":{}}', '{"format":99}', 'null', ''])(
    'loses only the record that reads %j, and does not erase it',
    async (text) => {
      storeRecords(3);
      device.storage.set('winnow/comparison/2/2', text);
      expect((await launchApp()).current.history.ids).toEqual(['3', '1']);
      expect(await open('2')).toEqual({ status: 'missing' });
      expect(device.storage.get('winnow/comparison/2/2')).toBe(text);
    },
  );

  test('loses only the damaged field of the settings', async () => {
    store({ 'winnow/settings': { state: { language: 'ja', appearance: 7 }, version: 1 } });
    await launchApp();
    expect(useSettingsStore.getState()).toEqual({ ...DEFAULT_SETTINGS, language: 'ja' });
  });

  test('is not pruned because the limit was lost', async () => {
    storeRecords(80);
    device.storage.set('winnow/settings', '{"state":{"historyLim');
    const app = await launchApp();
    await compare(app);
    expect(app.current.history.ids).toHaveLength(81);
  });

  test('takes no more reads at launch with 200 comparisons than with 3', async () => {
    storeRecords(3);
    await launchApp();
    const readsWithThree = device.reads;
    storeRecords(200);
    expect((await launchApp()).current.history.ids).toHaveLength(200);
    expect(device.reads).toBe(2 * readsWithThree);
    expect(await open('7')).toMatchObject({ status: 'ready', isSaved: true });
  });
});

describe('the history', () => {
  test('keeps a deletion and my pick across a restart', async () => {
    const app = await launchApp();
    const [first, second] = [await compare(app), await compare(app)];
    await act(() => app.current.history.remove(second.id));
    await act(() => setMyPick(first.id, first.photos[1].id));

    expect((await launchApp()).current.history.ids).toEqual([first.id]);
    expect((await open(first.id)).comparison).toEqual({ ...first, myPickPhotoId: first.photos[1].id });
    expect(filesOf(first)).toHaveLength(2);
    expect(filesOf(second)).toEqual([]);
  });

  test('deletes files without a record shortly after launch', async () => {
    await phoneServices.files.keep(writeToCache('Temporary', 'jpg', ''), 'thumbnails/unsaved-id/1.jpg');
    jest.useFakeTimers();
    await launchApp();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(appFiles()).toEqual([]);
  });

  test('prunes the oldest with their files, and clears', async () => {
    device.access = 'none';
    const app = await launchApp();
    await act(() => app.current.history.setLimit(2));
    const [first, second, third] = [await compare(app), await compare(app), await compare(app)];
    expect(app.current.history.ids).toEqual([third.id, second.id]);
    expect([first, second, third].map((one) => filesOf(one).length)).toEqual([0, 4, 4]);

    await act(() => app.current.history.clear());
    expect(app.current.history.ids).toEqual([]);
    expect(appFiles()).toEqual([]);
  });

  test('lists no directory when there is nothing to prune', async () => {
    storeRecords(2);
    await launchApp();
    const list = jest.fn(phoneServices.files.list);

    await act(() => pruneHistory({ ...phoneServices.files, list }, 2));

    expect(list).not.toHaveBeenCalled();
  });

  test('caps its copies of originals, dropping the oldest losers first', async () => {
    device.access = 'none';
    const locate = async (path) => (await phoneServices.files.locate(path)) && { bytes: 80 * 1024 * 1024 };
    const app = await launchApp({ files: { ...phoneServices.files, locate } });
    const photos = [await compare(app), await compare(app), await compare(app)].flatMap((one) => one.photos);
    const isKept = ({ assetUri }) => appFiles().includes(`cache/${assetUri}`);
    expect(photos.map(isKept)).toEqual([true, false, true, true, true, true]);
  });
});

describe('a full disk', () => {
  test.each(['record', 'files'])(
    'that refuses the %s still shows the result, as not saved',
    async (refused) => {
      Object.assign(device, { access: 'none', writesLeft: refused === 'record' ? 0 : Infinity });
      const keep = jest.fn(phoneServices.files.keep);
      if (refused === 'files')
        keep.mockImplementationOnce(phoneServices.files.keep).mockRejectedValue('ENOSPC');
      const app = await launchApp({ files: { ...phoneServices.files, keep } });
      const comparison = await compare(app);

      expect(await open(comparison.id)).toEqual({ status: 'ready', comparison, isSaved: false });
      expect(app.current).toMatchObject({ history: { ids: [] }, quota: { left: 2 } });
      const source = renderWithServices(() => usePhotoSource(comparison.photos[0]));
      await until(() => expect(source.current.original.state).toBe('present'));
      for (const uri of [source.current.uri, source.current.thumbnailUri]) {
        expect(appFiles().some((path) => uri.endsWith(path))).toBe(true);
      }
    },
  );

  test('deletes the files that a failed save had copied', async () => {
    await launchApp();
    device.writesLeft = 0;
    const sources = { [PLAIN.photos[0].thumbPath]: writeToCache('Temporary', 'jpg', '') };

    await act(() => saveComparison(phoneServices.files, { comparison: PLAIN, sources }));

    expect(filesOf(PLAIN)).toEqual([]);
  });

  test('does not accumulate the temporary files of unsaved results', async () => {
    Object.assign(device, { access: 'none', writesLeft: 0 });
    const app = await launchApp();
    await compare(app);
    const firstResultFiles = appFiles();

    await compare(app);

    expect(firstResultFiles).toHaveLength(4);
    expect(appFiles().filter((path) => firstResultFiles.includes(path))).toEqual([]);
  });

  test('leaves the selection usable after a cancellation during the failed save', async () => {
    device.access = 'none';
    const keep = jest.fn(phoneServices.files.keep).mockImplementationOnce(async () => {
      cancelRun();
      throw new Error('ENOSPC');
    });
    const app = await launchApp({ files: { ...phoneServices.files, keep } });
    await compare(app);

    act(() => void app.current.retry());

    expect(await runEnds(app)).toMatchObject({ status: 'done' });
  });

  test('makes a deletion, a pick and a setting fail openly', async () => {
    storeRecords(1);
    const app = await launchApp();
    device.writesLeft = 0;
    await expect(app.current.history.remove('1')).rejects.toThrow('full');
    await expect(setMyPick('1', PLAIN.photos[1].id)).rejects.toThrow('full');
    await expect(changeSettings({ appearance: 'dark' })).rejects.toThrow('full');
    expect((await open('1')).comparison.myPickPhotoId).toBeNull();
  });
});
