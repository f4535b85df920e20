import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOriginalNote } from '@/components/results/useOriginalNote';
import { Button, goBack, Header, Screen } from '@/components/ui';
import { useOriginal } from '@/hooks/usePhotoSource';
import { useIsPremium } from '@/hooks/usePremium';
import type { ComparedPhoto } from '@/types';

import { Enhance } from './Enhance';
import { EnhanceUnavailable } from './EnhanceUnavailable';

/** Enhance needs Premium and the original. A link can lead here without either. */
export function EnhanceGate({ photo }: { photo: ComparedPhoto }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const original = useOriginal(photo);
  const originalNote = useOriginalNote(photo);

  // Once open it stays open: a result must survive a visit to the settings, which rechecks the original.
  const [openedUri, setOpenedUri] = useState<string>();
  if (!openedUri && isPremium && original.state === 'present') setOpenedUri(original.uri);

  if (openedUri) return <Enhance photo={photo} originalUri={openedUri} />;
  if (originalNote) {
    return (
      <EnhanceUnavailable icon="image-outline" title={originalNote} message={t('enhance.needsOriginal')}>
        <Button variant="secondary" label={t('common.close')} onPress={goBack} />
      </EnhanceUnavailable>
    );
  }
  if (!isPremium) {
    return (
      <EnhanceUnavailable icon="lock-closed" title={t('enhance.lockedTitle')} message={t('enhance.locked')}>
        <Button icon="sparkles" label={t('enhance.seePremium')} onPress={() => router.navigate('/premium')} />
      </EnhanceUnavailable>
    );
  }
  return <Screen header={<Header title={t('enhance.title')} />}>{null}</Screen>;
}
