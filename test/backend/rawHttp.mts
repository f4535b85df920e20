import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

/** A form as it goes over the wire. */
export async function encode(form: FormData) {
  const encoded = new Response(form);
  const headers = Object.fromEntries(encoded.headers);
  const body = Buffer.from(await encoded.arrayBuffer());
  const head = (length = body.length) =>
    `POST /compare HTTP/1.1\r\nHost: test\r\nContent-Type: ${headers['content-type']}\r\nContent-Length: ${length}\r\n\r\n`;
  return { headers, body, head };
}

/** A connection for what `fetch` will not send. `reply` resolves once the server has closed it. */
export async function openConnection(url: string) {
  const { port, hostname } = new URL(url);
  const socket = connect(Number(port), hostname);
  await once(socket, 'connect');
  async function reply() {
    const [head, body] = (await text(socket)).split('\r\n\r\n');
    const [statusLine, ...lines] = head.split('\r\n');
    const headers = Object.fromEntries(lines.map((line) => line.split(': ')));
    return new Response(body, { status: Number(statusLine.split(' ')[1]), headers });
  }
  return { socket, reply };
}
