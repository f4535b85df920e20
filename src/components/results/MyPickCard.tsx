import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Tappable, Text } from '@/components/ui';
import { computeCoverRegion } from '@/services/evidence/regions';
import { radius, space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { openPhoto } from './links';
import { PhotoRegion } from './PhotoRegion';
import { ShareIconButton } from './ShareIconButton';
import { useOriginalNote } from './useOriginalNote';

/** The user's pick, shown above the unchanged ranking if it is not the winner. */
export function MyPickCard({ photo }: { photo: ComparedPhoto }) {
  const { t } = useTranslation();
  const unavailableReason = useOriginalNote(photo);

  return (
    <Card style={styles.card}>
      <Tappable onPress={() => openPhoto(photo)} style={styles.link}>
        <PhotoRegion photo={photo} region={computeCoverRegion(photo, 1)} style={styles.thumbnail} />
        <View style={styles.text}>
          <View style={styles.title}>
            <Icon name="heart" size={16} tone="accentText" />
            <Text weight="semibold" style={styles.text}>
              {t('results.myPick')}
            </Text>
          </View>
          <Text variant="small" tone="textSecondary">
            {unavailableReason ?? t('results.myPickRank', { rank: photo.rank })}
          </Text>
        </View>
      </Tappable>
      <ShareIconButton photo={photo} label={t('results.shareMyPick')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: 56, height: 56, borderRadius: radius.tile },
  text: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
