import type { Language } from '@winnow/contract';
import type { ResourceKey } from 'i18next';

/** Every catalog is bundled, but one is evaluated only when its language is first used. */
export const CATALOGS: Partial<Record<Language, () => ResourceKey>> = {
  en: () => require('./locales/en.json'),
};
