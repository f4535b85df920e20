import { MIN_PHOTOS, type Purpose } from '@winnow/contract';
import { create } from 'zustand';

import { failureOf, type RunFailure } from '@/services/comparison/failure';
import { runComparison, type FinishedRun, type Stage } from '@/services/comparison/run';
import { discardAll } from '@/services/discardAll';
import { grantsPremium } from '@/services/license';
import { countRemainingComparisons, FREE_MAX_PHOTOS } from '@/services/quota';
import type { DeviceServices, Files } from '@/services/types';
import { logFailure } from '@/utils/logFailure';

import { readClock } from './clockStore';
import { useEntitlementStore } from './entitlementStore';
import {
  capKeptOriginals,
  discardUnsavedComparison,
  pruneHistory,
  removeComparison,
  saveComparison,
  useHistoryStore,
} from './historyStore';
import { useSelectionStore } from './selectionStore';
import { changeSettings, useSettingsStore } from './settingsStore';
import { countComparison, useUsageStore } from './usageStore';

export type Run =
  | { status: 'idle' }
  | { status: 'pending'; stage: Stage; photosDone: number }
  | ({ status: 'failed' } & RunFailure)
  | { status: 'done'; comparisonId: string };

export type StartOutcome = 'started' | 'already_running' | 'too_few' | 'too_many' | 'quota_used';

export const useRunStore = create<{ run: Run }>(() => ({ run: { status: 'idle' } }));

let controller = new AbortController();

/** Hands the photos over to the history: the selection empties, and the run's last files go. */
function handOver(files: Files, thumbnails: string[]) {
  const picked = useSelectionStore.getState().photos.map(({ uri }) => uri);
  const stillShown = Object.values(useHistoryStore.getState().unsaved?.sources ?? {});
  const spent = [...picked, ...thumbnails].filter((uri) => !stillShown.includes(uri));
  useSelectionStore.setState({ photos: [] });
  discardAll(files, spent);
  pruneHistory(files, useSettingsStore.getState().historyLimit).catch(logFailure('Pruning the history'));
  capKeptOriginals(files).catch(logFailure('Capping the copies of originals'));
}

/** Saves and counts `finished`, or rolls the save back if `signal` was aborted during it. */
async function finishRun(files: Files, finished: FinishedRun, signal: AbortSignal, isFree: boolean) {
  const { comparison, sources } = finished;
  const thumbnailUris = comparison.photos.map(({ thumbPath }) => sources[thumbPath]);
  await saveComparison(files, finished);
  if (signal.aborted) {
    // A failed save set `unsaved`, whose sources include picker copies that the selection still uses.
    useHistoryStore.setState({ unsaved: null });
    discardAll(files, thumbnailUris);
    await removeComparison(files, comparison.id).catch(logFailure('Removing a cancelled comparison'));
    return;
  }
  if (isFree) countComparison().catch(logFailure('Saving the count of comparisons'));
  useRunStore.setState({ run: { status: 'done', comparisonId: comparison.id } });
  handOver(files, thumbnailUris);
}

/** Starts comparing the selected photos if the tier's limits allow it. Progress goes to `useRunStore`. */
export function startRun(services: DeviceServices, purpose: Purpose, language: string): StartOutcome {
  if (useRunStore.getState().run.status === 'pending') return 'already_running';
  changeSettings({ lastPurpose: purpose }).catch(logFailure('Saving the last purpose'));

  const { photos } = useSelectionStore.getState();
  const { now, today } = readClock();
  const isFree = !grantsPremium(useEntitlementStore.getState(), now);
  if (photos.length < MIN_PHOTOS) return 'too_few';
  if (isFree && photos.length > FREE_MAX_PHOTOS) return 'too_many';
  if (isFree && countRemainingComparisons(useUsageStore.getState(), today) === 0) return 'quota_used';

  // An unsaved result means that the disk is full, and this run needs the space.
  discardUnsavedComparison(services.files);

  controller = new AbortController();
  const { signal } = controller;
  const setRunState = (run: Run) => {
    if (!signal.aborted) useRunStore.setState({ run });
  };
  const onProgress = (stage: Stage, photosDone: number) =>
    setRunState({ status: 'pending', stage, photosDone });

  runComparison(services, { photos, purpose, language, signal, onProgress })
    .then((finished) => finishRun(services.files, finished, signal, isFree))
    .catch((error: unknown) => {
      if (!signal.aborted) setRunState({ status: 'failed', ...failureOf(error) });
    });
  return 'started';
}

/** Abandons a pending run, or forgets one that has ended. */
export function cancelRun(): void {
  controller.abort();
  useRunStore.setState({ run: { status: 'idle' } });
}
