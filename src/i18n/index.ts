export { showLanguage } from './instance';
export { directionOf, LANGUAGE_NAMES, type Direction } from './languages';
export { LanguageContext, useLocale } from './useLocale';
