import { ApiError, type ApiErrorCode } from '@/api/errors';
import type { PickedPhoto } from '@/types';

type PreparationCode = 'unsupported_photo' | 'damaged_photo' | 'no_space';
type RunErrorCode = ApiErrorCode | PreparationCode | 'unexpected';

export interface RunFailure {
  errorCode: RunErrorCode;
  /** The photo that could not be opened. The rest of the set can be compared without it. */
  photo?: PickedPhoto & { pickNumber: number };
}

export class PreparationError extends Error {
  readonly failure: RunFailure;

  constructor(failure: RunFailure & { errorCode: PreparationCode }, cause: unknown) {
    super(`A photo could not be prepared: ${failure.errorCode}.`, { cause });
    this.failure = failure;
  }
}

export function failureOf(error: unknown): RunFailure {
  if (error instanceof PreparationError) return error.failure;
  if (error instanceof ApiError) return { errorCode: error.code };
  console.error(error);
  return { errorCode: 'unexpected' };
}

const NOT_ANALYZED = { title: 'errors.notAnalyzed', body: 'errors.serverHelp' } as const;

/** The catalog keys for each failure. A photo's title takes its place in the pick as `number`. */
export const FAILURE_MESSAGES = {
  offline: { title: 'errors.offline', body: 'errors.offlineHelp' },
  timeout: { ...NOT_ANALYZED, body: 'errors.timeoutHelp' },
  busy: { ...NOT_ANALYZED, body: 'errors.busyHelp' },
  refused: NOT_ANALYZED,
  server: NOT_ANALYZED,
  malformed: NOT_ANALYZED,
  cancelled: NOT_ANALYZED,
  unexpected: NOT_ANALYZED,
  no_space: { title: 'errors.noSpace', body: 'errors.noSpaceHelp' },
  unsupported_photo: { title: 'errors.unreadablePhoto', body: 'errors.unsupportedPhotoHelp' },
  damaged_photo: { title: 'errors.unreadablePhoto', body: 'errors.damagedPhotoHelp' },
} as const satisfies Record<RunErrorCode, { title: string; body: string }>;
