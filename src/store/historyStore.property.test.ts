import { expect, jest, test } from '@jest/globals';
import { compareReplySchema } from '@winnow/contract';
import fc from 'fast-check';

import { assembleComparison } from '@/services/comparison/assemble';
import { files } from '@/services/phone/files';

import { device, resetDevice } from '../../test/phone/device';
import { appFiles, wipeDisk, writeToCache } from '../../test/phone/disk';
import { validReply } from '../../test/replies';
import * as history from './historyStore';

const { getState } = history.useHistoryStore;
const ids = () => getState().keys.map(({ id }) => id);

/** Once `device.writesLeft` is spent nothing more reaches the disk, as when the app is killed. */
const mortal =
  (write) =>
  (...args) =>
    device.writesLeft-- > 0 ? write(...args) : Promise.reject(new Error('Killed'));
const mortalFiles = { ...files, keep: mortal(files.keep), remove: mortal(files.remove) };

function finishedRun(photoCount) {
  const photo = {
    assetId: 'ph://1',
    takenAt: null,
    width: 4,
    height: 3,
    mimeType: 'image/png',
    faceSignal: {},
  };
  const sent = Array.from({ length: photoCount }, (_, index) => ({ ...photo, pickNumber: index + 1 }));
  const comparison = assembleComparison(
    sent,
    'pet',
    compareReplySchema(photoCount).parse(validReply(photoCount)),
  );
  const sources = comparison.photos.map(({ thumbPath }) => [thumbPath, writeToCache('Temporary', 'jpg', '')]);
  return { comparison, sources: Object.fromEntries(sources) };
}

/** Each starts a change, and gives the ids that it should leave. */
const CHANGES = {
  save(before, number) {
    const run = finishedRun(2 + number);
    return [history.saveComparison(mortalFiles, run), [run.comparison.id, ...before]];
  },
  remove: (before, number) => [
    history.removeComparison(mortalFiles, before[number]),
    before.toSpliced(number, 1),
  ],
  prune: (before, number) => [history.pruneHistory(mortalFiles, number), before.slice(0, number)],
  tidy: (before) => [history.tidyHistory(mortalFiles), before],
};
const change = fc.record({
  kind: fc.constantFrom('save', 'save', 'save', ...Object.keys(CHANGES)),
  number: fc.nat(4),
  writesLeft: fc.nat(10),
});

async function restart() {
  device.writesLeft = Infinity;
  await files.sweep();
  await history.loadHistory();
  await history.tidyHistory(files);
}

async function expectFilesToMatchRecords() {
  await Promise.all(ids().map(history.loadComparison));
  const named = ids().flatMap((id) => getState().records[id].photos.map(({ thumbPath }) => thumbPath));
  expect(appFiles().map((path) => path.replace(/^\w+\//, ''))).toEqual(named.sort());
}

function check(run) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const property = fc.asyncProperty(fc.array(change, { minLength: 1 }), run).beforeEach(async () => {
    resetDevice();
    wipeDisk();
    await restart();
  });
  return fc.assert(property, { seed: 1, numRuns: 40 });
}

test('killed after any write, a change has happened wholly or not at all', () =>
  check(async (changes) => {
    for (const { kind, number, writesLeft } of changes) {
      const before = ids();
      device.writesLeft = writesLeft;
      const [work, after] = CHANGES[kind](before, number);
      await Promise.allSettled([work]);
      const possible = device.writesLeft < 0 ? [before, after] : [after];
      await restart();
      expect(possible).toContainEqual(ids());
      await expectFilesToMatchRecords();
    }
  }));

test('changes that start together end as if made in order', () =>
  check(async (changes) => {
    let expected = [];
    const started = changes.map(({ kind, number }) => {
      const [work, after] = CHANGES[kind](expected, number);
      expected = after;
      return work;
    });
    await Promise.all(started);
    expect(ids()).toEqual(expected);
    await restart();
    expect(ids()).toEqual(expected);
    await expectFilesToMatchRecords();
  }));
