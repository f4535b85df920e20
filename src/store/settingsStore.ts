import { LANGUAGES, PURPOSES } from '@winnow/contract';
import { z } from 'zod';

import { APPEARANCES, HISTORY_LIMITS, type Settings } from '@/types';

import { createPersistedStore } from './persisted';

export const useSettingsStore = createPersistedStore<Settings>(
  'settings',
  z.object({
    language: z.enum(LANGUAGES).nullable().catch(null),
    lastPurpose: z.enum(PURPOSES).catch('social'),
    historyLimit: z
      .int()
      .positive()
      .max(Math.max(...HISTORY_LIMITS))
      .catch(50),
    appearance: z.enum(APPEARANCES).catch('system'),
  }),
);

/** Applies at once, and rejects if the change could not be saved. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  await useSettingsStore.setState(change);
}
