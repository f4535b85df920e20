import { logFailure } from '@/utils/logFailure';

import type { Files } from './types';

/** Deletes temporary files in the background. One that resists goes at the next launch. */
export function discardAll(files: Files, uris: Iterable<string>): void {
  for (const uri of uris) files.discard(uri).catch(logFailure('Deleting a temporary file'));
}
