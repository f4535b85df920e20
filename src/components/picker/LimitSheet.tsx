import { MAX_PHOTOS } from '@winnow/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Sheet } from '@/components/ui';
import { useSelection } from '@/hooks/useSelection';
import { FREE_MAX_PHOTOS } from '@/services/quota';

/** Shown when a free user's selection exceeds `FREE_MAX_PHOTOS`. */
export function LimitSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { keepFirst } = useSelection();

  return (
    <Sheet visible={visible} title={t('picker.limitTitle', { count: FREE_MAX_PHOTOS })} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="flash-outline"
          label={t('settings.freePlan')}
          detail={t('premium.benefits.photos', { count: FREE_MAX_PHOTOS })}
        />
        <ListRow
          icon="sparkles-outline"
          label={t('common.premium')}
          detail={t('premium.benefits.photos', { count: MAX_PHOTOS })}
        />
      </ListGroup>
      <Button icon="sparkles" label={t('premium.get')} onPress={() => router.navigate('/premium')} />
      <Button
        variant="secondary"
        label={t('picker.keepFirst', { count: FREE_MAX_PHOTOS })}
        onPress={() => keepFirst(FREE_MAX_PHOTOS)}
      />
    </Sheet>
  );
}
