import type { Language, Purpose } from '@winnow/contract';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The largest keeps the history inside Android's 6 MB for AsyncStorage. */
export const HISTORY_LIMITS = [10, 25, 50, 100, 200] as const;

export interface Settings {
  /** Null follows the system. */
  language: Language | null;
  lastPurpose: Purpose;
  historyLimit: number;
  appearance: Appearance;
}
