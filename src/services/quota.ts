import type { Usage } from '@/types';

export const FREE_COMPARISONS_PER_DAY = 3;
export const FREE_MAX_PHOTOS = 4;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** YYYY-MM-DD in the phone's present time zone. */
export const localDate = (time: Date): string =>
  `${time.getFullYear()}-${twoDigits(time.getMonth() + 1)}-${twoDigits(time.getDate())}`;

const usedOn = (usage: Usage, today: string) => (usage.dateLocal === today ? usage.comparisonsUsed : 0);

export const comparisonsLeft = (usage: Usage, today: string): number =>
  Math.max(0, FREE_COMPARISONS_PER_DAY - usedOn(usage, today));

export const withOneMore = (usage: Usage, today: string): Usage => ({
  dateLocal: today,
  comparisonsUsed: usedOn(usage, today) + 1,
});
