import { expect, test } from '@jest/globals';

import { getFormats } from './formats';
import { detectScript } from './script';

test.each([
  ['Tiếng Việt', 'alphabetic'],
  ['Українська', 'alphabetic'],
  ['Winnow بريميوم', 'arabic'],
  ['हिन्दी', 'stacked'],
  ['ไทย', 'stacked'],
  ['日本語', 'eastAsian'],
  ['한국어', 'eastAsian'],
])('detects "%s" as %s', (text, expected) => {
  expect(detectScript(text)).toBe(expected);
});

test('detects a numeric Arabic date as arabic', () => {
  expect(detectScript(getFormats('ar').date(new Date(2027, 0, 8)))).toBe('arabic');
});
