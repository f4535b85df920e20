import { useTranslation } from 'react-i18next';

import { Button, goBack, toastFailure } from '@/components/ui';
import { useShare } from '@/hooks/useShare';
import type { Enhancement } from '@/store/enhancementStore';

interface EnhanceActionsProps {
  enhancement: Enhancement;
  onKeep: () => void;
}

export function EnhanceActions({ enhancement: { state, tempPath, save }, onKeep }: EnhanceActionsProps) {
  const { t } = useTranslation();
  const { shareJpeg } = useShare();

  if (state === 'kept' && tempPath) {
    return (
      <>
        <Button
          icon="share-outline"
          label={t('enhance.share')}
          onPress={() => shareJpeg(tempPath).catch(toastFailure(t('results.shareFailed')))}
        />
        <Button variant="plain" compact label={t('enhance.done')} onPress={goBack} />
      </>
    );
  }

  const isReady = state === 'ready';
  const isSaving = save === 'pending';
  return (
    <>
      <Button
        icon="download-outline"
        label={t('enhance.keep')}
        disabled={!isReady}
        busy={isSaving}
        onPress={onKeep}
      />
      <Button
        variant="plain"
        compact
        label={t(isReady ? 'enhance.discard' : 'common.cancel')}
        disabled={isSaving}
        onPress={goBack}
      />
    </>
  );
}
