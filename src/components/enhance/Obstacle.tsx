import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoubleTapGuard, EmptyState, Header, Screen, useAnnouncement, type IconName } from '@/components/ui';

interface ObstacleProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that leads on. */
  children: ReactNode;
}

/** The Enhance screen when there is no result to show. */
export function Obstacle({ children, ...words }: ObstacleProps) {
  const { t } = useTranslation();
  useAnnouncement(words.title);
  return (
    <Screen
      header={<Header title={t('enhance.title')} />}
      footer={<DoubleTapGuard>{children}</DoubleTapGuard>}
    >
      <EmptyState {...words} />
    </Screen>
  );
}
