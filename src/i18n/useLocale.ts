import { getFormats } from './formats';
import { useShownLanguage } from './instance';
import { directionOf } from './languages';

/** The language on screen, with its direction and its ways of writing numbers and dates. */
export function useLocale() {
  const language = useShownLanguage() ?? 'en';
  const direction = directionOf(language);
  return { language, direction, isRtl: direction === 'rtl', format: getFormats(language) };
}
