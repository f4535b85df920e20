import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { assertRefusal } from '../../test/backend/assertions.mjs';
import { formOf } from '../../test/backend/client.mjs';
import { encode, openConnection } from '../../test/backend/rawHttp.mjs';
import { BLUE, RED, startStubbedApp } from '../../test/backend/stubbedApp.mjs';
import { MAX_REQUEST_BYTES, MB } from './limits';

const { headers, body, head } = await encode(formOf({ purpose: 'social', photos: [RED, BLUE, RED] }));

test('an unknown path is a 404, whatever is sent to it', async (t) => {
  const server = await startStubbedApp(t);
  await assertRefusal(fetch(`${server.url}/`), 404, 'not_found', /\/compare/);
  await assertRefusal(server.post('/rank', body, { headers }), 404, 'not_found');
  await assertRefusal(
    server.post('/rank', '{', { headers: { 'content-type': 'application/json' } }),
    404,
    'not_found',
  );
});

test('a wrong method is a 405 that names the right one', async (t) => {
  const server = await startStubbedApp(t);
  const response = await fetch(`${server.url}/compare?purpose=pet`);
  assert.equal(response.headers.get('allow'), 'POST');
  await assertRefusal(response, 405, 'method_not_allowed', /POST/);
  await assertRefusal(server.post('/health', 'hello'), 405, 'method_not_allowed', /GET/);
});

test('a body that is not a multipart form is a 415', async (t) => {
  const server = await startStubbedApp(t);
  await assertRefusal(server.post('/compare', undefined), 415, 'not_multipart');
  for (const type of ['application/json', 'image/jpeg', 'multipart/mixed; boundary=a', 'nonsense']) {
    await assertRefusal(
      server.post('/enhance', RED, { headers: { 'content-type': type } }),
      415,
      'not_multipart',
    );
  }
});

test('a form with no boundary, or the wrong one, is a 400', async (t) => {
  const server = await startStubbedApp(t);
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=other']) {
    const reply = server.post('/compare', body, { headers: { 'content-type': type } });
    await assertRefusal(reply, 400, 'malformed_request', /multipart/);
  }
});

test('a form cut short anywhere is a 400, never a comparison of what arrived', async (t) => {
  const server = await startStubbedApp(t, {}, 5000);
  for (let length = 1; length < body.lastIndexOf('--'); length += 3) {
    await assertRefusal(
      server.post('/compare', body.subarray(0, length), { headers }),
      400,
      'malformed_request',
    );
  }
});

test('broken HTTP and a broken URL are refused in the same shape', async (t) => {
  const server = await startStubbedApp(t);
  await assertRefusal(fetch(`${server.url}/%zz`), 400, 'malformed_request');
  const { socket, reply } = await openConnection(server.url);
  socket.write('hello\r\n\r\n');
  await assertRefusal(reply(), 400, 'malformed_request');
});

test('a declared length over the limit is refused before the body is sent', async (t) => {
  const server = await startStubbedApp(t);
  const { socket } = await openConnection(server.url);
  socket.write(head(MAX_REQUEST_BYTES + 1));
  assert.match(String(await once(socket, 'data')), /^HTTP\/1.1 413 [^]*"request_too_large"/);
});

test('an undeclared length over the limit is refused as it arrives', async (t) => {
  const server = await startStubbedApp(t);
  async function* oversized() {
    yield body.subarray(0, body.indexOf(BLUE));
    for (let sent = 0; sent <= MAX_REQUEST_BYTES; sent += MB) yield Buffer.alloc(MB);
  }
  const reply = server.post('/compare', oversized(), { headers, duplex: 'half' });
  await assertRefusal(reply, 413, 'request_too_large', /32 MB/);
});

test('a client that reads nothing until it has sent everything still gets its refusal', async (t) => {
  const server = await startStubbedApp(t, { RATE_LIMIT_PER_MINUTE: '1' });
  const album = await encode(formOf({ photos: Array(100).fill(Buffer.concat([RED], MB / 4)) }));
  for (const code of ['too_many_parts', 'rate_limited']) {
    const { socket } = await openConnection(server.url);
    socket.write(album.head());
    assert.ifError(await new Promise((resolve) => socket.write(album.body, resolve)));
    assert.match(String(await once(socket, 'data')), RegExp(code));
    socket.destroy();
  }
});

test('a fault is a 500 that tells the log more than the client', async (t) => {
  const server = await startStubbedApp(t);
  server.judges.work = () => Promise.reject(new Error('Worker exited unexpectedly'));
  await assertRefusal(server.compare([RED, BLUE]), 500, 'internal_error', /^The server failed. Try again.$/);
  assert.match(server.logLines.join(''), /Worker exited unexpectedly/);
});
