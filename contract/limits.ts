export const MIN_PHOTOS = 2;
export const MAX_PHOTOS = 9;

/** Longest side, in pixels, of the copy that the app sends. */
export const COPY_SIDE = 768;

/** The app gives up on a request after this long. */
export const REQUEST_TIMEOUT_MS = 30_000;

/** Only eye-open probabilities below this travel as hints. */
export const EYE_HINT_BELOW = 0.4;
