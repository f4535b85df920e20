import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toastFailure } from '@/components/ui';
import { useShare } from '@/hooks/useShare';
import type { ComparedPhoto } from '@/types';

import { useOriginalNote } from './useOriginalNote';

/** The two ways to share a photo, with their failures shown. `note` says why neither can be used. */
export function usePhotoShare(photo: ComparedPhoto) {
  const { t } = useTranslation();
  const { share, shareWithoutLocation } = useShare();
  const [isCopying, setIsCopying] = useState(false);
  const showFailure = toastFailure(t('results.shareFailed'));

  return {
    note: useOriginalNote(photo),
    isCopying,
    shareOriginal: () => share(photo).catch(showFailure),
    async shareCopy() {
      setIsCopying(true);
      await shareWithoutLocation(photo).catch(showFailure);
      setIsCopying(false);
    },
  };
}
