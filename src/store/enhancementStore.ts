import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { ApiError } from '@/api/errors';
import { discardAll } from '@/services/discardAll';
import { enhanceOriginal, type EnhancedPhoto } from '@/services/enhance/enhanceOriginal';
import type { DeviceServices } from '@/services/types';
import { logFailure } from '@/utils/logFailure';

export type EnhanceFailure = 'offline' | 'server' | 'device';

export interface Enhancement {
  id: string;
  photoId: string;
  state: 'requested' | 'ready' | 'kept' | 'discarded' | 'failed';
  /** The full-size result, from when it is ready until the screen is left. */
  tempPath: string | null;
  savedAssetUri: string | null;
  result: Omit<EnhancedPhoto, 'uri'> | null;
  failure: EnhanceFailure | null;
  /** After a denied or failed save the result is still ready, and can be kept again. */
  save: 'idle' | 'pending' | 'denied' | 'failed';
}

function failureOf(error: unknown): EnhanceFailure {
  if (error instanceof ApiError) return error.code === 'offline' ? 'offline' : 'server';
  logFailure('Enhancing')(error);
  return 'device';
}

/** One visit to the Enhance screen. */
export function createEnhancement(services: DeviceServices, photoId: string, originalUri: string) {
  const requested = (): Enhancement => ({
    id: randomUUID(),
    photoId,
    state: 'requested',
    tempPath: null,
    savedAssetUri: null,
    result: null,
    failure: null,
    save: 'idle',
  });
  const store = createStore(requested);
  let controller = new AbortController();
  let saving = Promise.resolve();

  async function request() {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    store.setState(requested());
    try {
      const { uri, ...result } = await enhanceOriginal(services, originalUri, signal);
      if (signal.aborted) discardAll(services.files, [uri]);
      else store.setState({ state: 'ready', tempPath: uri, result });
    } catch (error) {
      if (!signal.aborted) store.setState({ state: 'failed', failure: failureOf(error) });
    }
  }

  async function addToGallery(uri: string) {
    store.setState({ save: 'pending' });
    const outcome = await services.gallery.save(uri).catch(logFailure('Saving an enhanced photo'));
    if (outcome?.status === 'saved')
      store.setState({ state: 'kept', savedAssetUri: outcome.uri, save: 'idle' });
    else store.setState({ save: outcome?.status ?? 'failed' });
  }

  function keep() {
    const { state, tempPath, save } = store.getState();
    if (state === 'ready' && tempPath && save !== 'pending') saving = addToGallery(tempPath);
    return saving;
  }

  /** Stops the request and deletes the temporary file, once any save has finished reading it. */
  async function leave() {
    controller.abort();
    const { state, tempPath } = store.getState();
    store.setState({
      tempPath: null,
      state: state === 'requested' || state === 'ready' ? 'discarded' : state,
    });
    await saving;
    if (tempPath) discardAll(services.files, [tempPath]);
  }

  return { store, request, keep, leave };
}
