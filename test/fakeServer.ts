import { setTimeout as sleep } from 'node:timers/promises';

import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { REQUEST_TIMEOUT_MS } from '@winnow/contract';
import Fastify, { type FastifyRequest } from 'fastify';

import { validReply } from './replies';

/** `slow` answers validly, but only after the app has given up. */
export type Behaviour = 'valid' | 'malformed' | 'error' | 'slow' | 'refusal';

interface Received {
  path: string;
  fields: Record<string, string>;
  photos: Buffer[];
}

async function read(request: FastifyRequest): Promise<Received> {
  const received: Received = { path: request.url, fields: {}, photos: [] };
  for await (const part of request.parts()) {
    if (part.type === 'file') received.photos.push(await part.toBuffer());
    else received.fields[part.fieldname] = String(part.value);
  }
  return received;
}

/** A server with the real one's endpoints and no models, on a free port. `/enhance` echoes its upload. */
export async function startFakeServer() {
  const requests: Received[] = [];
  let script: (Behaviour | object)[] = ['valid'];
  const closing = new AbortController();

  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors);
  await server.register(multipart);

  server.post('/:endpoint(^compare$|^enhance$)', async (request, reply) => {
    const received = await read(request);
    requests.push(received);
    const behaviour = script.length > 1 ? script.shift() : script[0];
    const refuse = (status: number, code: string) =>
      reply.code(status).send({ error: { code, message: code } });

    if (typeof behaviour === 'object') return behaviour;
    if (behaviour === 'malformed') return { modelVersion: 'fake-1', photos: [{ rank: 1 }] };
    if (behaviour === 'error') return refuse(500, 'internal_error');
    if (behaviour === 'refusal') return refuse(422, 'unreadable_photo');
    if (behaviour === 'slow') await sleep(REQUEST_TIMEOUT_MS + 5000, null, { signal: closing.signal });
    if (received.path === '/enhance') return reply.type('image/jpeg').send(received.photos[0]);
    return validReply(received.photos.length);
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    /** Sets the answers to the next requests, the last one repeating. An object is sent as it is. */
    behave(...answers: (Behaviour | object)[]) {
      script = answers;
    },
    async close() {
      closing.abort();
      await server.close();
    },
  };
}

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;
