import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { afterEach, expect, jest, test } from '@jest/globals';

import createProductionConfig from '../../app.config';
import english from '../../src/i18n/locales/en.json';

const projectRoot = path.join(__dirname, '../..');

function buildWith(address) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: address });
  return createProductionConfig({ projectRoot });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a production build fails with the server address %j',
  (address) => {
    expect(() => buildWith(address)).toThrow('https address');
  },
);

test('a production build names only pictures that exist', () => {
  const pictures = JSON.stringify(buildWith('https://api.example.com')).match(/[^"]+\.png/g);
  expect(pictures.filter((picture) => existsSync(path.join(projectRoot, picture)))).toHaveLength(4);
});

test('the native projects ask for photos only, and are not backed up', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const { ios, android } = JSON.parse(String(output))._internal.modResults;

  expect(
    Object.entries(ios.infoPlist).filter(([key]) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key)),
  ).toEqual([
    ['NSPhotoLibraryUsageDescription', english.permissions.readPhotos],
    ['NSPhotoLibraryAddUsageDescription', english.permissions.addPhotos],
  ]);

  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(application[0].$).toMatchObject({ 'android:allowBackup': 'false', 'android:supportsRtl': 'true' });
});
