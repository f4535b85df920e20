import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoubleTapGuard, EmptyState, Header, Screen, useAnnouncement, type IconName } from '@/components/ui';

interface EnhanceUnavailableProps {
  icon: IconName;
  title: string;
  message: string;
  /** The footer button. */
  children: ReactNode;
}

/** The Enhance screen when there is no result to show. */
export function EnhanceUnavailable({ children, ...content }: EnhanceUnavailableProps) {
  const { t } = useTranslation();
  useAnnouncement(content.title);
  return (
    <Screen
      header={<Header title={t('enhance.title')} />}
      footer={<DoubleTapGuard>{children}</DoubleTapGuard>}
    >
      <EmptyState {...content} />
    </Screen>
  );
}
