import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { getPriority } from 'node:os';
import { after, test } from 'node:test';

import { eventually } from '../test/backend/assertions.mjs';
import { formOf } from '../test/backend/client.mjs';
import { encode, openConnection } from '../test/backend/rawHttp.mjs';
import { startServer } from '../test/backend/serverProcess.mjs';
import { groupPhoto } from '../test/photos';

const LINUX_ONLY = { skip: process.platform !== 'linux' && 'It reads /proc.' };

const photos = [await groupPhoto(3), await groupPhoto(6)];
const server = await startServer();
after(server.stop);

test('a bad setting stops the start, and is named', async () => {
  await assert.rejects(startServer({ env: { WORKERS: 'many' } }), {
    message: 'The server exited with 1:\nWORKERS must be a whole number from 1 to 256.',
  });
});

test('the models load in the workers, and never in the HTTP process', LINUX_ONLY, () => {
  const hasRuntime = (pid) => readFileSync(`/proc/${pid}/maps`, 'utf8').includes('onnxruntime');
  assert.deepEqual([server.pid, ...server.workerPids()].map(hasRuntime), [false, true, true]);
});

test('Enhance runs at a lower priority than judging', LINUX_ONLY, () => {
  const niceness = server.workerPids().map((pid) => getPriority(pid));
  assert.deepEqual(new Set(niceness), new Set([getPriority(), Math.min(19, getPriority() + 5)]));
});

test('killed workers are replaced, and answer as before', LINUX_ONLY, async () => {
  const before = await (await server.compare(photos)).json();
  const killed = server.workerPids();
  for (const pid of killed) process.kill(pid, 'SIGKILL');
  await eventually(
    () => server.output.filter((line) => line.includes('worker lost')).length === killed.length,
  );

  assert.equal((await server.health()).status, 200);
  const again = await server.compare(photos);
  assert.deepEqual([again.status, await again.json()], [200, before]);
  assert.equal((await server.enhance(photos[0])).status, 200);
});

test('SIGTERM, even to every process, lets a request in progress finish', LINUX_ONLY, async () => {
  const { head, body } = await encode(formOf({ photos, purpose: 'friends' }));
  const { socket, reply } = await openConnection(server.url);
  socket.write(head().replace('\r\n', '\r\nExpect: 100-continue\r\n'));
  await once(socket, 'data');

  const workers = server.workerPids();
  for (const pid of workers) process.kill(pid, 'SIGTERM');
  const exitCode = server.stop();
  await eventually(() => server.output.some((line) => line.includes('draining')));

  socket.write(body);
  assert.equal((await (await reply()).json()).photos.length, photos.length);
  assert.equal(await exitCode, 0);
  assert.deepEqual(
    workers.filter((pid) => existsSync(`/proc/${pid}`)),
    [],
  );
});

test('a repeated stop signal does not abort the shutdown', LINUX_ONLY, async () => {
  const { pid, stop } = await startServer();
  process.kill(pid, 'SIGINT');
  assert.equal(await stop(), 0);
});
