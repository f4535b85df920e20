import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DoubleTapGuard,
  EmptyState,
  Header,
  Note,
  Screen,
  useAnnouncement,
  type IconName,
} from '@/components/ui';
import { useIsPremium } from '@/hooks/usePremium';
import { useRun } from '@/hooks/useRun';
import type { RunFailure } from '@/services/comparison/failure';

import { followStart } from './followStart';

const ICONS: Partial<Record<RunFailure['errorCode'], IconName>> = {
  offline: 'cloud-offline-outline',
  timeout: 'hourglass-outline',
  busy: 'hourglass-outline',
};

interface FailureProps {
  failure: RunFailure;
  title: string;
  body: string;
}

export function Failure({ failure: { errorCode, photo }, title, body }: FailureProps) {
  const { t } = useTranslation();
  const { retry, retryWithout } = useRun();
  const isPremium = useIsPremium();
  useAnnouncement(title);

  return (
    <Screen
      header={<Header title={t('analyzing.title')} />}
      footer={
        <DoubleTapGuard>
          {photo ? (
            <Button
              label={t('analyzing.continueWithout')}
              onPress={() => followStart(retryWithout(photo.id))}
            />
          ) : (
            <Button icon="refresh" label={t('common.retry')} onPress={() => followStart(retry())} />
          )}
          <Button
            variant="secondary"
            label={t('analyzing.changePhotos')}
            onPress={() => router.dismissTo('/picker')}
          />
        </DoubleTapGuard>
      }
    >
      <EmptyState icon={ICONS[errorCode] ?? 'alert'} title={title} message={body}>
        {photo?.fileName ? <Note icon="document-outline" text={photo.fileName} centered /> : null}
        {!isPremium && <Note icon="flash-outline" text={t('analyzing.nothingUsed')} centered />}
      </EmptyState>
    </Screen>
  );
}
