import { MIN_PHOTOS } from '@winnow/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { followStart } from '@/components/analyzing/followStart';
import { LeaveFlow } from '@/components/analyzing/LeaveFlow';
import { PurposeGrid } from '@/components/purpose/PurposeGrid';
import { Button, DoubleTapGuard, Header, Lead, Screen } from '@/components/ui';
import { useRun } from '@/hooks/useRun';
import { useSelection } from '@/hooks/useSelection';
import { useSettingsStore } from '@/store/settingsStore';

export default function PurposeScreen() {
  const { t } = useTranslation();
  const { photos } = useSelection();
  const { start } = useRun();
  const [purpose, setPurpose] = useState(useSettingsStore((settings) => settings.lastPurpose));
  if (photos.length < MIN_PHOTOS) return <LeaveFlow />;

  return (
    <Screen
      header={<Header title={t('purpose.title')} />}
      footer={
        <DoubleTapGuard>
          <Button icon="sparkles" label={t('purpose.compare')} onPress={() => followStart(start(purpose))} />
        </DoubleTapGuard>
      }
    >
      <Lead title={t('purpose.question')} text={t('purpose.hint')} />
      <PurposeGrid chosen={purpose} onChoose={setPurpose} />
    </Screen>
  );
}
