import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import sharp from 'sharp';

import { startServer } from '../test/backend/serverProcess.mjs';
import { blurred, groupPhoto } from '../test/photos';
import { bundleServer } from './bundle';

const folder = mkdtempSync(path.join(tmpdir(), 'winnow-server-'));
after(() => rmSync(folder, { recursive: true }));
await bundleServer(folder);

const readJson = (...file) => JSON.parse(readFileSync(path.join(folder, ...file), 'utf8'));
const { '': root, ...locked } = readJson('package-lock.json').packages;

// What `npm ci` would install, with no registry: the locked packages and no others.
for (const place of Object.keys(locked)) {
  const installed = path.join(import.meta.dirname, '..', place);
  if (!existsSync(installed) && locked[place].optional) continue;
  cpSync(installed, path.join(folder, place), {
    recursive: true,
    filter: (file) => !file.endsWith('node_modules'),
  });
}

const photo = await groupPhoto(6);

test('the build locks the tested versions of the production dependencies, and nothing else', () => {
  assert.deepEqual(root.dependencies, readJson('package.json').dependencies);
  for (const [name, version] of Object.entries(root.dependencies)) {
    assert.equal(version, readJson('node_modules', name, 'package.json').version);
  }
  assert.doesNotMatch(
    Object.keys(locked).join(),
    /\/(expo|react|tsx|esbuild|@tensorflow|@vladmandic|@winnow)\b/,
  );
});

test('the built server runs outside the checkout, with plain Node', async (t) => {
  const server = await startServer({ command: [process.execPath, folder], cwd: tmpdir() });
  t.after(server.stop);
  const { photos } = await (await server.compare([await blurred(photo), photo])).json();
  assert.deepEqual(
    photos.map(({ rank }) => rank),
    [2, 1],
  );
  assert.equal((await server.enhance(photo)).headers.get('content-type'), 'image/jpeg');
  assert.equal(await server.stop(), 0);
});

const canTrace = spawnSync('strace', ['true']).status === 0;

describe('from start to stop, in all of its processes', { skip: !canTrace && 'It needs strace.' }, () => {
  let calls;
  let log;
  const matching = (pattern) => calls.filter((call) => pattern.test(call));

  before(async () => {
    const trace = path.join(folder, 'trace');
    const strace = [
      'strace',
      '-f',
      '--seccomp-bpf',
      '-e',
      'trace=%file,socket,connect,sendto,sendmsg,sendmmsg',
      '-o',
      trace,
    ];
    const server = await startServer({
      command: [...strace, process.execPath, folder],
      cwd: folder,
      env: { HOME: folder },
    });
    // libvips spills large images to disk when it has to turn them.
    const large = await sharp(photo).resize(6000, 4000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const replies = await Promise.all([
      server.compare([photo, large]),
      server.compare([photo, photo.subarray(0, 5000)]),
      server.enhance(large),
    ]).finally(server.stop);
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 422, 200],
    );
    calls = readFileSync(trace, 'utf8').split('\n');
    log = server.output.filter((line) => !line.includes('Server listening'));
  });

  test('the server writes no file', () => {
    assert.notDeepEqual(matching(/open.*\.onnx/), [], 'The trace must reach the workers.');
    const writes = matching(/O_WRONLY|O_RDWR|O_CREAT|^\d+ +(creat|mkdir|mknod|rename|link|symlink|truncate)/);
    assert.deepEqual(
      writes.filter((call) => !call.includes('"/dev/null"')),
      [],
    );
  });

  test('the server opens no connection, and no network socket but the one it listens on', () => {
    assert.deepEqual(matching(/ connect\(| send\w+\(.*AF_INET/), []);
    assert.equal(matching(/ socket\(AF_INET/).length, 1);
  });

  test('the server logs no photo, file name or address', () => {
    assert.equal(log.filter((line) => line.includes('"route"')).length, 3);
    for (const line of log) assert.doesNotMatch(line, /photo\.jpg|127\.0\.0\.1|.{400}/);
  });
});
