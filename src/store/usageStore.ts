import { z } from 'zod';

import { withOneMore } from '@/services/quota';
import type { Usage } from '@/types';

import { readClock } from './clockStore';
import { createPersistedStore } from './persisted';

export const useUsageStore = createPersistedStore<Usage>(
  'usage',
  z.object({ dateLocal: z.iso.date().catch('1970-01-01'), comparisonsUsed: z.int().nonnegative().catch(0) }),
);

export async function countComparison(): Promise<void> {
  await useUsageStore.setState((usage) => withOneMore(usage, readClock().today));
}
