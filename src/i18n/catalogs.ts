import type { Language } from '@winnow/contract';
import type { ResourceKey } from 'i18next';

/** Every catalog is bundled, but each is evaluated only when its language is first used. */
export const CATALOGS: Record<Language, () => ResourceKey> = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
  tr: () => require('./locales/tr.json'),
  ru: () => require('./locales/ru.json'),
  uk: () => require('./locales/uk.json'),
  ar: () => require('./locales/ar.json'),
  hi: () => require('./locales/hi.json'),
  id: () => require('./locales/id.json'),
  vi: () => require('./locales/vi.json'),
  th: () => require('./locales/th.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
};
