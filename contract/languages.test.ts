import { expect, test } from '@jest/globals';

import { LANGUAGES, nearestLanguage } from './languages';

test('each of the 19 languages finds itself', () => {
  expect(new Set(LANGUAGES).size).toBe(19);
  expect(LANGUAGES.map((language) => nearestLanguage(language))).toEqual(LANGUAGES);
});

test.each([
  [['pt-PT'], 'pt-BR'],
  [['de_AT'], 'de'],
  [['ZH-cn'], 'zh-Hans'],
  [['in-ID'], 'id'],
  [['sv-SE', 'fr-CA', 'en'], 'fr'],
  [['sv'], 'en'],
  [[], 'en'],
])('%j is served in %s', (tags, language) => {
  expect(nearestLanguage(...tags)).toBe(language);
});
