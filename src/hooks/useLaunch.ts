import { useEffect, useState } from 'react';

import type { Services } from '@/services/types';
import { readClock, startClock } from '@/store/clockStore';
import { recheckLicense, useEntitlementStore } from '@/store/entitlementStore';
import { loadHistory, tidyHistory, useHistoryStore } from '@/store/historyStore';
import { fitHistoryLimit, useSettingsStore } from '@/store/settingsStore';
import { useUsageStore } from '@/store/usageStore';
import { logFailure } from '@/utils/logFailure';
import { onForeground } from '@/utils/onForeground';

/** Deleting orphaned files lists a directory per comparison on the JS thread, so it waits for the first screen. */
const CLEANUP_DELAY_MS = 5000;

/** A phone keeps an app in memory for days, so a return to the foreground counts as a launch. */
function catchUp(services: Services) {
  readClock();
  recheckLicense(services).catch(logFailure('The licence check'));
}

async function loadStoredState(services: Services) {
  await Promise.all([
    useSettingsStore.persist.rehydrate(),
    useUsageStore.persist.rehydrate(),
    useEntitlementStore.persist.rehydrate(),
    loadHistory().catch(logFailure('Listing the history')),
    services.files.sweep().catch(logFailure('Deleting temporary files')),
  ]);
  fitHistoryLimit(useHistoryStore.getState().keys.length).catch(logFailure('Saving the history limit'));
  catchUp(services);
}

/** Loads the stored state and starts background maintenance. Returns true once the first screen can render. */
export function useLaunch(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void loadStoredState(services).then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (!isReady) return undefined;
    const stopClock = startClock();
    const cleanupTimer = setTimeout(() => void tidyHistory(services.files), CLEANUP_DELAY_MS);
    const unsubscribe = onForeground(() => catchUp(services));
    return () => {
      stopClock();
      clearTimeout(cleanupTimer);
      unsubscribe();
    };
  }, [isReady, services]);

  return isReady;
}
