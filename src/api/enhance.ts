import type { Files } from '@/services/types';

import { client } from './client';

/** Sends one small copy, and returns the enhanced JPEG. */
export async function requestEnhancement(
  files: Files,
  uri: string,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const form = new FormData();
  await files.attach(form, 'photo', uri);
  const { data } = await client.post<ArrayBuffer>('/enhance', form, {
    signal,
    responseType: 'arraybuffer',
    headers: { Accept: 'image/jpeg' },
  });
  return new Uint8Array(data);
}
