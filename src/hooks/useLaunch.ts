import { useEffect, useState } from 'react';

import type { Services } from '@/services/types';
import { readClock, startClock } from '@/store/clockStore';
import { recheckLicense, useEntitlementStore } from '@/store/entitlementStore';
import { loadHistory, tidyHistory, useHistoryStore } from '@/store/historyStore';
import { fitHistoryLimit, useSettingsStore } from '@/store/settingsStore';
import { useUsageStore } from '@/store/usageStore';
import { logFailure } from '@/utils/logFailure';
import { onForeground } from '@/utils/onForeground';

/** A phone keeps an app in memory for days, so a return to the foreground counts as a launch. */
function catchUp(services: Services) {
  readClock();
  recheckLicense(services).catch(logFailure('The licence check'));
}

async function launch(services: Services) {
  await Promise.all([
    useSettingsStore.persist.rehydrate(),
    useUsageStore.persist.rehydrate(),
    useEntitlementStore.persist.rehydrate(),
    loadHistory().catch(logFailure('Listing the history')),
    services.files.sweep().catch(logFailure('Deleting temporary files')),
  ]);
  fitHistoryLimit(useHistoryStore.getState().keys.length).catch(logFailure('Saving the history limit'));
  catchUp(services);
  void tidyHistory(services.files);
}

/** Reads what is stored and starts the upkeep. True once the first screen can be drawn. */
export function useLaunch(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void launch(services).then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (!isReady) return undefined;
    const stopClock = startClock();
    const stopWatching = onForeground(() => catchUp(services));
    return () => {
      stopClock();
      stopWatching();
    };
  }, [isReady, services]);

  return isReady;
}
