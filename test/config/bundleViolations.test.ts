import { expect, test } from '@jest/globals';

import { findBundleViolations } from '../../tools/bundleViolations';

const PRODUCTION_PATHS = ['/index.tsx', '/src/App.tsx', '/node_modules/library/dev/index.js'];

test('accepts a bundle of production modules', () => {
  expect(findBundleViolations('', PRODUCTION_PATHS)).toEqual([]);
});

test.each(['/dev/providers/index.ts', '/test/replies.ts', '/app/picker.test.tsx'])(
  'reports the module %s',
  (sourcePath) => {
    expect(findBundleViolations('', [...PRODUCTION_PATHS, sourcePath])).toEqual([
      expect.stringContaining(sourcePath),
    ]);
  },
);

test('reports a test key in the code', () => {
  expect(findBundleViolations('key.startsWith("TEST-")', PRODUCTION_PATHS)).toEqual([
    expect.stringContaining('TEST-'),
  ]);
});

test('reports a source map with an unknown path format', () => {
  expect(findBundleViolations('', ['../index.tsx'])).toEqual([expect.stringContaining('does not list')]);
});
