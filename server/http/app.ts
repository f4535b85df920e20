import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Settings } from '../settings';
import { drainOnClose } from './drain';
import { refuseConnection, refuseUnknownRoute, sendError } from './errors';
import { DEADLINE_MS } from './limits';
import { Refusal } from './refusal';
import { addRoutes, type Engine } from './routes';

/** How often Node looks for stalled requests that no route is watching. Its default is 30 s. */
const STALL_CHECK_MS = 1000;

interface AppOptions {
  engine: Engine;
  settings: Settings;
  log: FastifyBaseLogger;
  deadlineMs?: number;
}

export async function createApp({
  engine,
  settings: { trustedProxies, corsOrigins, rateLimitPerMinute },
  log,
  deadlineMs = DEADLINE_MS,
}: AppOptions): Promise<FastifyInstance> {
  const requestTimeout = deadlineMs + STALL_CHECK_MS;
  const app = Fastify({
    loggerInstance: log,
    // Fastify's own lines hold the client's address and URL.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: Array.isArray(trustedProxies) ? trustedProxies : (_address, hop) => hop < trustedProxies,
    requestTimeout,
    http: { headersTimeout: requestTimeout, connectionsCheckingInterval: STALL_CHECK_MS },
    return503OnClosing: false,
    clientErrorHandler: refuseConnection,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(refuseUnknownRoute);
  app.removeAllContentTypeParsers();

  await app.register(cors, {
    origin: corsOrigins.length > 0 && corsOrigins,
    exposedHeaders: ['Retry-After'],
    strictPreflight: false,
  });
  await app.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('rate_limited', `Too many requests. Try again in ${after}.`),
  });
  await app.register(multipart);

  app.addHook('onSend', async ({ routeOptions }, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    const { statusCode: status, elapsedTime } = reply;
    reply.log.info({ route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'request');
  });
  drainOnClose(app);
  addRoutes(app, engine, deadlineMs);
  return app;
}
