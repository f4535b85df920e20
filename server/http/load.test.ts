import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { REQUEST_TIMEOUT_MS } from '@winnow/contract';

import { assertRefusal, eventually } from '../../test/backend/assertions.mjs';
import { formOf } from '../../test/backend/client.mjs';
import { encode, openConnection } from '../../test/backend/rawHttp.mjs';
import { BLUE, RED, startStubbedApp } from '../../test/backend/stubbedApp.mjs';
import { DEADLINE_MS, MAX_HELD_BYTES, MAX_REQUEST_BYTES, REQUESTS_PER_WORKER as CAPACITY } from './limits';

const PAIR = [RED, BLUE];
const { body, head } = await encode(formOf({ purpose: 'social', photos: PAIR }));
const HALF_A_BODY = body.subarray(0, body.indexOf(BLUE));

const times = (count, make) => Array.from({ length: count }, make);
const statuses = async (replies) => (await Promise.all(replies)).map(({ status }) => status);

async function fillQueue(server, init?) {
  server.judges.hold();
  const replies = times(CAPACITY, () => server.compare(PAIR, {}, init));
  await eventually(() => server.judges.signals.length === CAPACITY * PAIR.length);
  return replies;
}

test('at ten times capacity, the rest are refused without waiting and the admitted are answered', async (t) => {
  const server = await startStubbedApp(t);
  const admitted = await fillQueue(server);
  for (const refused of await Promise.all(times(9 * CAPACITY, () => server.compare(PAIR)))) {
    assert.equal(refused.headers.get('retry-after'), '5');
    await assertRefusal(refused, 503, 'busy');
  }
  assert.equal((await server.health()).status, 200);

  server.judges.release();
  assert.deepEqual(await statuses(admitted), Array(CAPACITY).fill(200));
  assert.equal((await server.compare(PAIR)).status, 200);
});

test('a full Enhance queue holds no comparison up', async (t) => {
  const server = await startStubbedApp(t);
  server.enhancers.hold();
  const admitted = times(CAPACITY, () => server.enhance(RED));
  await eventually(() => server.enhancers.signals.length === CAPACITY);
  await assertRefusal(server.enhance(RED), 503, 'busy');
  assert.equal((await server.compare(PAIR)).status, 200);
  server.enhancers.release();
  assert.deepEqual(await statuses(admitted), Array(CAPACITY).fill(200));
});

test('clients that leave free their photos and their places', async (t) => {
  const server = await startStubbedApp(t);
  const clients = new AbortController();
  const abandoned = await fillQueue(server, { signal: clients.signal });
  assert.ok(server.judges.signals.every(({ aborted }) => !aborted));
  clients.abort();
  await Promise.allSettled(abandoned);
  await eventually(() => server.judges.signals.every(({ aborted }) => aborted));

  server.judges.signals.length = 0;
  const admitted = await fillQueue(server);
  server.judges.release();
  assert.deepEqual(await statuses(admitted), Array(CAPACITY).fill(200));
});

test('a request that is not done by the deadline gets a 503 before the app gives up', async (t) => {
  assert.ok(DEADLINE_MS < REQUEST_TIMEOUT_MS);
  const server = await startStubbedApp(t, {}, 1000);
  server.judges.hold();
  await assertRefusal(server.compare(PAIR), 503, 'busy');
  assert.ok(server.judges.signals.every(({ aborted }) => aborted));
});

test('a stalled body or stalled headers time out, and the connection closes', async (t) => {
  const server = await startStubbedApp(t, {}, 100);
  for (const pieces of [[head(), HALF_A_BODY], [head().slice(0, 30)]]) {
    const { socket, reply } = await openConnection(server.url);
    for (const piece of pieces) socket.write(piece);
    await assertRefusal(reply(), 408, 'upload_timeout');
  }
});

test('slow uploads take no place in the queue, and dropping them is no fault', async (t) => {
  const server = await startStubbedApp(t);
  const slow = await Promise.all(times(2 * CAPACITY, () => openConnection(server.url)));
  for (const { socket } of slow) socket.write(Buffer.concat([Buffer.from(head()), HALF_A_BODY]));
  assert.equal((await server.compare(PAIR)).status, 200);
  for (const { socket } of slow) socket.destroy();
  assert.equal((await server.compare(PAIR)).status, 200);
  assert.doesNotMatch(server.logLines.join(''), /"err"/);
});

test('uploads in progress share one budget of memory', async (t) => {
  const server = await startStubbedApp(t);
  const nearlyAll = Buffer.concat([HALF_A_BODY], MAX_REQUEST_BYTES - 1);
  const large = await Promise.all(
    times(MAX_HELD_BYTES / MAX_REQUEST_BYTES, () => openConnection(server.url)),
  );
  const arriving = [];
  server.app.server.on('request', ({ socket }) => arriving.push(socket));
  for (const { socket } of large) {
    socket.write(head(MAX_REQUEST_BYTES));
    socket.write(nearlyAll);
  }
  const sent = head(MAX_REQUEST_BYTES).length + nearlyAll.length;
  await eventually(() => arriving.filter(({ bytesRead }) => bytesRead === sent).length === large.length);
  await assertRefusal(server.compare(PAIR), 503, 'busy');

  for (const { socket } of large) socket.destroy();
  await eventually(async () => (await server.compare(PAIR)).ok);
});

test('closing finishes the requests in progress and waits for no unused connection', async (t) => {
  const server = await startStubbedApp(t);
  const unused = await openConnection(server.url);
  const admitted = await fillQueue(server);
  const closed = server.app.close();
  await once(unused.socket, 'close');

  server.judges.release();
  for (const { status, headers } of await Promise.all(admitted)) {
    assert.deepEqual([status, headers.get('connection')], [200, 'close']);
  }
  await closed;
});
