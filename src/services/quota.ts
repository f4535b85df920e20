import type { Usage, UsageLog } from '@/types';

export const FREE_COMPARISONS_PER_DAY = 3;
export const FREE_MAX_PHOTOS = 4;

const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats `time` as YYYY-MM-DD in the device's current time zone. */
export const formatLocalDate = (time: Date): string =>
  `${time.getFullYear()}-${padToTwoDigits(time.getMonth() + 1)}-${padToTwoDigits(time.getDate())}`;

function getUsage(log: UsageLog, dateLocal: string): Usage {
  const entry = [log, log.previous].find((usage) => usage?.dateLocal === dateLocal);
  return { dateLocal, comparisonsUsed: entry?.comparisonsUsed ?? 0 };
}

export const countRemainingComparisons = (log: UsageLog, dateLocal: string): number =>
  Math.max(0, FREE_COMPARISONS_PER_DAY - getUsage(log, dateLocal).comparisonsUsed);

export const incrementUsage = (log: UsageLog, dateLocal: string): UsageLog => ({
  dateLocal,
  comparisonsUsed: getUsage(log, dateLocal).comparisonsUsed + 1,
  previous: log.dateLocal === dateLocal ? log.previous : getUsage(log, log.dateLocal),
});
