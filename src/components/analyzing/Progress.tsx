import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, DoubleTapGuard, goBack, Header, Note, Screen } from '@/components/ui';
import { useSelection } from '@/hooks/useSelection';
import type { Stage } from '@/services/comparison/run';

import { PhotoFan } from './PhotoFan';
import { StageList } from './StageList';

export function Progress({ stage, photosDone }: { stage: Stage; photosDone: number }) {
  const { t } = useTranslation();
  // A finished run empties the selection while this screen is still sliding away.
  const [photos] = useState(useSelection().photos);

  return (
    <Screen
      header={<Header title={t('analyzing.title')} onBack={null} />}
      contentStyle={styles.content}
      footer={
        <DoubleTapGuard>
          <Button variant="secondary" label={t('common.cancel')} onPress={goBack} />
        </DoubleTapGuard>
      }
    >
      <PhotoFan uris={photos.map(({ uri }) => uri)} />
      <StageList stage={stage} photosDone={photosDone} total={photos.length} />
      <Note icon="lock-closed-outline" text={t('analyzing.privacy')} centered />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
