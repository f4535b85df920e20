import { useOriginal, useThumbnail } from '@/hooks/usePhotoSource';
import type { ComparedPhoto } from '@/types';

/** Returns both sources of `photo`. `uri` is the original if it is present, and otherwise the thumbnail. */
export function usePhotoSource(photo: ComparedPhoto) {
  const thumbnailUri = useThumbnail(photo);
  const original = useOriginal(photo);
  return { uri: original.state === 'present' ? original.uri : thumbnailUri, thumbnailUri, original };
}
