import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formOf } from '../../test/backend/client.mjs';
import { BLUE, RED, startStubbedApp } from '../../test/backend/stubbedApp.mjs';

const TEXT = 'Zanzibar"\r\nSet-Cookie: <b>{{count}}</b>';

test('nothing that a client sends comes back in a refusal or a header, or reaches the log', async (t) => {
  const server = await startStubbedApp(t, { TRUST_PROXY: '1' });
  server.logLines.length = 0;
  server.enhancers.work = () => Promise.reject(new Error('A fault.'));
  const headers = { 'x-forwarded-for': '192.0.2.7', 'user-agent': 'Zanzibar', 'request-id': 'Zanzibar' };
  const named = (field, ...photos) => {
    const form = formOf({ purpose: 'social', language: TEXT, [TEXT]: TEXT });
    for (const photo of photos) form.append(field, new Blob([photo]), TEXT);
    return form;
  };

  const replies = await Promise.all([
    server.post('/compare?Zanzibar', named('photos', RED, BLUE), { headers }),
    server.post('/compare', named('photos', RED, TEXT), { headers }),
    server.post('/enhance', named('photo', RED), { headers }),
    server.compare([RED, BLUE], { purpose: TEXT }, { headers }),
    server.compare([RED, BLUE], { hints: TEXT }, { headers }),
    server.compare([RED, BLUE], { hints: JSON.stringify([{ [TEXT]: 1 }, { faceCount: TEXT }]) }, { headers }),
    server.post('/compare', TEXT, { headers: { 'content-type': 'text/Zanzibar' } }),
    server.post('/Zanzibar', TEXT, { headers }),
    server.post('/Zanzibar%zz', TEXT, { headers }),
  ]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 422, 500, 400, 400, 400, 415, 404, 400],
  );
  for (const reply of replies) assert.doesNotMatch([...reply.headers] + (await reply.text()), /zanzibar/i);
  assert.doesNotMatch(server.logLines.join(''), /zanzibar|192\.0\.2\.7|127\.0\.0\.1|"Buffer"/i);
});

test('a request leaves one line in the log: its route, outcome and duration', async (t) => {
  const server = await startStubbedApp(t);
  server.logLines.length = 0;
  await server.health();
  await server.compare([RED, BLUE]);
  await server.compare([RED]);
  const lines = server.logLines.map((line) => {
    const { level, time, pid, hostname, reqId, ms, ...rest } = JSON.parse(line);
    return { ...rest, ms: typeof ms };
  });
  assert.deepEqual(lines, [
    { msg: 'request', route: '/compare', status: 200, ms: 'number' },
    { msg: 'request', route: '/compare', status: 400, code: 'wrong_photo_count', ms: 'number' },
  ]);
});
