import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note, Notice, useAnnouncement, useHaptics } from '@/components/ui';
import { useServices } from '@/services/context';
import type { Enhancement } from '@/store/enhancementStore';
import { logFailure } from '@/utils/logFailure';

function headlineOf({ state, result, save }: Enhancement) {
  if (!result) return 'enhance.working';
  if (state === 'kept') return 'enhance.savedTitle';
  if (save === 'pending') return undefined;
  if (save === 'denied') return 'enhance.deniedTitle';
  if (save === 'failed') return 'enhance.saveFailedTitle';
  return result.isSlight ? 'enhance.needsNothingTitle' : 'enhance.ready';
}

/** Says what is happening and what Keep will save, on screen and to a screen reader. */
export function EnhanceStatus({ enhancement }: { enhancement: Enhancement }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const haptics = useHaptics();
  const { state, result, save } = enhancement;
  const headline = headlineOf(enhancement);
  const title = headline && t(headline);
  useAnnouncement(title);
  useEffect(() => {
    if (state === 'kept') haptics.success();
  }, [state, haptics]);

  if (!result) return <Note icon="lock-closed-outline" text={t('enhance.privacy')} centered />;

  if (save === 'denied') {
    const openSettings = () => system.openSettings().catch(logFailure('Opening the settings'));
    return (
      <Notice icon="lock-closed-outline" title={title} message={t('enhance.denied')}>
        <Button variant="secondary" compact label={t('common.openSettings')} onPress={openSettings} />
      </Notice>
    );
  }
  if (save === 'failed')
    return <Notice icon="alert-circle-outline" title={title} message={t('enhance.saveFailed')} />;

  // Isolated left to right, or Arabic would show the height first.
  const size = `\u2066${result.width}\u00a0×\u00a0${result.height}\u2069`;
  if (state === 'kept')
    return (
      <Notice
        variant="success"
        icon="checkmark-circle"
        title={title}
        message={t('enhance.saved', { size })}
      />
    );
  return (
    <>
      {result.isSlight && (
        <Notice
          variant="success"
          icon="sparkles"
          title={t('enhance.needsNothingTitle')}
          message={t('enhance.needsNothing')}
        />
      )}
      <Note
        icon="expand-outline"
        text={t(result.isReduced ? 'enhance.reducedSize' : 'enhance.fullSize', { size })}
        centered
      />
    </>
  );
}
