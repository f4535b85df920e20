import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toastFailure } from '@/components/ui';
import { useShare } from '@/hooks/useShare';
import type { ComparedPhoto } from '@/types';

import { useOriginalNote } from './useOriginalNote';

type ShareAction = 'share' | 'shareWithoutLocation';

/** The two share actions for `photo`, which show a toast on failure. */
export function usePhotoShare(photo: ComparedPhoto) {
  const { t } = useTranslation();
  const actions = useShare();
  const [pendingAction, setPendingAction] = useState<ShareAction>();

  async function runAction(action: ShareAction) {
    if (actions.isSharing) return;
    setPendingAction(action);
    await actions[action](photo).catch(toastFailure(t('results.shareFailed')));
    setPendingAction(undefined);
  }

  return {
    /** Defined if the original is unavailable, which disables both actions. */
    unavailableReason: useOriginalNote(photo),
    /** Either action can take seconds: an original may be in the cloud, and a copy is encoded at full size. */
    pendingAction,
    shareOriginal: () => runAction('share'),
    shareCopy: () => runAction('shareWithoutLocation'),
  };
}
