import { expect, test } from '@jest/globals';

import { addBidiControls } from './bidi';

test('isolates each rank as a left-to-right run', () => {
  expect(addBidiControls('بين #1 و#2')).toBe('بين \u2066#1\u2069 و\u2066#2\u2069');
});

test('prefixes a right-to-left mark when the first letter is Latin', () => {
  expect(addBidiControls('Winnow مشغول')).toBe('\u200FWinnow مشغول');
});

test('leaves text that starts with an Arabic letter unchanged', () => {
  expect(addBidiControls('تطبيق Winnow')).toBe('تطبيق Winnow');
});
