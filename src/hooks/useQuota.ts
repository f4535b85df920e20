import { countRemainingComparisons, FREE_COMPARISONS_PER_DAY } from '@/services/quota';
import { useClockStore } from '@/store/clockStore';
import { useUsageStore } from '@/store/usageStore';

/** Today's free comparisons. */
export function useQuota(): { left: number; total: number } {
  const today = useClockStore((clock) => clock.today);
  const left = useUsageStore((usage) => countRemainingComparisons(usage, today));
  return { left, total: FREE_COMPARISONS_PER_DAY };
}
