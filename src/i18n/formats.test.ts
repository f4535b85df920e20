import { expect, test } from '@jest/globals';

import { getFormats } from './formats';

const DATE = new Date(2027, 2, 14);

test.each([
  [4, '+4'],
  [0, '0'],
  [-12, '-12'],
])('formats a difference of %d as %s', (value, expected) => {
  expect(getFormats('en').difference(value)).toBe(expected);
});

test.each([
  ['en', 'Mar 14, 2027'],
  ['de', '14.03.2027'],
  ['ja', '2027/03/14'],
])('formats a date in %s as %s', (language, expected) => {
  expect(getFormats(language).date(DATE)).toBe(expected);
});

test('formats Arabic dates with Latin digits', () => {
  expect(getFormats('ar').date(DATE)).toContain('2027');
});
