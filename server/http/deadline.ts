import type { FastifyReply } from 'fastify';

import { busy, Refusal, uploadTimeout } from './refusal';

/**
 * Runs a request's work, and gives up on it at the deadline or when the client leaves. The signal also aborts
 * once the reply is sent, so it is what frees everything that the request holds.
 */
export function withinDeadline<T>(
  reply: FastifyReply,
  deadlineMs: number,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(
    () => controller.abort(reply.request.raw.complete ? busy() : uploadTimeout()),
    deadlineMs,
  );
  // Not `request.signal`, which also fires when a healthy upload ends.
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort(new Refusal('client_left', 'The client left.'));
  });

  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    work(signal).then(resolve, reject);
  });
}
