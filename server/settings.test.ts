import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';

import { readSettings } from './settings';

test('the defaults are private, and an empty variable counts as unset', () => {
  assert.deepEqual(readSettings({ PORT: '', TRUST_PROXY: ' ' }).settings, {
    port: 8787,
    host: '127.0.0.1',
    workers: Math.min(8, availableParallelism()),
    rateLimitPerMinute: 30,
    trustedProxies: 0,
    corsOrigins: [],
    logLevel: 'info',
  });
});

test('origins are read as people paste them', () => {
  const { settings } = readSettings({ CORS_ORIGINS: ' https://Example.com/ , http://localhost:8081,' });
  assert.deepEqual(settings.corsOrigins, ['https://example.com', 'http://localhost:8081']);
});

test('any kind of address can be listened on', () => {
  for (const HOST of ['0.0.0.0', '::', 'localhost']) assert.equal(readSettings({ HOST }).settings.host, HOST);
});

test('proxies are trusted by count or by address', () => {
  const read = (TRUST_PROXY) => readSettings({ TRUST_PROXY }).settings.trustedProxies;
  assert.deepEqual(['off', 'false', '0', 'true', '1', '2'].map(read), [0, 0, 0, 1, 1, 2]);
  assert.deepEqual(read('10.0.0.0/8, ::1,loopback'), ['10.0.0.0/8', '::1', 'loopback']);
});

test('every bad setting is named, once, with what it must be', () => {
  const bad = {
    PORT: '80a',
    HOST: 'http://localhost',
    WORKERS: '0',
    RATE_LIMIT_PER_MINUTE: '1.5',
    TRUST_PROXY: 'nginx',
    CORS_ORIGINS: 'example.com,localhost:8081',
    LOG_LEVEL: 'loud',
  };
  const { settings, problems } = readSettings(bad);
  assert.equal(settings, undefined);
  assert.deepEqual(
    problems.map((problem) => problem.split(' must ')[0]),
    Object.keys(bad),
  );
});
