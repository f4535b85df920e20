import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ConnectionError, FastifyReply, FastifyRequest } from 'fastify';

import { RETRY_AFTER_SECONDS } from './limits';
import { Refusal, uploadTimeout } from './refusal';

const METHODS = ['GET', 'HEAD', 'POST'];

const malformed = () => new Refusal('malformed_request', 'The request is not well-formed HTTP.');

/** Fastify's own refusals quote the request, so they are reworded. */
function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) return malformed();
  return new Refusal('internal_error', 'The server failed. Try again.');
}

/** Answers any error in the contract's shape. */
export function sendError(error: unknown, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = asRefusal(error);
  if (refusal.code === 'internal_error') reply.log.error({ err: error }, 'request failed');
  if (refusal.code === 'busy') reply.header('retry-after', RETRY_AFTER_SECONDS);
  if (refusal.code === 'upload_timeout') reply.header('connection', 'close');
  reply.log = reply.log.child({ code: refusal.code });
  return reply.code(refusal.status).send(refusal.body);
}

export function refuseUnknownRoute({ server, url }: FastifyRequest, reply: FastifyReply): never {
  const [path] = url.split('?');
  const allowed = METHODS.filter((method) => server.findRoute({ method, url: path })).join(', ');
  if (!allowed) throw new Refusal('not_found', 'The endpoints are /compare, /enhance and /health.');
  reply.header('allow', allowed);
  throw new Refusal('method_not_allowed', `This endpoint takes ${allowed}.`);
}

/** For a request that Node gives up on before it reaches a route. */
export function refuseConnection(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const { status, body } = error.code === 'ERR_HTTP_REQUEST_TIMEOUT' ? uploadTimeout() : malformed();
    const json = JSON.stringify(body);
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(json)}\r\n\r\n${json}`,
    );
  }
  socket.destroy();
}
