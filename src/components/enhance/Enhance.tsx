import { useTranslation } from 'react-i18next';

import { Button, DoubleTapGuard, Header, Screen } from '@/components/ui';
import { useEnhancement } from '@/hooks/useEnhancement';
import { space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { BeforeAndAfter } from './BeforeAndAfter';
import { EnhanceActions } from './EnhanceActions';
import { EnhanceStatus } from './EnhanceStatus';
import { EnhanceUnavailable } from './EnhanceUnavailable';
import { LoadingPreview } from './LoadingPreview';
import { PhotoFrame } from './PhotoFrame';

const FAILURES = {
  offline: { icon: 'cloud-offline-outline', title: 'errors.offline', help: 'enhance.offlineHelp' },
  server: { icon: 'alert', title: 'enhance.failed', help: 'enhance.serverHelp' },
  device: { icon: 'alert', title: 'enhance.failed', help: 'enhance.deviceHelp' },
} as const;

export function Enhance({ photo, originalUri }: { photo: ComparedPhoto; originalUri: string }) {
  const { t } = useTranslation();
  const { enhancement, retry, keep } = useEnhancement(photo.id, originalUri);
  const { state, tempPath, failure } = enhancement;

  if (failure) {
    const { icon, title, help } = FAILURES[failure];
    return (
      <EnhanceUnavailable icon={icon} title={t(title)} message={t(help)}>
        <Button icon="refresh" label={t('common.retry')} onPress={retry} />
      </EnhanceUnavailable>
    );
  }

  return (
    <Screen
      header={<Header title={t('enhance.title')} />}
      footer={
        <DoubleTapGuard key={state}>
          <EnhanceActions enhancement={enhancement} onKeep={keep} />
        </DoubleTapGuard>
      }
      contentStyle={{ paddingBottom: space.sm }}
    >
      <PhotoFrame aspect={photo.width / photo.height}>
        {(width) => (
          <>
            <LoadingPreview uri={originalUri} isDone={tempPath !== null} />
            {tempPath && <BeforeAndAfter beforeUri={originalUri} afterUri={tempPath} width={width} />}
          </>
        )}
      </PhotoFrame>
      <EnhanceStatus enhancement={enhancement} />
    </Screen>
  );
}
