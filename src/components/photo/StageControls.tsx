import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { radius, space } from '@/theme';

import type { Viewer } from './useViewer';

/** Button alternatives to the swipe and long-press gestures. */
export function StageControls({ viewer }: { viewer: Viewer }) {
  const { t } = useTranslation();
  const { photos, photo, baseline, isFlipped, showRank, setFlipped } = viewer;
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label={t('photo.previous')}
        disabled={photo.rank === 1}
        onPress={() => showRank(photo.rank - 1)}
      />
      <Button
        compact
        variant={isFlipped ? 'primary' : 'secondary'}
        icon="swap-horizontal"
        label={t('photo.flip', { rank: isFlipped ? photo.rank : baseline.rank })}
        onPress={() => setFlipped(!isFlipped)}
        style={styles.flip}
      />
      <IconButton
        icon="chevron-forward"
        label={t('photo.next')}
        disabled={photo.rank === photos.length}
        onPress={() => showRank(photo.rank + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  flip: { flex: 1, borderRadius: radius.photo },
});
