import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { eventually } from '../../test/backend/assertions.mjs';
import { startWorkers } from './workers';

const SCRIPTED_WORKER = new URL('../../test/backend/scriptedWorker.mts', import.meta.url);

const folder = mkdtempSync(path.join(tmpdir(), 'winnow-pool-'));
after(() => rmSync(folder, { recursive: true }));

function flag(name) {
  const file = path.join(folder, name);
  return { file, raise: () => writeFileSync(file, ''), lower: () => rmSync(file) };
}

const brokenInstall = flag('broken');
process.env.FAIL_TO_LOAD_WHILE = brokenInstall.file;
delete process.env.ORT_DISABLE_TELEMETRY;

async function start(t, options = {}) {
  const lost = [];
  const workers = await startWorkers(SCRIPTED_WORKER, {
    count: 1,
    onWorkerError: (error) => lost.push(error),
    ...options,
  });
  t.after(() => workers.close());
  return { lost, order: (text, signal?) => workers.run(Buffer.from(text), signal) };
}

test('work runs in another process, with telemetry off, and typed arrays come back whole', async (t) => {
  const { order } = await start(t);
  const { pid, telemetryOff, floats } = await order('hello');
  assert.notEqual(pid, process.pid);
  assert.equal(telemetryOff, '1');
  assert.deepEqual(floats, Float32Array.of(0.5));
});

test('an error keeps its code and costs no worker', async (t) => {
  const { order } = await start(t);
  await assert.rejects(order('throw'), { code: 'ordered' });
  assert.deepEqual((await order('next')).seen, ['throw', 'next']);
});

test('a client that leaves has its queued photos skipped, and the worker stays warm', async (t) => {
  const { order } = await start(t);
  const client = new AbortController();
  const go = flag('left');
  const running = order(`wait ${go.file}`, client.signal);
  const queued = order('abandoned', client.signal);
  const other = order('other');
  client.abort(new Error('Left.'));
  go.raise();
  await Promise.all([running, assert.rejects(queued, /Left/)]);
  assert.deepEqual((await other).seen, ['wait', 'other']);
});

test('a worker killed at work fails only its own photo, and is replaced', async (t) => {
  const { order } = await start(t, { count: 2 });
  const go = flag('killed');
  const survivor = order(`wait ${go.file}`);
  const doomed = order('die');
  const queued = order('queued');
  await assert.rejects(doomed, /exited unexpectedly/);
  // The survivor is still held, so only a new worker can answer this.
  assert.deepEqual((await queued).seen, ['queued']);
  go.raise();
  assert.deepEqual((await survivor).seen, ['wait']);
});

test('a worker killed while idle is reported and costs no photo', async (t) => {
  const { order, lost } = await start(t);
  process.kill((await order('first')).pid, 'SIGKILL');
  await eventually(() => lost.length === 1);
  assert.deepEqual((await order('second')).seen, ['second']);
});

test('the pool recovers after a replacement dies while loading', async (t) => {
  const { order } = await start(t);
  brokenInstall.raise();
  await assert.rejects(order('die'));
  await assert.rejects(order('unlucky'));
  brokenInstall.lower();
  assert.deepEqual((await order('again')).seen, ['again']);
});

test('a hung worker is replaced', async (t) => {
  const { order } = await start(t, { taskTimeoutMs: 500 });
  await assert.rejects(order(`wait ${flag('never').file}`), { name: 'TimeoutError' });
  await eventually(() =>
    order('again').then(
      ({ seen }) => !seen.includes('wait'),
      () => false,
    ),
  );
});

test('workers that cannot load fail the start', async (t) => {
  brokenInstall.raise();
  t.after(brokenInstall.lower);
  await assert.rejects(start(t, { count: 2 }), /could not start/);
});
