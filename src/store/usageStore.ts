import { z } from 'zod';

import { incrementUsage } from '@/services/quota';
import type { UsageLog } from '@/types';

import { readClock } from './clockStore';
import { createPersistedStore } from './persisted';

const usageSchema = z.object({
  dateLocal: z.iso.date().catch('1970-01-01'),
  comparisonsUsed: z.int().nonnegative().catch(0),
});

export const useUsageStore = createPersistedStore<UsageLog>(
  'usage',
  usageSchema.extend({ previous: usageSchema.optional().catch(undefined) }),
);

export async function countComparison(): Promise<void> {
  await useUsageStore.setState((log) => incrementUsage(log, readClock().today));
}
