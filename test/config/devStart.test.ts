import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { expect, test } from '@jest/globals';

test('npm run dev fails on a port in use, and names the variable that changes it', async () => {
  const otherServer = createServer().listen(0, '127.0.0.1');
  await once(otherServer, 'listening');
  const { port } = otherServer.address();

  const { status, stderr } = spawnSync('npm', ['run', 'dev'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, PORT: String(port) },
    encoding: 'utf8',
  });
  otherServer.close();

  expect(stderr).toContain(`Cannot listen on port ${port}. Free it, or set PORT`);
  expect(status).toBe(1);
});
