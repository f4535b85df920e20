import path from 'node:path';

import { describe, expect, jest, test } from '@jest/globals';
import { LANGUAGES } from '@winnow/contract';

import { catalogFaults } from '../../test/catalogs';
import { CATALOGS } from './catalogs';

const LOCALES_DIRECTORY = path.join(__dirname, 'locales');

describe.each(LANGUAGES)('the %s catalog', (language) => {
  test('has every key, placeholder and plural form', () => {
    expect(catalogFaults(LOCALES_DIRECTORY, language)).toEqual([]);
  });

  test('is registered under its own language tag', () => {
    expect(CATALOGS[language]()).toBe(jest.requireActual(`./locales/${language}.json`));
  });
});
