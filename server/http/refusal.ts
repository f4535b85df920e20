import type { ErrorReply } from '@winnow/contract';

const STATUSES = {
  malformed_request: 400,
  wrong_photo_count: 400,
  repeated_field: 400,
  unknown_purpose: 400,
  invalid_hints: 400,
  not_found: 404,
  method_not_allowed: 405,
  upload_timeout: 408,
  request_too_large: 413,
  photo_too_large: 413,
  field_too_large: 413,
  too_many_pixels: 413,
  too_many_parts: 413,
  not_multipart: 415,
  unreadable_photo: 422,
  rate_limited: 429,
  // Only the log sees this one. The number is nginx's.
  client_left: 499,
  internal_error: 500,
  busy: 503,
};

/** A request that gets no result. Its message never quotes what the client sent. */
export class Refusal extends Error {
  constructor(
    readonly code: keyof typeof STATUSES,
    message: string,
  ) {
    super(message);
  }

  get status(): number {
    return STATUSES[this.code];
  }

  get body(): ErrorReply {
    return { error: { code: this.code, message: this.message } };
  }
}

export const busy = () => new Refusal('busy', 'The server is busy. Try again shortly.');

export const uploadTimeout = () => new Refusal('upload_timeout', 'The request took too long to arrive.');
