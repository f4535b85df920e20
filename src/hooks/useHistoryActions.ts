import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, showToast, toastFailure, useAnnounce } from '@/components/ui';

import { useHistory } from './useHistory';

/** The actions of `useHistory`, with confirmation dialogs and success or failure feedback. */
export function useHistoryActions() {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const { ids, remove, ...history } = useHistory();
  const showFailure = useMemo(() => toastFailure(t('common.notSaved')), [t]);

  return {
    ids,

    /** Keeps its identity between renders, so that the memoized rows can take it as a prop. */
    remove: useCallback(
      (id: string) => remove(id).then(() => announce(t('history.deleted')), showFailure),
      [remove, announce, t, showFailure],
    ),

    async clear() {
      const isConfirmed = await confirm({
        title: t('history.clearTitle'),
        message: t('history.clearMessage'),
        confirmLabel: t('history.clearAll'),
        destructive: true,
      });
      if (isConfirmed)
        await history.clear().then(() => showToast(t('history.cleared'), 'success'), showFailure);
    },

    async setLimit(limit: number) {
      const count = ids.length - limit;
      const isConfirmed =
        count <= 0 ||
        (await confirm({
          title: t('settings.pruneTitle'),
          message: t('settings.prune', { count }),
          confirmLabel: t('history.delete'),
          destructive: true,
        }));
      if (isConfirmed) await history.setLimit(limit).catch(showFailure);
    },
  };
}
