export const LANGUAGES = [
  'en',
  'es',
  'pt-BR',
  'fr',
  'de',
  'it',
  'nl',
  'pl',
  'tr',
  'ru',
  'uk',
  'ar',
  'hi',
  'id',
  'vi',
  'th',
  'ja',
  'ko',
  'zh-Hans',
] as const;
export type Language = (typeof LANGUAGES)[number];

function primarySubtag(tag: string): string {
  const primary = tag.trim().toLowerCase().split(/[-_]/)[0];
  // Android before 15 reports Indonesian by its withdrawn code.
  return primary === 'in' ? 'id' : primary;
}

/** The supported language nearest to the first of these BCP 47 tags that has one, else English. */
export function nearestLanguage(...tags: string[]): Language {
  for (const tag of tags) {
    const match = LANGUAGES.find((language) => primarySubtag(language) === primarySubtag(tag));
    if (match) return match;
  }
  return 'en';
}
