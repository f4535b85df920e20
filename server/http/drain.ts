import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

/** Makes `app.close()` wait for the requests in progress, and for no connection that is merely open. */
export function drainOnClose(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let draining = false;

  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    draining = true;
    // Browsers and load balancers connect ahead of need, and Node does not count that as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
  app.addHook('onSend', async (_request, reply) => {
    if (draining) reply.header('connection', 'close');
  });
}
