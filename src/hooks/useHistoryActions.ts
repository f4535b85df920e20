import { useTranslation } from 'react-i18next';

import { announce, confirm, toast, toastFailure } from '@/components/ui';

import { useHistory } from './useHistory';

/** Changes to the history as the user makes them: asked about first, and with the outcome told. */
export function useHistoryActions() {
  const { t } = useTranslation();
  const { ids, ...history } = useHistory();
  const showFailure = toastFailure(t('common.notSaved'));

  return {
    ids,

    remove: (id: string) => history.remove(id).then(() => announce(t('history.deleted')), showFailure),

    async clear() {
      const isSure = await confirm({
        title: t('history.clearTitle'),
        message: t('history.clearMessage'),
        confirmLabel: t('history.clearAll'),
        destructive: true,
      });
      if (isSure) await history.clear().then(() => toast(t('history.cleared'), 'success'), showFailure);
    },

    async setLimit(limit: number) {
      const count = ids.length - limit;
      const isSure =
        count <= 0 ||
        (await confirm({
          title: t('settings.pruneTitle'),
          message: t('settings.prune', { count }),
          confirmLabel: t('history.delete'),
          destructive: true,
        }));
      if (isSure) await history.setLimit(limit).catch(showFailure);
    },
  };
}
