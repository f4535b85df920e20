import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../test/backend/assertions.mjs';
import { BLUE, RED, startStubbedApp } from '../../test/backend/stubbedApp.mjs';

const PAGE = 'https://app.example';

async function statusesWhenForwarded(t, TRUST_PROXY, chains) {
  const server = await startStubbedApp(t, { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY });
  const statuses = [];
  for (const chain of chains) {
    statuses.push((await server.compare([RED, BLUE], {}, { headers: { 'x-forwarded-for': chain } })).status);
  }
  return statuses;
}

test('one rate limit covers both endpoints, but not /health', async (t) => {
  const server = await startStubbedApp(t, { RATE_LIMIT_PER_MINUTE: '2' });
  for (let i = 0; i < 5; i++) await server.health();
  assert.equal((await server.compare([RED, BLUE])).status, 200);
  assert.equal((await server.enhance(RED)).status, 200);

  const refused = await server.compare([RED, BLUE]);
  assert.match(refused.headers.get('retry-after'), /^[1-9]\d?$/);
  await assertRefusal(refused, 429, 'rate_limited');
  assert.equal((await server.health()).status, 200);
});

test('a forwarded address counts only behind a trusted proxy', async (t) => {
  const twoClients = ['192.0.2.1', '192.0.2.2'];
  assert.deepEqual(await statusesWhenForwarded(t, undefined, twoClients), [200, 429]);
  assert.deepEqual(await statusesWhenForwarded(t, '198.51.100.0/24', twoClients), [200, 429]);
  assert.deepEqual(await statusesWhenForwarded(t, 'loopback', twoClients), [200, 200]);
  assert.deepEqual(await statusesWhenForwarded(t, '1', twoClients), [200, 200]);
});

test('behind a proxy, only the address that the proxy added counts', async (t) => {
  const oneClient = ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'];
  for (const trusted of ['true', 'loopback']) {
    assert.deepEqual(await statusesWhenForwarded(t, trusted, oneClient), [200, 429]);
  }
});

test('an allowed page can read every reply, and Retry-After', async (t) => {
  const server = await startStubbedApp(t, { CORS_ORIGINS: PAGE, RATE_LIMIT_PER_MINUTE: '3' });
  const headers = { origin: PAGE };
  const replies = [
    await fetch(`${server.url}/compare`, {
      method: 'OPTIONS',
      headers: { ...headers, 'access-control-request-method': 'POST' },
    }),
    await server.compare([RED, BLUE], {}, { headers }),
    await server.compare([RED], {}, { headers }),
    await server.post('/compare', 'text', { headers }),
    await server.compare([RED, BLUE], {}, { headers }),
    await server.post('/nowhere', 'text', { headers }),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [204, 200, 400, 415, 429, 404],
  );
  for (const reply of replies) {
    assert.equal(reply.headers.get('access-control-allow-origin'), PAGE);
    assert.equal(reply.headers.get('access-control-expose-headers'), 'Retry-After');
  }
});

test('no other page is allowed, and by default none', async (t) => {
  for (const CORS_ORIGINS of [undefined, 'https://other.example']) {
    const server = await startStubbedApp(t, { CORS_ORIGINS });
    const reply = await server.compare([RED, BLUE], {}, { headers: { origin: PAGE } });
    assert.equal(reply.headers.get('access-control-allow-origin'), null);
  }
});
