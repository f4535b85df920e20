export { showLanguage, useShownLanguage } from './instance';
export { directionOf, LANGUAGE_NAMES, type Direction } from './languages';
export { useLocale } from './useLocale';
