import { IconButton } from '@/components/ui';
import type { ComparedPhoto } from '@/types';

import { usePhotoShare } from './usePhotoShare';

/** Shares the original of `photo`. Disabled if the original is unavailable. */
export function ShareIconButton({ photo, label }: { photo: ComparedPhoto; label: string }) {
  const { unavailableReason, shareOriginal } = usePhotoShare(photo);
  return (
    <IconButton
      icon="share-outline"
      label={label}
      disabled={unavailableReason !== undefined}
      onPress={shareOriginal}
    />
  );
}
