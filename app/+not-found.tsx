import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />}>
      <EmptyState icon="compass-outline" title={t('notFound.title')} message={t('notFound.message')} />
    </Screen>
  );
}
