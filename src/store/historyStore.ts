import { create } from 'zustand';

import type { FinishedRun } from '@/services/comparison/run';
import { discardAll } from '@/services/discardAll';
import { capOriginals, removeOrphans } from '@/services/history/keptFiles';
import {
  listRecords,
  readRecord,
  removeRecords,
  writeRecord,
  type RecordKey,
} from '@/services/history/records';
import type { Files } from '@/services/types';
import type { Comparison } from '@/types';
import { logFailure } from '@/utils/logFailure';

interface HistoryState {
  /** Every stored record, newest first. */
  keys: RecordKey[];
  /** The records read so far, by id. Null marks one that is damaged. */
  records: Partial<Record<string, Comparison | null>>;
  /** The latest result, if it could not be stored. Its temporary files last until the next run or launch. */
  unsaved: FinishedRun | null;
}

export const useHistoryStore = create<HistoryState>(() => ({ keys: [], records: {}, unsaved: null }));
const { getState, setState } = useHistoryStore;

/** Home shows this many, so they are read at launch. The rest are read as they scroll into view. */
const READ_AT_LAUNCH = 3;

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes take turns, so that tidying never mistakes the files of a save in progress for orphans. */
function inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
  const result = lastChange.then(change, change);
  lastChange = result;
  return result;
}

const remember = (id: string, record: Comparison | null) =>
  setState(({ records }) => ({ records: { ...records, [id]: record } }));

const keyOf = (id: string) => getState().keys.find((key) => key.id === id);

export async function loadComparison(id: string): Promise<void> {
  const key = keyOf(id);
  if (!key || id in getState().records) return;
  const record = await readRecord(key).catch(logFailure('Reading a comparison'));
  if (keyOf(id) && !(id in getState().records)) remember(id, record ?? null);
}

export async function loadHistory(): Promise<void> {
  const keys = await listRecords();
  setState({ keys, records: {} });
  await Promise.all(keys.slice(0, READ_AT_LAUNCH).map(({ id }) => loadComparison(id)));
}

const tidy = (files: Files) => removeOrphans(files).catch(logFailure('Deleting orphaned files'));

export const tidyHistory = (files: Files): Promise<void> => inTurn(() => tidy(files));

/** Records go before their files, so an interruption leaves only orphans, which the next launch deletes. */
const removeMatchingRecords = (files: Files, isMatch: (key: RecordKey, index: number) => boolean) =>
  inTurn(async () => {
    const removedKeys = getState().keys.filter(isMatch);
    if (removedKeys.length === 0) return;
    await removeRecords(removedKeys);
    const isKept = (id: string) => !removedKeys.some((key) => key.id === id);
    setState(({ keys, records }) => ({
      keys: keys.filter(({ id }) => isKept(id)),
      records: Object.fromEntries(Object.entries(records).filter(([id]) => isKept(id))),
    }));
    await tidy(files);
  });

export const removeComparison = (files: Files, id: string): Promise<void> =>
  removeMatchingRecords(files, (key) => key.id === id);

/** Removes all but the newest `limit` comparisons, with their files. */
export const pruneHistory = (files: Files, limit: number): Promise<void> =>
  removeMatchingRecords(files, (_key, index) => index >= limit);

export const capKeptOriginals = (files: Files): Promise<void> => inTurn(() => capOriginals(files));

/** Files go first and the record last, in one write. If either fails, the result is held as `unsaved`. */
export const saveComparison = (files: Files, { comparison, sources }: FinishedRun): Promise<void> =>
  inTurn(async () => {
    try {
      for (const [path, uri] of Object.entries(sources)) await files.keep(uri, path);
      const earlier = await listRecords();
      const key = { sequence: (earlier.at(0)?.sequence ?? 0) + 1, id: comparison.id };
      await writeRecord(key, comparison);
      remember(comparison.id, comparison);
      setState({ keys: [key, ...earlier], unsaved: null });
    } catch (error) {
      logFailure('Saving a comparison')(error);
      setState({ unsaved: { comparison, sources } });
      await tidy(files);
    }
  });

/** Clears `unsaved` and deletes its temporary files. */
export function discardUnsavedComparison(files: Files): void {
  const { unsaved } = getState();
  if (!unsaved) return;
  setState({ unsaved: null });
  discardAll(files, Object.values(unsaved.sources));
}

/** Marks a photo of an open comparison as the user's own pick, or none with null. Rejects if not saved. */
export const setMyPick = (comparisonId: string, myPickPhotoId: string | null): Promise<void> =>
  inTurn(async () => {
    const { records, unsaved } = getState();
    if (unsaved?.comparison.id === comparisonId) {
      setState({ unsaved: { ...unsaved, comparison: { ...unsaved.comparison, myPickPhotoId } } });
      return;
    }
    const key = keyOf(comparisonId);
    const stored = records[comparisonId];
    if (!key || !stored) throw new Error('The comparison is not in the history.');
    const changed = { ...stored, myPickPhotoId };
    await writeRecord(key, changed);
    remember(comparisonId, changed);
  });
