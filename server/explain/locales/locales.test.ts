import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '@winnow/contract';

import { catalogFaults } from '../../../test/catalogs';

for (const language of LANGUAGES) {
  test(`the server's ${language} catalog is complete`, () => {
    assert.deepEqual(catalogFaults(import.meta.dirname, language), []);
  });
}
