import { LANGUAGES, PURPOSES } from '@winnow/contract';
import { z } from 'zod';

import { APPEARANCES, HISTORY_LIMITS, type Settings } from '@/types';

import { createPersistedStore } from './persisted';

const LARGEST_LIMIT = Math.max(...HISTORY_LIMITS);

export const useSettingsStore = createPersistedStore<Settings>(
  'settings',
  z.object({
    language: z.enum(LANGUAGES).nullable().catch(null),
    lastPurpose: z.enum(PURPOSES).catch('social'),
    historyLimit: z.int().positive().max(LARGEST_LIMIT).catch(50),
    appearance: z.enum(APPEARANCES).catch('system'),
  }),
);

/**
 * A history that is longer than its limit means that the stored limit was lost. Raising it again keeps
 * one damaged setting from pruning comparisons. One extra is normal, if the app was killed after a save.
 */
export async function fitHistoryLimit(storedCount: number): Promise<void> {
  const fits = (limit: number) => storedCount <= limit + 1;
  if (fits(useSettingsStore.getState().historyLimit)) return;
  await changeSettings({ historyLimit: HISTORY_LIMITS.find(fits) ?? LARGEST_LIMIT });
}

/** Applies at once, and rejects if the change could not be saved. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  await useSettingsStore.setState(change);
}
