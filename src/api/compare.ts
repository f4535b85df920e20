import { compareReplySchema, type CompareReply, type PhotoHint, type Purpose } from '@winnow/contract';

import type { Files } from '@/services/types';

import { postForm } from './client';
import { ApiError } from './errors';

interface CompareRequest {
  photos: { uri: string; hint: PhotoHint }[];
  purpose: Purpose;
  language: string;
  signal: AbortSignal;
  /** Called once the photos have left the phone. */
  onSent(): void;
}

async function postPhotos(files: Files, { photos, purpose, language, signal, onSent }: CompareRequest) {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('language', language);
  form.append('hints', JSON.stringify(photos.map(({ hint }) => hint)));
  for (const { uri } of photos) await files.attach(form, 'photos', uri);

  const body = await postForm<unknown>('/compare', form, {
    signal,
    onUploadProgress: ({ progress }) => {
      if (progress === 1) onSent();
    },
  });
  return compareReplySchema(photos.length).safeParse(body);
}

/** Posts `request.photos` to `/compare`. Retries once if the reply fails validation. */
export async function requestComparison(files: Files, request: CompareRequest): Promise<CompareReply> {
  const firstReply = await postPhotos(files, request);
  const reply = firstReply.success ? firstReply : await postPhotos(files, request);
  if (!reply.success) throw new ApiError('malformed', reply.error);
  return reply.data;
}
