import type { TestContext } from 'node:test';

import { pino } from 'pino';
import sharp from 'sharp';

import { createApp } from '../../server/http/app';
import { readSettings } from '../../server/settings';
import { clientOf } from './client.mjs';

export const swatch = (background: string) =>
  sharp({ create: { width: 32, height: 24, channels: 3, background } });

export const [RED, GREEN, BLUE] = await Promise.all(
  ['red', 'green', 'blue'].map((name) => swatch(name).jpeg().toBuffer()),
);

/** Workers that hand each photo back, unless a test holds them or replaces their `work`. */
function stubWorkers() {
  let gate = Promise.resolve();
  const workers = {
    count: 1,
    signals: [] as AbortSignal[],
    work: async (jpeg: Uint8Array) => jpeg,
    release() {},
    hold() {
      gate = new Promise((resolve) => (workers.release = resolve));
    },
    run(jpeg: Uint8Array, signal: AbortSignal) {
      workers.signals.push(signal);
      return gate.then(() => workers.work(jpeg));
    },
    async close() {},
  };
  return workers;
}

/** Replies with the request as the engine received it, the photos in base64. */
async function echo({ photos, ...fields }, measure) {
  const measured = await Promise.all(photos.map(measure));
  return { ...fields, photos: measured.map((jpeg) => jpeg.toString('base64')) };
}

/** The real HTTP layer over a stub engine, on a loopback port for the length of one test. */
export async function startStubbedApp(test: TestContext, env = {}, deadlineMs?: number) {
  const [judges, enhancers] = [stubWorkers(), stubWorkers()];
  const logLines: string[] = [];
  const app = await createApp({
    engine: { compare: echo, judges, enhancers },
    settings: readSettings({ RATE_LIMIT_PER_MINUTE: '10000', ...env }).settings,
    log: pino({}, { write: (line) => logLines.push(line) }),
    deadlineMs,
  });
  test.after(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  return { ...clientOf(await app.listen({ host: '127.0.0.1', port: 0 })), app, judges, enhancers, logLines };
}
