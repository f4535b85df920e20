import { once } from 'node:events';
import {
  createServer,
  request as send,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { APP_FOLDER } from './folders';

/** The exported app calls this path on its own origin, so that one build works with any server. */
export const API_PATH = '/api';

export interface Site {
  url: string;
  /** The forms that the app has sent to an endpoint such as `/compare`, as they crossed the wire. */
  uploads(endpoint: string): Promise<FormData[]>;
  close(): void;
}

/** Listens on a free loopback port, and returns it. */
async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Serves the exported app, and passes its API calls on to the server at `serverUrl`. */
export async function startSite(serverUrl: string): Promise<Site> {
  const sent: { endpoint: string; contentType: string; body: Blob }[] = [];
  const serveFile = sirv(APP_FOLDER, { single: true, dotfiles: true });

  function forward(endpoint: string, request: IncomingMessage, response: ServerResponse) {
    const { method, headers } = request;
    const onward = send(serverUrl + endpoint, { method, headers, agent: false }, (reply) => {
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    });
    onward.on('error', (error) => response.destroy(error));
    response.on('close', () => onward.destroy());

    const chunks: Buffer<ArrayBuffer>[] = [];
    request.on('data', (chunk) => chunks.push(chunk));
    request.on('end', () =>
      sent.push({ endpoint, contentType: headers['content-type'] ?? '', body: new Blob(chunks) }),
    );
    request.pipe(onward);
  }

  const server = createServer((request, response) => {
    if (request.url?.startsWith(`${API_PATH}/`))
      forward(request.url.slice(API_PATH.length), request, response);
    else serveFile(request, response);
  });

  return {
    url: `http://127.0.0.1:${await listenOnFreePort(server)}`,
    uploads: (wanted) =>
      Promise.all(
        sent
          .filter(({ endpoint }) => endpoint === wanted)
          .map(({ body, contentType }) =>
            new Response(body, { headers: { 'content-type': contentType } }).formData(),
          ),
      ),
    close: () => server.close().closeAllConnections(),
  };
}
