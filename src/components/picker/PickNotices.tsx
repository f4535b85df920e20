import { useTranslation } from 'react-i18next';

import { Button, Notice, toastFailure, useAnnouncement } from '@/components/ui';
import { useServices } from '@/services/context';
import type { PickOutcome } from '@/store/selectionStore';

/** Explains photos that were picked but not added, and a refused permission. */
export function PickNotices({ outcome, isDenied }: { outcome: PickOutcome | undefined; isDenied: boolean }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const duplicates = outcome?.duplicates ? t('picker.duplicates', { count: outcome.duplicates }) : undefined;
  const leftOut = outcome?.leftOut ? t('picker.leftOut', { count: outcome.leftOut }) : undefined;
  useAnnouncement(duplicates);
  useAnnouncement(leftOut);

  return (
    <>
      {duplicates !== undefined && <Notice icon="copy-outline" message={duplicates} />}
      {leftOut !== undefined && <Notice icon="albums-outline" message={leftOut} />}
      {isDenied && (
        <Notice icon="lock-closed-outline" title={t('picker.deniedTitle')} message={t('picker.denied')}>
          <Button
            compact
            label={t('common.openSettings')}
            onPress={() => system.openSettings().catch(toastFailure(t('picker.settingsFailed')))}
          />
        </Notice>
      )}
    </>
  );
}
