import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { clientOf } from './client.mjs';

const SERVER_FOLDER = path.join(import.meta.dirname, '../../server');

interface ServerOptions {
  command?: string[];
  cwd?: string;
  env?: Record<string, string>;
}

/** Starts the real server on a free loopback port. */
export async function startServer({
  command: [program, ...args] = [process.execPath, '--import', 'tsx', 'main.ts'],
  cwd = SERVER_FOLDER,
  env,
}: ServerOptions = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', WORKERS: '1', RATE_LIMIT_PER_MINUTE: '1000000', ...env },
  });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('close', () => process.off('exit', killChild));
  const exited = once(child, 'close').then(([code]): number | null => code);

  const output: string[] = [];
  const { url, pid } = await new Promise<{ url: string; pid: number }>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        const listening = /"pid":(\d+).*Server listening at ([^"]+)/.exec(line);
        if (listening) resolve({ pid: Number(listening[1]), url: listening[2] });
      });
    }
    exited.then((code) => reject(new Error(`The server exited with ${code}:\n${output.join('\n')}`)), reject);
  });

  return {
    ...clientOf(url),
    pid,
    output,
    /** Linux only. */
    workerPids: () =>
      readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8')
        .split(' ')
        .filter((one) => one && readFileSync(`/proc/${one}/cmdline`, 'utf8').includes('tinypool'))
        .map(Number),
    /** Resolves with the exit code. */
    stop() {
      if (child.exitCode === null && child.signalCode === null) process.kill(pid, 'SIGTERM');
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;
