import { Buffer } from 'node:buffer';
import { request, type ClientRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { File } from 'expo-file-system';

import { device } from './device';

export const netInfo = { configure() {}, refresh: async () => ({ isConnected: device.isOnline }) };

const BOUNDARY = 'winnow-test-boundary';

/** React Native's FormData, which names files by their URI. */
export class PhoneFormData {
  parts: string[] = [];

  append(field: string, value: string | { uri: string; name: string; type: string }) {
    const head = `--${BOUNDARY}\r\ncontent-disposition: form-data; name="${field}"`;
    this.parts.push(
      typeof value === 'string'
        ? `${head}\r\n\r\n${value}\r\n`
        : `${head}; filename="${value.name}"\r\ncontent-type: ${value.type}\r\n\r\n${new File(value.uri).textSync()}\r\n`,
    );
  }

  getParts = () => this.parts;
}

/** As much of XMLHttpRequest as axios uses, sending to `device.serverUrl`. */
export class PhoneRequest {
  onloadend = null;
  private sending?: ClientRequest;
  private onProgress?: (event: object) => void;

  upload = {
    removeEventListener() {},
    addEventListener: (name, listener) => {
      if (name === 'progress') this.onProgress = listener;
    },
  };
  open = (method, path) => Object.assign(this, { method, path });
  setRequestHeader() {}
  getAllResponseHeaders = () => '';
  abort = () => this.sending?.destroy();

  send(form: PhoneFormData) {
    if (!device.isOnline) return this.onerror({});
    const body = Buffer.from(`${form.parts.join('')}--${BOUNDARY}--\r\n`);
    const headers = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };

    this.sending = request(
      device.serverUrl + this.path,
      { method: this.method, headers },
      async (response) => {
        const bytes = await buffer(response);
        Object.assign(this, {
          status: response.statusCode,
          responseText: String(bytes),
          response: Uint8Array.from(bytes).buffer,
        });
        this.onloadend();
      },
    );
    this.sending.on('error', () => this.onerror({}));
    this.sending.end(body, () =>
      this.onProgress?.({ loaded: body.length, total: body.length, lengthComputable: true }),
    );
  }
}
