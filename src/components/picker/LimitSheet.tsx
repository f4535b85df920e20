import { MAX_PHOTOS } from '@winnow/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import { useSelection } from '@/hooks/useSelection';
import { FREE_MAX_PHOTOS } from '@/services/quota';

export function LimitSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { keepFirst } = useSelection();
  const limits = { free: FREE_MAX_PHOTOS, most: MAX_PHOTOS };

  return (
    <Sheet visible={visible} title={t('picker.limitTitle', limits)} onClose={onClose}>
      <Text tone="textSecondary">{t('picker.limit', limits)}</Text>
      <Button icon="sparkles" label={t('premium.get')} onPress={() => router.navigate('/premium')} />
      <Button
        variant="secondary"
        label={t('picker.keepFirst', limits)}
        onPress={() => keepFirst(FREE_MAX_PHOTOS)}
      />
    </Sheet>
  );
}
