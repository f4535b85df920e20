import type { Language } from '@winnow/contract';
import { createContext, use } from 'react';

import { formatsFor } from './formats';
import { directionOf } from './languages';

export const LanguageContext = createContext<Language>('en');

/** The language on screen, with its direction and its ways of writing numbers and dates. */
export function useLocale() {
  const language = use(LanguageContext);
  const direction = directionOf(language);
  return { language, direction, isRtl: direction === 'rtl', format: formatsFor(language) };
}
