import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

if (existsSync(process.env.FAIL_TO_LOAD_WHILE ?? '')) process.exit(1);

const seen: string[] = [];

/** A worker whose "photo" is an order: `throw`, `die`, `wait FILE` until that exists, or any word to note. */
export default async function obey(order: Uint8Array) {
  const [verb, file] = Buffer.from(order).toString().split(' ');
  if (/^\w+$/.test(verb)) seen.push(verb);
  if (verb === 'throw') throw Object.assign(new Error('As ordered.'), { code: 'ordered' });
  if (verb === 'die') process.kill(process.pid, 'SIGKILL');
  while (verb === 'wait' && !existsSync(file)) await sleep(10);
  return {
    pid: process.pid,
    seen,
    telemetryOff: process.env.ORT_DISABLE_TELEMETRY,
    floats: Float32Array.of(0.5),
  };
}
