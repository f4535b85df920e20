import type { FlawCode, Language } from '@winnow/contract';
import { createInstance } from 'i18next';

import type { Cause, Topic } from '../judge/causes';
import type { ContentRequirement } from '../judge/purposes';
import { CATALOGS } from './locales';

type Catalog = typeof CATALOGS.en;

type Key =
  | `lost.${Cause}`
  | `unsuited.${ContentRequirement}`
  | `winnerAvoids.${Exclude<FlawCode, 'near_duplicate'>}`
  | `won.${Topic | 'purpose' | 'narrowly' | 'overall'}`
  | `beatsWinner.${Topic}`
  | `general.${keyof Catalog['general']}`;

/** A sentence may have other wordings, under its key and one of these suffixes. */
export type Variant = 'left' | 'middle' | 'right' | 'several' | 'group';

/** Gives the first of the variants that the sentence has, else the sentence itself. */
export type Say = (key: Key, variants?: Variant[], values?: Record<string, string | number>) => string;

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    Object.entries(CATALOGS).map(([language, translation]) => [language, { translation }]),
  ),
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

export const sentencesIn =
  (language: Language): Say =>
  (key, variants = [], values = {}) =>
    i18n.t([...variants.map((variant) => `${key}_${variant}`), key], { lng: language, replace: values });
