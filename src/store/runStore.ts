import { MIN_PHOTOS, type Purpose } from '@winnow/contract';
import { create } from 'zustand';

import { failureOf, type RunFailure } from '@/services/comparison/failure';
import { runComparison, type FinishedRun, type Stage } from '@/services/comparison/run';
import { discardAll } from '@/services/discardAll';
import { grantsPremium } from '@/services/license';
import { comparisonsLeft, FREE_MAX_PHOTOS } from '@/services/quota';
import type { DeviceServices, Files } from '@/services/types';
import type { PickedPhoto } from '@/types';
import { logFailure } from '@/utils/logFailure';

import { readClock } from './clockStore';
import { useEntitlementStore } from './entitlementStore';
import { pruneHistory, saveComparison } from './historyStore';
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

/** From the moment that a valid reply is accepted, the comparison counts and is saved. */
async function finish(files: Files, finished: FinishedRun, photos: PickedPhoto[], isFree: boolean) {
  if (isFree) countComparison().catch(logFailure('Saving the count of comparisons'));
  await saveComparison(files, finished);
  useSelectionStore.setState({ photos: [] });
  const inGallery = photos.filter(({ assetId }) => assetId !== null).map(({ uri }) => uri);
  discardAll(files, inGallery);
  pruneHistory(files, useSettingsStore.getState().historyLimit).catch(logFailure('Pruning the history'));
}

/** Compares the selected photos, if the tier allows it. The store follows the run. */
export function startRun(services: DeviceServices, purpose: Purpose, language: string): StartOutcome {
  if (useRunStore.getState().run.status === 'pending') return 'already_running';
  changeSettings({ lastPurpose: purpose }).catch(logFailure('Saving the last purpose'));

  const { photos } = useSelectionStore.getState();
  const { now, today } = readClock();
  const isFree = !grantsPremium(useEntitlementStore.getState(), now);
  if (photos.length < MIN_PHOTOS) return 'too_few';
  if (isFree && photos.length > FREE_MAX_PHOTOS) return 'too_many';
  if (isFree && comparisonsLeft(useUsageStore.getState(), today) === 0) return 'quota_used';

  controller = new AbortController();
  const { signal } = controller;
  const report = (run: Run) => {
    if (!signal.aborted) useRunStore.setState({ run });
  };
  const onProgress = (stage: Stage, photosDone: number) => report({ status: 'pending', stage, photosDone });

  runComparison(services, { photos, purpose, language, signal, onProgress })
    .then(async (finished) => {
      await finish(services.files, finished, photos, isFree);
      report({ status: 'done', comparisonId: finished.comparison.id });
    })
    .catch((error: unknown) => {
      if (!signal.aborted) report({ status: 'failed', ...failureOf(error) });
    });
  return 'started';
}

/** Abandons a pending run, or forgets one that has ended. */
export function cancelRun(): void {
  controller.abort();
  useRunStore.setState({ run: { status: 'idle' } });
}
