// Hermes has no Intl.PluralRules, and i18next looks for it as it loads.
import 'intl-pluralrules';

import type { Language } from '@winnow/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import { CATALOGS } from './catalogs';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const NAMESPACE = 'translation';

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: {},
  // A test holds every catalog complete, so no second language is loaded to fall back on.
  fallbackLng: false,
  load: 'currentOnly',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Undefined until the first catalog is loaded. */
export const useShownLanguage = create<Language | undefined>(() => undefined);

/** Loads the catalog of `language` and switches to it synchronously. */
export function showLanguage(language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, NAMESPACE, CATALOGS[language]());
  void i18n.changeLanguage(language);
  useShownLanguage.setState(language);
}
