import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { usePremium } from '@/hooks/usePremium';
import { useQuota } from '@/hooks/useQuota';

/** Tells a free user what brought them here: a licence that lapsed, or a spent quota. */
export function PlanNotice() {
  const { t } = useTranslation();
  const { status } = usePremium();
  const { left } = useQuota();
  return (
    <>
      {status !== 'none' && <Notice icon="key-outline" message={t(`premium.lapsed.${status}`)} />}
      {left === 0 && <Notice icon="moon-outline" message={t('premium.quotaUsed')} />}
    </>
  );
}
