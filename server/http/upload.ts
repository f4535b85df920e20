import { buffer } from 'node:stream/consumers';

import type { FastifyRequest } from 'fastify';

import { createAdmission } from '../pool/admission';
import { MAX_HELD_BYTES, MAX_PARTS, MAX_REQUEST_BYTES, MB } from './limits';
import { busy, Refusal } from './refusal';

/** The values of each field, in upload order. File names and declared types are dropped. */
export type Form = Map<string, Buffer[]>;

const admitBytes = createAdmission(MAX_HELD_BYTES);

const tooLarge = () =>
  new Refusal('request_too_large', `The request is larger than ${MAX_REQUEST_BYTES / MB} MB.`);

/** Refuses what the headers already rule out, before any of the body is read. */
export async function checkUploadHeaders({ mediaType, headers }: FastifyRequest): Promise<void> {
  if (mediaType !== 'multipart/form-data') {
    throw new Refusal('not_multipart', 'The body must be multipart/form-data.');
  }
  if (Number(headers['content-length']) > MAX_REQUEST_BYTES) throw tooLarge();
}

async function readParts(request: FastifyRequest): Promise<Form> {
  const form: Form = new Map();
  const limits = { parts: MAX_PARTS, fileSize: MAX_REQUEST_BYTES };
  try {
    for await (const { fieldname, file } of request.files({ limits, isPartAFile: () => true })) {
      form.set(fieldname, [...(form.get(fieldname) ?? []), await buffer(file)]);
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.PartsLimitError
      ? new Refusal('too_many_parts', `The form has more than ${MAX_PARTS} photos and fields.`)
      : new Refusal('malformed_request', 'The multipart body is broken or cut short.');
  }
  return form;
}

/** Reads the body into memory, counting its bytes as they come, since a client need not declare them. */
export function readForm(request: FastifyRequest, signal: AbortSignal): Promise<Form> {
  const { raw } = request;
  return new Promise((resolve, reject) => {
    let received = 0;
    function count({ length }: Buffer) {
      received += length;
      if (received > MAX_REQUEST_BYTES) refuse(tooLarge());
      else if (!admitBytes(signal, length)) refuse(busy());
    }
    function refuse(error: unknown) {
      // Phones read no reply until they have sent everything, so the rest is let in and dropped.
      raw.off('data', count).unpipe().resume();
      reject(error);
    }
    raw.on('data', count);
    readParts(request).then(resolve, refuse);
  });
}
