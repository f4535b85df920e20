import { REQUEST_TIMEOUT_MS } from '@winnow/contract';

export const KB = 1024;
export const MB = 1024 * KB;

/** The app's copies are about 100 KB. This also admits a phone camera's own file. */
export const MAX_PHOTO_BYTES = 8 * MB;

/** Admits the 24 megapixels that recent phones save by default. */
export const MAX_PHOTO_PIXELS = 25_000_000;

/** Nine 12-megapixel originals of the usual 3.5 MB. */
export const MAX_REQUEST_BYTES = 32 * MB;

/** Hints for nine photos of a hundred blinking faces are about 160 KB. */
export const MAX_TEXT_BYTES = 256 * KB;

/** A full comparison has twelve. The rest is room for the fields of a newer app. */
export const MAX_PARTS = 32;

/** Of all requests in progress together. It bounds the memory of the HTTP process. */
export const MAX_HELD_BYTES = 256 * MB;

/** Requests running or waiting. The largest take a worker about 3 s, so the last still meets its deadline. */
export const REQUESTS_PER_WORKER = 8;

/** From a request's headers to its reply. The rest of the app's patience is left for the network. */
export const DEADLINE_MS = REQUEST_TIMEOUT_MS - 5000;

/** About the time in which a full queue of everyday comparisons empties. */
export const RETRY_AFTER_SECONDS = 5;
