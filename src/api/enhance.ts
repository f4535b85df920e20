import type { Files } from '@/services/types';

import { postForm } from './client';

/** Posts the JPEG at `uri` to `/enhance` and returns the enhanced JPEG. */
export async function requestEnhancement(
  files: Files,
  uri: string,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const form = new FormData();
  await files.attach(form, 'photo', uri);
  const body = await postForm<ArrayBuffer>('/enhance', form, {
    signal,
    responseType: 'arraybuffer',
    headers: { Accept: 'image/jpeg' },
  });
  return new Uint8Array(body);
}
